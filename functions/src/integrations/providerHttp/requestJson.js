import { fetchFromProvider } from './fetchFromProvider.js';
import { getErrorKind, ProviderError, throwUnavailable } from './ProviderError.js';

/** Converts a Retry-After value, in seconds or as an HTTP date, to milliseconds after `currentMs`. */
export function parseRetryAfter(headerValue, currentMs) {
  const delayMs = /^\d+$/.test(headerValue)
    ? headerValue * 1000
    : Date.parse(headerValue) - currentMs;
  return delayMs > 0 ? delayMs : 0;
}

function sendRequest(url, { method = 'GET', query, body, authorization }) {
  return fetchFromProvider(query ? `${url}?${new URLSearchParams(query)}` : url, {
    method,
    headers: {
      Accept: 'application/json',
      Authorization: authorization,
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
}

async function readJsonBody(response) {
  const text = await response.text();
  const isJson = text && response.headers.get('Content-Type')?.includes('json');
  return isJson ? JSON.parse(text) : {};
}

/**
 * Sends one request and returns its JSON body, or `{}` if it has none. Throws ProviderError.
 *
 * @param {object} options `method`, `query`, `body` and the `authorization` header.
 * @param {(body: object) => object} [options.parseError] Reads ProviderError fields from an error body.
 */
export async function requestJson(url, options) {
  const response = await sendRequest(url, options);
  const responseBody = await readJsonBody(response).catch(throwUnavailable);
  if (response.ok) return responseBody;

  // Pipedrive sends X-RateLimit-Reset, in seconds, instead of Retry-After.
  const rateLimitReset = response.status === 429 ? response.headers.get('X-RateLimit-Reset') : null;
  throw new ProviderError({
    kind: getErrorKind(response.status),
    retryAfterMs: parseRetryAfter(
      response.headers.get('Retry-After') ?? rateLimitReset,
      Date.now(),
    ),
    ...options.parseError?.(responseBody),
  });
}
