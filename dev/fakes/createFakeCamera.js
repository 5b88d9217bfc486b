import { useEffect, useImperativeHandle } from 'react';

/**
 * `permission` is the current state and `permissionAnswer` the user's answer to the prompt.
 * `imageUris` holds the images that have not been deleted; `previewProps` is null while the camera is off.
 */
export function createFakeCamera({ permission = 'granted', permissionAnswer = 'granted' } = {}) {
  let imageCount = 0;

  async function createImage() {
    imageCount += 1;
    const imageUri = `file:///cache/image-${imageCount}.jpg`;
    camera.imageUris.add(imageUri);
    return imageUri;
  }

  function mountPreview(props) {
    camera.previewProps = props;
    return () => {
      camera.previewProps = null;
    };
  }

  function Preview({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ captureImage: createImage }));
    useEffect(() => mountPreview(props));
    return null;
  }

  const camera = {
    permission,
    imageUris: new Set(),
    previewProps: null,
    Preview,
    hasLiveScanner: true,
    getPermission: async () => camera.permission,
    async requestPermission() {
      camera.permission = permissionAnswer;
      return camera.permission;
    },
    pickImage: createImage,
    deleteImage: (imageUri) => camera.imageUris.delete(imageUri),
    subscribeToDroppedImages: () => () => {},
    showCode: (payload) => camera.previewProps.onCode(payload),
  };
  return camera;
}
