import { getCompanyLookupKey } from '@metwell/core/companies/getCompanyLookupKey';
import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';

import { getEventCollection } from '../events/catalogue.js';
import { consumeRateLimit } from '../rateLimits.js';
import { readRecordsById, runRecordTransaction } from '../records.js';
import { findCompanyDomain } from './findCompanyDomain.js';
import { getCompanyDetails } from './getCompanyDetails.js';

const LOOKUP_LIMIT = { name: 'companyLookups', maxCount: 2000, windowSeconds: 86_400 };

/** The company's sector replaces an empty one or the event's, but never the user's own choice. */
async function hasDefaultSector({ firestore }, records, contact) {
  if ((await records.get('companyInfo', contact.id))?.sector) return false;
  if (!contact.sector) return true;
  if (!contact.eventId) return false;
  const event =
    (await records.get('customEvents', contact.eventId)) ??
    (await getEventCollection(firestore).doc(contact.eventId).get()).data();
  return event?.sector === contact.sector;
}

function saveCompanyInfo(dependencies, userId, lookups) {
  return runRecordTransaction(dependencies, userId, async (records) => {
    const writes = [];
    for (const { id, ...info } of lookups) {
      // The contact may have been edited or deleted while its site was loading.
      const contact = await records.get('contacts', id);
      if (!contact || getCompanyLookupKey(contact) !== info.lookupKey) continue;
      const isNewSector = info.sector && info.sector !== contact.sector;
      const setsSector = isNewSector && (await hasDefaultSector(dependencies, records, contact));
      writes.push({ id, info, setsSector });
    }
    for (const { id, info, setsSector } of writes) {
      records.set('companyInfo', id, info);
      if (setsSector) records.update('contacts', id, { sector: info.sector });
    }
    return writes.map(({ id, info }) => ({ id, ...info }));
  });
}

/** Looks up the companies of the user's contacts. Writes and returns their `companyInfo` records. */
export async function updateCompanyInfo(dependencies, userId, contactIds) {
  await consumeRateLimit(dependencies, LOOKUP_LIMIT, userId, contactIds.length);
  const contacts = await readRecordsById(dependencies, userId, 'contacts', uniq(contactIds));
  const getDomainDetails = memoize((domain) => getCompanyDetails(dependencies, domain));
  const lookups = await Promise.all(
    contacts.map(async (contact) => ({
      ...(await getDomainDetails(findCompanyDomain(contact))),
      id: contact.id,
      lookupKey: getCompanyLookupKey(contact),
      fetchedAt: dependencies.getCurrentTime().toISOString(),
    })),
  );
  return saveCompanyInfo(dependencies, userId, lookups);
}
