import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { SECTOR_NAMES } from '@metwell/core/sectorNames';
import { createInstance } from 'i18next';

import { findAccessibilityViolations } from '../browser/findAccessibilityViolations.js';
import { openWebApp } from '../browser/openWebApp.js';
import { createAccount } from '../demo/createAccount.js';
import { DEMO_ACCOUNTS } from '../demo/seedDemoData.js';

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

async function emulateDevice(page, { safeAreaInsets, textScale }) {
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
    preparePage: (page) => emulateDevice(page, variant),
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
    for (const violation of await findAccessibilityViolations(page))
      console.error(`${name}: ${violation}`);
  }

  try {
    await tour.run({
      ...controls,
      capture,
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
