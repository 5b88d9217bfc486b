import { composeFollowUp } from './composeFollowUp.js';
import { composeIntroduction } from './composeIntroduction.js';
import { composeReconnect } from './composeReconnect.js';

const COMPOSERS = {
  followUp: composeFollowUp,
  reconnect: composeReconnect,
  introduction: composeIntroduction,
};

/** Composes `{ subject, body }` with the composer for `input.kind`. */
export function composeDraft(input) {
  return COMPOSERS[input.kind](input);
}
