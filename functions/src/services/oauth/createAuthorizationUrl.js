import { createOAuthState } from './oauthStates.js';
import { generateRandomToken, hashToken } from './randomTokens.js';

/**
 * Starts an authorization code flow with a single-use state and PKCE. At the callback,
 * `consumeOAuthState(dependencies, purpose, state)` returns `{ ...stateData, codeVerifier }`.
 *
 * @param {object} request
 * @param {Record<string, string>} request.parameters `client_id`, `redirect_uri`, `scope` and any
 *   provider-specific query parameters.
 */
export async function createAuthorizationUrl(
  dependencies,
  { purpose, authorizeUrl, parameters, stateData },
) {
  const codeVerifier = generateRandomToken();
  const state = await createOAuthState(dependencies, purpose, { ...stateData, codeVerifier });
  const url = new URL(authorizeUrl);
  url.search = new URLSearchParams({
    ...parameters,
    response_type: 'code',
    state,
    code_challenge: hashToken(codeVerifier),
    code_challenge_method: 'S256',
  }).toString();
  return url.href;
}
