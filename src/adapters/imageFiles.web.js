/** A webcam frame is a data URL, which exists only in memory; a chosen file has an object URL. */
export function deleteImage(imageUri) {
  URL.revokeObjectURL(imageUri);
}

/** Calls `listener(imageUri)` for a file dropped on the window. Returns the function that unsubscribes. */
export function subscribeToDroppedImages(listener) {
  const controller = new AbortController();
  const handleDrop = (event) => {
    event.preventDefault();
    const [file] = event.dataTransfer.files;
    if (file) listener(URL.createObjectURL(file));
  };
  window.addEventListener('dragover', (event) => event.preventDefault(), {
    signal: controller.signal,
  });
  window.addEventListener('drop', handleDrop, { signal: controller.signal });
  return () => controller.abort();
}
