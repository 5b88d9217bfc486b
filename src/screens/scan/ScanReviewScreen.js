import { meetingSchema } from '@metwell/core/contactSchema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { useToday } from '../../hooks/useToday';
import { selectEvent } from '../../store/events/eventCache';
import { selectScanEvent } from '../../store/scans/scanSettings';
import { FORM_MAX_WIDTH, SPACING } from '../../theme/tokens';
import { ContactFields } from '../contactForm/ContactFields';
import { useContactForm } from '../contactForm/useContactForm';
import { DuplicateSheet } from './DuplicateSheet';
import { FilingChips } from './FilingChips';
import { MeetingFields } from './MeetingFields';
import { UnusedLines } from './UnusedLines';
import { useReviewSubmission } from './useReviewSubmission';

const EMPTY_SCAN = {
  contact: {},
  cardText: '',
  lowConfidenceFields: [],
  unusedLines: [],
  urls: [],
};

const REVIEW_SHAPE = {
  ...meetingSchema.shape,
  eventId: z.string().nullable(),
  remindAt: z.string().nullable(),
  group: z.looseObject({ id: z.string() }).nullable(),
};

/** The capture in the route's parameters, or an empty one for manual entry. */
function useCapture(route) {
  const { clock } = useAdapters();
  const today = useToday();
  const eventId = useSelector((state) => selectScanEvent(state, today)?.id ?? null);
  const [metAt] = useState(() => clock.getCurrentTime().toISOString());
  return route.params?.capture ?? { scan: EMPTY_SCAN, eventId, metAt };
}

export function ScanReviewScreen({ navigation, route }) {
  const { t } = useTranslation('scan');
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortLayout = useIsShortLayout();
  const capture = useCapture(route);
  const { scan, eventId, notes, priority } = capture;
  const isScan = Boolean(capture.recognition);
  const canScanNext = isScan && !capture.id;

  const form = useContactForm(
    { ...scan.contact, notes, priority },
    {
      defaultCountry: useSelector((state) => selectEvent(state, eventId)?.country),
      extraShape: REVIEW_SHAPE,
      extraValues: { topic: '', nextStep: '', eventId, remindAt: null, group: null },
    },
  );
  const { submit, error, duplicatePrompt } = useReviewSubmission(form, capture);
  const unusedUrls = scan.urls.filter((url) => url !== scan.contact.website);

  const backSideAction = {
    icon: 'camera-plus-outline',
    label: t('back.title'),
    onPress: () => navigation.navigate('ScanBack', { capture }),
  };

  const filingChips = <FilingChips control={form.control} />;
  // With large text, two buttons above the keyboard would cover the form.
  const isSaveInContent = useIsTextLarge() && canScanNext;
  const saveButton = (
    <Button
      variant={canScanNext ? 'outline' : 'accent'}
      label={t('actions.save')}
      onPress={() => submit({ shouldScanNext: false })}
      style={!isSaveInContent && styles.button}
    />
  );

  return (
    <Screen
      title={isScan ? t('review.title') : t('review.manualTitle')}
      leading="close"
      actions={isScan && !capture.hasBack ? [backSideAction] : []}
      maxWidth={FORM_MAX_WIDTH}
      footer={
        <>
          {/* The chips stay mounted, because their sheets open the keyboard too. */}
          {!isShortLayout && <View style={isKeyboardVisible && styles.hidden}>{filingChips}</View>}
          <ErrorBanner error={error} />
          <View style={styles.buttons}>
            {!isSaveInContent && saveButton}
            {canScanNext && (
              <Button
                label={t('review.saveAndScanNext')}
                onPress={() => submit({ shouldScanNext: true })}
                style={styles.button}
              />
            )}
          </View>
        </>
      }
    >
      <View style={styles.sections}>
        <ContactFields form={form} lowConfidenceFields={scan.lowConfidenceFields} />
        <UnusedLines lines={[...scan.unusedLines, ...unusedUrls]} form={form} />
        <MeetingFields control={form.control} />
        {isShortLayout && filingChips}
      </View>
      {isSaveInContent && saveButton}
      {duplicatePrompt && <DuplicateSheet {...duplicatePrompt} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
  hidden: { display: 'none' },
  sections: { gap: SPACING.xs },
});
