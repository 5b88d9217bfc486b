/**
 * A link is `{ userId, provider }`. Its tokens are in the server-only `crmConnections` document,
 * and its status is in the `crmLinks` record that devices download.
 */
import * as logger from 'firebase-functions/logger';

import { crmProviders } from '../../integrations/crm/index.js';
import { assertTrustedUrl } from '../../integrations/providerHttp/assertTrustedUrl.js';
import { ProviderError } from '../../integrations/providerHttp/ProviderError.js';
import { redeemTicket, throwAuthorizationFailure } from '../integrations/authorization.js';
import { getProviderConfig } from '../integrations/providerConfigs.js';
import { decryptTokens, encryptTokens } from '../oauth/tokenEncryption.js';
import { requestToken, revokeToken } from '../oauth/tokenRequests.js';
import { runRecordTransaction } from '../records.js';

const REFUSED_REFRESH_CODES = ['invalid_grant', 'invalid_code', 'BAD_REFRESH_TOKEN'];

function getConnectionReference({ firestore }, { userId, provider }) {
  return firestore.collection('crmConnections').doc(`${userId}_${provider}`);
}

function getCrmSettings(dependencies, provider) {
  return { ...crmProviders[provider], ...getProviderConfig(dependencies, provider) };
}

/** False if the user has disconnected or reconnected since `connection` was read. */
async function isCurrentConnection(dependencies, transaction, connection) {
  const snapshot = await transaction.get(getConnectionReference(dependencies, connection));
  return snapshot.get('encryptedTokens') === connection.encryptedTokens;
}

async function exchangeCode(settings, authorization) {
  const accountsUrl =
    (settings.hasRegionalAccountsServers && authorization.accountsUrl) || settings.accountsUrl;
  assertTrustedUrl(accountsUrl, settings.trustedOrigins);
  const response = await requestToken(
    `${accountsUrl}${settings.tokenPath}`,
    settings,
    authorization.grant,
  );
  const { accountId, apiUrl } = settings.parseAccount(response, accountsUrl);
  assertTrustedUrl(apiUrl, settings.trustedOrigins);
  const tokens = { accessToken: response.access_token, refreshToken: response.refresh_token };
  return { accountId, apiUrl, accountsUrl, tokens };
}

export async function createConnection(dependencies, { userId, provider, ticket }) {
  const settings = getCrmSettings(dependencies, provider);
  const authorization = await redeemTicket(dependencies, { userId, provider, ticket });
  const { tokens, ...account } = await exchangeCode(settings, authorization).catch(
    throwAuthorizationFailure,
  );
  const connection = {
    userId,
    provider,
    ...account,
    encryptedTokens: encryptTokens(dependencies, userId, tokens),
  };

  await runRecordTransaction(dependencies, userId, async (records, transaction) => {
    const lastExportAt = (await records.get('crmLinks', provider))?.lastExportAt ?? null;
    transaction.set(getConnectionReference(dependencies, connection), connection);
    records.set('crmLinks', provider, { provider, status: 'connected', lastExportAt });
  });
}

/**
 * Returns the link's connection with its decrypted `tokens`, or null. `tokens` is null if
 * `oauth.tokenEncryptionKey` has changed since they were stored.
 */
export async function readConnection(dependencies, link) {
  const connection = (await getConnectionReference(dependencies, link).get()).data();
  if (!connection) return null;
  try {
    const tokens = decryptTokens(dependencies, link.userId, connection.encryptedTokens);
    return { ...connection, tokens };
  } catch (error) {
    if (error.reason === 'notConfigured') throw error;
    return { ...connection, tokens: null };
  }
}

function throwRefreshError(error) {
  const isRefused = [error.code, error.body?.status].some((code) =>
    REFUSED_REFRESH_CODES.includes(code),
  );
  throw new ProviderError({ kind: isRefused ? 'revoked' : 'unavailable' });
}

/** Returns `connection` with new tokens. The caller holds the link's export lock. */
export async function refreshConnection(dependencies, connection) {
  const settings = getCrmSettings(dependencies, connection.provider);
  const { refreshToken } = connection.tokens;
  const grant = { grant_type: 'refresh_token', refresh_token: refreshToken };
  const response = await requestToken(
    `${connection.accountsUrl}${settings.tokenPath}`,
    settings,
    grant,
  ).catch(throwRefreshError);
  const tokens = {
    accessToken: response.access_token,
    refreshToken: response.refresh_token ?? refreshToken,
  };
  const encryptedTokens = encryptTokens(dependencies, connection.userId, tokens);

  await dependencies.firestore.runTransaction(async (transaction) => {
    if (!(await isCurrentConnection(dependencies, transaction, connection))) return;
    transaction.update(getConnectionReference(dependencies, connection), { encryptedTokens });
  });
  return { ...connection, tokens, encryptedTokens };
}

/** Deletes tokens that the CRM refuses, and marks the link as expired. */
export function expireConnection(dependencies, connection) {
  return runRecordTransaction(dependencies, connection.userId, async (records, transaction) => {
    if (!(await isCurrentConnection(dependencies, transaction, connection))) return;
    transaction.delete(getConnectionReference(dependencies, connection));
    records.update('crmLinks', connection.provider, { status: 'expired' });
  });
}

/** Revokes the link's tokens at the CRM, and deletes them even if the CRM is unreachable. */
export async function revokeConnection(dependencies, link) {
  try {
    const connection = await readConnection(dependencies, link);
    if (!connection) return;
    if (!connection.tokens) throw new Error('encryptedTokens cannot be decrypted');
    const settings = getCrmSettings(dependencies, link.provider);
    const parameters = { token: connection.tokens.refreshToken, token_type_hint: 'refresh_token' };
    await revokeToken(`${connection.accountsUrl}${settings.revokePath}`, settings, parameters);
  } catch (error) {
    logger.warn(`Token revocation failed for provider ${link.provider}: ${error.message}`);
  }
  await getConnectionReference(dependencies, link).delete();
}

export async function disconnectLink(dependencies, link) {
  await revokeConnection(dependencies, link);
  await runRecordTransaction(dependencies, link.userId, async (records) => {
    if (await records.get('crmLinks', link.provider))
      records.update('crmLinks', link.provider, { status: 'revoked' });
  });
}
