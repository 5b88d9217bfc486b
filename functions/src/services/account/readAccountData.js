import pick from 'lodash/pick.js';

import { exportCommunityData } from '../communities/exportCommunityData.js';
import { getOwnerQuery, queryDocuments } from '../documents.js';
import { readActiveDevices } from '../messages/devices.js';
import { consumeRateLimit } from '../rateLimits.js';
import { readRecords } from '../records.js';

const EXPORT_LIMIT = { name: 'accountExports', maxCount: 20, windowSeconds: 86_400 };

/** Fields are listed, so that no token or other credential can reach an exported file. */
const EXPORTED_FIELDS = {
  crmConnections: ['provider', 'accountId'],
  memberReports: ['reason', 'messageTexts', 'createdAt'],
  memberUpdates: ['kind', 'text', 'title', 'company', 'event', 'createdAt'],
  providerIdentities: ['providerName', 'isWorkAccount'],
  purchases: ['store', 'tier', 'state', 'endsAt'],
  shareLinks: ['kind', 'period', 'revoked', 'createdAt'],
};

/** The user's data that only the server holds. The app adds its synced records and messages. */
export async function readAccountData(dependencies, user) {
  await consumeRateLimit(dependencies, EXPORT_LIMIT, user.id);

  const accountData = {
    account: user,
    devices: await readActiveDevices(dependencies, user.id),
    communities: await exportCommunityData(dependencies, user.id),
    mailDeliveries: await readRecords(dependencies, user.id, 'mailDeliveries'),
  };
  for (const [collection, fields] of Object.entries(EXPORTED_FIELDS)) {
    const documents = await queryDocuments(getOwnerQuery(dependencies, collection, user.id));
    accountData[collection] = documents.map((document) => pick(document, fields));
  }
  return accountData;
}
