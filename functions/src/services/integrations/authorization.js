/**
 * The OAuth flow of CRMs and imports. The callback does not redeem the code: it hands the app a
 * single-use ticket, which only the user who started the flow can redeem. An authorization URL
 * that is forwarded to someone else therefore never links that person's account.
 */
import { getSiteUrl } from '../config.js';
import { createAuthorizationUrl } from '../oauth/createAuthorizationUrl.js';
import { consumeOAuthState, createOAuthState } from '../oauth/oauthStates.js';
import { assertAllowedReturnUrl, buildReturnUrl } from '../oauth/returnUrls.js';
import { consumeRateLimit } from '../rateLimits.js';
import { ServiceError } from '../ServiceError.js';
import { getProviderConfig } from './providerConfigs.js';

export const CALLBACK_PATH = '/integrations/callback';

const AUTHORIZATION_LIMIT = {
  name: 'integrationAuthorizations',
  maxCount: 30,
  windowSeconds: 3600,
};

function getRedirectUri(dependencies) {
  return `${getSiteUrl(dependencies)}${CALLBACK_PATH}`;
}

export async function startAuthorization(
  dependencies,
  { userId, provider, returnUrl, parameters },
) {
  assertAllowedReturnUrl(dependencies, returnUrl);
  const { authorizeUrl, clientId } = getProviderConfig(dependencies, provider);
  await consumeRateLimit(dependencies, AUTHORIZATION_LIMIT, userId);
  const authorizationUrl = await createAuthorizationUrl(dependencies, {
    purpose: 'integration',
    authorizeUrl,
    parameters: { ...parameters, client_id: clientId, redirect_uri: getRedirectUri(dependencies) },
    stateData: { userId, provider, returnUrl },
  });
  return { authorizationUrl };
}

/** Returns the app URL with a `ticket` or an `error`, or null if `state` is unknown or used. */
export async function receiveCallback(dependencies, { state, code, accountsUrl = null }) {
  const stateData = await consumeOAuthState(dependencies, 'integration', state);
  if (!stateData) return null;
  const { userId, provider, returnUrl, codeVerifier } = stateData;
  if (!code) return buildReturnUrl(returnUrl, { error: 'accessDenied' });

  const ticketData = { userId, provider, code, codeVerifier, accountsUrl };
  const ticket = await createOAuthState(dependencies, 'integrationTicket', ticketData);
  return buildReturnUrl(returnUrl, { ticket });
}

/** Returns `{ grant, accountsUrl }`, where `grant` holds the parameters of the token request. */
export async function redeemTicket(dependencies, { userId, provider, ticket }) {
  const ticketData = await consumeOAuthState(dependencies, 'integrationTicket', ticket);
  if (ticketData?.userId !== userId || ticketData.provider !== provider) {
    throw new ServiceError(
      'permission-denied',
      'authorizationFailed',
      'ticket is not valid for the caller',
    );
  }
  const grant = {
    grant_type: 'authorization_code',
    code: ticketData.code,
    code_verifier: ticketData.codeVerifier,
    redirect_uri: getRedirectUri(dependencies),
  };
  return { grant, accountsUrl: ticketData.accountsUrl };
}

/** A `catch` handler for the token request that follows `redeemTicket`. */
export function throwAuthorizationFailure(error) {
  throw new ServiceError('failed-precondition', 'authorizationFailed', error.message);
}
