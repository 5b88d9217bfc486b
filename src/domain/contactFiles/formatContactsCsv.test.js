import Papa from 'papaparse';

import { formatContactsCsv } from './formatContactsCsv.js';

function readFirstRow(contact) {
  return Papa.parse(formatContactsCsv([contact]), { header: true }).data[0];
}

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1+1'])('keeps %j as text', (notes) => {
  expect(readFirstRow({ fullName: 'Ann', notes }).Notes).toBe(`'${notes}`);
});

test('writes each address in a column of its own', () => {
  expect(readFirstRow({ fullName: 'Ann', emails: ['a@a.example', 'b@b.example'] })).toMatchObject({
    Email: 'a@a.example',
    'Email 2': 'b@b.example',
  });
});
