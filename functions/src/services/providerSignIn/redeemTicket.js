import { consumeEmailCode } from '../signIn/emailCodes.js';
import { findOrCreateUser } from '../signIn/findOrCreateUser.js';
import { getUserReference, readUser } from '../users.js';
import { findLinkedUserId, linkIdentity } from './identities.js';
import { consumeTicket, readTicket } from './tickets.js';

export const EMAIL_CODE_PURPOSE = 'providerSignIn';

async function fillEmptyName(dependencies, userId, name) {
  const user = await readUser(dependencies, userId);
  if (!user.name) await getUserReference(dependencies, userId).update({ name });
}

/**
 * Exchanges a ticket for `{ customToken }`. A new identity whose address the provider does not
 * vouch for gets `{ unconfirmedEmail }` instead, and the app calls again with `confirmation`.
 *
 * @param {{ ticket: string, attemptSecret: string, confirmation?: { email, code } }} request
 */
export async function redeemTicket(dependencies, { confirmation, ...credentials }) {
  const identity = await readTicket(dependencies, credentials);
  const linkedUserId = await findLinkedUserId(dependencies, identity);
  let { email } = identity;

  if (!linkedUserId && !identity.isEmailTrusted) {
    if (!confirmation) return { unconfirmedEmail: email };
    await consumeEmailCode(dependencies, { ...confirmation, purpose: EMAIL_CODE_PURPOSE });
    email = confirmation.email;
  }

  await consumeTicket(dependencies, credentials);
  const userId = linkedUserId ?? (await findOrCreateUser(dependencies, email));
  await linkIdentity(dependencies, userId, identity);
  await fillEmptyName(dependencies, userId, identity.name);
  return { customToken: await dependencies.auth.createCustomToken(userId) };
}
