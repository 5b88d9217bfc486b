import { convertMlKitBlocks } from './convertMlKitBlocks.js';

const IMAGE_SIZE = 1000;

function rotateClockwise(frame, turnCount) {
  if (turnCount === 0) return frame;
  const { left, top, width, height } = frame;
  const rotated = { left: IMAGE_SIZE - top - height, top: left, width: height, height: width };
  return rotateClockwise(rotated, turnCount - 1);
}

function buildLine(text, frame, turnCount = 0) {
  const words = text.split(' ');
  const width = frame.width / words.length;
  const elements = words.map((word, index) => ({
    text: word,
    frame: rotateClockwise({ ...frame, left: frame.left + index * width, width }, turnCount),
  }));
  return { text, frame: rotateClockwise(frame, turnCount), elements };
}

test.each([0, 1, 2, 3])(
  'restores the layout of frames rotated by %i quarter turns',
  (turnCount) => {
    const lines = [
      buildLine('Anna Weber', { left: 100, top: 200, width: 400, height: 60 }, turnCount),
      buildLine('Sales Director', { left: 120, top: 280, width: 300, height: 30 }, turnCount),
    ];

    const [{ frame: name }, { frame: title }] = convertMlKitBlocks([{ lines }]);

    expect(name).toMatchObject({ width: 400, height: 60 });
    expect(title).toEqual({ left: name.left + 20, top: name.top + 80, width: 300, height: 30 });
    expect(Math.min(name.left, name.top)).toBeGreaterThanOrEqual(0);
  },
);

test('keeps the frames when no line has two words', () => {
  const frame = { left: 100, top: 200, width: 60, height: 400 };

  expect(convertMlKitBlocks([{ lines: [buildLine('Nordwind', frame)] }])).toEqual([
    { text: 'Nordwind', frame },
  ]);
});

test('keeps a line without a frame', () => {
  const line = { text: 'Anna Weber', elements: [{ text: 'Anna' }, { text: 'Weber' }] };

  expect(convertMlKitBlocks([{ lines: [line] }])).toEqual([{ text: 'Anna Weber' }]);
});
