import { eraseTexture } from './eraseTexture.js';

const SIDE = 400;

/** Returns white pixels with dense specks wherever `hasSpecks(distanceFromEdge, x)` holds. */
function createInk(hasSpecks) {
  const data = new Uint8ClampedArray(4 * SIDE * SIDE).fill(255);
  for (let y = 0; y < SIDE; y += 4) {
    for (let x = 0; x < SIDE; x += 4) {
      const offset = 4 * (y * SIDE + x);
      if (hasSpecks(Math.min(x, y, SIDE - 1 - x, SIDE - 1 - y), x))
        data.fill(0, offset, offset + 3);
    }
  }
  return { data, width: SIDE, height: SIDE };
}

const countInk = ({ data }) => data.filter((level) => level === 0).length;

test('erases the texture around a card, and keeps the print inside its margin', () => {
  const photo = createInk((distance) => distance < 80 || distance >= 120);
  const print = createInk((distance) => distance >= 120);
  expect(countInk(eraseTexture(photo))).toBe(countInk(print));
});

test("keeps dense print at the photo's edge", () => {
  const photo = createInk((distance, x) => x < 40);
  expect(countInk(eraseTexture(photo))).toBe(countInk(photo));
});
