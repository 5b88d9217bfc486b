const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'link', 'switch'];
const LOAD_TIMEOUT_MS = 120_000;
const REACHABLE = ':not([inert] *):not([aria-hidden="true"] *):visible';

/** Helpers that act on the first matching element that a user could reach. */
export function createPageControls(page) {
  const findFirst = (locator) => locator.and(page.locator(REACHABLE)).first();
  const findControl = (name) =>
    findFirst(
      CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true })).reduce(
        (all, one) => all.or(one),
        page
          .getByText(name, { exact: true })
          .and(page.locator(CONTROL_ROLES.map((role) => `[role="${role}"] *`).join())),
      ),
    );

  return {
    page,
    press: (name) => findControl(name).click(),
    longPress: (name) => findControl(name).click({ delay: 800 }),
    fill: (label, text) =>
      findFirst(page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'))).fill(
        text,
      ),
    waitForText: (text) => findFirst(page.getByText(text)).waitFor(),
  };
}

/**
 * Opens the desktop build in a new browser context, signed in if a `customToken` is given.
 * `preparePage(page)` runs before the app loads. Other options go to Playwright's `newContext`.
 */
export async function openWebApp(
  browser,
  { customToken, path = '/', preparePage, ...contextOptions },
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    permissions: ['camera'],
    ...contextOptions,
  });
  const automation = { address: JSON.parse(process.env.METWELL_BACKEND), customToken };
  await context.addInitScript(`globalThis.metwellAutomation = ${JSON.stringify(automation)}`);

  const page = await context.newPage();
  await preparePage?.(page);
  await page.goto(`${process.env.METWELL_WEB_URL}${path}`, { timeout: LOAD_TIMEOUT_MS });
  return createPageControls(page);
}
