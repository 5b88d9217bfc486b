import { parseCardToken } from '@metwell/core/card/cardUrls';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { parseQrPayload } from '../../domain/qrCodes/parseQrPayload';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';

// A code that the camera saw this recently is taken to be on the card being photographed.
const CODE_MAX_AGE_MS = 1_500;
const EMPTY_RECOGNITION = { lines: [], codes: [] };

/**
 * Turns a camera frame, a chosen photo or a dropped file into `onRecognized({ lines, codes })`.
 * The image is deleted whether or not it could be read; one that could not yields no lines.
 */
export function useCardCapture({ previewRef, script, onRecognized }) {
  const { camera, clock, siteUrl, textRecognizer } = useAdapters();
  const isFocused = useIsFocused();
  const [progress, setProgress] = useState(0);
  const visibleCodeRef = useRef(null);
  const capturedCodesRef = useRef(new Set());

  async function recognizeImage(imagePromise) {
    let imageUri;
    try {
      imageUri = await imagePromise;
      return await textRecognizer.recognize(imageUri, { script, onProgress: setProgress });
    } catch {
      return EMPTY_RECOGNITION;
    } finally {
      if (imageUri) camera.deleteImage(imageUri);
      setProgress(0);
    }
  }

  const reading = useAsyncAction(async (getImage, liveCodes = []) => {
    const { lines, codes } = await recognizeImage(getImage());
    await onRecognized({ lines, codes: [...liveCodes, ...codes] });
  });

  function captureFrame() {
    const code = visibleCodeRef.current;
    const isCodeVisible = code && clock.getCurrentTime() - code.seenAt < CODE_MAX_AGE_MS;
    return reading.run(
      () => previewRef.current.captureImage(),
      isCodeVisible ? [code.payload] : [],
    );
  }

  const photoPicking = useAsyncAction(async () => {
    const imageUri = await camera.pickImage();
    if (imageUri) await reading.run(() => imageUri);
  });

  /** A code that names a person takes the photo by itself, once. Any other waits for the shutter. */
  function handleCode(payload) {
    visibleCodeRef.current = { payload, seenAt: clock.getCurrentTime() };
    if (reading.isPending || photoPicking.isPending || capturedCodesRef.current.has(payload))
      return;
    capturedCodesRef.current.add(payload);
    if (parseCardToken(payload, siteUrl) || parseQrPayload(payload).kind === 'contact')
      captureFrame();
  }

  const handleDroppedImage = useEffectEvent((imageUri) => reading.run(() => imageUri));
  useEffect(
    () =>
      isFocused
        ? camera.subscribeToDroppedImages((imageUri) => handleDroppedImage(imageUri))
        : undefined,
    [camera, isFocused],
  );

  return {
    isReading: reading.isPending,
    progress,
    captureFrame,
    pickPhoto: photoPicking.run,
    handleCode,
  };
}
