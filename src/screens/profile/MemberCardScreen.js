import { zodResolver } from '@hookform/resolvers/zod';
import { contactSchema, meetingSchema } from '@metwell/core/contactSchema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useToast } from '../../components/ToastProvider';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useToday } from '../../hooks/useToday';
import { addMemberCard, useReadMemberCardQuery } from '../../store/account/memberCards';
import { selectMatchingContact } from '../../store/account/receivedCards';
import { selectScanEvent } from '../../store/scans/scanSettings';
import { selectUserId } from '../../store/session/sessionSlice';
import { FORM_MAX_WIDTH } from '../../theme/tokens';
import { EventChip } from '../scan/EventChip';
import { MeetingFields } from '../scan/MeetingFields';
import { CardAddresses } from './CardAddresses';
import { CardFace } from './CardFace';

const resolver = zodResolver(meetingSchema.extend({ notes: contactSchema.shape.notes }));
const DEFAULT_VALUES = { topic: '', nextStep: '', notes: '' };

function MemberDetails({ query: { currentData: memberCard, error, refetch } }) {
  const { t } = useTranslation('account');
  const duplicate = useSelector((state) => memberCard && selectMatchingContact(state, memberCard));

  if (memberCard) {
    return (
      <>
        <CardFace card={memberCard.card}>
          <CardAddresses card={memberCard.card} />
        </CardFace>
        {duplicate && <Banner message={t('memberCard.duplicate', { name: duplicate.fullName })} />}
      </>
    );
  }
  if (error?.reason === 'unreachable') {
    return <Banner tone="warning" icon="cloud-off-outline" message={t('memberCard.offline')} />;
  }
  return error ? (
    <ErrorBanner error={error} onRetry={refetch} />
  ) : (
    <ListSkeleton rowCount={1} cardHeight={150} />
  );
}

/** Opens from a scanned member code and from a card link. */
export function MemberCardScreen({ navigation, route }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { haptics } = useAdapters();
  const { token } = route.params;
  const today = useToday();
  const scanEvent = useSelector((state) => selectScanEvent(state, today));
  const [eventId, setEventId] = useState(route.params.eventId ?? scanEvent?.id ?? null);
  const query = useReadMemberCardQuery({ token }, { refetchOnReconnect: true });
  const memberCard = query.currentData;
  const isOwnCard = useSelector(selectUserId) === memberCard?.memberUserId;
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: DEFAULT_VALUES });
  const allowLeaving = useDiscardPrompt(formState.isDirty);

  const save = useAsyncAction(
    handleSubmit(async (values) => {
      const contactId = await dispatch(
        addMemberCard({ token, memberCard, meeting: { ...values, eventId } }),
      );
      haptics.signalSuccess();
      allowLeaving();
      if (contactId) return navigation.replace('ContactDetail', { contactId });
      showToast({ message: t('memberCard.queued') });
      navigation.goBack();
    }),
  );

  const screenProps = { title: t('memberCard.title'), leading: 'close', maxWidth: FORM_MAX_WIDTH };
  if (query.error?.reason === 'linkUnavailable') {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="link-off"
          title={t('errors.linkUnavailable')}
          message={t('memberCard.unavailable')}
          secondaryAction={{ label: t('actions.back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (isOwnCard) {
    return (
      <Screen {...screenProps}>
        <MemberDetails query={query} />
        <Banner message={t('memberCard.own')} />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      footer={<Button label={t('received.accept')} isLoading={save.isPending} onPress={save.run} />}
    >
      <MemberDetails query={query} />
      <MeetingFields control={control} />
      <ChipRow>
        <EventChip isHighlighted eventId={eventId} onChange={setEventId} />
      </ChipRow>
    </Screen>
  );
}
