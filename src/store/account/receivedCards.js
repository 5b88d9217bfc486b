/** Turns a reply from the public page, or a member's scanned card, into a contact with its meeting. */
import { convertCardToContact } from '@metwell/core/card/publishedCard';
import { normalizePhoneNumber } from '@metwell/core/phoneNumbers';

import { findDuplicateContacts } from '../../domain/duplicates/findDuplicateContacts';
import { deleteRecord } from '../../sync/changes';
import { selectContactsByMemberId } from '../messages/conversationSelectors';
import { selectContacts } from '../recordSelectors';
import { saveMeeting } from '../scans/saveMeeting';
import { selectUser } from '../session/sessionSlice';
import { saveChanges } from '../sync/syncThunks';

/**
 * The existing contact that a received card would be merged into, or undefined. A card's details
 * are unverified, so a member's card never matches a contact that is linked to another member.
 */
export function selectMatchingContact(state, { card, memberUserId }) {
  return (
    selectContactsByMemberId(state)[memberUserId] ??
    findDuplicateContacts(convertCardToContact(card), selectContacts(state)).find(
      (contact) => !memberUserId || !contact.memberUserId,
    )
  );
}

/** Resolves to the contact's id. With `duplicateId` the reply is merged into that contact. */
export const acceptCardReply = (reply, duplicateId) => async (dispatch, getState) => {
  const phone = normalizePhoneNumber(reply.phone, selectUser(getState()).region);
  const contact = {
    ...convertCardToContact({ ...reply, phone }),
    notes: reply.note,
    source: 'manual',
    metAt: reply.createdAt,
    eventId: null,
  };
  const meeting = { topic: '', nextStep: '' };
  const { contactId } = await dispatch(saveMeeting({ contact, meeting, group: null, duplicateId }));
  await dispatch(saveChanges([deleteRecord('cardReplies', reply)]));
  return contactId;
};

/** Resolves to the contact's id. Card sharing is free, so this is not saved as a counted scan. */
export const saveMemberContact =
  (memberCard, { eventId, metAt, topic, nextStep, notes }) =>
  async (dispatch, getState) => {
    const [website = '', ...otherLinks] = memberCard.card.links;
    const contact = {
      ...convertCardToContact(memberCard.card),
      website,
      cardText: otherLinks.join('\n'),
      notes,
      source: 'manual',
      metAt,
      eventId,
    };
    const duplicateId = selectMatchingContact(getState(), memberCard)?.id;
    const { contactId } = await dispatch(
      saveMeeting({ contact, meeting: { topic, nextStep }, group: null, duplicateId }),
    );
    return contactId;
  };
