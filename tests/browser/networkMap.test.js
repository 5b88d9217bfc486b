import { launchBrowser } from '../../dev/browser/launchBrowser.js';
import { openWebApp } from '../../dev/browser/openWebApp.js';
import { seedNetworkRecords } from '../../dev/demo/seedNetworkRecords.js';
import { connectBackend } from '../support/backend.js';
import { measureElement } from '../support/measureElement.js';

const backend = connectBackend();
let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

async function openMap(contextOptions) {
  const user = await backend.createUser();
  await seedNetworkRecords(backend.dependencies, user, 20);
  const customToken = await backend.dependencies.auth.createCustomToken(user.id);
  const { page, press } = await openWebApp(browser, { customToken, ...contextOptions });
  await press('Map');
  return { page };
}

test('a zoomed map follows a vertical drag', async () => {
  const { page } = await openMap();
  await page.getByTestId('network-map').hover();
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -100);
  await page.keyboard.up('Control');
  await page.getByRole('button', { name: 'Show the whole map' }).waitFor();
  const centerLabel = page.getByTestId('network-map').getByText('You', { exact: true });
  const { x, y } = await measureElement(centerLabel);

  await page.mouse.down();
  await page.mouse.move(x + 22, y + 100, { steps: 10 });
  await page.mouse.up();

  const hasMovedDown = ([element, top]) => element.getBoundingClientRect().top > top + 50;
  await page.waitForFunction(hasMovedDown, [await centerLabel.elementHandle(), y]);
  expect((await measureElement(centerLabel)).x).toBeCloseTo(x, 0);
});

test('the wheel zooms the map on a desktop', async () => {
  const { page } = await openMap({ viewport: { width: 1280, height: 800 } });
  await page.getByTestId('network-map').hover();

  await page.mouse.wheel(0, -100);

  await page.getByRole('button', { name: 'Show the whole map' }).waitFor();
  expect(await page.getByRole('button', { name: 'Zoom out' }).isEnabled()).toBe(true);
});
