import { Platform } from 'react-native';

// react-native-web rejects `direction`, and maps `writingDirection` to that CSS property.
const PROPERTY = Platform.select({ web: 'writingDirection', default: 'direction' });

/** Styles that set a view's layout direction. */
export const DIRECTION_STYLES = { ltr: { [PROPERTY]: 'ltr' }, rtl: { [PROPERTY]: 'rtl' } };
