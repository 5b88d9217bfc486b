/** Appends `item` to the array under `key` in the Map `listsByKey`, which gets one if it has none. */
export function appendToList(listsByKey, key, item) {
  const list = listsByKey.get(key);
  if (list) list.push(item);
  else listsByKey.set(key, [item]);
}
