import { parseContactFile } from './parseContactFile.js';

const ZOE = {
  fullName: 'Zoë Müller',
  company: 'Larkfen, Inc.',
  emails: ['zoe@larkfen.example'],
  phones: ['+493023125101'],
};
const HEADER = 'Name,Company,Email,Phone';
const ROW = 'Zoë Müller,"Larkfen, Inc.",zoe@larkfen.example,030 23125101';
const CSV = `${HEADER}\n${ROW}\n`;

function parse(content, options) {
  return parseContactFile(Buffer.from(content), { defaultCountry: 'DE', ...options });
}

const parseRow = async (header, row, options) =>
  (await parse(`${header}\n${row}`, options)).contacts[0];
const replaceDelimiter = (delimiter) => CSV.replace(/,(?! Inc)/g, delimiter);

describe('file forms', () => {
  test.each([
    ['a byte order mark', `\ufeff${CSV}`],
    ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
    ['Windows-1252', Buffer.from(CSV, 'latin1')],
    ['decomposed accents', CSV.normalize('NFD')],
    ['CR line endings', CSV.replace(/\n/g, '\r')],
    ['semicolons and a sep line', `sep=;\n${replaceDelimiter(';')}`],
    ['tabs', replaceDelimiter('\t')],
    ['a space after each comma', replaceDelimiter(', ')],
    ['export details above the header', `Leads\nEvent:,Energy Week\nBy:,me@a.example\n\n${CSV}`],
    ['empty rows and a repeated header', `${CSV},,,\n \n${HEADER}\n`],
    ['a total and a footer', `${CSV}Total,,,1\nGenerated on 14 March\n`],
  ])('reads a CSV with %s', async (_, content) => {
    expect((await parse(content)).contacts).toMatchObject([ZOE]);
  });

  test('decodes UTF-8 that first occurs late in a file', async () => {
    const { contacts } = await parse(`${HEADER}\n${'Tom Hill,Acme,,\n'.repeat(3000)}${ROW}`);
    expect(contacts.at(-1)).toMatchObject(ZOE);
  });

  test('decodes UTF-8 prose that has a single accent', async () => {
    const notes =
      'He is interested in the pricing and wants to see the presentation in the spring.';
    expect((await parseRow('Name,Notes', `José Ruiz,${notes}`)).fullName).toBe('José Ruiz');
  });

  test.each(['J=F6rg M=FCller', 'J=C3=B6rg M=C3=BCller'])(
    'decodes %s as quoted-printable text without a charset',
    async (value) => {
      const { contacts } = await parse(`BEGIN:VCARD\nFN;QUOTED-PRINTABLE:${value}\nEND:VCARD`);
      expect(contacts[0].fullName).toBe('Jörg Müller');
    },
  );

  test("prefers a card's name parts to an address as its formatted name", async () => {
    const { contacts } = await parse('BEGIN:VCARD\nFN:ann@a.example\nN:Lee;Ann\nEND:VCARD');
    expect(contacts[0].fullName).toBe('Ann Lee');
  });

  test('reads a card inside a cell as that cell', async () => {
    const notes = 'From the badge:\nBEGIN:VCARD\nFN:Other\nEND:VCARD';
    expect(await parseRow('Name,Notes', `Ann,"${notes}"`)).toMatchObject({
      fullName: 'Ann',
      notes,
    });
  });

  test('uses the given encoding', async () => {
    const bytes = [...Buffer.from('Name\n'), 0xe3, 0xe5, 0xe3];
    expect((await parse(bytes, { encoding: 'windows-1255' })).contacts[0].fullName).toBe('דוד');
  });

  test('reads every multi-line row of a long file, in order', async () => {
    const notes = Array.from({ length: 450 }, (_, index) => `Row\n${index}`);
    const { contacts } = await parse(
      `Name,Notes\n${notes.map((note) => `Ann,"${note}"`).join('\n')}`,
    );
    expect(contacts.map((contact) => contact.notes)).toEqual(notes);
  });

  test.each([
    ['SHIFT_JIS', '\x8e\x52\x93\x63', '山田'],
    ['windows-1251', '\xc8\xe2\xe0\xed', 'Иван'],
    ['windows-1255', '\xe3\xe5\xe3', 'דוד'],
  ])('uses the encoding %s when a vCard declares it', async (charset, name, expected) => {
    const bytes = Buffer.from(`BEGIN:VCARD\nFN;CHARSET=${charset}:${name}\nEND:VCARD`, 'latin1');
    expect((await parse(bytes)).contacts[0].fullName).toBe(expected);
  });

  test('restores a character that a vCard fold splits', async () => {
    const bytes = Buffer.from('BEGIN:VCARD\r\nFN:Zo\xc3\r\n \xab\r\nEND:VCARD', 'latin1');
    expect((await parse(bytes)).contacts[0].fullName).toBe('Zoë');
  });
});

