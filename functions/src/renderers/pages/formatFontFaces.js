/** The subsets in fonts/, from @fontsource-variable/montserrat 5.3.0. A browser loads those it needs. */
const UNICODE_RANGES_BY_SUBSET = {
  cyrillic: 'U+0400-045F, U+0490-0491, U+04B0-04B1, U+2116',
  vietnamese: 'U+01A0-01A1, U+01AF-01B0, U+1EA0-1EF9',
  'latin-ext': 'U+0100-02FF, U+1E00-1E9F',
  latin: 'U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212',
};

/** The URLs are relative to `pagePath`, because the site can be served under a path prefix. */
export function formatFontFaces(pagePath) {
  const siteRoot = '../'.repeat(pagePath.split('/').length - 2);
  const fontFaces = Object.entries(UNICODE_RANGES_BY_SUBSET).map(
    ([subset, unicodeRange]) => `
@font-face {
  font-family: Montserrat; font-weight: 100 900; font-display: swap;
  src: url(${siteRoot}fonts/montserrat-${subset}.woff2); unicode-range: ${unicodeRange};
}`,
  );
  return fontFaces.join('');
}
