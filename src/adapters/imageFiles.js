import { File } from 'expo-file-system';

export function deleteImage(imageUri) {
  const file = new File(imageUri);
  if (file.exists) file.delete();
}

/** Files can be dropped only on desktop. */
export function subscribeToDroppedImages() {
  return () => {};
}
