import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { DownloadGate } from '../../../components/DownloadGate';
import { EmptyState } from '../../../components/EmptyState';
import { OptionRow } from '../../../components/OptionSheet';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { SubmitButton } from '../../../components/SubmitButton';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectExistingContacts } from '../../../store/contacts/contactChanges';
import { exportContacts } from '../../../store/contacts/exportContacts';
import { selectContacts } from '../../../store/recordSelectors';
import { selectHasDownloaded } from '../../../store/sync/syncSelectors';
import { FORM_MAX_WIDTH } from '../../../theme/tokens';

const FORMAT_ICONS = { csv: 'table', vcard: 'card-account-details-outline' };

/** Exports the contacts of the `contactIds` param, or all of them without it. */
export function ExportContactsScreen({ navigation, route }) {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const contactIds = route.params?.contactIds;
  const contacts = useSelector(
    (state) => (contactIds ? selectExistingContacts(state, contactIds) : selectContacts(state)),
    shallowEqual,
  );
  const hasDownloaded = useSelector(selectHasDownloaded);
  const [format, setFormat] = useState('csv');
  const [includesNotes, setIncludesNotes] = useState(true);
  const sharing = useAsyncAction(
    () => dispatch(exportContacts(contacts, { format, includesNotes })),
    { isErrorInline: true },
  );
  const count = contacts.length;

  if (count === 0) {
    const action = { label: t('add.scan'), onPress: () => navigation.navigate('Scan') };
    return (
      <Screen title={t('export.title')}>
        <DownloadGate skeleton={<ListSkeleton rowCount={2} cardHeight={96} />}>
          <EmptyState icon="export-variant" title={t('export.empty')} action={action} />
        </DownloadGate>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('export.title')}
      maxWidth={FORM_MAX_WIDTH}
      footer={
        <SubmitButton
          icon="export-variant"
          label={t('export.submit', { count })}
          action={sharing}
        />
      }
    >
      {!hasDownloaded && <Banner tone="warning" message={t('list.downloading', { count })} />}
      <Text color="textSecondary">{t('export.introduction')}</Text>
      <Card variant="list" role="radiogroup">
        {Object.entries(FORMAT_ICONS).map(([value, icon]) => (
          <OptionRow
            key={value}
            option={{
              icon,
              label: t(`export.formats.${value}.title`),
              description: t(`export.formats.${value}.description`),
            }}
            isSelected={value === format}
            onPress={() => setFormat(value)}
          />
        ))}
      </Card>
      <Card variant="list">
        <SwitchRow
          icon="lock-outline"
          title={t('export.includeNotes')}
          subtitle={t('export.includeNotesHint')}
          value={includesNotes}
          onChange={setIncludesNotes}
        />
      </Card>
    </Screen>
  );
}
