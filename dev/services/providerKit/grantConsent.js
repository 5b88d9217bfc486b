export async function getRedirectUrl(url) {
  return new URL((await fetch(url, { redirect: 'manual' })).headers.get('Location'));
}

/** Allows access on a fake provider's consent page and returns the ticket that the app receives. */
export async function grantConsent(authorizationUrl, accountName = 'test') {
  const callbackUrl = await getRedirectUrl(
    `${authorizationUrl}&decision=allow&account=${accountName}`,
  );
  return (await getRedirectUrl(callbackUrl)).searchParams.get('ticket');
}
