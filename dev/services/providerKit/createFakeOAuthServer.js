import { createHash, randomUUID } from 'node:crypto';

import { Router, urlencoded } from 'express';

import { compileTemplate } from '../../../functions/src/renderers/pages/compileTemplate.js';
import { sendFakePage } from './sendFakePage.js';

export const FAKE_CREDENTIALS = { clientId: 'fake-client-id', clientSecret: 'fake-client-secret' };
export const DEFAULT_ACCOUNT_NAME = 'demo';

const renderConsentForm = compileTemplate(`
<p class="secondary">Metwell asks for access to your contacts.</p>
<form>
  {{#each query}}<input type="hidden" name="{{@key}}" value="{{this}}">{{/each}}
  <button class="button accent" name="decision" value="allow">Allow</button>
  <button class="button" name="decision" value="deny">Deny</button>
</form>`);

function hasClientCredentials(request, usesBasicAuth) {
  const { clientId, clientSecret } = FAKE_CREDENTIALS;
  return usesBasicAuth
    ? request.get('Authorization') === `Basic ${btoa(`${clientId}:${clientSecret}`)}`
    : request.body.client_id === clientId && request.body.client_secret === clientSecret;
}

/**
 * An authorization server with a consent page. Adding `decision=allow&account=<name>` to the
 * authorization URL skips the page and selects the account.
 *
 * @param {object} options Beside the name and the paths, the ways in which providers differ:
 * @param {(query: object) => boolean} options.isValidRequest Checks the scope and extra parameters.
 * @param {(accountName: string) => object} options.getTokenFields Further token response fields.
 * @param {[number, object]} [options.refusal] Status and body for an invalid code or refresh token.
 */
export function createFakeOAuthServer(options) {
  const { name, redirectUri, refusal = [400, { error: 'invalid_grant' }] } = options;
  const authorizationsByCode = new Map();
  let grants = [];

  function handleAuthorize({ query }, response) {
    const isKnownClient =
      query.client_id === FAKE_CREDENTIALS.clientId && query.redirect_uri === redirectUri;
    if (!isKnownClient || query.response_type !== 'code' || !options.isValidRequest(query)) {
      return response.status(400).json({ error: 'invalid_request' });
    }
    if (!query.decision)
      return sendFakePage(response, { title: `Fake ${name}`, body: renderConsentForm({ query }) });

    const code = randomUUID();
    authorizationsByCode.set(code, query);
    const result =
      query.decision === 'allow'
        ? { code, ...options.callbackParameters }
        : { error: 'access_denied' };
    response.redirect(`${redirectUri}?${new URLSearchParams({ ...result, state: query.state })}`);
  }

  function redeemCode({ code, code_verifier: codeVerifier = '', redirect_uri: requestedUri }) {
    const authorization = authorizationsByCode.get(code);
    authorizationsByCode.delete(code);
    const challenge = createHash('sha256').update(codeVerifier).digest('base64url');
    if (authorization?.code_challenge !== challenge || requestedUri !== redirectUri) return null;
    grants.push({ accountName: authorization.account ?? DEFAULT_ACCOUNT_NAME });
    return grants.at(-1);
  }

  function handleToken({ body }, response) {
    const isRefresh = body.grant_type === 'refresh_token';
    const grant = isRefresh
      ? grants.find(({ refreshToken }) => refreshToken === body.refresh_token)
      : redeemCode(body);
    if (!grant) return response.status(refusal[0]).json(refusal[1]);

    const issuesRefreshToken = !isRefresh || options.rotatesRefreshTokens;
    grant.accessToken = `access-${randomUUID()}`;
    if (issuesRefreshToken) grant.refreshToken = `refresh-${randomUUID()}`;
    response.json({
      access_token: grant.accessToken,
      token_type: 'Bearer',
      ...(issuesRefreshToken && { refresh_token: grant.refreshToken }),
      ...options.getTokenFields(grant.accountName),
    });
  }

  function handleRevoke({ body }, response) {
    grants = grants.filter((grant) => grant.refreshToken !== body.token);
    response.end();
  }

  function authenticateClient(request, response, next) {
    if (hasClientCredentials(request, options.usesBasicAuth)) return next();
    response.status(401).json({ error: 'invalid_client' });
  }

  const router = Router()
    .get(options.authorizePath, handleAuthorize)
    .post(options.tokenPath, urlencoded(), authenticateClient, handleToken);
  if (options.revokePath)
    router.post(options.revokePath, urlencoded(), authenticateClient, handleRevoke);

  const listGrants = (accountName) => grants.filter((grant) => grant.accountName === accountName);
  return {
    router,
    listGrants,
    /** Returns the account that the request's access token opens, or undefined. */
    findAccountName: (request, scheme = 'Bearer') =>
      grants.find((grant) => request.get('Authorization') === `${scheme} ${grant.accessToken}`)
        ?.accountName,
    expireAccessTokens(accountName) {
      for (const grant of listGrants(accountName)) grant.accessToken = randomUUID();
    },
    revokeGrants(accountName) {
      grants = grants.filter((grant) => grant.accountName !== accountName);
    },
  };
}
