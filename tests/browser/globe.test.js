import { launchBrowser } from '../../dev/browser/launchBrowser.js';
import { openWebApp } from '../../dev/browser/openWebApp.js';
import { addGlobeLink } from '../../functions/src/services/events/globeLinks.js';
import { revokeShareLink } from '../../functions/src/services/shareLinks/shareLinks.js';
import { connectBackend } from '../support/backend.js';
import { measureElement } from '../support/measureElement.js';

const EVENT = {
  id: 'dinner',
  name: 'Board dinner',
  venueName: '',
  city: 'Lagos',
  country: 'NG',
  lat: 6.45,
  lng: 3.39,
};

const backend = connectBackend();
let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

async function dragFromCenter(locator, offsetX) {
  const { x, y, width, height } = await measureElement(locator);
  const { mouse } = locator.page();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 10 });
  await mouse.up();
}

/** Resolves once the element has moved `distance` points to the right of `startX`. */
async function waitForMovement(locator, startX, distance) {
  const hasMoved = ([element, minX]) => element.getBoundingClientRect().x > minX;
  const result = await locator
    .page()
    .waitForFunction(hasMoved, [await locator.elementHandle(), startX + distance]);
  return result.jsonValue();
}

async function openGlobe(contextOptions) {
  const user = await backend.createUser();
  await backend.seedRecords(user, { customEvents: [{ ...EVENT, createdAt: user.createdAt }] });
  const customToken = await backend.dependencies.auth.createCustomToken(user.id);
  const { page, press } = await openWebApp(browser, { customToken, ...contextOptions });
  await press('Events');
  await press('Globe');
  const globe = page.getByRole('img', { name: 'Globe with 1 event' });
  const label = globe.getByText('Lagos');
  return { page, globe, label, startX: (await measureElement(label)).x };
}

test('the globe rotates by itself', async () => {
  const { label, startX } = await openGlobe({ reducedMotion: 'no-preference' });

  expect(await waitForMovement(label, startX, 5)).toBe(true);
});

test("a marker opens the event's map, which a drag pans and the wheel zooms", async () => {
  const { page, globe } = await openGlobe();
  await globe.click();
  const map = page.getByRole('img', { name: 'Map of Lagos' });
  const pinLabel = map.getByText('Lagos');
  const { x: startX } = await measureElement(pinLabel);

  await dragFromCenter(map, 80);

  expect(await waitForMovement(pinLabel, startX, 50)).toBe(true);

  const { x: draggedX } = await measureElement(pinLabel);
  await map.hover({ position: { x: 10, y: 200 } });
  await page.mouse.wheel(0, -100);

  expect(await waitForMovement(pinLabel, draggedX, 40)).toBe(true);
});

async function createLiveLink() {
  const user = await backend.createUser();
  const settings = { period: 'year', expiryDays: 30, pickedEventIds: [], hiddenEventIds: [] };
  const { id, url } = await addGlobeLink(backend.dependencies, user, settings);
  return { userId: user.id, linkId: id, url };
}

test('an open page shows within a minute that its link was revoked', async () => {
  const link = await createLiveLink();
  const page = await browser.newPage({ reducedMotion: 'reduce' });
  await page.clock.install();
  await page.goto(link.url);

  await revokeShareLink(backend.dependencies, link);
  await page.clock.fastForward(60_000);

  await page.getByText('Link no longer available').waitFor();
  expect(await page.locator('canvas').count()).toBe(0);
});

test('a drag turns the globe of a live link under its content security policy', async () => {
  const { url } = await createLiveLink();
  const page = await browser.newPage({ reducedMotion: 'reduce' });
  await page.goto(url);
  const canvas = page.getByRole('img');
  const initialImage = await canvas.screenshot();

  await dragFromCenter(canvas, 80);

  expect(initialImage.equals(await canvas.screenshot())).toBe(false);
});

test('a drag turns the globe, and a pinch magnifies it', async () => {
  const { page, globe, label, startX } = await openGlobe({ hasTouch: true });
  await dragFromCenter(globe, 40);
  expect(await waitForMovement(label, startX, 25)).toBe(true);

  const { x, y, width } = await measureElement(globe);
  const session = await page.context().newCDPSession(page);

  for (let spread = 20; spread <= 140; spread += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: spread === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-spread, spread].map((offset) => ({
        x: x + width / 2,
        y: y + width / 2 + offset,
      })),
    });
  }

  expect(await waitForMovement(label, startX, 60)).toBe(true);
});
