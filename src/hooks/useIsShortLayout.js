import { useWindowDimensions } from 'react-native';

import { useTextScale } from './useTextScale';

const SHORT_LAYOUT_MAX_HEIGHT = 620;

/** True on a small phone or with large text, where pictures and fixed bars would crowd out the content. */
export function useIsShortLayout() {
  return useWindowDimensions().height / useTextScale() < SHORT_LAYOUT_MAX_HEIGHT;
}
