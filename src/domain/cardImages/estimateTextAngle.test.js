import { estimateTextAngle } from './estimateTextAngle.js';

const SIDE = 400;

test('follows sharp print, not the larger blurred stripes behind it', () => {
  const getPrintLevel = (y) => (y % 20 < 6 ? 0 : 255);
  const getStripeLevel = (x) => 128 + 127 * Math.sin(x / 6);
  const data = Uint8ClampedArray.from({ length: 4 * SIDE * SIDE }, (_, index) => {
    const [x, y] = [Math.floor(index / 4) % SIDE, Math.floor(index / 4 / SIDE)];
    return x < 80 ? getPrintLevel(y) : getStripeLevel(x);
  });
  expect(Math.abs(estimateTextAngle({ data, width: SIDE, height: SIDE }))).toBeLessThan(2);
});
