import { formatCompactVcard, getPublishedCard } from './publishedCard.js';

const MAX_QR_CODE_BYTE_LENGTH = 2_953;

const USER = {
  name: 'Lena Fischer',
  title: '',
  company: '',
  card: {
    color: 'teal',
    layout: 'bold',
    email: 'lena@voltaro.example',
    phone: '+492015550142',
    links: ['https://voltaro.example'],
    publishedFields: null,
  },
};

test('no address is published before the user has chosen', () => {
  expect(getPublishedCard(USER)).toMatchObject({ email: '', phone: '', links: [] });
});

test('an unknown colour and layout become the defaults', () => {
  const user = { ...USER, card: { ...USER.card, color: 'constructor', layout: '" onload="' } };

  expect(getPublishedCard(user)).toMatchObject({ color: 'navy', layout: 'classic' });
});

test('the compact vCard of the largest card fits a QR code', () => {
  const text = '語'.repeat(200);
  const links = Array(5).fill('https://a.example/'.padEnd(200, '語'));
  const card = {
    name: text,
    title: text,
    company: text,
    email: '語'.repeat(254),
    phone: '語'.repeat(60),
    links,
  };

  expect(Buffer.byteLength(formatCompactVcard(card))).toBeLessThan(MAX_QR_CODE_BYTE_LENGTH);
});
