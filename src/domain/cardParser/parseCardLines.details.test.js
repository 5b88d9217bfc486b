import { parseCard } from '../../../tests/support/parseCard.js';
import { parseCardLines } from './parseCardLines.js';

describe('e-mail addresses', () => {
  test.each([
    'E-mail:janet.wilson@example.com',
    'janet.wilson @ example.com',
    'janet. wilson@example. com',
    'janet wilson@example,com',
    'janet,wilson@example_com',
    'janet-.wilson@example.com',
    'janet.wilsonCexample.com',
    'janet.wilson©example.corn',
    'janet.wilson(at)examplecom',
  ])('repairs "%s"', (text) => {
    expect(parseCard([text]).emails).toEqual(['janet.wilson@example.com']);
  });

  test.each([
    ['janet@orbis.cokr', 'janet@orbis.co.kr'],
    ['janet.wilson 1 5@example.com', 'janet.wilson15@example.com'],
    ['Email: jan et@example.com', 'janet@example.com'],
    ['j@gmall.com', 'j@gmail.com'],
    ['j@ymail.com', 'j@ymail.com'],
    ['j@grail.example', 'j@grail.example'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseCard([text]).emails).toEqual([expected]);
  });

  test.each([
    ['Jürgen Müller', 'j-mueller@orbis.example', true],
    ['Janet Wilson', 'janet.wiison@orbis.example', true],
    ['Jürgen Müller', 'j.mueller@orbis.example', false],
    ['Jean-Luc Morel', 'jean-luc@orbis.example', false],
    ['Kenji Mori', 'k-mori@example.jp', false],
    ['Janet Wilson', 'sales-emea@orbis.example', false],
  ])('beside the name %s, %s is marked: %s', (fullName, address, expected) => {
    const card = parseCard([fullName, address]);
    expect(card.emails).toEqual([address]);
    expect(card.lowConfidenceFields.includes('emails')).toBe(expected);
  });

  test('a social handle is not an address', () => {
    expect(parseCard(['Follow @orbis.design']).emails).toEqual([]);
  });

  test('a domain one letter from the website is marked', () => {
    const card = parseCard(['janet@nordwlnd.example', 'www.nordwind.example']);
    expect(card.lowConfidenceFields).toContain('emails');
  });
});

describe('phones', () => {
  test.each([
    ['T 415 555 0134 x21 F 415 555 0135', ['+14155550134']],
    ['415.555.0134 cell 415.555.0135 fax', ['+14155550134']],
    ['Tel/Fax: (415) 555-0134', ['+14155550134']],
    ['Tel 4155550134 4', ['+14155550134']],
    ['0. 4155550134', ['+14155550134']],
    ['P: 4l5-555-O134', ['+14155550134']],
    ['+44 (0)20 7946 0321', ['+442079460321']],
    ['Tel: +91 44 28475500, 28475501', ['+914428475500', '+914428475501']],
    ['Tel ٠٠٩٧١ ٥٠ ١٢٣ ٤٥٦٧', ['+971501234567']],
    ['License No. 4155550134', []],
    ['San Jose, CA 95124-3400', []],
  ])('"%s" has %j', (text, expected) => {
    expect(parseCard([text]).phones).toEqual(expected);
  });

  test("the card's country comes before the default", () => {
    const card = parseCard(['London EC1A 1BB', '020 7946 0321'], { defaultCountry: 'DE' });
    expect(card.phones).toEqual(['+442079460321']);
  });

  test('the default country applies when the card names none', () => {
    expect(parseCard(['030 23125042'], { defaultCountry: 'DE' }).phones).toEqual(['+493023125042']);
  });

  test('a fax label in a column of its own applies to the number in its row', () => {
    const createLine = (text, left, top) => ({ text, frame: { left, top, width: 90, height: 20 } });
    const { phones } = parseCardLines([
      createLine('Phone', 0, 0),
      createLine('Fax', 0, 30),
      createLine('+1 415 555 0134', 100, 0),
      createLine('+1 415 555 0135', 100, 30),
    ]);
    expect(phones).toEqual(['+14155550134']);
  });

  test('an incomplete number is offered as an unused line', () => {
    expect(parseCard(['Tel +1 415 555 01'])).toMatchObject({
      phones: [],
      unusedLines: ['+1 415 555 01'],
    });
  });
});

test.each([
  ['WWW.EXAMPLE.COM', 'www.example.com'],
  ['vvww. example .com', 'www.example.com'],
  ['http://example.org/team/', 'example.org/team'],
  ['Web: orbis.example', 'orbis.example'],
  ['www._example. com', 'www.example.com'],
  ['website-example.com', 'example.com'],
  ['github.com/janet', ''],
  ['E: janetcexample.org', ''],
  ['linkedin.com/in/janet', ''],
  ['Printed by www.example.com', ''],
  ['B.Com, M.Sc', ''],
])('the website of "%s" is "%s"', (text, expected) => {
  expect(parseCard([text]).website).toBe(expected);
});

test("a line that spells the e-mail's domain in capitals is the website", () => {
  expect(parseCard(['janet@orbis.example', 'ORBIS.EXAMPLE']).website).toBe('orbis.example');
});
