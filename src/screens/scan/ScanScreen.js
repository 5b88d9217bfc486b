import { parseCardToken } from '@metwell/core/card/cardUrls';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SegmentedControl } from '../../components/SegmentedControl';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToday } from '../../hooks/useToday';
import { refreshCurrentEvents } from '../../store/events/eventCache';
import { saveBatchScan, selectBatchScans } from '../../store/scans/batchScans';
import { parseRecognition } from '../../store/scans/parseRecognition';
import { chooseScanEvent, locateDevice, selectScanEvent } from '../../store/scans/scanSettings';
import { createId } from '../../sync/changes';
import { BatchScanBar } from './BatchScanBar';
import { CameraLayout } from './CameraLayout';
import { EventChip } from './EventChip';
import { ScanAllowance } from './ScanAllowance';

export function ScanScreen({ navigation }) {
  const { t } = useTranslation('scan');
  const dispatch = useDispatch();
  const { clock, haptics, siteUrl } = useAdapters();
  const today = useToday();
  const event = useSelector((state) => selectScanEvent(state, today));
  const batchScans = useSelector(selectBatchScans);
  const [mode, setMode] = useState(batchScans.length > 0 ? 'batch' : 'single');
  const [problem, setProblem] = useState(null);
  const eventChoice = useAsyncAction((chosenId) => dispatch(chooseScanEvent(chosenId)));
  const eventId = event?.id ?? null;

  useEffect(() => {
    dispatch(locateDevice({ canPrompt: false }));
    // Offline, the picker offers the events that the device already has.
    dispatch(refreshCurrentEvents()).catch(() => {});
  }, [dispatch]);

  async function handleRecognized(recognition) {
    const token = recognition.codes.map((code) => parseCardToken(code, siteUrl)).find(Boolean);
    const scan = dispatch(parseRecognition(recognition, eventId));
    if (!token && !scan.isReadable) {
      setProblem(recognition.codes.length > 0 ? t('camera.opaqueCode') : t('camera.unreadable'));
      return haptics.signalWarning();
    }
    setProblem(null);

    const capture = {
      recognition,
      scan,
      eventId,
      metAt: clock.getCurrentTime().toISOString(),
      notes: '',
      priority: false,
    };
    if (token) navigation.navigate('MemberCard', { token, eventId });
    else if (mode === 'batch') await dispatch(saveBatchScan({ ...capture, id: createId() }));
    else navigation.navigate('ScanReview', { capture });
    haptics.signalSuccess();
  }

  function openManualEntry() {
    setProblem(null);
    navigation.navigate('ScanReview');
  }

  const modeOptions = ['single', 'batch'].map((value) => ({ value, label: t(`modes.${value}`) }));
  return (
    <CameraLayout
      title={t('tabs.scan')}
      event={event}
      problem={problem}
      onRecognized={handleRecognized}
      onTypeInstead={openManualEntry}
      topContent={<EventChip eventId={eventId} onChange={eventChoice.run} />}
      status={batchScans.length > 0 ? <BatchScanBar batchScans={batchScans} /> : <ScanAllowance />}
      footer={
        <SegmentedControl
          options={modeOptions}
          value={mode}
          onChange={setMode}
          style={styles.modes}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ modes: { minWidth: 232, maxWidth: '100%' } });
