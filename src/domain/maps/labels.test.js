import { isLabelVisible, selectMapLabels } from './labels.js';

const avenue = { text: 'Europa-Allee', x: 200, y: 200, angle: 0, length: 400, offsetEm: 0 };

test('of two crossing labels the first is kept', () => {
  expect(selectMapLabels([avenue, { ...avenue, text: 'Osloer Straße', angle: 90 }], 1)).toEqual([
    avenue,
  ]);
});

test('a name appears once the zoom makes its street long enough', () => {
  const lane = { ...avenue, length: 50 };
  expect([selectMapLabels([lane], 0.5), selectMapLabels([lane], 2)]).toEqual([[], [lane]]);
});

test('larger text leaves room for fewer labels', () => {
  const labels = [avenue, { ...avenue, y: 225 }];
  expect([selectMapLabels(labels, 1), selectMapLabels(labels, 1, 2)]).toEqual([labels, [avenue]]);
});

test("a city's name moves below its dot if the space above is taken", () => {
  const city = { kind: 'city', text: 'Ghent', x: 200, y: 220 };
  expect(selectMapLabels([avenue, city], 1)).toEqual([avenue, { ...city, offsetEm: 1 }]);
});

test('no label covers the pin', () => {
  expect(selectMapLabels([{ ...avenue, x: 0, y: -10 }], 1)).toEqual([]);
});

test.each([
  { position: 'in a corner without controls', x: -150, y: 250, expected: true },
  { position: 'above the controls', x: 150, y: 150, expected: true },
  { position: 'under the controls', x: 150, y: 250, expected: false },
  { position: 'across the edge', x: -190, y: 0, expected: false },
])('isLabelVisible is $expected for a label $position', ({ x, y, expected }) => {
  const label = { ...avenue, fontSize: 10, x, y };
  const controlArea = { width: 56, height: 100, signX: 1, signY: 1 };
  expect(isLabelVisible(label, { width: 400, height: 600 }, controlArea)).toBe(expected);
});
