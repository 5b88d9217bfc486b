import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { CameraPreview } from './CameraPreview';

const IMAGE_URI = 'file:///cache/card.jpg';

function renderPreview(props) {
  const ref = createRef();
  const takePicture = jest.spyOn(CameraView.prototype, 'takePictureAsync');
  takePicture.mockResolvedValue({ uri: IMAGE_URI });
  render(<CameraPreview ref={ref} {...props} />);
  return {
    preview: ref.current,
    cameraProps: screen.UNSAFE_getByType(CameraView).props,
    takePicture,
  };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a capture waits until the camera is ready', async () => {
  const { preview, cameraProps, takePicture } = renderPreview();

  const capture = preview.captureImage();
  await jest.advanceTimersByTimeAsync(100);
  expect(takePicture).not.toHaveBeenCalled();

  cameraProps.onCameraReady();
  await expect(capture).resolves.toBe(IMAGE_URI);
});

test('a capture rejects when the camera never becomes ready', async () => {
  const { preview } = renderPreview();

  const capture = preview.captureImage();
  jest.runOnlyPendingTimers();

  await expect(capture).rejects.toMatchObject({ name: 'TimeoutError' });
});

test("reports a code's raw text, not its display value", () => {
  const onCode = jest.fn();
  const { cameraProps } = renderPreview({ onCode });

  cameraProps.onBarcodeScanned({ raw: 'tel:+4930123456', data: '+4930123456' });

  expect(onCode).toHaveBeenCalledWith('tel:+4930123456');
});
