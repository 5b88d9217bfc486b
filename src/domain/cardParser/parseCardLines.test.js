import fc from 'fast-check';

import { readCardCorpus } from '../../../benchmarks/readCardCorpus.mjs';
import { scoreCorpus } from '../../../benchmarks/scoreCard.mjs';
import { parseCard } from '../../../tests/support/parseCard.js';
import { parseCardLines } from './parseCardLines.js';

test('reads every field of a plain card, and leaves the address as an unused line', () => {
  const card = parseCard([
    ['Amara Okafor', 48],
    'Head of Grid Storage',
    'Nordwind Energie GmbH',
    'Kruppstraße 5, 45128 Essen',
    'Tel 0201 5550142  Fax 0201 5550143',
    'amara@nordwind.example | www.nordwind.example',
  ]);

  expect(card).toEqual({
    fullName: 'Amara Okafor',
    title: 'Head of Grid Storage',
    company: 'Nordwind Energie GmbH',
    emails: ['amara@nordwind.example'],
    phones: ['+492015550142'],
    website: 'www.nordwind.example',
    lowConfidenceFields: [],
    unusedLines: ['Kruppstraße 5, 45128 Essen'],
  });
});

describe('name', () => {
  test.each([
    ['Prof. Dr.-Ing. Uwe Klein', 'Uwe Klein'],
    ['Sarah Connor PhD MBA', 'Sarah Connor'],
    ['Sam Whitlock, Jr.', 'Sam Whitlock Jr.'],
    ["ANN O'NEIL-MCKAY", "Ann O'Neil-McKay"],
    ['Pieter van der Meulen', 'Pieter van der Meulen'],
    ['Smith, John A.', 'John A. Smith'],
    ['M A R K D A V I S', 'Mark Davis'],
    ['lan McGregor', 'Ian McGregor'],
    ['Danie! Whitlock', 'Daniel Whitlock'],
    ['Ketan Sojitra Mo. 415 555 0134', 'Ketan Sojitra'],
    ['Ann Singer', 'Ann Singer'],
    ['Le Thi My', 'Le Thi My'],
    ['Wong Kar Fai', 'Wong Kar Fai'],
    ['M. Cagri AKIN', 'M. Cagri Akin'],
    ['fay Janet Wilson', 'Janet Wilson'],
    ['Janet Gonzalez Sel', 'Janet Gonzalez'],
    ['Wanderléia dos Anjos Prado', 'Wanderléia dos Anjos Prado'],
    ['Nurul Izzati binti Kamaruzaman', 'Nurul Izzati binti Kamaruzaman'],
    ['Saravanan a/l Muniandy', 'Saravanan a/l Muniandy'],
    ["ir. J.W. van 't Hoff", "J.W. van 't Hoff"],
    ['Maeng, Byung-Chul Ph.D', 'Maeng Byung-Chul'],
    ['Seok Won, Pyo', 'Seok Won Pyo'],
    ['Ty Rasmus', 'Ty Rasmus'],
    ['Sam Whitlock Ill', 'Sam Whitlock III'],
    ['Mary A. Okonski- Wilson', 'Mary A. Okonski-Wilson'],
    ['Call Darren', 'Darren'],
    ['Orbis Systems AG Tavish Okonski', 'Tavish Okonski'],
    ['陳 大 文 博士', '陳大文'],
    ['م. خالد بن سعيد الغامدي', 'خالد بن سعيد الغامدي'],
  ])('%s is read as %s', (text, expected) => {
    expect(parseCard([[text, 44], 'Sales Manager']).fullName).toBe(expected);
  });

  test('a change of casing separates the name from the company in the next column', () => {
    expect(parseCard(['JANET WILSON Orbis Marine Pvt. Ltd.'])).toMatchObject({
      fullName: 'Janet Wilson',
      company: 'Orbis Marine Pvt. Ltd.',
    });
  });

  test('a large name over the company that the domain spells is no logo', () => {
    const card = parseCard([
      ['Janet Wilson', 90],
      'DENTAL CLINIC',
      'Tel 415 555 0134',
      'info@dental-clinic.example',
    ]);
    expect(card.fullName).toBe('Janet Wilson');
  });

  test('is not taken from the later lines of an address', () => {
    const card = parseCard(['Orbis Ltd', '12 Harbor Road,', 'Thirunelvely,', 'Nallur']);
    expect(card.fullName).toBe('');
  });

  test.each(['Aurora, IL', 'Atlanta GA', 'Chuyên Viên Kinh Doanh', '마케팅부 부장'])(
    'is not taken from "%s"',
    (text) => {
      expect(parseCard([text, 'Tel 415 555 0134']).fullName).toBe('');
    },
  );

  test('is not one word of a legal name', () => {
    expect(parseCard([['JANET Enterprises Ltd', 60], 'janetent@gmail.com']).fullName).toBe('');
  });

  test('keeps an ordinary word that the e-mail address spells', () => {
    const card = parseCard(['Long Minh Tran', 'long.minh.tran@orbis.example']);
    expect(card.fullName).toBe('Long Minh Tran');
  });

  test('joins a CJK name that the recognizer split at its wide space', () => {
    const { fullName } = parseCardLines([
      { text: '山田', frame: { left: 0, top: 0, width: 100, height: 50 } },
      { text: '花子', frame: { left: 170, top: 2, width: 100, height: 48 } },
    ]);
    expect(fullName).toBe('山田花子');
  });

  test('joins a name on two lines', () => {
    expect(parseCard([['XOLANI', 50], ['QWABE', 50], 'Director']).fullName).toBe('Xolani Qwabe');
  });

  test('the e-mail address decides between a person and a company named after one', () => {
    const card = parseCard([['Morgan Bradley', 70], 'Xiaowen Ouyang', 'xouyang@mb.example']);
    expect(card.fullName).toBe('Xiaowen Ouyang');
  });

  test('the e-mail address corrects a misread letter', () => {
    expect(parseCard(['Pawet Nowak', 'pawel.nowak@orbis.example']).fullName).toBe('Pawel Nowak');
  });

  test.each(['Li C', 'Jai Shri Ram'])('prefers an unknown name to "%s"', (text) => {
    expect(parseCard([text, 'Tel 415 555 0134', 'Kalpit Vadgama']).fullName).toBe('Kalpit Vadgama');
  });

  test.each(["Maria Elena's", 'Zibibbo Fresco'])('the logo "%s" is not a name', (text) => {
    expect(parseCard([[text, 64], 'Open 7 days', 'Tel 415 555 0134']).fullName).toBe('');
  });

  test('an item of a list is not a name', () => {
    expect(parseCard(['Contair Rubber Blankets, Kinyo Blankets, Offset Powder']).fullName).toBe('');
  });

  test('a card without a person has no name', () => {
    const card = parseCard([['Harbor Grill', 80], 'Open 7 days', 'Tel 415 555 0134']);
    expect(card).toMatchObject({ fullName: '', company: 'Harbor Grill' });
  });
});

