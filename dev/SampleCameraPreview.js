import { StyleSheet } from 'react-native';

import { CameraPreview } from '../src/adapters/CameraPreview';
import { Banner } from '../src/components/Banner';

export function SampleCameraPreview(props) {
  return (
    <>
      <CameraPreview {...props} />
      <Banner
        tone="warning"
        message="Expo Go reads every photo as a sample card. Real cards need a development build."
        style={styles.notice}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', top: 64, start: 16, end: 16, zIndex: 1 },
});
