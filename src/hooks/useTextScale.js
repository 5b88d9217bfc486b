import { useWindowDimensions } from 'react-native';

import { BROWSER_TEXT_SCALE } from '../components/browserTextScale';

const LARGE_TEXT_SCALE = 1.3;

/** The system's text size, where 1 is the default. */
export function useTextScale() {
  return useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;
}

/** True when items that sit side by side should be stacked. */
export function useIsTextLarge() {
  return useTextScale() > LARGE_TEXT_SCALE;
}
