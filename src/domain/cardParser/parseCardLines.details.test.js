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
    ['janet@orbis.ne jp', 'janet@orbis.ne.jp'],
    ['janet12egmail.com', 'janet12@gmail.com'],
    ['Email: janetaoutlook.com', 'janet@outlook.com'],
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
    ['2 (415) 555-0134 2', ['+14155550134']],
    ['(415} 555-0134', ['+14155550134']],
    ['+91 98765 432 10 1', ['+919876543210']],
    ['+82,2,555,0134', ['+8225550134']],
    ['+94 11 2550134-36', ['+94112550134']],
    ['415-555-0134 (0) 415-555-0135', ['+14155550134', '+14155550135']],
    ['+84 (28) 3555 0130/31/32/33/34', ['+842835550130']],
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

  test("the domain's country is not used when the address is in the default country", () => {
    const card = parseCard(['Hanoi, Vietnam', '(04) 3555 0134', 'janet@example.com.au'], {
      defaultCountry: 'VN',
    });
    expect(card).toMatchObject({ phones: [], unusedLines: ['Hanoi, Vietnam', '(04) 3555 0134'] });
  });

  test.each(['Fax', 'Tax Code'])('the number under the label "%s" is no phone', (label) => {
    expect(parseCard([label, '415 555 0135']).phones).toEqual([]);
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
  ['http:/ /example.org', 'example.org'],
  ['www.example.orkr', 'www.example.or.kr'],
  ['tradeoutlook.example', 'tradeoutlook.example'],
  ['janet.github.io', 'janet.github.io'],
  ['www.faccbook.com/janet', ''],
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