describe('title', () => {
  test.each([
    [['Director of', 'Business Development'], 'Director of Business Development'],
    [['Senior Software', 'Engineer'], 'Senior Software Engineer'],
    [['Chief Executive', 'Officer'], 'Chief Executive Officer'],
    [['Executive Vice', 'President'], 'Executive Vice President'],
    [['Director of Business', 'Development'], 'Director of Business Development'],
    [['General Manager', '(Marketing)'], 'General Manager (Marketing)'],
    [['General Manager', 'Overseas Sales Division'], 'General Manager'],
    [['Product Manager,', 'Mobile Search'], 'Product Manager, Mobile Search'],
    [['Owner & Lead Web', 'Designer'], 'Owner & Lead Web Designer'],
    [['Directeur Finance &', 'Développement'], 'Directeur Finance & Développement'],
    [['Ky su co khi'], 'Ky su co khi'],
    [['代表 社員'], '代表社員'],
    [['Harbor Teacher Training College'], ''],
    [['Near Police Commissioner Residence'], ''],
    [['Dir. of IT'], 'Dir. of IT'],
    [['Specialist in :'], ''],
    [['General Mana ger'], 'General Manager'],
    [['R & D Manager'], 'R & D Manager'],
    [['Manager R & D'], 'Manager R & D'],
    [['Manager US Sales'], 'Manager US Sales'],
    [['Senior 3D Artist'], 'Senior 3D Artist'],
    [['Leiter Vertrieb'], 'Leiter Vertrieb'],
    [['Manager, R&D'], 'Manager, R&D'],
    [['C.E.O.'], 'C.E.O.'],
    [['Founder 8 CTO'], 'Founder & CTO'],
    [['Vertriebsleiterin'], 'Vertriebsleiterin'],
    [['Broker Associate Lic. #123456'], 'Broker Associate'],
    [['Marketing Head'], 'Marketing Head'],
    [['Head - Operations'], 'Head - Operations'],
    [['MN Sales Manager 7N'], 'Sales Manager'],
    [['IT Engineer II'], 'IT Engineer II'],
    [['Chairman of Orbis Corporation'], 'Chairman'],
    [['海外 事業 部 主任'], '主任'],
    [['Head Office'], ''],
    [['Student Health Center'], ''],
    [['Your partner in print'], ''],
    [['Manchester'], ''],
    [['Quality you can trust'], ''],
  ])('%j is read as "%s"', (texts, expected) => {
    expect(parseCard([['Janet Wilson', 44], ...texts]).title).toBe(expected);
  });
});

