/** Joins two recognizer results, with the back's frames moved well below the front's. */
export function mergeCardSides(front, back) {
  const frontBottoms = front.lines.map(({ frame }) => (frame ? frame.top + frame.height : 0));
  const offset = 2 * Math.max(0, ...frontBottoms);
  const backLines = back.lines.map((line) =>
    line.frame ? { ...line, frame: { ...line.frame, top: line.frame.top + offset } } : line,
  );
  return { lines: [...front.lines, ...backLines], codes: [...front.codes, ...back.codes] };
}
