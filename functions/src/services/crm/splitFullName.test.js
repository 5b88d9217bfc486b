import fc from 'fast-check';

import { splitFullName } from './splitFullName.js';

test.each([
  ['Amara Okafor', 'Amara', 'Okafor'],
  ['Sukarno', '', 'Sukarno'],
  ['Mary Jane  Watson', 'Mary Jane', 'Watson'],
  ['Jan van der Berg', 'Jan', 'van der Berg'],
  ['Al Green', 'Al', 'Green'],
  ['Prof. Dr.-Ing. Eva Brandt', 'Eva', 'Brandt'],
  ['Drew Ingram', 'Drew', 'Ingram'],
  ['Priya Shah, PhD, MBA', 'Priya', 'Shah'],
  ['Sam Cole Jr.', 'Sam', 'Cole Jr.'],
  ['Okafor, Amara', 'Amara', 'Okafor'],
  ['山田 太郎', '太郎', '山田'],
  ['王小明', '', '王小明'],
  ['ليلى حداد', 'ليلى', 'حداد'],
])('splits %s', (fullName, firstName, lastName) => {
  expect(splitFullName(fullName)).toEqual({ firstName, lastName });
});

test('every non-blank name has a last name', () => {
  const word = fc.oneof(fc.constantFrom('Dr.', 'van', 'Jr.', ',', ', PhD', '山'), fc.string());
  const name = fc
    .array(word)
    .map((words) => words.join(' '))
    .filter((text) => text.trim());

  fc.assert(
    fc.property(name, (fullName) => {
      expect(splitFullName(fullName).lastName).not.toBe('');
    }),
    { seed: 1 },
  );
});
