/**
 * The caller's IP address, for rate limits. Google's front end appends it to X-Forwarded-For;
 * the entries before it come from the caller and cannot be trusted.
 */
export function getClientAddress(request) {
  return request.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? request.ip ?? 'unknown';
}
