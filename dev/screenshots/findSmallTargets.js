const MIN_TARGET_SIZE = 44;
const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'link', 'switch']
  .map((role) => `[role="${role}"]`)
  .join();

/** Describes each reachable control that is too small for a thumb, in one line. */
export async function findSmallTargets(page) {
  const targets = await page
    .locator(`:is(${CONTROLS}):not([inert] *):not([aria-hidden="true"] *):visible`)
    .evaluateAll((elements) =>
      elements
        // WCAG exempts a link inside a sentence.
        .filter((element) => getComputedStyle(element).display !== 'inline')
        .map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
          name: ariaLabel ?? textContent,
          width: offsetWidth,
          height: offsetHeight,
        })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `target "${name}" measures ${width} by ${height}`);
}
