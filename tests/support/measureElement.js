const SETTLE_DELAY_MS = 300;

/** The bounding box of `locator`, once its element is no longer remounted by a layout change. */
export async function measureElement(locator) {
  const element = await locator.elementHandle();
  await locator.page().waitForTimeout(SETTLE_DELAY_MS);
  return (await element.boundingBox()) ?? measureElement(locator);
}
