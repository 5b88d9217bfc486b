import { useWindowDimensions } from 'react-native';

import { useIsWideLayout } from './useIsWideLayout';

export const SIDE_PANEL_WIDTH = 410;

/** True when a map or globe has its list beside it. An upright tablet has the list below. */
export function useHasSidePanel() {
  const { width, height } = useWindowDimensions();
  return useIsWideLayout() && width > height;
}
