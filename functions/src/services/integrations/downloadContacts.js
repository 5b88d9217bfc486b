import { importProviders } from '../../integrations/contactImports/index.js';
import { ProviderError } from '../../integrations/providerHttp/ProviderError.js';
import { retryTransientErrors } from '../../integrations/providerHttp/retryTransientErrors.js';
import { requestToken } from '../oauth/tokenRequests.js';
import { ServiceError } from '../ServiceError.js';
import { redeemTicket, throwAuthorizationFailure } from './authorization.js';
import { getProviderConfig } from './providerConfigs.js';

// The most that a Google account can hold.
const MAX_CONTACT_COUNT = 25_000;
// A function's response can have 32 MB.
const MAX_RESPONSE_BYTES = 30_000_000;

function createSizeError(maxCount) {
  const message = `Only ${maxCount} contacts of the account fit one import`;
  return new ServiceError('out-of-range', 'addressBookTooLarge', message, { maxCount });
}

function throwServiceError(error) {
  if (!(error instanceof ProviderError)) throw error;
  if (error.isTransient)
    throw new ServiceError('unavailable', 'providerUnavailable', error.message);
  throw new ServiceError('permission-denied', 'accessDenied', error.message);
}

/** Reads every page of an account's address book. Neither the token nor the contacts are stored. */
export async function downloadContacts(dependencies, { userId, provider, ticket }) {
  const config = getProviderConfig(dependencies, provider);
  const { grant } = await redeemTicket(dependencies, { userId, provider, ticket });
  const tokens = await requestToken(config.tokenUrl, config, grant).catch(
    throwAuthorizationFailure,
  );

  const contacts = [];
  let byteCount = 0;
  let cursor;
  const fetchPage = () =>
    importProviders[provider].fetchPage({
      apiUrl: config.apiUrl,
      accessToken: tokens.access_token,
      cursor,
    });
  do {
    const page = await retryTransientErrors(fetchPage, dependencies.sleep).catch(throwServiceError);
    byteCount += Buffer.byteLength(JSON.stringify(page.contacts));
    if (byteCount > MAX_RESPONSE_BYTES) throw createSizeError(contacts.length);
    contacts.push(...page.contacts);
    if (contacts.length > MAX_CONTACT_COUNT) throw createSizeError(MAX_CONTACT_COUNT);
    cursor = page.nextCursor;
  } while (cursor);
  return { contacts };
}
