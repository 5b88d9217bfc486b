import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['qr', 'pdf417', 'datamatrix', 'aztec'] };

// On desktop expo-camera would download its decoder from a CDN. There the recognizer reads the
// codes in the captured frame.
const HAS_LIVE_SCANNER = Platform.OS !== 'web';

/** Fills its parent. `ref.captureImage()` resolves to a temporary image's URI; `onCode` receives payloads. */
export function CameraPreview({ ref, isTorchOn = false, onCode, onError }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async captureImage() {
      const { uri } = await cameraRef.current.takePictureAsync({
        quality: 0.9,
        shutterSound: false,
      });
      return uri;
    },
  }));

  const scannerProps = HAS_LIVE_SCANNER && {
    barcodeScannerSettings: SCANNER_SETTINGS,
    // On Android `data` is only the display value, such as a vCard's name.
    onBarcodeScanned: ({ raw, data }) => onCode?.(raw ?? data),
  };

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onMountError={onError}
      {...scannerProps}
    />
  );
}
