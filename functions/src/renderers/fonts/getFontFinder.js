import { openSync } from 'fontkit';
import memoize from 'lodash/memoize.js';

import { getFontFamilies } from './fontFamilies.js';

const openFont = memoize((path) => openSync(path));

/** Returns a function that finds the first bundled font with a glyph for a character, if any. */
export const getFontFinder = memoize(
  ({ locale, isBold }) => {
    const paths = getFontFamilies(locale).map((family) =>
      isBold ? family.boldPath : family.regularPath,
    );
    return memoize((character) => {
      const codePoint = character.codePointAt(0);
      const path = paths.find((candidate) => openFont(candidate).hasGlyphForCodePoint(codePoint));
      if (!path) return null;
      const face = openFont(path);
      return { face, advanceEm: face.glyphForCodePoint(codePoint).advanceWidth / face.unitsPerEm };
    });
  },
  ({ locale, isBold = false }) => `${locale}:${isBold}`,
);
