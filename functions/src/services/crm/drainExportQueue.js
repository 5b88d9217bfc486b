import * as logger from 'firebase-functions/logger';
import truncate from 'lodash/truncate.js';

import { ProviderError } from '../../integrations/providerHttp/ProviderError.js';
import {
  isQuotaExhausted,
  retryTransientErrors,
} from '../../integrations/providerHttp/retryTransientErrors.js';
import { expireConnection, readConnection } from './connections.js';
import { createCrmSession } from './createCrmSession.js';
import { exportContact } from './exportContact.js';
import {
  failPendingExports,
  readPendingExports,
  saveExportMapping,
  saveExportResults,
} from './exportQueue.js';
import { readExportItems } from './readExportItems.js';

const BATCH_SIZE = 10;
const MAX_CONSECUTIVE_TRANSIENT_FAILURES = 3;
const MAX_ERROR_DETAIL_LENGTH = 500;
const REPORTED_ERROR_KINDS = ['revoked', 'rateLimited', 'unavailable'];

/** Exports one item with retries. Returns the final ProviderError, or null after a success. */
async function exportItem(dependencies, userId, session, { crmExport, contact, note }) {
  if (!contact) return new ProviderError({ kind: 'notFound' });
  const { accountId } = session;
  // In another account of the same CRM, the stored id would name a different person.
  let mapping = crmExport.accountId === accountId ? crmExport : {};
  const saveMapping = (newMapping) => {
    mapping = newMapping;
    return saveExportMapping(dependencies, userId, crmExport.id, { ...mapping, accountId });
  };

  try {
    await retryTransientErrors(
      () => exportContact(session, { contact, note, mapping, saveMapping }),
      dependencies.sleep,
    );
    return null;
  } catch (error) {
    if (error instanceof ProviderError) return error;
    logger.error(`Export to provider ${crmExport.provider} failed`, { stack: error.stack });
    return new ProviderError({ kind: 'unavailable' });
  }
}

function getResultFields(error, currentTime) {
  if (!error) return { state: 'done', error: null, exportedAt: currentTime.toISOString() };
  if (REPORTED_ERROR_KINDS.includes(error.kind)) return { state: 'failed', error: error.kind };
  return {
    state: 'failed',
    error: 'rejected',
    errorDetail: truncate(error.reason, { length: MAX_ERROR_DETAIL_LENGTH }),
  };
}

/** Returns a predicate over successive results: true once the remaining contacts would fail too. */
function createCircuitBreaker() {
  let failureCount = 0;
  return (error) => {
    failureCount = error?.isTransient ? failureCount + 1 : 0;
    if (!error) return false;
    return (
      error.kind === 'revoked' ||
      isQuotaExhausted(error) ||
      failureCount >= MAX_CONSECUTIVE_TRANSIENT_FAILURES
    );
  };
}

/**
 * Exports a link's pending contacts one at a time, until none is left or `deadline` has passed.
 * The caller holds the link's lock.
 */
export async function drainExportQueue(dependencies, { link, user, deadline }) {
  const connection = await readConnection(dependencies, link);
  if (!connection?.tokens) {
    if (connection) await expireConnection(dependencies, connection);
    return failPendingExports(dependencies, link, 'revoked');
  }
  const session = createCrmSession(dependencies, connection);
  const shouldAbort = createCircuitBreaker();
  const isBeforeDeadline = () => dependencies.getCurrentTime() < deadline;
  let fatalError = null;

  while (!fatalError && isBeforeDeadline()) {
    const crmExports = await readPendingExports(dependencies, link, BATCH_SIZE);
    if (crmExports.length === 0) break;
    const results = [];
    for (const item of await readExportItems(dependencies, user, crmExports)) {
      const error = await exportItem(dependencies, user.id, session, item);
      results.push({
        crmExport: item.crmExport,
        fields: getResultFields(error, dependencies.getCurrentTime()),
      });
      if (shouldAbort(error)) fatalError = error;
      if (fatalError || !isBeforeDeadline()) break;
      if (error?.retryAfterMs) await dependencies.sleep(error.retryAfterMs);
    }
    await saveExportResults(dependencies, link, results);
  }
  if (fatalError) await failPendingExports(dependencies, link, fatalError.kind);
}
