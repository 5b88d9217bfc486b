const ITEMS_PER_STEP = 20;

/** As `Array.from(items, mapItem)`, but awaits `yieldControl`, if given, after every few items. */
export async function mapInSlices(items, mapItem, yieldControl) {
  const results = [];
  for (const item of items) {
    if (results.length % ITEMS_PER_STEP === 0) await yieldControl?.();
    results.push(mapItem(item));
  }
  return results;
}
