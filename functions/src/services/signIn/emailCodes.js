/** One-time codes that prove control of an e-mail address. */
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@metwell/core/signInSchema';
import { z } from 'zod';

import { renderCodeMail } from '../../renderers/mails/renderCodeMail.js';
import { getConfigSection } from '../config.js';
import { consumeRateLimit } from '../rateLimits.js';
import { ServiceError } from '../ServiceError.js';

const MAX_ATTEMPT_COUNT = 5;
// A whole conference hall can share one IP address.
const CLIENT_LIMIT = { name: 'codesPerClient', maxCount: 500, windowSeconds: 3_600 };
const BURST_LIMIT = { name: 'codesPerEmail', maxCount: 5, windowSeconds: 900 };
const DAILY_LIMIT = { name: 'dailyCodesPerEmail', maxCount: 20, windowSeconds: 86_400 };

const signInConfigSchema = z.object({ codeSecret: z.string().min(32) });

/** A keyed hash, because a plain hash of six digits is reversed by trying them all. */
function computeHash(dependencies, ...values) {
  const { codeSecret } = getConfigSection(dependencies, 'signIn', signInConfigSchema);
  return createHmac('sha256', codeSecret).update(JSON.stringify(values)).digest('hex');
}

function getCodeReference(dependencies, { purpose, email }) {
  return dependencies.firestore
    .collection('emailCodes')
    .doc(computeHash(dependencies, purpose, email));
}

/** The app's text for `mailServiceUnavailable` suggests the mail app, which cannot send a code. */
function throwCodeMailError(error) {
  if (error.reason !== 'mailServiceUnavailable') throw error;
  throw new ServiceError('internal', 'unexpected', error.message);
}

/** Mails a new code, which replaces any earlier code for the same `purpose` and `email`. */
export async function sendEmailCode(dependencies, { purpose, email, locale, clientAddress }) {
  await consumeRateLimit(dependencies, CLIENT_LIMIT, clientAddress);
  await consumeRateLimit(dependencies, BURST_LIMIT, email);
  await consumeRateLimit(dependencies, DAILY_LIMIT, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await getCodeReference(dependencies, { purpose, email }).set({
    codeHash: computeHash(dependencies, purpose, email, code),
    attemptCount: 0,
    expiresAt: new Date(dependencies.getCurrentTime().getTime() + CODE_LIFETIME_MINUTES * 60_000),
  });
  await dependencies.mailer
    .sendMail({ to: email, ...renderCodeMail({ code, locale }) })
    .catch(throwCodeMailError);
}

/** Uses the code up. A wrong, expired, used or exhausted code is refused as `invalidCode`. */
export async function consumeEmailCode(dependencies, { purpose, email, code }) {
  const reference = getCodeReference(dependencies, { purpose, email });
  const codeHash = computeHash(dependencies, purpose, email, code);

  const isAccepted = await dependencies.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.expiresAt.toDate() <= dependencies.getCurrentTime()) return false;

    const isMatch = timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(codeHash));
    const attemptCount = stored.attemptCount + 1;
    if (isMatch || attemptCount >= MAX_ATTEMPT_COUNT) transaction.delete(reference);
    else transaction.update(reference, { attemptCount });
    return isMatch;
  });

  if (!isAccepted) {
    throw new ServiceError('permission-denied', 'invalidCode', 'The code is wrong or has expired');
  }
}
