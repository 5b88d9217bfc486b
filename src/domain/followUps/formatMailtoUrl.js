/** Formats an RFC 6068 `mailto:` URL: spaces are `%20`, never `+`, and line breaks are CRLF. */
export function formatMailtoUrl({ recipients, subject, body }) {
  const addresses = recipients.map((address) => encodeURIComponent(address).replace('%40', '@'));
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${addresses.join(',')}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}
