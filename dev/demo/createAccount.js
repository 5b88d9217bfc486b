import { findOrCreateUser } from '../../functions/src/services/signIn/findOrCreateUser.js';
import { getUserReference, readUser } from '../../functions/src/services/users.js';

/** Creates an account as sign-in does, then overwrites `fields` of its user document. */
export async function createAccount(dependencies, { email, ...fields }) {
  const userId = await findOrCreateUser(dependencies, email);
  await getUserReference(dependencies, userId).set(fields, { merge: true });
  const user = await readUser(dependencies, userId);
  const { name, title, company } = user;
  if (name) await dependencies.firestore.doc(`profiles/${userId}`).set({ name, title, company });
  return user;
}
