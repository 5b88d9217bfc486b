import { composeDraft } from '@metwell/core/drafts/composeDraft';

/** Two devices that draft the same mail must derive the same id, so that sync merges the records. */
function createFollowUpId({ kind, contact, otherContact, meeting, isRepeatMeeting, sequence }) {
  const contactIds = otherContact ? [contact.id, otherContact.id].sort() : [contact.id];
  const meetingId = kind === 'followUp' && isRepeatMeeting ? meeting?.id : null;
  return [kind, ...contactIds, meetingId, sequence].filter(Boolean).join('-');
}

/**
 * Creates a `followUps` record from the input of `composeDraft`. `contact`, `otherContact` and
 * `meeting` are records with ids. `sequence` counts earlier mails of this kind to the contact.
 */
export function createFollowUpRecord({ kind = 'followUp', tone = 'warm', ...input }) {
  return {
    id: createFollowUpId({ ...input, kind }),
    contactId: input.contact.id,
    kind,
    interactionId: input.meeting?.id ?? null,
    otherContactId: input.otherContact?.id ?? null,
    ...composeDraft({ ...input, kind, tone }),
    status: 'draft',
    sentAt: null,
    tone,
    locale: input.locale,
    variant: 0,
    isEdited: false,
    createdAt: input.currentTime,
  };
}