test('a second person on the card marks the name', () => {
  const card = parseCard(['Janet Wilson', '415 555 0134', 'Peter Miller', '415 555 0135']);
  expect(card.lowConfidenceFields).toContain('fullName');
});

test('unknown text under the name is a low-confidence title', () => {
  const card = parseCard([['Janet Wilson', 44], 'Prif Weithredwr', 'janet@orbis.example']);
  expect(card.title).toBe('Prif Weithredwr');
  expect(card.lowConfidenceFields).toContain('title');
});

test('unused text under the name marks the missing title', () => {
  const card = parseCard([['Janet Wilson', 44], 'Night Shift', 'janet@orbis.example']);
  expect(card.title).toBe('');
  expect(card.lowConfidenceFields).toContain('title');
});

test.each([
  [['Janet Wilson 3rd Floor, Tower B', 'Owner Toronto, ON M5V 2T6']],
  [['Janet Wilson Hauptstrasse 14', 'Owner D-80333 München']],
  [['500 Oak Avenue Janet Wilson', 'Boston, MA 02110 Owner']],
  [['Owner: Janet Wilson']],
])('separates the name and the title from the other fields in %j', (texts) => {
  expect(parseCard(texts)).toMatchObject({ fullName: 'Janet Wilson', title: 'Owner' });
});

describe('company', () => {
  test('joins a logo on two lines', () => {
    const card = parseCard([['HARBOR', 80], ['Plumbing & Heating', 36], 'Tel 415 555 0134']);
    expect(card.company).toBe('HARBOR Plumbing & Heating');
  });

  test.each([
    [['Orbis Enterprises', 'Private Limited'], 'Orbis Enterprises Private Limited'],
    [['Industries Ltd.', 'www.orbisindustries.example'], 'Orbis Industries Ltd.'],
    [['Global Services', 'www.orbisglobalservices.example'], 'Orbis Global Services'],
    [['Orbis', 'Bangladesh Ltd'], 'Orbis Bangladesh Ltd'],
    [['Janet Wilson', 'Designer', 'Wilson Janet'], ''],
    [['Janet Wilson', 'www.janwilson.example'], ''],
    [['Janet Wilson', 'pixelfox.github.io'], ''],
    [['Janet Wilson', 'Partner, 5th Harbor Ventures'], '5th Harbor Ventures'],
    [['NORDWLND', 'info@nordwind.example', 'www.nordwind.example'], 'NORDWIND'],
    [['Norddwind', 'info@nordwind.example', 'www.nordwind.example'], 'Nordwind'],
    [['Z4 nordwind', 'www.nordwind.example'], 'nordwind'],
    [['Janet Wilson', 'ORBIS BANK (Sales Officer)'], 'ORBIS BANK'],
    [['Orbis provides supplemental insurance for growing families', 'www.orbis.example'], 'Orbis'],
    [['Cong ty TNHH Thuong mai Sao Mai'], 'Cong ty TNHH Thuong mai Sao Mai'],
    [['Jonas Keller', 'Talspital', 'jonas@tsp.example'], 'Talspital'],
    [['Janet Wilson Photography', 'janet@gmail.com'], 'Janet Wilson Photography'],
    [['Law Offices of', 'Janet Wilson', 'Attorney'], 'Law Offices of Janet Wilson'],
    [['Janet Wilson, Ph.D. Orbis, Inc.', 'Scientist'], 'Orbis, Inc.'],
    [['Janet Wilson', 'CEO', 'KTV AG'], 'KTV AG'],
    [['Janet Wilson', 'Owner', 'Big Sky Co.'], 'Big Sky Co.'],
    [['Janet Wilson', 'Company Address', 'Near Harbor Bank'], ''],
  ])('%j has "%s"', (texts, expected) => {
    expect(parseCard([...texts, '415 555 0134']).company).toBe(expected);
  });

  test('a logo that the domain spells differently is marked', () => {
    const card = parseCard([['NORDWLND Systems', 60], 'www.nordwindsystems.example']);
    expect(card.lowConfidenceFields).toContain('company');
  });

  test.each([
    [[], 'Orbis Motors NW'],
    [['T', 'F:'], 'Orbis Motors NW'],
    [['= a ee', '7 i ~'], 'Orbis Motors'],
  ])('beside the lines %j, "Orbis Motors NW" is read as %s', (otherLines, expected) => {
    expect(parseCard(['Orbis Motors NW', '415 555 0134', ...otherLines]).company).toBe(expected);
  });

  test('ends at the legal form', () => {
    expect(parseCard(['Orbis Pty Ltd ABN 98 081 508 054']).company).toBe('Orbis Pty Ltd');
  });

  test('falls back to the domain, with low confidence', () => {
    const card = parseCard(['Janet Wilson', 'janet@orbis.example']);
    expect(card).toMatchObject({ company: 'Orbis', lowConfidenceFields: ['company'] });
  });

  test('is never a mail provider', () => {
    expect(parseCard(['Janet Wilson', 'janet@gmail.com']).company).toBe('');
  });
});

