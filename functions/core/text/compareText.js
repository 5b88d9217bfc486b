/** Orders strings by code unit. Without a JIT, lodash's sorting and collators are many times slower. */
export function compareText(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
