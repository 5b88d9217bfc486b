import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { CameraPreview, HAS_LIVE_SCANNER } from './CameraPreview';
import { deleteImage, subscribeToDroppedImages } from './imageFiles';

function convertPermission({ granted, status, canAskAgain }) {
  if (granted) return 'granted';
  if (status === 'undetermined') return status;
  return canAskAgain ? 'denied' : 'blocked';
}

export const camera = {
  Preview: CameraPreview,
  /** Whether `Preview` reports codes to `onCode`. */
  hasLiveScanner: HAS_LIVE_SCANNER,

  /** @returns {Promise<'granted' | 'undetermined' | 'denied' | 'blocked'>} Only Settings lifts `blocked`. */
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),

  /** Resolves to the URI of a temporary copy of the chosen photo, or null. */
  async pickImage() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return canceled ? null : assets[0].uri;
  },

  deleteImage,
  subscribeToDroppedImages,
};
