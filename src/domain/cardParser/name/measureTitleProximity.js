import { isDirectlyAbove } from '../text/layout.js';

export const SAME_LINE_PROXIMITY = 0.8;

/** Returns from 0 to 1 how well a title's segment fits a name with the given `sources`. */
export function measureSegmentProximity(sources, { line, isCjk }) {
  const firstLine = sources[0].segment.line;
  const lastLine = sources.at(-1).segment.line;
  if (isDirectlyAbove(lastLine, line)) return 1;
  if (line.index === lastLine.index) return SAME_LINE_PROXIMITY;
  // East Asian cards print the title first.
  if (isDirectlyAbove(line, firstLine)) return isCjk ? 1 : 0.5;
  const lineDistance = line.index - lastLine.index;
  return lineDistance >= -1 && lineDistance <= 2 ? 0.35 : 0;
}

/** Returns the proximity of the nearest of `roleSegments` to a name. */
export function measureTitleProximity(sources, roleSegments) {
  return Math.max(0, ...roleSegments.map((segment) => measureSegmentProximity(sources, segment)));
}
