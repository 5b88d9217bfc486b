/** Caches `compute(object)` for as long as `object` lives. Records are immutable, so an edit misses. */
export function memoizeByObject(compute) {
  const results = new WeakMap();
  return (object) => results.get(object) ?? results.set(object, compute(object)).get(object);
}
