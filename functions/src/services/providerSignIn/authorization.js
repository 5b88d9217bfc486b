/** The browser's part of provider sign-in: from the authorization URL to a ticket for the app. */
import { emailSchema } from '@metwell/core/fieldSchemas';
import { profileSchema } from '@metwell/core/profileSchema';
import * as logger from 'firebase-functions/logger';

import { getSiteUrl } from '../config.js';
import { createAuthorizationUrl } from '../oauth/createAuthorizationUrl.js';
import { consumeOAuthState } from '../oauth/oauthStates.js';
import { generateRandomToken, hashToken } from '../oauth/randomTokens.js';
import { assertAllowedReturnUrl, buildReturnUrl } from '../oauth/returnUrls.js';
import { assertEncryptionConfigured } from '../oauth/tokenEncryption.js';
import { requestToken } from '../oauth/tokenRequests.js';
import { consumeRateLimit } from '../rateLimits.js';
import { getOAuthClient, getProvider } from './providers.js';
import { createTicket } from './tickets.js';

const CLIENT_LIMIT = { name: 'providerSignInsPerClient', maxCount: 500, windowSeconds: 3_600 };
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

// Each provider has its own callback and state purpose, so one cannot answer for another.
function getPurpose(providerName) {
  return `signIn:${providerName}`;
}

function getRedirectUri(dependencies, providerName) {
  return `${getSiteUrl(dependencies)}/sign-in/${providerName}/callback`;
}

/** Returns the URL to open, and the `attemptSecret` that the app needs to redeem its ticket. */
export async function startAuthorization(dependencies, { providerName, returnUrl, clientAddress }) {
  const { config, authorizeParameters } = getProvider(dependencies, providerName);
  assertEncryptionConfigured(dependencies);
  assertAllowedReturnUrl(dependencies, returnUrl);
  await consumeRateLimit(dependencies, CLIENT_LIMIT, clientAddress);

  const nonce = generateRandomToken();
  const attemptSecret = generateRandomToken();
  const authorizationUrl = await createAuthorizationUrl(dependencies, {
    purpose: getPurpose(providerName),
    authorizeUrl: config.authorizeUrl,
    parameters: {
      ...authorizeParameters,
      client_id: config.clientId,
      redirect_uri: getRedirectUri(dependencies, providerName),
      nonce,
    },
    stateData: { nonce, returnUrl, attemptHash: hashToken(attemptSecret) },
  });
  return { authorizationUrl, attemptSecret };
}

/** Apple sends the name once, outside the ID token, as JSON in the callback's `user` field. */
function readName(claims, callback) {
  if (!callback.user) return claims.name;
  const { firstName, lastName } = JSON.parse(callback.user).name ?? {};
  return [firstName, lastName].filter(Boolean).join(' ');
}

async function fetchIdentity(dependencies, { providerName, callback, attempt }) {
  const provider = getProvider(dependencies, providerName);
  const tokens = await requestToken(provider.config.tokenUrl, await getOAuthClient(provider), {
    grant_type: 'authorization_code',
    code: callback.code,
    code_verifier: attempt.codeVerifier,
    redirect_uri: getRedirectUri(dependencies, providerName),
  });
  const { verifyIdToken } = await import('../../integrations/identityProviders/verifyIdToken.js');
  const claims = await verifyIdToken(tokens.id_token, {
    provider,
    nonce: attempt.nonce,
    currentTime: dependencies.getCurrentTime(),
  });
  const email = emailSchema.catch('').parse(claims.email);
  return {
    providerName,
    subject: claims.sub,
    email,
    isEmailTrusted: email !== '' && provider.isEmailTrusted(claims),
    isWorkAccount: provider.isWorkAccount(claims),
    name: profileSchema.shape.name.catch('').parse(readName(claims, callback)),
    // The refresh token's only use is its revocation when the account is deleted.
    refreshToken: provider.config.revokeUrl ? tokens.refresh_token : undefined,
  };
}

async function resolveCallback(dependencies, { providerName, callback, attempt }) {
  if (callback.error) {
    return { error: CANCELLATION_ERRORS.includes(callback.error) ? 'cancelled' : 'failed' };
  }
  try {
    const identity = await fetchIdentity(dependencies, { providerName, callback, attempt });
    return { ticket: await createTicket(dependencies, attempt.attemptHash, identity) };
  } catch (error) {
    logger.warn(`Sign-in with ${providerName} failed`, {
      errorName: error.name,
      code: error.code,
      claim: error.claim,
    });
    return { error: 'failed' };
  }
}

/**
 * Handles the provider's `callback` parameters. Returns the app's return URL with a `ticket` or an
 * `error`, or null if `callback.state` is unknown, used or expired.
 */
export async function finishAuthorization(dependencies, providerName, callback) {
  const attempt = await consumeOAuthState(dependencies, getPurpose(providerName), callback.state);
  if (!attempt) return null;
  return buildReturnUrl(
    attempt.returnUrl,
    await resolveCallback(dependencies, { providerName, callback, attempt }),
  );
}