describe('headers', () => {
  test.each([
    'First Name,Last Name,Job Title,Company Name,Email,Phone Number',
    'Given Name,Family Name,Organization 1 - Title,Organization 1 - Name,E-mail 1 - Value,Phone 1 - Value',
    'attendee_first_name,attendee_last_name,JobTitle,Company / Organisation,EmailAddress,CellPhone',
    'Nombre,Apellidos,Cargo,Empresa,Correo electrónico,Teléfono móvil',
    'Prénom,Nom,Fonction,Société,Adresse de messagerie,Tél. mobile',
    'Vorname,Name,Position,Firma,E-Mail-Adresse,Telefon geschäftlich',
    'Nome,Sobrenome,Cargo,Empresa,E-mail,Celular',
    'Nome,Cognome,Qualifica,Azienda,Posta elettronica,Cellulare',
    '名,姓,职位,公司,电子邮箱,手机号码',
    '名,姓,役職,会社名,メールアドレス,携帯電話',
    '이름,성,직책,회사,이메일,전화번호',
    'पहला नाम,उपनाम,पद,कंपनी,ईमेल,फ़ोन',
    'الاسم الأول,اسم العائلة,المسمى الوظيفي,الشركة,البريد الإلكتروني,رقم الهاتف',
    'שם פרטי,שם משפחה,תפקיד,חברה,דוא"ל,טלפון',
  ])('maps %s', async (header) => {
    expect(await parseRow(header, ROW.replace('Zoë Müller', 'Zoë,Müller,CTO'))).toMatchObject({
      ...ZOE,
      title: 'CTO',
    });
  });

  test.each([
    ['Mrs', ''],
    ['Sr. Engineer', 'Sr. Engineer'],
  ])('reads a Title of %s as job title %j', async (cell, expected) => {
    expect((await parseRow('Title,Name', `${cell},Ann Lee`)).title).toBe(expected);
  });

  test.each([
    'Name of the Participant,Name of Company,Email ID,Phone (with country code)',
    "What is your name?,Company's name,Your email,Mobile No.",
    'Ticket Full Name,Ticket Company Name,Ticket Email,Ticket Phone Number',
    'Buyer Name,Buyer Company,Buyer Email,Buyer Phone',
    'Employee Name,Organisation (optional),Address,Contact',
    '"Last Name, First Name",Employer,Work Email,Direct Line',
    'Nombre del asistente,Entidad,Correo,Número de contacto',
    'Teilnehmername,Firma/Institution,Mailadresse,Tel.-Nr.',
    '客户姓名,企业名称,邮箱,联系方式',
    '参加者名,貴社名,Eメール,電話番号',
    'प्रतिभागी का नाम,संस्थान,ई-मेल,संपर्क नंबर',
    'اسم المشارك,الجهة,الإيميل,رقم التواصل',
  ])('maps the hand-made header %s', async (header) => {
    expect(await parseRow(header, ROW)).toMatchObject(ZOE);
  });

  test('keeps a Job Title that looks like an honorific', async () => {
    expect((await parseRow('Name,Job Title', 'Ann Lee,Prof')).title).toBe('Prof');
  });

  test("keeps the buyer of a ticket out of the attendee's details", async () => {
    const contact = await parseRow(
      'Buyer Name,Buyer Email,Attendee Name,Email',
      'Bo Ek,bo@b.example,Ann Lee,ann@a.example',
    );
    expect(contact).toMatchObject({ fullName: 'Ann Lee', emails: ['ann@a.example'] });
  });

  test('orders numbered columns by their number', async () => {
    const { emails } = await parseRow('Email 2,Email,Name', 'b@b.example,a@a.example,Ann');
    expect(emails).toEqual(['a@a.example', 'b@b.example']);
  });

  test('prefers the name parts to a less specific name column', async () => {
    expect((await parseRow('Customer,First Name,Last Name', 'Acme,Ann,Lee')).fullName).toBe(
      'Ann Lee',
    );
  });

  test("keeps another person's address and a fax out of the contact's own", async () => {
    const header = 'Name,Owner Email,Phone 1 - Label,Phone 1 - Value';
    const contact = await parseRow(header, 'Ann Lee,me@a.example,Work Fax,030 23125199');
    expect(contact).toMatchObject({ emails: [], phones: [] });
  });

  test.each([
    ['Asst Phone', '030 23125199'],
    ['CC Email Address', 'office@a.example'],
    ['Email Domain', 'a.example'],
    ['Contact ID', '10023456'],
    ['Event 1 - Value', '--03-04'],
  ])('leaves the column %s unmapped', async (label, value) => {
    const { unmappedValues } = await parseRow(`Name,${label}`, `Ann Lee,${value}`);
    expect(unmappedValues).toEqual([{ label, value }]);
  });

  test('returns the values of unknown columns with their headers', async () => {
    expect((await parseRow('Name,Booth,Birthday', 'Ann Lee,4B,0/0/00')).unmappedValues).toEqual([
      { label: 'Booth', value: '4B' },
    ]);
  });

  test('infers the columns of a file without a header', async () => {
    expect((await parse('Zoë,Müller,zoe@larkfen.example,030 23125101')).contacts).toMatchObject([
      { ...ZOE, company: '' },
    ]);
  });

  test('uses the given column fields', async () => {
    const contact = await parseRow('Name,Company', 'Acme,Ann', {
      columnFields: ['company', 'fullName'],
    });
    expect(contact).toMatchObject({ fullName: 'Ann', company: 'Acme' });
  });
});

