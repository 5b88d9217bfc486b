import { MAX_CONTACTS_PER_EXPORT_REQUEST } from '@metwell/core/crm/providers';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

import { callFunction } from '../../services/callFunction';
import { RequestError } from '../../services/requests';
import { synchronize } from '../sync/syncThunks';

const DOWNLOAD_TIMEOUT_MS = 300_000;

/** Opens the provider's consent page. Resolves to the server's ticket, or null if the user closed it. */
async function requestTicket({ adapters: { browser }, firebase }, functionName, provider) {
  const returnUrl = browser.createAppUrl('integration-result');
  const { authorizationUrl } = await callFunction(firebase, functionName, { provider, returnUrl });
  const resultUrl = await browser.openAuthSession(authorizationUrl, returnUrl);
  if (!resultUrl) return null;
  const ticket = new URL(resultUrl).searchParams.get('ticket');
  if (!ticket) throw new RequestError('accessDenied', new Error('resultUrl has no ticket'));
  return ticket;
}

/** Resolves to false if the user closed the consent page. */
export const connectCrm = (provider) => async (dispatch, getState, extra) => {
  const ticket = await requestTicket(extra, 'authorizeCrm', provider);
  if (!ticket) return false;
  await callFunction(extra.firebase, 'connectCrm', { provider, ticket });
  await dispatch(synchronize());
  return true;
};

export const disconnectCrm =
  (provider) =>
  async (dispatch, getState, { firebase }) => {
    await callFunction(firebase, 'disconnectCrm', { provider });
    await dispatch(synchronize());
  };

/**
 * Uploads pending changes, then queues the contacts on the server, whose results arrive as
 * `crmExports` records. Resolves to the ids of the contacts that the server does not have.
 */
export const exportContacts =
  ({ contactIds, ...options }) =>
  async (dispatch, getState, { firebase }) => {
    await dispatch(synchronize());
    const missingContactIds = [];
    for (const ids of chunk(contactIds, MAX_CONTACTS_PER_EXPORT_REQUEST)) {
      const result = await callFunction(firebase, 'exportToCrm', { ...options, contactIds: ids });
      missingContactIds.push(...result.missingContactIds);
    }
    await dispatch(synchronize());
    return missingContactIds;
  };

/** Repeats exports to one CRM, each with its own choice about private notes. */
export const retryExports = (crmExports) => async (dispatch) => {
  for (const group of Object.values(groupBy(crmExports, 'includesPrivateNotes'))) {
    const { provider, includesPrivateNotes } = group[0];
    await dispatch(
      exportContacts({
        provider,
        includesPrivateNotes,
        contactIds: group.map(({ contactId }) => contactId),
      }),
    );
  }
};

/** Resolves to the account's contacts, or null if the user closed the consent page. */
export const downloadAccountContacts = (provider) => async (dispatch, getState, extra) => {
  const ticket = await requestTicket(extra, 'authorizeContactImport', provider);
  if (!ticket) return null;
  const options = { timeoutMs: DOWNLOAD_TIMEOUT_MS };
  return (
    await callFunction(extra.firebase, 'downloadAccountContacts', { provider, ticket }, options)
  ).contacts;
};
