import { GlobalFonts } from '@napi-rs/canvas';
import once from 'lodash/once.js';

import { getFontFamilies } from './fontFamilies.js';

const registerCanvasFonts = once(() => {
  for (const { name, regularPath, boldPath } of getFontFamilies()) {
    GlobalFonts.registerFromPath(regularPath, name, { weight: '400' });
    GlobalFonts.registerFromPath(boldPath, name, { weight: '700' });
  }
});

/** Returns a `context.font` value that covers every bundled script, without system fonts. */
export function getCanvasFont({ size, isBold = false, locale }) {
  registerCanvasFonts();
  const familyNames = getFontFamilies(locale).map(({ name }) => name);
  return `${isBold ? 700 : 400} ${size}px ${familyNames.join(', ')}`;
}
