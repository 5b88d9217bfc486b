import { CRM_PROVIDERS } from '@metwell/core/crm/providers';

import { revokeConnection } from '../crm/connections.js';

const COLLECTIONS = ['billingAccounts', 'purchases', 'crmExportJobs', 'crmExportLocks'];

/** Revokes the user's CRM tokens and deletes their top-level billing and CRM documents. Idempotent. */
export async function deleteIntegrationData(dependencies, userId) {
  await Promise.all(
    CRM_PROVIDERS.map((provider) => revokeConnection(dependencies, { userId, provider })),
  );
  for (const collection of COLLECTIONS) {
    const { docs } = await dependencies.firestore
      .collection(collection)
      .where('userId', '==', userId)
      .get();
    await Promise.all(docs.map((doc) => doc.ref.delete()));
  }
}
