import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { FONT_FAMILIES } from './tokens';

export const FONT_FILES = {
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  ...MaterialCommunityIcons.font,
};

// Greek; Armenian to Khmer, with Hebrew, Arabic and the Indic scripts; CJK and Hangul.
const SCRIPTS_MISSING_FROM_MONTSERRAT = /[\u0370-\u03FF\u0530-\u17FF\u2E80-\uD7AF]/;

/** Montserrat, or the system font for a script that it lacks: glyph fallback would lose the weight. */
export function getFontStyle(weight, text) {
  const needsSystemFont = typeof text === 'string' && SCRIPTS_MISSING_FROM_MONTSERRAT.test(text);
  return needsSystemFont ? { fontWeight: String(weight) } : { fontFamily: FONT_FAMILIES[weight] };
}
