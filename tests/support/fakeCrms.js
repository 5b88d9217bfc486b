import { SERVICES_URL } from './backend';

/** Makes the device's browser answer every consent page, in a provider account of the user's own. */
export function answerConsentPages({ adapters: { browser } }, user, decision = 'allow') {
  const { openAuthSession } = browser;
  browser.openAuthSession = (url, returnUrl) =>
    openAuthSession(`${url}&decision=${decision}&account=${user.id}`, returnUrl);
}

const getAccountUrl = (provider, user) => `${SERVICES_URL}/crm/${provider}/accounts/${user.id}`;

export async function readCrmPeople(provider, user) {
  return (await fetch(`${getAccountUrl(provider, user)}/people`)).json();
}

export async function revokeCrmAccess(provider, user) {
  await fetch(`${getAccountUrl(provider, user)}/revoke`, { method: 'POST' });
}
