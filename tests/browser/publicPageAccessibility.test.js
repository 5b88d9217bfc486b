import { findAccessibilityViolations } from '../../dev/browser/findAccessibilityViolations.js';
import { launchBrowser } from '../../dev/browser/launchBrowser.js';
import { getOrCreateCardUrl } from '../../functions/src/services/card/cardLinks.js';
import { addGlobeLink } from '../../functions/src/services/events/globeLinks.js';
import { connectBackend, SITE_URL } from '../support/backend.js';
import { buildRecord } from '../support/records.js';

const CARD = {
  email: 'lena@voltaro.example',
  phone: '+492015550142',
  links: ['https://voltaro.example/team'],
  publishedFields: ['email', 'phone', 'links'],
};
const GLOBE_SETTINGS = { period: 'year', expiryDays: 30, pickedEventIds: [], hiddenEventIds: [] };

const backend = connectBackend();
let browser;
let page;
let user;
let cardUrl;

beforeAll(async () => {
  browser = await launchBrowser();
  page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    reducedMotion: 'reduce',
  });
  user = await backend.createUser({ card: CARD });
  cardUrl = await getOrCreateCardUrl(backend.dependencies, user.id);
});
afterAll(() => browser.close());

/** Waits for `expectedText`, which identifies the page, and runs axe in both colour schemes. */
async function auditPage(expectedText) {
  await page.getByText(expectedText).first().waitFor();
  const violations = [];
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const descriptions = await findAccessibilityViolations(page);
    violations.push(...descriptions.map((description) => `${colorScheme}: ${description}`));
  }
  return violations;
}

describe('axe finds nothing serious on', () => {
  test('the card', async () => {
    await page.goto(cardUrl);

    expect(await auditPage('Save contact')).toEqual([]);
  });

  test('the reply form with a field error', async () => {
    await page.goto(cardUrl);
    await page.getByText('Send my details back').click();
    await page.getByLabel('Name').fill(' ');
    await page.getByLabel('Email').fill('amara@nordwind.example');
    await page.getByRole('button', { name: 'Send' }).click();
    await page.locator('[aria-invalid="true"]').waitFor();

    expect(await auditPage('Send my details back')).toEqual([]);
  });

  test('the confirmation of a reply', async () => {
    await page.goto(`${cardUrl}?sent`);

    expect(await auditPage('Your details were sent.')).toEqual([]);
  });

  test('an unavailable link', async () => {
    await page.goto(`${SITE_URL}/c/unknown`);

    expect(await auditPage('Link no longer available')).toEqual([]);
  });

  test('an expired sign-in', async () => {
    await page.goto(`${SITE_URL}/sign-in/google/callback?state=unknown`);

    expect(await auditPage('This sign-in has expired')).toEqual([]);
  });

  test('the live globe', async () => {
    const date = backend.dependencies.getCurrentTime().toISOString().slice(0, 10);
    const event = buildRecord('customEvents', {
      name: 'Board dinner',
      city: 'Lagos',
      country: 'NG',
      startDate: date,
      endDate: date,
      lat: 6.45,
      lng: 3.39,
    });
    await backend.seedRecords(user, { customEvents: [event] });
    const settings = { ...GLOBE_SETTINGS, pickedEventIds: [event.id] };
    await page.goto((await addGlobeLink(backend.dependencies, user, settings)).url);

    expect(await auditPage(event.name)).toEqual([]);
  });
});
