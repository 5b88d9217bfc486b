import axe from 'axe-core';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Runs axe on the page, and describes each serious violation in one line. */
export async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate("axe.run({ resultTypes: ['violations'] })");
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .map(({ id, nodes }) => `axe rule ${id} fails on ${nodes.length}, such as ${nodes[0].html}`);
}
