import { renderCodeMail } from './renderCodeMail.js';

test.each([
  ['de-AT', 'Ihr Metwell-Code'],
  ['sv', 'Your Metwell code'],
  ['valueOf', 'Your Metwell code'],
])('the stored locale %s gives the title "%s"', (locale, title) => {
  expect(renderCodeMail({ code: '123456', locale }).subject).toBe(`123456 · ${title}`);
});
