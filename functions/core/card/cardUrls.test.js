import { formatCardUrl, parseCardToken } from './cardUrls.js';

const SITE_URL = 'https://metwell.example';
const TOKEN = 'Ab3_-0123456789abcdefg';
const CARD_URL = formatCardUrl(SITE_URL, TOKEN);

test.each(['', '/', '?sent', '#reply'])('a card URL with the suffix "%s" has a token', (suffix) => {
  expect(parseCardToken(CARD_URL + suffix, SITE_URL)).toBe(TOKEN);
});

test.each([
  `https://other.example/c/${TOKEN}`,
  `${SITE_URL}/globe/${TOKEN}`,
  `${CARD_URL}x`,
  'BEGIN:VCARD',
])('%s has no card token', (text) => {
  expect(parseCardToken(text, SITE_URL)).toBeNull();
});
