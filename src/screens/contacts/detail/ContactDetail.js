import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../../components/Banner';
import { CompanyCard } from '../../company/CompanyCard';
import { CrmStatus } from '../../crm/CrmStatus';
import { FollowUpCard } from '../../followUps/FollowUpCard';
import { ContactSyncBanner } from '../../sync/SyncBanners';
import { ContactActions } from './ContactActions';
import { ContactChips } from './ContactChips';
import { ContactDetailsCard, PrivateNoteCard } from './ContactDetailsCard';
import { ContactHistory } from './ContactHistory';
import { ContactSummary } from './ContactSummary';
import { HistoryEntrySheet } from './HistoryEntrySheet';
import { MeetingCard } from './MeetingCard';

/** The content of the contact screen, and of the pane beside the list on a wide screen. */
export function ContactDetail({ contact }) {
  const { t } = useTranslation('contacts');
  const [editedEntry, setEditedEntry] = useState(null);

  return (
    <>
      <OfflineBanner message={t('offlineEditing')} />
      <ContactSyncBanner contactId={contact.id} />
      <ContactSummary contact={contact} />
      <ContactActions contact={contact} />
      <MeetingCard contact={contact} onEdit={setEditedEntry} />
      <FollowUpCard contact={contact} />
      <CompanyCard contact={contact} />
      <ContactHistory contact={contact} onEdit={setEditedEntry} />
      <ContactChips contact={contact} />
      <ContactDetailsCard contact={contact} />
      <PrivateNoteCard notes={contact.notes} />
      <CrmStatus contact={contact} />
      {editedEntry && (
        <HistoryEntrySheet
          contact={contact}
          entry={editedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
}
