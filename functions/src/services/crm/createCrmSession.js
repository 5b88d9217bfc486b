import { crmProviders } from '../../integrations/crm/index.js';
import { ProviderError } from '../../integrations/providerHttp/ProviderError.js';
import { requestJson } from '../../integrations/providerHttp/requestJson.js';
import { expireConnection, refreshConnection } from './connections.js';

function createAuthorizedRequest(dependencies, initialConnection) {
  const { authorizationScheme, parseError } = crmProviders[initialConnection.provider];
  let connection = initialConnection;

  function sendRequest(path, options) {
    const authorization = `${authorizationScheme} ${connection.tokens.accessToken}`;
    return requestJson(`${connection.apiUrl}${path}`, { ...options, authorization, parseError });
  }

  async function refreshAndResend(path, options) {
    try {
      connection = await refreshConnection(dependencies, connection);
      return await sendRequest(path, options);
    } catch (error) {
      if (error.kind !== 'revoked' && error.kind !== 'unauthorized') throw error;
      await expireConnection(dependencies, connection);
      throw new ProviderError({ kind: 'revoked' });
    }
  }

  return (path, options) =>
    sendRequest(path, options).catch((error) => {
      if (error.kind !== 'unauthorized') throw error;
      return refreshAndResend(path, options);
    });
}

/**
 * The state of one export run: a CRM client that refreshes its access token, and the people and
 * companies that the run has written, which the CRM's search index may not list yet.
 */
export function createCrmSession(dependencies, connection) {
  const { createClient, searchIndexDelayMs } = crmProviders[connection.provider];
  return {
    accountId: connection.accountId,
    client: createClient(createAuthorizedRequest(dependencies, connection)),
    createdPeople: [],
    companyIdsByName: new Map(),
    waitForSearchIndex: () => dependencies.sleep(searchIndexDelayMs),
  };
}
