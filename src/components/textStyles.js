import { Platform } from 'react-native';

import { getFontStyle } from '../theme/fonts';
import { TEXT_VARIANTS } from '../theme/tokens';
import { BROWSER_TEXT_SCALE } from './browserTextScale';

// A phone swaps left and right in a right-to-left layout; a browser needs the logical values.
export const TEXT_ALIGNMENTS = Platform.select({
  web: { start: 'start', center: 'center', end: 'end' },
  default: { start: 'left', center: 'center', end: 'right' },
});

/** `maxScale` applies `maxFontSizeMultiplier` in a browser, which ignores that prop. */
export function getTextStyle(
  variant,
  text,
  weight = TEXT_VARIANTS[variant].weight,
  maxScale = Infinity,
) {
  const scale = Math.min(BROWSER_TEXT_SCALE, maxScale);
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return {
    ...getFontStyle(weight, text),
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
  };
}
