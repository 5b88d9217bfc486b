import { splitLinks } from './splitLinks.js';

test.each([
  ['See https://fjord.example/deck?page=2.', ['https://fjord.example/deck?page=2']],
  ['(http://a.example), https://b.example/', ['http://a.example', 'https://b.example/']],
  ['请看https://fjord.example。谢谢', ['https://fjord.example']],
  ['Jobs: https://müller.example/zespół!', ['https://müller.example/zespół']],
  ['انظر https://shams.example/فريق، شكرًا', ['https://shams.example/فريق']],
  ['javascript:alert(1) and https://', []],
])('the links in %s are found and no text is lost', (text, expectedLinks) => {
  const segments = splitLinks(text);

  expect(segments.filter(({ isLink }) => isLink).map((link) => link.text)).toEqual(expectedLinks);
  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});
