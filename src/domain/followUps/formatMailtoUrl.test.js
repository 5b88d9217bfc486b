import { formatMailtoUrl } from './formatMailtoUrl.js';

test('no value can add a header field', () => {
  const mail = { recipients: ['a?cc=b@x.example'], subject: 'R&D plan', body: 'Hi\n&bcc=c' };

  expect(formatMailtoUrl(mail)).toBe(
    'mailto:a%3Fcc%3Db@x.example?subject=R%26D%20plan&body=Hi%0D%0A%26bcc%3Dc',
  );
});
