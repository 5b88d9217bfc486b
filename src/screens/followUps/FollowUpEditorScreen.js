import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useToast } from '../../components/ToastProvider';
import { prepareFollowUp } from '../../store/followUps/draftThunks';
import {
  selectDeliveryStatus,
  selectWaitingFollowUps,
} from '../../store/followUps/followUpSelectors';
import { selectRecord } from '../../store/recordSelectors';
import { selectHasDownloaded, selectIsOffline } from '../../store/sync/syncSelectors';
import { FORM_MAX_WIDTH } from '../../theme/tokens';
import { MissingContactScreen } from '../contacts/detail/MissingContactScreen';
import { DraftEditor } from './DraftEditor';
import { OutgoingMail } from './OutgoingMail';
import { useRecipients } from './useRecipients';
import { WaitingDrafts } from './WaitingDrafts';

const selectIsDownloading = (state) => !selectHasDownloaded(state) && !selectIsOffline(state);

function LoadingScreen() {
  const { t } = useTranslation('followUps');
  return (
    <Screen title={t('titles.followUp')} maxWidth={FORM_MAX_WIDTH}>
      <ListSkeleton rowCount={1} />
      <ListSkeleton rowCount={1} cardHeight={320} />
    </Screen>
  );
}

function ContactMail({ params }) {
  const { t } = useTranslation('followUps');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [preparedFollowUp] = useState(() => dispatch(prepareFollowUp(params)));
  const followUp =
    useSelector((state) => selectRecord(state, 'followUps', preparedFollowUp.id)) ??
    preparedFollowUp;
  const status = useSelector((state) => selectDeliveryStatus(state, followUp.id));
  const title = t(`titles.${followUp.kind}`);

  function handleFinished(outcome) {
    showToast(outcome);
    if (navigation.isFocused()) navigation.goBack();
  }

  if (status === 'sent' || status === 'queued')
    return <OutgoingMail followUp={followUp} title={title} />;
  return <DraftEditor followUp={followUp} title={title} onFinished={handleFinished} />;
}

/** One contact's mail. Route params: `{ contactId, kind?, otherContactId? }`. */
export function FollowUpEditorScreen({ route: { params } }) {
  const recipientCount = useRecipients(params).length;

  if (recipientCount === (params.kind === 'introduction' ? 2 : 1)) {
    return <ContactMail key={JSON.stringify(params)} params={params} />;
  }
  return <MissingContactScreen />;
}

export function FollowUpsScreen() {
  const isDownloading = useSelector(selectIsDownloading);
  const hasDrafts = useSelector(selectWaitingFollowUps).length > 0;
  return isDownloading && !hasDrafts ? <LoadingScreen /> : <WaitingDrafts />;
}
