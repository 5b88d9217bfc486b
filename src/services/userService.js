import { doc, writeBatch } from 'firebase/firestore/lite';
import pick from 'lodash/pick';

import { awaitRequest } from './requests';

const PUBLIC_FIELDS = ['name', 'title', 'company'];

/** Updates the user document and, in the same write, the copy that other members read. */
export function writeUserFields({ firestore }, user, fields) {
  const batch = writeBatch(firestore).update(doc(firestore, 'users', user.id), fields);
  if (PUBLIC_FIELDS.some((field) => field in fields)) {
    batch.set(doc(firestore, 'profiles', user.id), pick(fields, PUBLIC_FIELDS), { merge: true });
  }
  return awaitRequest(batch.commit());
}
