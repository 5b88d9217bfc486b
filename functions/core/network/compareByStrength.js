import { compareText } from '../text/compareText.js';

/** Orders the contacts of a `buildNetwork` result, strongest relationship first. */
export function compareByStrength(first, second) {
  return second.strength - first.strength || compareText(first.id, second.id);
}
