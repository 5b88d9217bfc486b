import { DEFAULT_LANGUAGE } from '@metwell/core/languages';

import { getSyncStateReference } from '../records.js';
import { getUserReference } from '../users.js';

const NEW_USER_FIELDS = {
  tier: 'free',
  tierExpiresAt: null,
  sessionsValidAfter: 0,
  name: '',
  title: '',
  company: '',
  sector: null,
  region: null,
  locale: DEFAULT_LANGUAGE,
  timeZone: 'UTC',
  isDiscoverable: true,
  isAttendanceVisible: true,
  isUnreadEmailEnabled: true,
  card: {
    color: 'navy',
    layout: 'classic',
    email: '',
    phone: '',
    links: [],
    publishedFields: null,
  },
};

/**
 * The Auth client API lets anyone put another person's address on their own Auth user, unverified.
 * That user loses the address, so that its owner never signs in to someone else's account.
 */
async function findOrCreateAuthUser({ auth }, email) {
  const createAuthUser = () => auth.createUser({ email, emailVerified: true });
  const authUser = await createAuthUser().catch((error) => {
    if (error.code !== 'auth/email-already-exists') throw error;
    return auth.getUserByEmail(email);
  });
  if (authUser.emailVerified) return authUser;

  await auth.updateUser(authUser.uid, { email: `${authUser.uid}@unverified.invalid` });
  return createAuthUser();
}

/** Returns the id of the account with this verified `email`, creating the account if needed. */
export async function findOrCreateUser(dependencies, email) {
  const { uid } = await findOrCreateAuthUser(dependencies, email);
  const userReference = getUserReference(dependencies, uid);

  await dependencies.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(userReference)).exists) return;
    const createdAt = dependencies.getCurrentTime().toISOString();
    transaction.create(userReference, { ...NEW_USER_FIELDS, email, createdAt });
    transaction.set(getSyncStateReference(dependencies, uid), {
      revision: 0,
      collectionRevisions: {},
      appliedSequences: {},
    });
  });
  return uid;
}
