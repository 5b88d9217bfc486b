/** One subscriber controls a whole /64 network, so its addresses count as one. */
function getIpv6Network(address) {
  return address.split('::')[0].split(':').slice(0, 4).join(':');
}

/**
 * The caller's IP address, for rate limits. Google's front end appends it to X-Forwarded-For;
 * the entries before it come from the caller and cannot be trusted.
 */
export function getClientAddress(request) {
  const address =
    request.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? request.ip ?? 'unknown';
  return address.includes('.') ? address : getIpv6Network(address);
}
