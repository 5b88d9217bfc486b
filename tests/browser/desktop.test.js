import { findAccessibilityViolations } from '../../dev/browser/findAccessibilityViolations.js';
import { launchBrowser } from '../../dev/browser/launchBrowser.js';
import { createPageControls, openWebApp } from '../../dev/browser/openWebApp.js';
import { createDemoRecords } from '../../dev/demo/createDemoRecords.js';
import { connectBackend } from '../support/backend.js';

const backend = connectBackend();
let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

const closePages = () => Promise.all(browser.contexts().map((context) => context.close()));

async function openDesktopApp(userFields) {
  const user = await backend.createUser(userFields);
  await backend.seedRecords(
    user,
    createDemoRecords({ user, contactCount: 8, currentTime: new Date('2026-10-14T10:00:00Z') }),
  );
  const app = await openWebApp(browser, {
    customToken: await backend.dependencies.auth.createCustomToken(user.id),
    viewport: { width: 1280, height: 800 },
  });
  // The rows move under this heading when the event is downloaded.
  await app.page.getByText('Energy Week Essen', { exact: true }).waitFor();
  return { ...app, user };
}

describe('axe finds nothing serious', () => {
  let app;

  beforeAll(async () => {
    app = await openDesktopApp();
  });
  afterAll(closePages);

  test.each([
    'Connect > People > Amara Okafor',
    'Connect > Map',
    'Connect > Insights',
    'Events > Find',
    'Events > My schedule',
    'Events > Globe',
    'Scan',
    'Scan > Type it in',
    'Messages > Chats',
    'Messages > Communities',
    'Messages > Updates',
    'Me',
    'Me > Settings',
  ])('on %s', async (steps) => {
    for (const name of steps.split(' > ')) await app.press(name);

    expect(await findAccessibilityViolations(app.page)).toEqual([]);
  });
});

describe('on desktop', () => {
  afterEach(closePages);

  test("the browser's Back button returns to the previous screen", async () => {
    const { page, press, waitForText } = await openDesktopApp();
    await press('Me');
    await press('Settings');
    await page.waitForURL('**/settings');

    await page.goBack();

    await waitForText('My card');
    expect(new URL(page.url()).pathname).toBe('/me');
  });

  test('a reload opens the screen in the URL', async () => {
    const { page, press } = await openDesktopApp();
    await press('Me');
    await press('Settings');
    await page.waitForURL('**/settings');

    await page.reload();

    expect(await page.getByRole('heading', { name: 'Settings' }).textContent()).toBe('Settings');
  });

  test('a reload keeps the contact that is open beside the list', async () => {
    const { page, press, waitForText } = await openDesktopApp();
    await press('Amara Okafor');
    await page.waitForURL(/contactId=/);

    await page.reload();

    await waitForText('amara@nordwind.example');
    expect(new URL(page.url()).search).toBe('?contactId=demo-contact-0');
  });

  test('a tab keeps its segment while another tab is open', async () => {
    const { page, press } = await openDesktopApp();
    await press('Insights');
    await press('Me');

    await press('Connect');

    await page.waitForURL((url) => url.pathname === '/');
    expect(new URL(page.url()).search).toBe('?segment=insights');
  });

  test("a link opens its screen over that screen's tab", async () => {
    const { page, waitForText } = await openDesktopApp();

    await page.goto(`${process.env.METWELL_WEB_URL}/settings`);

    await waitForText('Appearance');
    expect(await page.getByRole('tab', { selected: true }).first().textContent()).toMatch(/Me$/);
  });

  test("a second tab takes over and uploads the first tab's queue once", async () => {
    const { page, press, fill, waitForText, user } = await openDesktopApp();
    await page.route('**/documents:commit*', (route) => route.abort());
    await press('Scan');
    await press('Type it in');
    await fill('Name', 'Noor Haddad');
    await press('Save');
    await waitForText('Pending');

    const secondTab = createPageControls(await page.context().newPage());
    const upload = secondTab.page.waitForResponse((response) =>
      response.request().postData()?.includes('Noor Haddad'),
    );
    await secondTab.page.goto(process.env.METWELL_WEB_URL);
    await upload;

    await waitForText('Metwell is open in another tab');
    const contacts = await backend.readRecords(user, 'contacts');
    expect(contacts.filter(({ fullName }) => fullName === 'Noor Haddad')).toHaveLength(1);
  });

  test('Arabic puts the side rail to the right of the list', async () => {
    const { page } = await openDesktopApp({ locale: 'ar' });

    const tabBox = await page.getByRole('tab', { name: 'تواصل' }).boundingBox();
    const searchBox = await page.getByRole('searchbox').boundingBox();

    expect(tabBox.x).toBeGreaterThan(searchBox.x);
  });
});
