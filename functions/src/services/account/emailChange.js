import { unlinkWorkIdentities } from '../providerSignIn/identities.js';
import { consumeRateLimit } from '../rateLimits.js';
import { ServiceError } from '../ServiceError.js';
import { consumeEmailCode, sendEmailCode } from '../signIn/emailCodes.js';
import { getUserReference } from '../users.js';

const USER_LIMIT = { name: 'emailChangesPerUser', maxCount: 20, windowSeconds: 86_400 };

function getPurpose(user) {
  return `emailChange:${user.id}`;
}

/** Mails a code to the new address. Whether it has an account is revealed only to its owner. */
export async function sendEmailChangeCode(dependencies, user, { email, clientAddress }) {
  if (email === user.email) {
    throw new ServiceError('invalid-argument', 'sameEmail', 'email equals the current address');
  }
  await consumeRateLimit(dependencies, USER_LIMIT, user.id);
  await sendEmailCode(dependencies, {
    purpose: getPurpose(user),
    email,
    locale: user.locale,
    clientAddress,
  });
}

async function updateAuthEmail({ auth }, userId, email) {
  try {
    await auth.updateUser(userId, { email, emailVerified: true });
  } catch (error) {
    if (error.code !== 'auth/email-already-exists') throw error;
    throw new ServiceError('already-exists', 'emailInUse', 'email belongs to another account');
  }
}

/** Returns a new custom token, because Firebase ends a user's sessions when their address changes. */
export async function changeEmail(dependencies, user, { email, code }) {
  await consumeEmailCode(dependencies, { purpose: getPurpose(user), email, code });
  await updateAuthEmail(dependencies, user.id, email);
  await unlinkWorkIdentities(dependencies, user.id);
  const cardEmail = user.card.email === user.email ? email : user.card.email;
  await getUserReference(dependencies, user.id).update({ email, 'card.email': cardEmail });
  return { customToken: await dependencies.auth.createCustomToken(user.id) };
}
