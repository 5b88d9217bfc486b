import { useTextScale } from '../../hooks/useTextScale';

const MAX_LABEL_SCALE = 2;

/** The system's text size for labels on a map or globe, where larger ones would find no room. */
export function useLabelScale() {
  return Math.min(useTextScale(), MAX_LABEL_SCALE);
}
