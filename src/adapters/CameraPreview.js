import { CameraView } from 'expo-camera';
import pTimeout from 'p-timeout';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getBarcodePayload } from './getBarcodePayload';

const READY_TIMEOUT_MS = 5_000;
const SCANNER_SETTINGS = { barcodeTypes: ['qr', 'pdf417', 'datamatrix', 'aztec'] };

// On desktop expo-camera would download its decoder from a CDN. There the recognizer reads the
// codes in the captured frame.
export const HAS_LIVE_SCANNER = Platform.OS !== 'web';

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/** Fills its parent. `ref.captureImage()` resolves to a temporary image's URI; `onCode` receives payloads. */
export function CameraPreview({ ref, isTorchOn = false, onCode, onError }) {
  const cameraRef = useRef(null);
  const [readiness] = useState(createDeferred);

  useImperativeHandle(ref, () => ({
    async captureImage() {
      // Before `onCameraReady`, `takePictureAsync` can reject on iOS and never settle on Android.
      await pTimeout(readiness.promise, { milliseconds: READY_TIMEOUT_MS });
      const { uri } = await cameraRef.current.takePictureAsync({
        quality: 0.9,
        shutterSound: false,
      });
      return uri;
    },
  }));

  const scannerProps = HAS_LIVE_SCANNER && {
    barcodeScannerSettings: SCANNER_SETTINGS,
    onBarcodeScanned: (barcode) => onCode?.(getBarcodePayload(barcode)),
  };

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={readiness.resolve}
      onMountError={onError}
      {...scannerProps}
    />
  );
}
