import { useWindowDimensions } from 'react-native';

import { useIsWideLayout } from './useIsWideLayout';

export const SIDE_PANEL_WIDTH = 410;

/** True on a wide landscape screen, which fits two columns. An upright tablet stacks them. */
export function useHasSidePanel() {
  const { width, height } = useWindowDimensions();
  return useIsWideLayout() && width > height;
}
