export function hasSameItems(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}
