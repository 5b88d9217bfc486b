import { FIELD_GAP, isLabelOnly } from '../text/segments.js';
import { splitWords } from '../text/words.js';
import { IDENTIFIER_LABELS } from '../vocabularies/labels.js';
import { classifyNumberLabel } from './classifyNumberLabel.js';

const TRAILING_LABEL = /^[ ([|:-]*([^\s\d()[\]|:,]+)/;
// A label with a colon or digits after it belongs to a later, unreadable number.
const NEXT_FIELD = /^[^\d\t]{0,12}:|^\W*\w+\W*\d/;

/** Returns the line before `line` in its row, or else the one that stands alone over it. */
function findLabelLine({ index, beforeIndex }, lines) {
  const upperLine = lines[index - 1];
  const isHeading = upperLine?.belowIndex === index && upperLine.beforeIndex === undefined;
  return lines[beforeIndex] ?? (isHeading ? upperLine : null);
}

/** Returns the label that the recognizer put in a line of its own. */
function getDetachedLabel(line, lines) {
  const text = findLabelLine(line, lines)?.text ?? '';
  const words = splitWords(text).filter((word) => !IDENTIFIER_LABELS.has(word));
  return !text.includes(FIELD_GAP) && isLabelOnly({ words }) ? text : '';
}

/** Sets each run's `kind` from its label. Labels either all precede or all follow the numbers. */
export function labelRuns(runs, line, lines) {
  const gaps = [0, ...runs.map((run) => run.end)].map((start, index) =>
    line.text.slice(start, runs[index]?.start),
  );
  const trailingKinds = gaps
    .slice(1)
    .map((gap) => classifyNumberLabel(TRAILING_LABEL.exec(gap)?.[1] ?? ''));
  const lastGap = gaps[runs.length];
  const hasTrailingLabels =
    ['phone', 'fax'].includes(trailingKinds[runs.length - 1]) &&
    !NEXT_FIELD.test(lastGap) &&
    (!classifyNumberLabel(gaps[0]) || /^ ?\(/.test(lastGap));

  let previousKind = null;
  return runs.map((run, index) => {
    const hasWords = splitWords(gaps[index]).length > 0;
    const label = index === 0 && !hasWords ? getDetachedLabel(line, lines) : gaps[index];
    const isListItem =
      !hasWords && /[,/;&]/.test(line.text.slice(runs[index - 1]?.end - 1, run.start));
    const leadingKind = classifyNumberLabel(label) ?? (isListItem ? previousKind : null);
    previousKind = hasTrailingLabels ? trailingKinds[index] : leadingKind;
    return {
      ...run,
      kind: previousKind,
      followsNumber: index > 0 && (!hasWords || previousKind === 'phone'),
    };
  });
}
