export const APP_URL_SCHEME = 'metwell';

const TOKEN_PATTERN = /^([\w-]{22})\/?(?:[?#].*)?$/;

export function formatCardUrl(siteUrl, token) {
  return `${siteUrl}/c/${token}`;
}

/** The URL that opens the card in the installed app. */
export function formatCardDeepLink(token) {
  return `${APP_URL_SCHEME}://c/${token}`;
}

/** Returns the token of a card URL under `siteUrl`, or null for any other text. */
export function parseCardToken(text, siteUrl) {
  const prefix = formatCardUrl(siteUrl, '');
  return text.startsWith(prefix)
    ? (TOKEN_PATTERN.exec(text.slice(prefix.length))?.[1] ?? null)
    : null;
}
