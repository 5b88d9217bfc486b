import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import {
  lockAccount,
  purgeAccount,
  purgeLockedAccounts,
} from '../../services/account/accountDeletion.js';
import { readUser } from '../../services/users.js';
import { defineCallable } from '../defineCallable.js';

const PURGE_TIMEOUT_SECONDS = 540;

export const deleteAccount = defineCallable({
  handler: (dependencies, { user }) => lockAccount(dependencies, user.id),
});

/** Tells a device whose session was refused whether to erase its data or to keep it for a sign-in. */
export const checkAccountStatus = defineCallable({
  access: 'public',
  async handler(dependencies, { token }) {
    return { isDeleted: Boolean(token) && (await readUser(dependencies, token.sub)) === null };
  },
});

export function purgeDeletedAccount(dependencies) {
  return onDocumentCreated(
    { document: 'accountDeletions/{userId}', retry: true, timeoutSeconds: PURGE_TIMEOUT_SECONDS },
    ({ params }) => purgeAccount(dependencies, params.userId),
  );
}

/** Takes over from the trigger, whose retries end after a day. */
export function resumeAccountDeletions(dependencies) {
  return onSchedule({ schedule: 'every 24 hours', timeoutSeconds: PURGE_TIMEOUT_SECONDS }, () =>
    purgeLockedAccounts(dependencies),
  );
}
