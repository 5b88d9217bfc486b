import { composeDraft } from '@metwell/core/drafts/composeDraft';
import { draftInputSchema } from '@metwell/core/drafts/draftSchemas';

import { chooseFollowUp, findIntroduction } from '../../domain/followUps/chooseFollowUp';
import { createFollowUpRecord } from '../../domain/followUps/createFollowUpRecord';
import { callFunction } from '../../services/callFunction';
import { createRecord, updateRecord } from '../../sync/changes';
import { selectLanguage } from '../deviceSlice';
import {
  selectContact,
  selectContactFollowUps,
  selectFollowUps,
  selectRecord,
} from '../recordSelectors';
import { selectIsOffline } from '../sync/syncSelectors';
import { saveChanges } from '../sync/syncThunks';
import { selectDraftSources, selectLatestMeeting } from './followUpSelectors';

const REWORD_TIMEOUT_MS = 3_000;

function getDraftInput(state, { clock, deviceLocale }, followUp) {
  const { kind, locale, tone, variant } = followUp;
  return {
    ...selectDraftSources(state, followUp),
    kind,
    locale,
    tone,
    variant,
    currentTime: clock.getCurrentTime().toISOString(),
    timeZone: deviceLocale.getTimeZone(),
  };
}

/** Returns `{ followUp }` or the `{ kind }` of a new draft. See `chooseFollowUp`. */
function chooseTarget(state, { contactId, otherContactId, kind }, currentTime) {
  if (kind === 'introduction') {
    return {
      kind,
      followUp: findIntroduction(selectFollowUps(state), [contactId, otherContactId]),
    };
  }
  return chooseFollowUp({
    contact: selectContact(state, contactId),
    followUps: selectContactFollowUps(state, contactId),
    meeting: selectLatestMeeting(state, contactId),
    kind,
    currentTime,
  });
}

/** Returns the record to open for the editor's route. A new one is not saved until it is used. */
export const prepareFollowUp =
  (params) =>
  (dispatch, getState, { adapters }) => {
    const state = getState();
    const { followUp, kind } = chooseTarget(state, params, adapters.clock.getCurrentTime());
    if (followUp) return followUp;

    const interactionId =
      kind === 'introduction' ? null : selectLatestMeeting(state, params.contactId)?.id;
    const earlierMails = selectContactFollowUps(state, params.contactId).filter(
      (mail) => mail.kind === kind,
    );
    return createFollowUpRecord({
      ...getDraftInput(state, adapters, {
        ...params,
        kind,
        interactionId,
        locale: selectLanguage(state),
      }),
      sequence: earlierMails.length,
    });
  };

/** Returns `{ subject, body }` for `followUp` as of now, or of `overrides.currentTime`. */
export const composeContent =
  (followUp, overrides) =>
  (dispatch, getState, { adapters }) =>
    composeDraft({ ...getDraftInput(getState(), adapters, followUp), ...overrides });

/** As `composeContent`, through the server's composer, which can be newer than the installed app's. */
export const requestContent =
  (followUp) =>
  async (dispatch, getState, { adapters, firebase }) => {
    const input = getDraftInput(getState(), adapters, followUp);
    if (selectIsOffline(getState())) return composeDraft(input);
    const options = { timeoutMs: REWORD_TIMEOUT_MS };
    return callFunction(firebase, 'draftFollowUp', draftInputSchema.parse(input), options).catch(
      () => composeDraft(input),
    );
  };

/** Applies `values` to `followUp`, the version that the user saw, and stores a new draft first. */
export const saveFollowUp = (followUp, values) => (dispatch, getState) => {
  const isStored = Boolean(selectRecord(getState(), 'followUps', followUp.id));
  const creation = isStored ? [] : [createRecord('followUps', followUp)];
  return dispatch(saveChanges([...creation, updateRecord('followUps', followUp, values)]));
};
