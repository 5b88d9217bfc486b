import { doc, writeBatch } from 'firebase/firestore/lite';

import { awaitRequest } from './requests';

const PUBLIC_FIELDS = ['name', 'title', 'company'];

/** Updates the user document and, in the same write, the copy that other members read. */
export function writeUserFields({ firestore }, user, fields) {
  const batch = writeBatch(firestore).update(doc(firestore, 'users', user.id), fields);
  if (PUBLIC_FIELDS.some((field) => field in fields)) {
    const { name, title, company } = { ...user, ...fields };
    batch.set(doc(firestore, 'profiles', user.id), { name, title, company });
  }
  return awaitRequest(batch.commit());
}
