import pick from 'lodash/pick.js';

import { exportCommunityData } from '../communities/exportCommunityData.js';
import { readActiveDevices } from '../messages/devices.js';
import { consumeRateLimit } from '../rateLimits.js';

const EXPORT_LIMIT = { name: 'accountExports', maxCount: 20, windowSeconds: 86_400 };

/** Fields are listed, so that no token or other credential can reach an exported file. */
const EXPORTED_FIELDS = {
  memberReports: ['reason', 'messageTexts', 'createdAt'],
  memberUpdates: ['kind', 'text', 'title', 'company', 'event', 'createdAt'],
  providerIdentities: ['providerName', 'isWorkAccount'],
  purchases: ['store', 'tier', 'state', 'endsAt'],
  shareLinks: ['kind', 'period', 'revoked', 'createdAt'],
};

async function readDocuments(query) {
  const { docs } = await query.get();
  return docs.map((snapshot) => snapshot.data());
}

/** The user's data that only the server holds. The app adds its synced records and messages. */
export async function readAccountData(dependencies, user) {
  const { firestore } = dependencies;
  await consumeRateLimit(dependencies, EXPORT_LIMIT, user.id);

  const accountData = {
    account: user,
    devices: await readActiveDevices(dependencies, user.id),
    communities: await exportCommunityData(dependencies, user.id),
  };
  for (const [collection, fields] of Object.entries(EXPORTED_FIELDS)) {
    const documents = await readDocuments(
      firestore.collection(collection).where('userId', '==', user.id),
    );
    accountData[collection] = documents.map((document) => pick(document, fields));
  }
  return accountData;
}