describe('values', () => {
  test.each([
    ['030/23125101', ['+493023125101']],
    ['030 23125101 ::: 040 66969102', ['+493023125101', '+494066969102']],
    ['030 23125101 / 040 66969102', ['+493023125101', '+494066969102']],
    ['+49 30 23125101 +49 40 66969102', ['+493023125101', '+494066969102']],
    ['030 23125101 (work) 040 66969102 (home)', ['+493023125101', '+494066969102']],
    ['Tel 030 23125101 / Fax 030 23125199', ['+493023125101']],
    ['442079460458', ['+442079460458']],
    ['3023125101.0', ['+493023125101']],
    ['="03023125101"', ['+493023125101']],
    ['N/A', []],
  ])('reads the phone cell %s', async (cell, expected) => {
    expect((await parseRow('Name,Phone', `Ann,${cell}`)).phones).toEqual(expected);
  });

  test.each(['+44', '44'])('reads a number in the country of its calling code %s', async (code) => {
    const { phones } = await parseRow('Name,Country Code,Phone', `Ann,${code},20 7946 0458`);
    expect(phones).toEqual(['+442079460458']);
  });

  test('reads the 00 prefix in a country that dials another', async () => {
    const { phones } = await parseRow('Name,Phone', 'Ann,0044 20 7946 0458', {
      defaultCountry: 'US',
    });
    expect(phones).toEqual(['+442079460458']);
  });

  test('reads the first of the companies in a Google cell', async () => {
    expect((await parseRow('Name,Organization Name', 'Ann,Acme ::: Orbis')).company).toBe('Acme');
  });

  test.each([
    ['a/b@a.example', ['a/b@a.example']],
    ['a@a.example/b@b.example', ['a@a.example', 'b@b.example']],
  ])('reads the slash in %s', async (cell, expected) => {
    expect((await parseRow('Name,Email', `Ann,${cell}`)).emails).toEqual(expected);
  });

  test('reports a number whose digits a spreadsheet rounded away', async () => {
    expect(await parseRow('Name,Phone', 'Ann,4.93023E+11')).toMatchObject({
      phones: [],
      unmappedValues: [{ kind: 'phone', value: '4.93023E+11', isInvalid: true }],
    });
  });

  test('reads several addresses from one cell', async () => {
    const { emails } = await parseRow(
      'Name,Email',
      "Ann,Ann <A.O'Lee@a.example>; mailto:b@b.example",
    );
    expect(emails).toEqual(["a.o'lee@a.example", 'b@b.example']);
  });

  test.each([
    '2026-03-14T09:30:00Z',
    '14.03.2026',
    '3/14/26 9:30',
    '14 Mar 2026',
    'March 14th 2026',
    '14. März 2026',
    '2026年3月14日',
    '46095',
  ])('reads the date %s', async (cell) => {
    expect((await parseRow('Name,Scan Date', `Ann,${cell}`)).metOn).toBe('2026-03-14');
  });

  test('reports an ambiguous date order', async () => {
    expect(await parse('Name,Date Met\nAnn,01/02/2026', { defaultCountry: 'US' })).toMatchObject({
      contacts: [{ metOn: '2026-01-02' }],
      dateOrder: { isDayFirst: false, isAmbiguous: true },
    });
  });
});

describe('skipped rows', () => {
  test('names the row that has no name', async () => {
    expect((await parse(`${CSV}\n,Acme,info@acme.example,`)).skippedRows).toEqual([
      { rowNumber: 4, reason: 'missingName', text: 'Acme, info@acme.example' },
    ]);
  });

  test('names the card that has no name', async () => {
    expect((await parse('BEGIN:VCARD\nEMAIL:a@b.example\nEND:VCARD')).skippedRows).toEqual([
      { rowNumber: 1, reason: 'missingName', text: 'a@b.example' },
    ]);
  });

  test('an unclosed quote costs only its own row', async () => {
    expect(await parse(`${HEADER}\nTom,"Acme, Inc.,tom@acme.example,\n${ROW}`)).toMatchObject({
      contacts: [ZOE],
      skippedRows: [{ rowNumber: 2, reason: 'unclosedQuote' }],
    });
  });
});

test.each([
  ['emptyFile', ''],
  ['spreadsheetFile', 'PK\x03\x04workbook'],
  ['unsupportedFile', '%PDF-1.7'],
  ['fileTooLarge', new ArrayBuffer(51 * 1024 * 1024)],
  ['tooManyImportContacts', `Name\n${'Ann\n'.repeat(10_001)}`],
])('refuses a file with reason %s', async (reason, content) => {
  await expect(parse(content)).rejects.toMatchObject({ reason });
});
