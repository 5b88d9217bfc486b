import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Header } from '../../components/Header';
import { OptionSheet } from '../../components/OptionSheet';
import { useAdapters } from '../../hooks/useAdapters';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { scriptChosen } from '../../store/scans/scanSettings';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { DARK_COLORS, FORM_MAX_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { CameraControls } from './CameraControls';
import { CameraOverlay } from './CameraOverlay';
import { CameraUnavailable } from './CameraUnavailable';
import { useCardCapture } from './useCardCapture';
import { useScript } from './useScript';

const SCRIPTS = ['latin', 'chinese', 'japanese', 'korean', 'devanagari', 'arabic', 'hebrew'];

/**
 * A full camera screen that calls `onRecognized({ lines, codes })` for each capture. The camera runs
 * only while the screen is focused. `topContent`, `status` and `footer` are the caller's own parts.
 */
export function CameraLayout({
  title,
  event,
  problem,
  onRecognized,
  onTypeInstead,
  topContent,
  status,
  footer,
}) {
  const { t } = useTranslation('scan');
  const dispatch = useDispatch();
  const { camera } = useAdapters();
  const isFocused = useIsFocused();
  const isWideLayout = useIsWideLayout();
  const bottomInset = useBottomInset();
  const previewRef = useRef(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isScriptSheetOpen, setIsScriptSheetOpen] = useState(false);
  const { permission, requestPermission } = useCameraPermission();
  const { script, isSupported, recognizerScript } = useScript(event);
  const capture = useCardCapture({ previewRef, script: recognizerScript, onRecognized });

  const isCameraOn = permission === 'granted' && !hasCameraFailed;
  const isWebcam = Platform.OS === 'web' && isWideLayout;
  const framingHint = isWebcam ? t('camera.webcamHint') : t('camera.hint');
  const isUnavailableShown = permission !== null && !isCameraOn && !capture.isReading && !problem;
  const scriptAction = {
    icon: 'translate',
    label: t('scripts.title'),
    onPress: () => setIsScriptSheetOpen(true),
  };
  const torchAction = {
    icon: isTorchOn ? 'flash' : 'flash-off',
    label: isTorchOn ? t('camera.torchOff') : t('camera.torchOn'),
    onPress: () => setIsTorchOn(!isTorchOn),
  };

  function retryCamera() {
    setHasCameraFailed(false);
    requestPermission();
  }

  return (
    <ThemeProvider isDark>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.screen}>
        <Header
          title={title}
          leading="close"
          actions={isCameraOn && !isWebcam ? [scriptAction, torchAction] : [scriptAction]}
        />
        <View style={[styles.viewfinder, isWideLayout && styles.wideViewfinder]}>
          {isCameraOn && isFocused && (
            <camera.Preview
              ref={previewRef}
              isTorchOn={isTorchOn}
              onCode={capture.handleCode}
              onError={() => setHasCameraFailed(true)}
            />
          )}
          {isUnavailableShown ? (
            <CameraUnavailable permission={permission} onRetry={retryCamera} />
          ) : (
            <CameraOverlay
              capture={capture}
              problem={problem}
              idleHint={isSupported ? framingHint : t('camera.unsupportedScript')}
            >
              {topContent}
            </CameraOverlay>
          )}
        </View>
        <View style={[styles.controls, { paddingBottom: bottomInset }]}>
          {status}
          <CameraControls capture={capture} isCameraOn={isCameraOn} onTypeInstead={onTypeInstead} />
          {footer}
        </View>
      </View>
      <OptionSheet
        isVisible={isScriptSheetOpen}
        title={t('scripts.title')}
        options={SCRIPTS.map((value) => ({ value, label: t(`scripts.${value}`) }))}
        value={script}
        onSelect={(value) => dispatch(scriptChosen(value))}
        onClose={() => setIsScriptSheetOpen(false)}
      />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: DARK_COLORS.surface },
  wideViewfinder: { width: FORM_MAX_WIDTH, alignSelf: 'center', borderRadius: RADIUS.panel },
  controls: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
