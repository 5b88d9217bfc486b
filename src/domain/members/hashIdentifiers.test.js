import { hashIdentifiers } from './hashIdentifiers.js';

test.each([
  '0201 555 0142',
  '+49 (0)201 555-0142',
  '0049 201 5550142',
  '\u202a+49 201 5550142\u202c',
])('the number %s has the hash of its international form', (phone) => {
  expect(hashIdentifiers({ phones: [phone] }, 'DE')).toEqual(
    hashIdentifiers({ phones: ['+492015550142'] }, 'US'),
  );
});

test('an address is hashed without case or surrounding spaces', () => {
  expect(hashIdentifiers({ emails: [' Jonas@Fjord.example '] }, 'DE')).toEqual([
    { kind: 'email', value: 'jonas@fjord.example', hash: expect.stringMatching(/^[0-9a-f]{64}$/) },
  ]);
});

test('short codes and malformed addresses are not hashed', () => {
  expect(hashIdentifiers({ emails: ['none'], phones: ['112', '*100#'] }, 'DE')).toEqual([]);
});
