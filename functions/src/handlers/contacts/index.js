import { onDocumentCreated } from 'firebase-functions/firestore';

import { deleteContactChildren } from '../../services/contacts/deleteContactChildren.js';
import { ignoreDeletedAccount } from '../../services/records.js';

/** A device writes one `contactDeletions` document in each transaction that deletes contacts. */
export function purgeDeletedContacts(dependencies) {
  return onDocumentCreated(
    { document: 'users/{userId}/contactDeletions/{deletionId}', retry: true },
    async ({ params, data }) => {
      await deleteContactChildren(dependencies, params.userId, data.get('contactIds')).catch(
        ignoreDeletedAccount,
      );
      await dependencies.firestore.doc(data.ref.path).delete();
    },
  );
}
