import { shortenCompanyName } from './shortenCompanyName.js';

test.each([
  ['Nordwind GmbH & Co. KG', 'Nordwind'],
  ['Hoshi Foods Co., Ltd.', 'Hoshi Foods'],
  ['Bellavita S.p.A.', 'Bellavita'],
  ['Lakeside Spa', 'Lakeside Spa'],
  ['Smith & Co.', 'Smith & Co.'],
])('%s', (company, expectedName) => {
  expect(shortenCompanyName(company)).toBe(expectedName);
});
