import { convertTesseractBlocks } from './convertTesseractBlocks.js';

test("a word has a leading space only where the line's text has one", () => {
  const line = { text: '영업 부장\n', words: ['영', '업', '부장'].map((text) => ({ text })) };

  const words = convertTesseractBlocks([{ paragraphs: [{ lines: [line] }] }]);

  expect(words.map(({ hasLeadingSpace }) => hasLeadingSpace)).toEqual([false, false, true]);
});