test.each([
  ['Janet Wilson, Founder at Orbis', ['Janet Wilson', 'Founder', 'Orbis']],
  ['Janet Wilson | CTO | Orbis Ltd', ['Janet Wilson', 'CTO', 'Orbis Ltd']],
  ['Janet Wilson PhD Software Engineer', ['Janet Wilson', 'Software Engineer', '']],
  ['Janet Wilson PhD Student', ['Janet Wilson', 'PhD Student', '']],
  ['Qiu Zhenlan Vice General Manager', ['Qiu Zhenlan', 'Vice General Manager', '']],
  ['欧阳子墨 销售总监', ['欧阳子墨', '销售总监', '']],
  ['대표 이수진', ['이수진', '대표', '']],
])('splits the fields of the line "%s"', (text, [fullName, title, company]) => {
  expect(parseCard([text])).toMatchObject({ fullName, title, company });
});

test("a badge's category and event are ignored", () => {
  const badge = parseCard(
    [
      ['ENERGY WEEK ESSEN', 50],
      '16-18 February 2027',
      ['Amara', 90],
      ['Okafor', 60],
      ['Nordwind', 40],
      ['TRADE VISITOR', 80],
    ],
    { eventName: 'Energy Week Essen' },
  );
  expect(badge).toMatchObject({ fullName: 'Amara Okafor', title: '', company: 'Nordwind' });
});

test('a badge that repeats the given name has it once', () => {
  const badge = parseCard([['AMARA', 120], ['Amara Okafor', 44], ['IBM', 36], 'Essen, Germany']);
  expect(badge).toMatchObject({ fullName: 'Amara Okafor', company: 'IBM' });
});

test('nine in ten invented cards are right in every field', () => {
  expect(scoreCorpus(parseCardLines, readCardCorpus()).accuracy.allFields).toBeGreaterThan(0.9);
});

describe('any input', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom(
      ...'@ . , | - / + ( ) & : www. .com http:// Tel Fax 415 555 0134 00 Ann Lee Dr. van of at CEO GmbH constructor __proto__ 王 经理'.split(
        ' ',
      ),
      ' ',
      ' ',
    ),
  );
  const size = fc.integer({ min: -5, max: 400 });
  const frame = fc.record({ left: size, top: size, width: size, height: size });
  const text = fc.array(fragment, { maxLength: 20 }).map((fragments) => fragments.join(''));
  const lines = fc.array(fc.record({ text, frame }, { requiredKeys: ['text'] }));

  test('gives well-formed fields', () => {
    const checkCard = (cardLines) => {
      const card = parseCardLines(cardLines, { defaultCountry: 'US' });
      expect([card.fullName, card.title, card.company].join()).not.toMatch(/undefined|\t/);
      card.phones.forEach((phone) => expect(phone).toMatch(/^\+\d{5,17}$/));
      card.emails.forEach((email) => expect(email).toMatch(/^[^@\s]+@[^@\s]+\.[a-z]+$/));
    };
    fc.assert(fc.property(lines, checkCard), { seed: 1, numRuns: 500 });
  });

  test('with many equal initials does not make the e-mail comparison backtrack', () => {
    const card = parseCard(['a.'.repeat(100), 'aaaaaaaaaaaab@orbis.example']);
    expect(card.emails).toHaveLength(1);
  });

  // These limits bound the time.
  test.each([
    ['80 lines', Array(80).fill('word')],
    ['2,500 characters', Array(20).fill('word '.repeat(30))],
  ])('is read only up to %s', (description, texts) => {
    expect(parseCard([...texts, 'ann@orbis.example']).emails).toEqual([]);
  });
});
