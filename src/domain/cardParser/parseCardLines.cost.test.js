/**
 * Work is the number of code blocks executed in the parser and its libraries, as counted by V8's
 * coverage. A regular expression counts as one step; the limit on a line's length bounds its time.
 */
import { Session } from 'node:inspector/promises';
import { setFlagsFromString } from 'node:v8';

import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';

const COUNTED_SCRIPT = /cardParser(?!.*\.test\.js)|core\/|libphonenumber|levenshtein|lodash/;
// Quadratic work would quadruple. The margin over 2 is for the lines at the card's edges.
const MAX_GROWTH_WHEN_DOUBLED = 2.2;

const session = new Session();
let parseCardLines;

beforeAll(async () => {
  // Coverage omits optimized functions, which would make the counts depend on the compiler's timing.
  setFlagsFromString('--no-opt --no-maglev');
  session.connect();
  await session.post('Profiler.enable');
  await session.post('Profiler.startPreciseCoverage', { callCount: true, detailed: true });
  // V8 counts blocks only in code that it compiles after this point.
  ({ parseCardLines } = await import('./parseCardLines.js'));
});

afterAll(async () => {
  await session.post('Profiler.stopPreciseCoverage');
  session.disconnect();
  setFlagsFromString('--opt');
});

async function countWork(texts) {
  const lines = texts.map((text, index) => ({
    text,
    frame: { left: 0, top: 40 * index, width: 14 * text.length, height: 28 },
  }));
  // Reading the counters resets them.
  await session.post('Profiler.takePreciseCoverage');
  parseCardLines(lines, { defaultCountry: 'US' });
  const { result: scripts } = await session.post('Profiler.takePreciseCoverage');
  const blocks = scripts
    .filter(({ url }) => COUNTED_SCRIPT.test(url))
    .flatMap((script) => script.functions.flatMap(({ ranges }) => ranges));
  return sumBy(blocks, 'count');
}

const repeatItems = (items, count) => Array(count).fill(items).flat();

const fragment = fc.oneof(
  { weight: 1, arbitrary: fc.string({ minLength: 1, maxLength: 6 }) },
  {
    weight: 8,
    arbitrary: fc.constantFrom(
      ...['Ann', 'Ann Lee', 'A.', 'CEO', 'Head of', 'Orbis', 'Bank', 'GmbH', '王明', '经理'],
      ...['ann@orbis.io', 'www.orbis.io', '415 555 0134', '12', 'Fax', 'Main St', ',', '|', '&'],
    ),
  },
);
const shortText = fc.array(fragment, { minLength: 1, maxLength: 2 }).map((list) => list.join(' '));

test('twice the lines take at most about twice the work', async () => {
  const checkGrowth = async (texts) => {
    const halfWork = await countWork(repeatItems(texts, 20));
    const fullWork = await countWork(repeatItems(texts, 40));
    expect(fullWork).toBeGreaterThan(halfWork);
    expect(fullWork / halfWork).toBeLessThan(MAX_GROWTH_WHEN_DOUBLED);
  };
  await fc.assert(fc.asyncProperty(fc.tuple(shortText, shortText), checkGrowth), {
    seed: 1,
    numRuns: 30,
  });
});

test('twice the words in a line take at most about twice the work', async () => {
  const checkGrowth = async (text) => {
    const count = Math.floor(100 / (text.length + 1));
    const halfWork = await countWork([`${text} `.repeat(count)]);
    const fullWork = await countWork([`${text} `.repeat(2 * count)]);
    expect(fullWork / halfWork).toBeLessThan(MAX_GROWTH_WHEN_DOUBLED);
  };
  await fc.assert(fc.asyncProperty(shortText, checkGrowth), { seed: 1, numRuns: 30 });
});

test('text beyond the limits adds no work', async () => {
  const createPage = (size) => Array(size).fill('Ann Lee, CEO '.repeat(size));
  expect(await countWork(createPage(1000))).toBe(await countWork(createPage(100)));
});
