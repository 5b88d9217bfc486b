import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { parseEventRow } from './parseEventRow.mjs';
import { readEventFiles } from './readEventFiles.mjs';

const CONFS_TECH_ROW = {
  name: 'DevDays',
  url: 'https://devdays.example',
  startDate: '2027-05-03',
  endDate: '2027-05-04',
  city: 'Portland, ME',
  country: 'U.S.A.',
};
const CSV_HEADER = 'name,startDate,endDate,venueName,lat,lng,city,country,sector,sourceUrl';
const CSV_ROW =
  '"Wind, Water",2027-05-03,,Messe,48.13,11.69,München,Germany,Energy,https://wind.example';

let directory;
beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'events-'));
});
afterEach(() => rm(directory, { recursive: true }));

async function readFiles(contentByName) {
  for (const [name, content] of Object.entries(contentByName))
    await writeFile(path.join(directory, name), content);
  return readEventFiles(directory);
}

test('every row of the bundled catalogue is valid', async () => {
  expect((await readEventFiles('data/events.json')).rejections).toEqual([]);
});

test('a CSV row is read with its types, country code and time zone', async () => {
  const { events } = await readFiles({ 'events.csv': `\ufeff${CSV_HEADER}\r\n${CSV_ROW}\r\n` });
  expect(events).toMatchObject([
    {
      name: 'Wind, Water',
      endDate: '2027-05-03',
      lat: 48.13,
      country: 'DE',
      sector: 'energy',
      timeZone: 'Europe/Berlin',
      isApproximate: false,
    },
  ]);
});

test('a UTF-8 CSV file with one accent among English rows is read as UTF-8', async () => {
  const englishRow = CSV_ROW.replace('München', 'Munich').replace(
    'Wind, Water',
    'The International Conference and Exhibition for the Future of the Station',
  );
  const content = [CSV_HEADER, CSV_ROW, ...Array(5).fill(englishRow)].join('\n');
  const { events } = await readFiles({ 'events.csv': content });
  expect(events[0].city).toBe('München');
});

test.each([
  ['Windows-1252', Buffer.from(`${CSV_HEADER}\n${CSV_ROW}`, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${CSV_HEADER}\n${CSV_ROW}`, 'utf16le')],
  ['a title above the header', `Fairs 2027\r\n\r\n${CSV_HEADER}\n${CSV_ROW}`],
  [
    'semicolons, decimal commas and headers in words',
    'Name;Start date;Venue;Latitude;Longitude;CITY;Country;Sector;URL\n' +
      'Wind, Water;2027-05-03;Messe;48,13;11,69;München;Deutschland;Energy;https://wind.example',
  ],
])('a CSV file with %s is read', async (_, content) => {
  const { events } = await readFiles({ 'events.csv': content });
  expect(events).toMatchObject([
    { name: 'Wind, Water', venueName: 'Messe', city: 'München', lat: 48.13, lng: 11.69 },
  ]);
});

test('a missing column is reported once', async () => {
  const content = [CSV_HEADER.replace('sector', 'topic'), CSV_ROW, CSV_ROW].join('\n');
  const { rejections } = await readFiles({ 'events.csv': content });
  expect(rejections).toMatchObject([{ error: 'the header lacks sector' }]);
});

test('an ambiguous date is rejected with its value and the expected format', () => {
  expect(parseEventRow({ ...CONFS_TECH_ROW, startDate: '03/05/2027' }).error).toBe(
    'startDate: expected a date as YYYY-MM-DD (found "03/05/2027")',
  );
});

test('a rejected row is reported with its spreadsheet number, and the other rows are kept', async () => {
  const { events, rejections } = await readFiles({
    'events.csv': [CSV_HEADER, CSV_ROW, 'Short,row'].join('\n'),
  });
  expect(events).toHaveLength(1);
  expect(rejections).toMatchObject([{ source: expect.stringContaining('events.csv, row 3') }]);
});

test('a malformed file does not stop the other files', async () => {
  const { events, rejections } = await readFiles({
    'a.json': '[{',
    'b.json': JSON.stringify([CONFS_TECH_ROW]),
  });
  expect([events.length, rejections.length]).toEqual([1, 1]);
});

test('a confs.tech row is placed at its city in the named state, marked approximate', () => {
  expect(parseEventRow(CONFS_TECH_ROW).event).toMatchObject({
    city: 'Portland',
    country: 'US',
    sector: 'technology',
    lat: expect.closeTo(43.66, 1),
    timeZone: 'America/New_York',
    isApproximate: true,
  });
});

test('an online-only row is skipped', () => {
  expect(parseEventRow({ ...CONFS_TECH_ROW, city: undefined, online: true })).toEqual({
    isOnlineOnly: true,
  });
});

test.each([
  ['name', { name: ' ' }],
  ['startDate', { startDate: '2027-02-30' }],
  ['endDate', { endDate: '2027-05-01' }],
  ['country', { country: 'Atlantis' }],
  ['city', { city: 'Nowhereville' }],
  ['lat', { lat: 43 }],
  ['lng', { lat: 43, lng: 'west' }],
  ['lat, lng', { lat: 43.66, lng: 70.26 }],
  ['sector', { sector: 'alchemy' }],
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['sourceUrl', { url: 'javascript:alert(1)' }],
  ['id', { id: 'a/b' }],
])('an invalid %s is named in the rejection', (field, overrides) => {
  expect(parseEventRow({ ...CONFS_TECH_ROW, ...overrides }).error).toContain(`${field}:`);
});

test('an arbitrary JSON value is rejected without an exception', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (row) => {
      expect(parseEventRow(row)).toHaveProperty('error');
    }),
    { seed: 5 },
  );
});
