/**
 * A ticket carries a verified identity from the browser to the app. It is found only together
 * with the attempt's secret, which never leaves the app, so an intercepted return URL is useless.
 */
import { consumeOAuthState, createOAuthState, readOAuthState } from '../oauth/oauthStates.js';
import { hashToken } from '../oauth/randomTokens.js';
import { decryptTokens, encryptTokens } from '../oauth/tokenEncryption.js';
import { ServiceError } from '../ServiceError.js';

function getPurpose(attemptHash) {
  return `signInTicket:${attemptHash}`;
}

function decryptIdentity(dependencies, purpose, stateData) {
  if (!stateData) {
    throw new ServiceError(
      'permission-denied',
      'providerSignInExpired',
      'ticket is unknown, used or expired, or attemptSecret does not match it',
    );
  }
  return decryptTokens(dependencies, purpose, stateData.encryptedIdentity);
}

export function createTicket(dependencies, attemptHash, identity) {
  const purpose = getPurpose(attemptHash);
  return createOAuthState(dependencies, purpose, {
    encryptedIdentity: encryptTokens(dependencies, purpose, identity),
  });
}

/** Returns the ticket's identity and leaves the ticket valid. */
export async function readTicket(dependencies, { ticket, attemptSecret }) {
  const purpose = getPurpose(hashToken(attemptSecret));
  return decryptIdentity(
    dependencies,
    purpose,
    await readOAuthState(dependencies, purpose, ticket),
  );
}

/** Returns the ticket's identity to exactly one caller. */
export async function consumeTicket(dependencies, { ticket, attemptSecret }) {
  const purpose = getPurpose(hashToken(attemptSecret));
  return decryptIdentity(
    dependencies,
    purpose,
    await consumeOAuthState(dependencies, purpose, ticket),
  );
}
