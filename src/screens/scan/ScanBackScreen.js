import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { mergeCardSides } from '../../domain/cardParser/mergeCardSides';
import { selectEvent } from '../../store/events/eventCache';
import { parseRecognition } from '../../store/scans/parseRecognition';
import { CameraLayout } from './CameraLayout';

/** Reads the other side of the card under review, and returns to the form with both sides parsed together. */
export function ScanBackScreen({ navigation, route }) {
  const { t } = useTranslation('scan');
  const dispatch = useDispatch();
  const { capture } = route.params;
  const event = useSelector((state) => selectEvent(state, capture.eventId));
  const [isUnreadable, setIsUnreadable] = useState(false);

  function handleRecognized(back) {
    // Recognition can finish after the user has closed this screen and saved the form.
    if (!navigation.isFocused()) return;
    if (back.lines.length + back.codes.length === 0) return setIsUnreadable(true);
    const recognition = mergeCardSides(capture.recognition, back);
    const scan = dispatch(parseRecognition(recognition, capture.eventId));
    navigation.popTo('ScanReview', { capture: { ...capture, recognition, scan, hasBack: true } });
  }

  return (
    <CameraLayout
      title={t('back.title')}
      event={event}
      problem={isUnreadable && t('back.unreadable')}
      onRecognized={handleRecognized}
    />
  );
}
