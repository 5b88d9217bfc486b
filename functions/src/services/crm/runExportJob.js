import { readUser } from '../users.js';
import { drainExportQueue } from './drainExportQueue.js';
import { createJobReference, failPendingExports, readPendingExports } from './exportQueue.js';

export const JOB_TIMEOUT_SECONDS = 540;
// Leaves the last contact time for all its retries before the function times out.
const WORK_DURATION_MS = 150_000;
// The trigger's retries end without notice, which would leave the exports pending.
const RETRY_PERIOD_MS = 3_600_000;

/** Takes the lock unless it is held. Returns the holder's job id, or null after taking it. */
function acquireLock({ firestore, getCurrentTime }, lockReference, job) {
  return firestore.runTransaction(async (transaction) => {
    const lock = (await transaction.get(lockReference)).data();
    if (lock?.expiresAt.toDate() > getCurrentTime()) return lock.jobId;
    const expiresAt = new Date(getCurrentTime().getTime() + JOB_TIMEOUT_SECONDS * 1000);
    transaction.set(lockReference, { userId: job.userId, jobId: job.id, expiresAt });
    return null;
  });
}

function processQueue(dependencies, { job, link, user }) {
  const currentMs = dependencies.getCurrentTime().getTime();
  if (currentMs - Date.parse(job.createdAt) > RETRY_PERIOD_MS) {
    return failPendingExports(dependencies, link, 'unavailable');
  }
  const deadline = new Date(currentMs + WORK_DURATION_MS);
  return drainExportQueue(dependencies, { link, user, deadline });
}

async function drainQueueExclusively(dependencies, job, user) {
  const link = { userId: job.userId, provider: job.provider };
  const lockReference = dependencies.firestore
    .collection('crmExportLocks')
    .doc(`${job.userId}_${job.provider}`);
  const holderJobId = await acquireLock(dependencies, lockReference, job);
  // The earlier delivery may have crashed, so this one fails and is retried until the lock is free.
  if (holderJobId === job.id)
    throw new Error(`An earlier delivery of job ${job.id} holds the lock`);
  // The holder checks the queue after it releases the lock, so it will see this job's contacts.
  if (holderJobId) return;

  try {
    await processQueue(dependencies, { job, link, user });
  } finally {
    await lockReference.delete();
  }
  const [pendingExport] = await readPendingExports(dependencies, link, 1);
  if (!pendingExport) return;
  const createdAt = dependencies.getCurrentTime().toISOString();
  await createJobReference(dependencies).create({ ...link, createdAt });
}

/**
 * Runs a job `{ id, userId, provider, createdAt }`. One job per link runs at a time, so that no two
 * create the same person or spend the same single-use refresh token. A long export continues in a
 * new job.
 */
export async function runExportJob(dependencies, job) {
  const user = await readUser(dependencies, job.userId);
  if (user) await drainQueueExclusively(dependencies, job, user);
  await dependencies.firestore.collection('crmExportJobs').doc(job.id).delete();
}
