/** The full text of an expo-camera barcode. On Android `data` can be only ML Kit's display value. */
export function getBarcodePayload({ raw, data }) {
  return raw ?? data ?? '';
}
