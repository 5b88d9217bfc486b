/** A phone has no wheel events. */
export function useWheelZoom() {
  return null;
}
