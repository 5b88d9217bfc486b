import { CRM_PROVIDERS } from '@metwell/core/crm/providers';

import { revokeConnection } from '../crm/connections.js';
import { deleteOwnedDocuments } from '../documents.js';

const OWNED_COLLECTIONS = ['billingAccounts', 'purchases', 'crmExportJobs', 'crmExportLocks'];

/** Revokes the user's CRM tokens and deletes their top-level billing and CRM documents. Idempotent. */
export async function deleteIntegrationData(dependencies, userId) {
  await Promise.all(
    CRM_PROVIDERS.map((provider) => revokeConnection(dependencies, { userId, provider })),
  );
  await deleteOwnedDocuments(dependencies, OWNED_COLLECTIONS, userId);
}
