/** Posts a notification from a fake store's `createNotification`, and returns the HTTP status. */
export async function deliverNotification({ url, body }) {
  const headers = { 'Content-Type': 'application/json' };
  return (await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })).status;
}
