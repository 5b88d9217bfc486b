import { grantConsent } from '../../../dev/services/providerKit/grantConsent.js';
import { RETURN_URL } from './createProviderFixture.js';

/** Authorizes `user` at the fake `provider`, and returns the downloaded contacts. */
export async function importAddressBook(fixture, provider, user) {
  const callFunction = (name, data) => fixture.callFunction(name, { provider, ...data }, user);
  const { authorizationUrl } = await callFunction('authorizeContactImport', {
    returnUrl: RETURN_URL,
  });
  const ticket = await grantConsent(authorizationUrl);
  return (await callFunction('downloadAccountContacts', { ticket })).contacts;
}
