import { useWindowDimensions } from 'react-native';

const NARROW_LAYOUT_MAX_WIDTH = 360;

/** True on the smallest phones, where one line holds fewer characters than an e-mail address. */
export function useIsNarrowLayout() {
  return useWindowDimensions().width < NARROW_LAYOUT_MAX_WIDTH;
}
