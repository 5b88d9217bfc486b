import http from 'node:http';
import https from 'node:https';
import { isIP } from 'node:net';

const MAX_REDIRECT_COUNT = 3;
const MAX_PAGE_BYTES = 1_000_000;
const REQUEST_HEADERS = { 'user-agent': 'MetwellBot/1.0', accept: 'text/html,image/*' };

/** Resolves `location`, upgraded to HTTPS. Refuses other schemes, ports and IP literals. */
function resolveSiteUrl(location, baseUrl) {
  const url = new URL(location, baseUrl);
  if (url.protocol === 'http:') url.protocol = 'https:';
  const isIpLiteral = isIP(url.hostname) !== 0 || url.hostname.startsWith('[');
  if (url.protocol !== 'https:' || url.port || url.username || url.password || isIpLiteral) {
    throw new Error('A company URL must be HTTPS on the default port, with a host name only');
  }
  return url;
}

/** Reads at most `MAX_PAGE_BYTES`. A longer page is cut, since its metadata is at the start. */
async function readBody(response) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount >= MAX_PAGE_BYTES) break;
  }
  return Buffer.concat(chunks, Math.min(byteCount, MAX_PAGE_BYTES));
}

/**
 * Creates the HTTP client for sites whose names come from users. It connects only to public
 * addresses, checked after DNS resolution on every request and redirect.
 * @param {object} [options]
 * @param {object} [options.agentOptions] For request-filtering-agent, such as a `lookup` resolver.
 * @param {(url: URL) => URL} [options.routeUrl] Maps a site's URL to the URL that is requested.
 * @param {number} [options.timeoutMs] Covers one resource with its redirects and its body.
 */
export function createCompanySiteClient({
  agentOptions,
  routeUrl = (url) => url,
  timeoutMs = 5000,
} = {}) {
  async function sendRequest(url, signal) {
    const { useAgent: selectAgent } = await import('request-filtering-agent');
    const options = {
      agent: selectAgent(url.href, agentOptions),
      headers: REQUEST_HEADERS,
      signal,
    };
    const transport = url.protocol === 'https:' ? https : http;
    return new Promise((resolve, reject) =>
      transport.get(url, options, resolve).on('error', reject),
    );
  }

  async function openResource(location, contentTypePattern) {
    const signal = AbortSignal.timeout(timeoutMs);
    let url = resolveSiteUrl(location);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      const response = await sendRequest(routeUrl(url), signal);
      const { statusCode, headers } = response;
      const contentType = headers['content-type'];
      if (statusCode === 200 && contentTypePattern.test(contentType)) return { url, response };
      response.destroy();
      if (statusCode < 300 || statusCode > 399 || !headers.location) {
        throw new Error(
          `The company site answered with status ${statusCode} and type ${contentType}`,
        );
      }
      url = resolveSiteUrl(headers.location, url);
    }
    throw new Error(`The company site redirected more than ${MAX_REDIRECT_COUNT} times`);
  }

  return {
    /** Resolves to `{ url, body, contentType }` for the home page of `domain`. */
    async fetchHomePage(domain) {
      const { url, response } = await openResource(`https://${domain}/`, /html/i);
      const contentType = response.headers['content-type'];
      return { url: url.href, body: await readBody(response), contentType };
    },

    /** Resolves to the final URL of an image, without downloading it. */
    async resolveImageUrl(location) {
      const { url, response } = await openResource(location, /^image\//i);
      response.destroy();
      return routeUrl(url).href;
    },
  };
}
