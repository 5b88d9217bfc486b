import { createHash } from 'node:crypto';

import { Router, urlencoded } from 'express';
import { Events, OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';

import { renderAccountChooser, renderFormPost } from './pages.js';
import { CLAIM_BUILDERS, FAULTY_CLAIMS, SIGNATURE_FAULTS } from './providerClaims.js';

function readAccount({ email, name, isVerified, isWorkAccount, fault }) {
  return {
    email,
    name,
    fault,
    isVerified: isVerified === 'true',
    isWorkAccount: isWorkAccount === 'true',
  };
}

/** oauth2-mock-server answers only with a redirect; this turns it into Apple's form post. */
function applyResponseMode(request, response, next) {
  if (request.query.response_mode === 'form_post') {
    response.redirect = (location) => {
      const { origin, pathname, searchParams } = new URL(location);
      response.send(
        renderFormPost({ action: origin + pathname, parameters: Object.fromEntries(searchParams) }),
      );
    };
  }
  next();
}

/**
 * One OpenID Connect provider. oauth2-mock-server implements the code flow, PKCE and signing; this
 * adds an account chooser, client authentication and `/revocations`, the addresses whose refresh
 * tokens were revoked.
 */
export async function createProviderRouter({ providerName, providerUrl, isValidClientSecret }) {
  const issuer = new OAuth2Issuer();
  issuer.url = providerUrl;
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  const accountsByCode = new Map();
  const emailsByRefreshToken = new Map();
  const revokedEmails = [];

  service.on(Events.BeforeAuthorizeRedirect, ({ url }, request) => {
    accountsByCode.set(url.searchParams.get('code'), readAccount(request.query));
  });
  service.on(Events.BeforeTokenSigning, ({ payload }, request) => {
    const account = accountsByCode.get(request.body.code);
    const sub = createHash('sha256').update(`${providerName}:${account.email}`).digest('hex');
    const claims = CLAIM_BUILDERS[providerName](account, providerUrl);
    Object.assign(payload, { sub, email: account.email }, claims, FAULTY_CLAIMS[account.fault]);
  });
  service.on(Events.BeforeResponse, ({ body }, request) => {
    const { email, fault } = accountsByCode.get(request.body.code);
    emailsByRefreshToken.set(body.refresh_token, email);
    if (fault in SIGNATURE_FAULTS)
      body.id_token = SIGNATURE_FAULTS[fault](body.id_token.split('.')).join('.');
  });
  service.on(Events.BeforeRevoke, (revokeResponse, request) => {
    revokedEmails.push(emailsByRefreshToken.get(request.body.token));
  });

  function chooseAccount(request, response, next) {
    if ('email' in request.query) next();
    else response.send(renderAccountChooser({ providerName, parameters: request.query }));
  }

  async function authenticateClient(request, response, next) {
    if (await isValidClientSecret(request.body.client_secret)) next();
    else response.status(400).json({ error: 'invalid_client' });
  }

  return Router()
    .get('/authorize', chooseAccount, applyResponseMode)
    .post(['/token', '/revoke'], urlencoded(), authenticateClient)
    .get('/revocations', (request, response) => response.json(revokedEmails))
    .use(service.requestHandler);
}
