import {
  formatEmailUrl,
  formatLinkedInSearchUrl,
  formatPhoneUrl,
  formatWebsiteUrl,
} from './contactLinks.js';

test('an extension is dialled after a pause', () => {
  expect(formatPhoneUrl('+14155550134 ext. 12')).toBe('tel:+14155550134,12');
});

test('an address cannot add mail headers', () => {
  expect(formatEmailUrl('a?bcc=b@c.example')).toBe('mailto:a%3Fbcc%3Db@c.example');
});

test('a profile search omits the legal form', () => {
  const url = formatLinkedInSearchUrl({ fullName: 'Bram de Wit', company: 'Kraftnet GmbH' });
  expect(new URL(url).searchParams.get('keywords')).toBe('Bram de Wit Kraftnet');
});

test.each(['acme.example', 'javascript:alert(1)'])('%s opens as a web address', (website) => {
  expect(formatWebsiteUrl(website)).toBe(`https://${website}`);
});
