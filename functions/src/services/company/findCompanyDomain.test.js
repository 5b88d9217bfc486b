import { findCompanyDomain } from './findCompanyDomain.js';

test.each([
  [{ website: 'https://shop.orbis.example/about', emails: ['a@halden.example'] }, 'orbis.example'],
  [{ emails: ['ann@gmail.com', 'ann@mail.orbis.example'] }, 'orbis.example'],
  [{ website: 'linkedin.com/in/ann', emails: ['ann@orbis.example'] }, 'orbis.example'],
  [{ emails: ['ann@web.de'], company: 'SIEMENS AG' }, 'siemens.com'],
  [{ website: 'sites.google.com/view/ann' }, null],
  [{ emails: ['ann@ms12.hinet.net'] }, null],
  [{ company: 'Apple Dental' }, null],
  [{ website: 'http://192.0.2.1/' }, null],
  [{ website: 'localhost' }, null],
  [{}, null],
])('the domain of %j is %s', (fields, expected) => {
  expect(findCompanyDomain({ website: '', emails: [], company: '', ...fields })).toBe(expected);
});
