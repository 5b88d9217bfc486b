function matchesOrigin(origin, trustedOrigin) {
  const [prefix, suffix] = trustedOrigin.split('*');
  return suffix ? origin.startsWith(prefix) && origin.endsWith(suffix) : origin === trustedOrigin;
}

/**
 * Guards a URL that a provider or a callback supplied, before it receives a token or a secret.
 * An entry of `trustedOrigins` may have one wildcard, as in `https://*.pipedrive.com`.
 */
export function assertTrustedUrl(url, trustedOrigins) {
  const origin = URL.canParse(url) ? new URL(url).origin : '';
  if (!trustedOrigins.some((trustedOrigin) => matchesOrigin(origin, trustedOrigin))) {
    throw new Error(`Origin "${origin}" is not trusted`);
  }
}
