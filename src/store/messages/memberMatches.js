/** Finds members by hash among the held cards (`source` 'cards') or the phone's contacts ('phone'). */
import { MAX_HASHES_PER_CALL } from '@metwell/core/members/limits';
import { createSelector } from '@reduxjs/toolkit';
import chunk from 'lodash/chunk';
import find from 'lodash/find';

import { hashEntries } from '../../domain/members/hashIdentifiers';
import { listKnownMembers } from '../../domain/members/listKnownMembers';
import { callFunction } from '../../services/callFunction';
import { createRecord } from '../../sync/changes';
import { removeLocalRecords, saveLocalRecords, selectLocalRecord } from '../localRecords';
import { selectContacts, selectContactsById } from '../recordSelectors';
import { selectUser } from '../session/sessionSlice';
import { saveChanges } from '../sync/syncThunks';

const RESULT_MAX_AGE_MS = 24 * 60 * 60 * 1000;
const EMPTY_RESULT = { checkedAt: null, checkedIds: [], matches: [] };

const selectResult = (state, source) => selectLocalRecord(state, 'memberMatches', source);
const selectMatches = (state, source) => (selectResult(state, source) ?? EMPTY_RESULT).matches;
const saveResult = (source, result) =>
  saveLocalRecords('memberMatches', [{ ...result, id: source }]);

/** The opt-in belongs to this device, and is the existence of the 'phone' result. */
export const selectIsPhoneSourceEnabled = (state) => Boolean(selectResult(state, 'phone'));
export const enablePhoneSource = () => saveResult('phone', EMPTY_RESULT);
export const disablePhoneSource = () => removeLocalRecords('memberMatches', ['phone']);

/** Resolves to the current permission. Withdrawing it ends the opt-in and erases the matches. */
export const checkPhonePermission =
  () =>
  async (dispatch, getState, { adapters }) => {
    const wasEnabled = selectIsPhoneSourceEnabled(getState());
    const permission = await adapters.phoneContacts.getPermission();
    if (wasEnabled && permission !== 'granted') await dispatch(disablePhoneSource());
    return permission;
  };

/** The stored match for `memberId`, which has the member's profile, or undefined. */
export const selectMatchedMember = (state, memberId) =>
  find(selectMatches(state, 'cards'), { memberId }) ??
  find(selectMatches(state, 'phone'), { memberId });

export const selectKnownMembers = createSelector(
  [
    selectContactsById,
    (state) => selectMatches(state, 'cards'),
    (state) => selectMatches(state, 'phone'),
  ],
  (contactsById, cardMatches, phoneMatches) =>
    listKnownMembers({ contactsById, cardMatches, phoneMatches }),
);

/** Cards' addresses are matched by the server when it links them, which leaves their numbers. */
const selectCardEntries = (state) =>
  selectContacts(state)
    .filter(({ memberUserId, phones }) => !memberUserId && phones.length > 0)
    .map(({ id, fullName, phones }) => ({ id, fullName, phones }));

async function matchEntries(firebase, entries, defaultCountry) {
  const identifiersByHash = await hashEntries(entries, defaultCountry);
  const matches = [];
  for (const hashes of chunk([...identifiersByHash.keys()], MAX_HASHES_PER_CALL)) {
    // Sorting hides which hashes belong to one person.
    const response = await callFunction(firebase, 'matchMembers', { hashes: hashes.sort() });
    matches.push(...response.matches);
  }
  return matches.map(({ hash, ...match }) => ({ ...match, ...identifiersByHash.get(hash) }));
}

/** Checks new entries, and all of them if the last full check is a day old or `isForced`. */
export const refreshMatches =
  ({ source, isForced = false }) =>
  async (dispatch, getState, { adapters, firebase }) => {
    const currentTime = adapters.clock.getCurrentTime();
    const stored = selectResult(getState(), source) ?? EMPTY_RESULT;
    const isFresh = !isForced && currentTime - new Date(stored.checkedAt) < RESULT_MAX_AGE_MS;
    const previous = isFresh ? stored : { ...EMPTY_RESULT, checkedAt: currentTime.toISOString() };

    const entries =
      source === 'phone'
        ? await adapters.phoneContacts.readContacts()
        : selectCardEntries(getState());
    const checkedIds = new Set(previous.checkedIds);
    const newEntries = entries.filter(({ id }) => !checkedIds.has(id));
    if (isFresh && newEntries.length === 0) return;

    const matches = await matchEntries(firebase, newEntries, selectUser(getState()).region);
    if (source === 'phone' && !selectIsPhoneSourceEnabled(getState())) return;
    await dispatch(
      saveResult(source, {
        checkedAt: previous.checkedAt,
        checkedIds: entries.map(({ id }) => id),
        matches: [...previous.matches, ...matches],
      }),
    );
  };

/** The contact gets the member's profile and the one identifier that matched, and no other phone data. */
export const addMemberAsContact =
  ({ name, title, company, identifier }) =>
  (dispatch, getState, { adapters }) => {
    const contact = {
      fullName: name,
      title,
      company,
      [identifier.kind === 'email' ? 'emails' : 'phones']: [identifier.value],
      createdAt: adapters.clock.getCurrentTime().toISOString(),
    };
    return dispatch(saveChanges([createRecord('contacts', contact)]));
  };
