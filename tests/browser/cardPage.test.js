import { readFile } from 'node:fs/promises';

import { launchBrowser } from '../../dev/browser/launchBrowser.js';
import { getOrCreateCardUrl, replaceCardUrl } from '../../functions/src/services/card/cardLinks.js';
import { parseContactFile } from '../../src/domain/contactFiles/parseContactFile.js';
import { connectBackend, SITE_URL } from '../support/backend.js';

const CARD = {
  email: 'lena@voltaro.example',
  phone: '+492015550142',
  links: ['https://voltaro.example/team'],
  publishedFields: ['email', 'phone', 'links'],
};

const backend = connectBackend();
let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

/** Opens a new member's page as a visitor without JavaScript. */
async function openCardPage({ profile, ...contextOptions } = {}) {
  const user = await backend.createUser({ ...profile, card: CARD });
  const url = await getOrCreateCardUrl(backend.dependencies, user.id);
  const page = await browser.newPage({
    javaScriptEnabled: false,
    locale: 'en-GB',
    ...contextOptions,
  });
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.goto(url);
  return { user, url, page, requestedUrls };
}

async function saveContact(page) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Save contact' }).click();
  const bytes = await readFile(await (await downloadPromise).path());
  const { contacts } = await parseContactFile(new Uint8Array(bytes), { defaultCountry: 'US' });
  return contacts;
}

test('Save contact downloads a vCard that reads back as the card', async () => {
  const { page } = await openCardPage({ profile: { name: 'Léna Müller' } });

  expect(await saveContact(page)).toMatchObject([
    {
      fullName: 'Léna Müller',
      title: 'Partnerships',
      company: 'Voltaro',
      emails: [CARD.email],
      phones: [CARD.phone],
      website: CARD.links[0],
    },
  ]);
});

test('a revoked link reads "Link no longer available" on the next load', async () => {
  const { user, page } = await openCardPage();

  await replaceCardUrl(backend.dependencies, user.id);
  await page.reload();

  expect(await page.getByRole('heading').textContent()).toBe('Link no longer available');
});

test('markup in a name stays text in the page and in the vCard', async () => {
  const name = '"></title><script>alert(1)</script>';
  const { page } = await openCardPage({ profile: { name } });

  expect(await page.getByRole('heading').textContent()).toBe(name);
  expect(await page.locator('script').count()).toBe(0);
  expect(await saveContact(page)).toMatchObject([{ fullName: name }]);
});

/** Resolves to the families of the web fonts that the page has loaded. */
function waitForFonts(page) {
  return page.evaluate(async () => {
    const fonts = Array.from(await document.fonts.ready);
    return fonts.filter(({ status }) => status === 'loaded').map(({ family }) => family);
  });
}

test('the page loads one subset of Montserrat and nothing else', async () => {
  const { page, url, requestedUrls } = await openCardPage({ javaScriptEnabled: true });

  expect(await waitForFonts(page)).toEqual(['Montserrat']);
  expect(requestedUrls).toEqual([url, `${SITE_URL}/fonts/montserrat-latin.woff2`]);
});

test('a long surname stays on one line on a narrow phone', async () => {
  const { page } = await openCardPage({
    profile: { name: 'Brzęczyszczykiewicz' },
    viewport: { width: 320, height: 568 },
    javaScriptEnabled: true,
  });
  await waitForFonts(page);

  expect(await page.locator('h1 bdi').evaluate((name) => name.getClientRects().length)).toBe(1);
});

test('the page follows the visitor’s direction and theme', async () => {
  const { page } = await openCardPage({ locale: 'ar-AE', colorScheme: 'dark' });

  const [direction, backgroundColor] = await page.locator('body').evaluate((body) => {
    const style = getComputedStyle(body);
    return [style.direction, style.backgroundColor];
  });

  expect({ direction, backgroundColor }).toEqual({
    direction: 'rtl',
    backgroundColor: 'rgb(15, 22, 48)',
  });
});

test('a visitor sends their details back', async () => {
  const { user, page } = await openCardPage();

  await page.getByText('Send my details back').click();
  await page.getByLabel('Name').fill('Amara Okafor');
  await page.getByLabel('Email').fill('amara@nordwind.example');
  await page.getByRole('button', { name: 'Send' }).click();

  await page.getByText('Your details were sent.').waitFor();
  expect(await backend.readRecords(user, 'cardReplies')).toMatchObject([
    { fullName: 'Amara Okafor', email: 'amara@nordwind.example' },
  ]);
});
