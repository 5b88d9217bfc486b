import { runRecordTransaction } from '../records.js';
import { ServiceError } from '../ServiceError.js';
import { getEmailLinkReference } from './emailLinks.js';
import { consumeLookupLimit } from './lookupLimit.js';

/** Links a contact to the member whose card was scanned. Editing its e-mails keeps this link. */
export async function linkContactToMember(dependencies, { userId, contactId, memberUserId }) {
  if (memberUserId === userId) return;
  await consumeLookupLimit(dependencies, userId, 1);
  await runRecordTransaction(dependencies, userId, async (records, transaction) => {
    if (!(await records.get('contacts', contactId))) {
      throw new ServiceError('not-found', 'contactNotFound', `Contact ${contactId} does not exist`);
    }
    records.update('contacts', contactId, { memberUserId });
    transaction.delete(getEmailLinkReference(dependencies, userId, contactId));
  });
}
