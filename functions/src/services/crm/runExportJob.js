import { readUser } from '../users.js';
import { drainExportQueue } from './drainExportQueue.js';
import { createJobReference, readPendingExports } from './exportQueue.js';

export const JOB_TIMEOUT_SECONDS = 540;
// Leaves the last contact time for all its retries before the function times out.
const WORK_DURATION_MS = 150_000;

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
    const deadline = new Date(dependencies.getCurrentTime().getTime() + WORK_DURATION_MS);
    await drainExportQueue(dependencies, { link, user, deadline });
  } finally {
    await lockReference.delete();
  }
  const [pendingExport] = await readPendingExports(dependencies, link, 1);
  if (pendingExport) await createJobReference(dependencies).create(link);
}

/**
 * Runs a job `{ id, userId, provider }`. One job per link runs at a time, so that no two create the
 * same person or spend the same single-use refresh token. A long export continues in a new job.
 */
export async function runExportJob(dependencies, job) {
  const user = await readUser(dependencies, job.userId);
  if (user) await drainQueueExclusively(dependencies, job, user);
  await dependencies.firestore.collection('crmExportJobs').doc(job.id).delete();
}
