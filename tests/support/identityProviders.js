function submitFormPost(html) {
  const [, action] = html.match(/action="([^"]+)"/);
  const fields = [...html.matchAll(/name="(\w+)" value="([^"]*)"/g)].map(
    ([, name, value]) => `${name}=${value}`,
  );
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  return fetch(action, { method: 'POST', headers, body: fields.join('&'), redirect: 'manual' });
}

/**
 * Acts as the browser: chooses `account` at a fake provider and calls our redirect URI.
 * Returns that response, whose Location header is the app's return URL.
 */
export async function authorizeAtFakeProvider(authorizationUrl, account) {
  const accountQuery = new URLSearchParams({ isVerified: true, isWorkAccount: true, ...account });
  const response = await fetch(`${authorizationUrl}&${accountQuery}`, { redirect: 'manual' });
  const redirectUri = response.headers.get('location');
  return redirectUri
    ? fetch(redirectUri, { redirect: 'manual' })
    : submitFormPost(await response.text());
}
