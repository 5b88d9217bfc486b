import times from 'lodash/times.js';

/** Divides `box` into `count` columns of equal width. */
export function splitBox(box, count, gap) {
  const width = (box.width - gap * (count - 1)) / count;
  return times(count, (index) => ({ ...box, x: box.x + index * (width + gap), width }));
}
