import { getCalendarDate } from '@metwell/core/events/calendarDates';
import {
  getPeriodRange,
  isEventShared,
  listGlobeEvents,
  normalizeCustomEvent,
} from '@metwell/core/events/globeEvents';
import uniq from 'lodash/uniq.js';

import { getSiteUrl } from '../config.js';
import { readRecords, readRecordsById } from '../records.js';
import {
  createShareLink,
  findActiveShareLink,
  listActiveShareLinks,
} from '../shareLinks/shareLinks.js';
import { getUserTimeZone, readUser } from '../users.js';
import { readEvents } from './catalogue.js';

const LINK_KIND = 'globe';

function getCurrentRange({ getCurrentTime }, user, period) {
  return getPeriodRange(period, getCalendarDate(getCurrentTime(), getUserTimeZone(user)));
}

function describeLink(siteUrl, { id, token, period, expiresAt, createdAt }) {
  return { id, url: `${siteUrl}/globe/${token}`, period, expiresAt, createdAt };
}

export async function addGlobeLink(dependencies, user, { expiryDays, ...selection }) {
  const siteUrl = getSiteUrl(dependencies);
  // The start is fixed, so that the page gains events and never loses them.
  const { fromDate } = getCurrentRange(dependencies, user, selection.period);
  const link = await createShareLink(dependencies, {
    userId: user.id,
    kind: LINK_KIND,
    expiryDays,
    settings: { ...selection, fromDate },
  });
  return describeLink(siteUrl, link);
}

export async function readGlobeLinks(dependencies, user) {
  const links = await listActiveShareLinks(dependencies, { userId: user.id, kind: LINK_KIND });
  return links.map((link) => describeLink(getSiteUrl(dependencies), link));
}

async function readScheduleEntries(dependencies, { userId, pickedEventIds }) {
  const [attendance, customEvents] = await Promise.all([
    readRecords(dependencies, userId, 'attendance', (query) =>
      query.where('status', 'in', ['planned', 'attended']).select('status'),
    ),
    readRecordsById(dependencies, userId, 'customEvents', uniq(pickedEventIds)),
  ]);
  const statusById = new Map(attendance.map(({ id, status }) => [id, status]));
  const catalogueEvents = await readEvents(dependencies.firestore, [...statusById.keys()]);
  return [...catalogueEvents, ...customEvents.map(normalizeCustomEvent)].map((event) => ({
    event,
    status: statusById.get(event.id),
  }));
}

export function findGlobeLink(dependencies, token) {
  return findActiveShareLink(dependencies, { token, kind: LINK_KIND });
}

/** What the page of `token` shows: `{ ownerName, period, events }`, or null for an inactive link. */
export async function readPublicGlobe(dependencies, token) {
  const link = await findGlobeLink(dependencies, token);
  const user = link && (await readUser(dependencies, link.userId));
  if (!user) return null;

  const range = { ...getCurrentRange(dependencies, user, link.period), fromDate: link.fromDate };
  const entries = await readScheduleEntries(dependencies, link);
  const events = listGlobeEvents(entries, range, dependencies.getCurrentTime());
  return {
    ownerName: user.name,
    period: link.period,
    events: events.filter((event) => isEventShared(event, link)),
  };
}
