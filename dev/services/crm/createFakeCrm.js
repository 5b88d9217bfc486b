import { CRM_NAMES } from '@metwell/core/crm/providers';
import { json, Router } from 'express';
import memoize from 'lodash/memoize.js';

import { createFakeOAuthServer, FAKE_CREDENTIALS } from '../providerKit/createFakeOAuthServer.js';
import { ApiError, createFakeAccount } from './createFakeAccount.js';
import { hubspot } from './hubspot.js';
import { pipedrive } from './pipedrive.js';
import { salesforce } from './salesforce.js';
import { zoho } from './zoho.js';

const DEFINITIONS = { salesforce, hubspot, pipedrive, zoho };

function sendApiError(error, request, response, next) {
  if (!(error instanceof ApiError)) return next(error);
  response.status(error.status).set(error.headers).send(error.body);
}

/** One CRM's authorization server and API, with any number of accounts in memory. */
export function createFakeCrm({ provider, baseUrl, siteUrl, getCurrentMs = Date.now }) {
  const definition = DEFINITIONS[provider];
  const oauthOptions = definition.getOAuthOptions(baseUrl);
  const redirectUri = `${siteUrl}/integrations/callback`;
  const oauth = createFakeOAuthServer({ ...oauthOptions, name: CRM_NAMES[provider], redirectUri });
  const getAccount = memoize((accountName) => ({
    ...createFakeAccount({ ...definition, getCurrentMs }),
    name: accountName,
  }));

  function authenticateRequest(request, response, next) {
    const accountName = oauth.findAccountName(request, definition.authorizationScheme);
    if (!accountName) throw definition.errors.unauthorized;
    request.account = getAccount(accountName);
    next();
  }

  function injectFault(request, response, next) {
    const fault = request.account.selectFault(request);
    if (fault === 'lostReply') response.end = () => request.socket.destroy();
    next(definition.errors[fault]);
  }

  return {
    oauth,
    getAccount,
    router: Router()
      .use(oauth.router)
      .use(
        definition.apiPath,
        json({ limit: '1mb' }),
        authenticateRequest,
        injectFault,
        definition.router,
        sendApiError,
      ),
    config: {
      ...FAKE_CREDENTIALS,
      authorizeUrl: `${baseUrl}${oauthOptions.authorizePath}`,
      accountsUrl: baseUrl,
      trustedOrigins: [new URL(baseUrl).origin],
    },
    /** Returns an account's people as `{ id, name, email, phone, company, notes }`. */
    listPeople(accountName) {
      const account = getAccount(accountName);
      return account.people
        .list()
        .map((row) => ({ id: String(row.id), ...definition.describePerson(account, row) }));
    },
  };
}
