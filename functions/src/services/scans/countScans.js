import { getTierLimits } from '@metwell/core/tiers';
import { DateTime } from 'luxon';

import { runRecordTransaction } from '../records.js';

// With ids of the maximum length, a `usage` document stays below Firestore's limit of 1 MiB.
export const MAX_SCANS_PER_DAY = 5_000;
const MAX_OFFLINE_DAYS = 60;
const EARLIEST_ZONE = 'UTC-12';
const LATEST_ZONE = 'UTC+14';

/** Keeps a day on which this account can have scanned, and replaces any other with today. */
function clampScanDay(scanDay, user, currentTime) {
  const now = DateTime.fromJSDate(currentTime, { zone: 'utc' });
  const earliestTime = DateTime.max(
    DateTime.fromISO(user.createdAt),
    now.minus({ days: MAX_OFFLINE_DAYS }),
  );
  const isPlausible =
    scanDay >= earliestTime.setZone(EARLIEST_ZONE).toISODate() &&
    scanDay <= now.setZone(LATEST_ZONE).toISODate();
  return isPlausible ? scanDay : now.toISODate();
}

/**
 * Lists each scan under `usage/{scanDay}` until that day's limit is reached. A scan that is already
 * listed is accepted again without being counted.
 * @returns {Promise<{ scanDays: Record<string, string> }>} The counted day of each accepted contact id.
 */
export function countScans(dependencies, user, scans) {
  const currentTime = dependencies.getCurrentTime();
  const scansPerDay = Math.min(getTierLimits(user, currentTime).scansPerDay, MAX_SCANS_PER_DAY);
  const clampedScans = scans.map(({ contactId, scanDay }) => ({
    contactId,
    scanDay: clampScanDay(scanDay, user, currentTime),
  }));

  return runRecordTransaction(dependencies, user.id, async (records) => {
    const scanIdsByDay = new Map();
    for (const day of new Set(clampedScans.map((scan) => scan.scanDay))) {
      const usage = await records.get('usage', day);
      scanIdsByDay.set(day, new Set(usage?.scanIds));
    }

    const scanDays = {};
    for (const { contactId, scanDay } of clampedScans) {
      const scanIds = scanIdsByDay.get(scanDay);
      if (scanIds.size < scansPerDay) scanIds.add(contactId);
      if (scanIds.has(contactId)) scanDays[contactId] = scanDay;
    }

    for (const [day, scanIds] of scanIdsByDay) {
      records.set('usage', day, { day, scans: scanIds.size, scanIds: [...scanIds] });
    }
    return { scanDays };
  });
}
