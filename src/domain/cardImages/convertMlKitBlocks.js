import sumBy from 'lodash/sumBy.js';

const getCenter = ({ left, top, width, height }) => ({ x: left + width / 2, y: top + height / 2 });

/** The sum of the vectors from each line's first word to its last. */
function measureReadingDirection(lines) {
  const wordCenters = lines
    .map(({ elements }) => elements.flatMap(({ frame }) => (frame ? getCenter(frame) : [])))
    .filter((centers) => centers.length > 1);
  const sumAxis = (axis) =>
    sumBy(wordCenters, (centers) => centers.at(-1)[axis] - centers[0][axis]);
  return { x: sumAxis('x'), y: sumAxis('y') };
}

/** Rotates `frame` in quarter turns, within a square of `size`, until `direction` points right. */
function rotateFrame(frame, direction, size) {
  const { left, top, width, height } = frame;
  const [right, bottom] = [size - left - width, size - top - height];
  if (Math.abs(direction.x) >= Math.abs(direction.y)) {
    return direction.x >= 0 ? frame : { left: right, top: bottom, width, height };
  }
  return direction.y > 0
    ? { left: top, top: right, width: height, height: width }
    : { left: bottom, top: left, width: height, height: width };
}

/**
 * Returns the lines of ML Kit's `blocks` as `{ text, frame }`, with upright frames. On iOS ML Kit
 * reports frames in the sensor's orientation, so those of a portrait photo are rotated.
 */
export function convertMlKitBlocks(blocks) {
  const lines = blocks.flatMap((block) => block.lines);
  const direction = measureReadingDirection(lines);
  const size = Math.max(
    ...lines.flatMap(({ frame }) =>
      frame ? [frame.left + frame.width, frame.top + frame.height] : [],
    ),
  );
  return lines.map(({ text, frame }) => ({
    text,
    frame: frame && rotateFrame(frame, direction, size),
  }));
}
