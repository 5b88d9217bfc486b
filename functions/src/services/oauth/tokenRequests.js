import { fetchFromProvider } from '../../integrations/providerHttp/fetchFromProvider.js';

/** An authorization server's refusal: the HTTP `status`, the OAuth `code` and the parsed `body`. */
class OAuthError extends Error {
  constructor(status, body) {
    super(`Authorization server answered HTTP ${status} with error "${body.error ?? 'unknown'}"`);
    this.name = 'OAuthError';
    this.status = status;
    this.code = body.error;
    this.body = body;
  }
}

function getClientCredentials({ clientId, clientSecret, usesBasicAuth }) {
  if (!usesBasicAuth) return { fields: { client_id: clientId, client_secret: clientSecret } };
  const credentials = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');
  return { headers: { Authorization: `Basic ${credentials}` } };
}

async function postForm(url, client, parameters) {
  const { headers, fields } = getClientCredentials(client);
  const response = await fetchFromProvider(url, {
    method: 'POST',
    headers: { Accept: 'application/json', ...headers },
    body: new URLSearchParams({ ...parameters, ...fields }),
  });
  // Revocation endpoints answer with an empty body, and gateways with HTML.
  const body = await response.json().catch(() => ({}));
  if (!response.ok) throw new OAuthError(response.status, body);
  return body;
}

/**
 * Calls a token endpoint and returns its JSON. Throws OAuthError for a refusal, including an
 * HTTP 200 response without `access_token`.
 *
 * @param {{ clientId: string, clientSecret: string, usesBasicAuth?: boolean }} client
 * @param {Record<string, string>} parameters `grant_type` and the grant's own fields.
 */
export async function requestToken(tokenUrl, client, parameters) {
  const body = await postForm(tokenUrl, client, parameters);
  if (!body.access_token) throw new OAuthError(200, body);
  return body;
}

/** Calls a revocation endpoint (RFC 7009) with `parameters` such as `{ token, token_type_hint }`. */
export async function revokeToken(revokeUrl, client, parameters) {
  await postForm(revokeUrl, client, parameters);
}
