import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';

import { useToast } from '../../components/ToastProvider';
import { findDuplicateContacts } from '../../domain/duplicates/findDuplicateContacts';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { selectContacts } from '../../store/recordSelectors';
import { removeBatchScan } from '../../store/scans/batchScans';
import { saveMeeting } from '../../store/scans/saveMeeting';
import { chooseScanEvent } from '../../store/scans/scanSettings';
import { useScanLimitSheet } from './useScanLimitSheet';

/**
 * Validates the review form, asks about duplicates, saves, and leaves the screen.
 * `duplicatePrompt` holds the props of `DuplicateSheet` while that question is open.
 */
export function useReviewSubmission(form, capture) {
  const { t } = useTranslation('scan');
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const showScanLimitSheet = useScanLimitSheet();
  const [pendingSubmission, setPendingSubmission] = useState(null);

  const isBatchScan = Boolean(capture.id);
  const source = capture.recognition ? 'scan' : 'manual';
  const allowLeaving = useDiscardPrompt(form.hasEdits || (source === 'scan' && !isBatchScan));

  const save = useAsyncAction(
    async ({ values: { topic, nextStep, group, ...fields }, shouldScanNext, duplicateId }) => {
      setPendingSubmission(null);
      if (!isBatchScan && fields.eventId !== capture.eventId)
        await dispatch(chooseScanEvent(fields.eventId));
      const contact = { ...fields, source, cardText: capture.scan.cardText, metAt: capture.metAt };
      const { contactId, isOverLimit } = await dispatch(
        saveMeeting({ contact, meeting: { topic, nextStep }, group, duplicateId }),
      );
      if (isBatchScan) await dispatch(removeBatchScan(capture.id));

      allowLeaving();
      if (shouldScanNext || isBatchScan || isOverLimit) navigation.goBack();
      else
        navigation.reset({
          index: 1,
          routes: [
            navigation.getState().routes[0],
            { name: 'ContactDetail', params: { contactId } },
          ],
        });

      if (isOverLimit) return showScanLimitSheet(fields.fullName);
      haptics.signalSuccess();
      showToast({ message: t('review.saved', { name: fields.fullName }) });
    },
    { isErrorInline: true },
  );

  function submit({ shouldScanNext }) {
    return form.handleSubmit((values) => {
      const duplicates = findDuplicateContacts(values, selectContacts(store.getState()));
      if (duplicates.length > 0) setPendingSubmission({ values, shouldScanNext, duplicates });
      else save.run({ values, shouldScanNext });
    })();
  }

  const duplicatePrompt = pendingSubmission && {
    duplicates: pendingSubmission.duplicates,
    onMerge: (duplicateId) => save.run({ ...pendingSubmission, duplicateId }),
    onKeepBoth: () => save.run(pendingSubmission),
    onClose: () => setPendingSubmission(null),
  };
  return { submit, error: save.error, duplicatePrompt };
}
