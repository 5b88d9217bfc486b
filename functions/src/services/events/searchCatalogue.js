import { hash } from 'node:crypto';

import { resolveRegion } from '@metwell/core/regions/resolveRegion';
import { FieldPath } from 'firebase-admin/firestore';

import { ServiceError } from '../ServiceError.js';
import { findMemberAttendees } from '../members/findMemberAttendees.js';
import { getEventCollection, toEvent } from './catalogue.js';
import { checkSearchAllowed, countSearch } from './searchUsage.js';

const PAGE_SIZE = 20;

function queryRegion({ firestore }, regionKeys) {
  return getEventCollection(firestore).where('regionKeys', 'array-contains-any', regionKeys);
}

async function findRegionKeys(dependencies, region) {
  const { regionKeys, isKnown } = resolveRegion(region);
  if (!isKnown && (await queryRegion(dependencies, regionKeys).limit(1).get()).empty) {
    throw new ServiceError(
      'not-found',
      'unknownRegion',
      'region is no continent, area, country or city',
    );
  }
  return regionKeys;
}

async function readPage(dependencies, { regionKeys, sector, cursor }) {
  let query = queryRegion(dependencies, regionKeys).where(
    'endsAt',
    '>=',
    dependencies.getCurrentTime().toISOString(),
  );
  if (sector) query = query.where('sector', '==', sector);
  query = query.orderBy('startDate').orderBy('endsAt').orderBy(FieldPath.documentId());
  if (cursor) query = query.startAfter(cursor.startDate, cursor.endsAt, cursor.id);

  const { docs } = await query.limit(PAGE_SIZE + 1).get();
  const last = docs.length > PAGE_SIZE ? docs[PAGE_SIZE - 1] : null;
  return {
    events: docs.slice(0, PAGE_SIZE).map(toEvent),
    nextCursor: last && {
      startDate: last.get('startDate'),
      endsAt: last.get('endsAt'),
      id: last.id,
    },
  };
}

/**
 * One page of the events that have not ended, soonest first. A search is counted last, and only if
 * it found events. Calls with the same `searchId`, region and sector count as one search.
 */
export async function searchCatalogue(dependencies, user, { searchId, region, sector, cursor }) {
  const regionKeys = await findRegionKeys(dependencies, region);
  const searchKey = hash('sha256', `${searchId}|${regionKeys}|${sector}`, 'base64url');
  const search = { searchKey, isFirstPage: !cursor };
  const { usage, isCounted } = await checkSearchAllowed(dependencies, user, search);

  const page = await readPage(dependencies, { regionKeys, sector, cursor });
  if (page.events.length === 0) return { ...page, memberAttendees: {}, usage };

  const eventIds = page.events.map((event) => event.id);
  const memberAttendees = await findMemberAttendees(dependencies, { userId: user.id, eventIds });
  return {
    ...page,
    memberAttendees,
    usage: isCounted ? usage : await countSearch(dependencies, user, search),
  };
}
