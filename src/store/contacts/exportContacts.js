import { formatContactsVcard } from '@metwell/core/vcard/formatContactsVcard';
import { lightFormat } from 'date-fns/lightFormat';

import { formatContactsCsv } from '../../domain/contactFiles/formatContactsCsv';
import { listMeetings } from '../../domain/contactHistory/meetings';
import { selectEvent } from '../events/eventCache';
import { selectContactInteractions, selectRecord } from '../recordSelectors';

const FORMATS = {
  csv: { extension: 'csv', mimeType: 'text/csv', formatContacts: formatContactsCsv },
  vcard: { extension: 'vcf', mimeType: 'text/vcard', formatContacts: formatContactsVcard },
};

const formatCalendarDate = (time) => lightFormat(time, 'yyyy-MM-dd');

function createExportContact(state, contact, includesNotes) {
  const latestMeeting = listMeetings(selectContactInteractions(state, contact.id)).at(-1);
  const privateFields = { topic: latestMeeting?.topic, nextStep: latestMeeting?.nextStep };
  return {
    ...contact,
    ...(includesNotes ? privateFields : { notes: '' }),
    eventName: selectEvent(state, contact.eventId)?.name,
    groupName: selectRecord(state, 'groups', contact.groupId)?.name,
    metOn: contact.metAt && formatCalendarDate(contact.metAt),
  };
}

/** Opens the share sheet with `contacts` as one file. `format` is 'csv' or 'vcard'. */
export const exportContacts =
  (contacts, { format, includesNotes }) =>
  (dispatch, getState, { adapters }) => {
    const { extension, mimeType, formatContacts } = FORMATS[format];
    const today = formatCalendarDate(adapters.clock.getCurrentTime());
    return adapters.files.shareFile({
      fileName: `metwell-contacts-${today}.${extension}`,
      mimeType,
      text: formatContacts(
        contacts.map((contact) => createExportContact(getState(), contact, includesNotes)),
      ),
    });
  };
