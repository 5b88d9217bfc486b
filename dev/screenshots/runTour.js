import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { SECTOR_NAMES } from '@metwell/core/sectorNames';
import { createInstance } from 'i18next';

import { findAccessibilityViolations } from '../browser/findAccessibilityViolations.js';
import { openWebApp } from '../browser/openWebApp.js';
import { createAccount } from '../demo/createAccount.js';
import { DEMO_ACCOUNTS } from '../demo/seedDemoData.js';
import { findSmallTargets } from './findSmallTargets.js';

const SETTLE_DELAY_MS = 400;
const STEP_TIMEOUT_MS = 40_000;

function readStrings(locale) {
  const directory = join('src/i18n/locales', locale);
  const fileNames = existsSync(directory)
    ? readdirSync(directory).filter((name) => name.endsWith('.json'))
    : [];
  const strings = Object.fromEntries(
    fileNames.map((name) => [
      basename(name, '.json'),
      JSON.parse(readFileSync(join(directory, name))),
    ]),
  );
  return { ...strings, common: { ...strings.common, sectors: SECTOR_NAMES[locale] } };
}

function createTranslator(locale) {
  const resources = { en: readStrings('en'), [locale]: readStrings(locale) };
  return createInstance().init({
    lng: locale,
    fallbackLng: 'en',
    resources,
    defaultNS: 'common',
    fallbackNS: 'common',
    interpolation: { escapeValue: false },
  });
}

/** `account` is 'paid' or 'free' (the demo accounts), 'empty', 'new' (no profile yet), or absent. */
async function prepareUser(account, { dependencies, demoUsers, locale }) {
  if (!account) return null;
  const email = `lena.${randomUUID().slice(0, 4)}@voltaro.example`;
  if (account === 'new') return createAccount(dependencies, { email });
  if (account === 'empty')
    return createAccount(dependencies, { ...DEMO_ACCOUNTS.paid, tier: 'free', email, locale });
  return createAccount(dependencies, { email: demoUsers[account].email, locale });
}

/** Runs in the page. Chromium's fake camera has no `facingMode`, so its preview would be mirrored. */
function emulateRearCamera() {
  const { getSettings } = MediaStreamTrack.prototype;
  MediaStreamTrack.prototype.getSettings = function getRearCameraSettings() {
    return { ...getSettings.call(this), facingMode: 'environment' };
  };
}

/** Runs in the page. Navigates as the browser's Forward button does, without loading the app again. */
function pushPath(path) {
  history.pushState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}

async function emulateDevice(page, { safeAreaInsets, textScale }) {
  await page.addInitScript(emulateRearCamera);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`Page error: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      console.error(message.text());
  });
}

/** Walks through one tour in one variant, and saves each capture to `getImagePath(name)`. */
export async function runTour(tour, variant, { browser, dependencies, demoUsers, getImagePath }) {
  const { viewport, colorScheme, locale } = variant;
  const user = await prepareUser(tour.account, { dependencies, demoUsers, locale });
  await tour.seed?.({ dependencies, user, demoUsers });

  const controls = await openWebApp(browser, {
    customToken: user && (await dependencies.auth.createCustomToken(user.id)),
    preparePage: (page) => Promise.all([emulateDevice(page, variant), tour.preparePage?.(page)]),
    viewport,
    colorScheme,
    locale,
    ...tour.contextOptions,
  });
  const { page } = controls;

  async function capture(name) {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: getImagePath(name) });
    if (!variant.isAudited) return;
    const findings = await Promise.all([findAccessibilityViolations(page), findSmallTargets(page)]);
    for (const finding of findings.flat()) console.error(`${name}: ${finding}`);
  }

  try {
    await tour.run({
      ...controls,
      capture,
      openPath: (path) => page.evaluate(pushPath, path),
      t: await createTranslator(locale),
      dependencies,
      user,
      demoUsers,
    });
  } catch (error) {
    await capture(`failed-${tour.name}`);
    throw error;
  } finally {
    await page.context().close();
  }
}
