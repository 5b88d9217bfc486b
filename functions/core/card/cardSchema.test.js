import { cardSchema } from './cardSchema.js';

const CARD = {
  name: 'Lena',
  title: '',
  company: '',
  email: '',
  phone: '',
  color: 'navy',
  layout: 'classic',
};

const parseLinks = (links) => cardSchema.safeParse({ ...CARD, links });

test.each([
  ['voltaro.example', 'https://voltaro.example'],
  [' linkedin.com/in/lena ', 'https://linkedin.com/in/lena'],
  ['http://voltaro.example:8080/a?b=c', 'http://voltaro.example:8080/a?b=c'],
  ['social.example/@lena', 'https://social.example/@lena'],
  ['bücher.example', 'https://bücher.example'],
])('the link "%s" is stored as %s', (link, expectedLink) => {
  expect(parseLinks([link]).data.links).toEqual([expectedLink]);
});

test.each([
  'javascript:alert(1)',
  'lena@voltaro.example',
  'my site.example',
  'voltaro',
  'ftp://a.example',
])('the link "%s" is refused', (link) => {
  expect(parseLinks([link]).error.issues).toMatchObject([
    { path: ['links', 0], message: 'invalidCardLink' },
  ]);
});

test('empty and repeated links are dropped', () => {
  expect(parseLinks(['', 'a.example', 'https://a.example']).data.links).toEqual([
    'https://a.example',
  ]);
});
