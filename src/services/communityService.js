import {
  collection,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore/lite';

import { convertSnapshot, readDocument } from './documents';
import { awaitRequest } from './requests';

const PAGE_SIZE = 25;

/** Returns `{ items, nextCursor }`. Pass `nextCursor` as `cursor` for the next page; it is null on the last. */
async function readPage({ firestore }, { path, filter, sortField, direction = 'desc', cursor }) {
  const constraints = [
    filter,
    orderBy(sortField, direction),
    orderBy(documentId(), direction),
    cursor && startAfter(...cursor),
    limit(PAGE_SIZE),
  ];
  const { docs } = await awaitRequest(
    getDocs(query(collection(firestore, path), ...constraints.filter(Boolean))),
  );
  const items = docs.map(convertSnapshot);
  const lastItem = items[PAGE_SIZE - 1];
  return { items, nextCursor: lastItem ? [lastItem[sortField], lastItem.id] : null };
}

export function readCommunity(firebase, communityId) {
  return readDocument(firebase, `communities/${communityId}`);
}

export async function readJoinedCommunities(firebase, userId) {
  const memberships = await readDocument(firebase, `communityMemberships/${userId}`);
  const communityIds = memberships?.communityIds ?? [];
  return (await Promise.all(communityIds.map((id) => readCommunity(firebase, id)))).filter(Boolean);
}

/** The largest communities of `sector`, or of all sectors when it is null. */
export function readCommunityPage(firebase, sector, cursor) {
  const filter = sector && where('sector', '==', sector);
  return readPage(firebase, { path: 'communities', filter, sortField: 'memberCount', cursor });
}

export function readPostPage(firebase, communityId, cursor) {
  return readPage(firebase, {
    path: `communities/${communityId}/posts`,
    sortField: 'createdAt',
    cursor,
  });
}

export function readMemberPage(firebase, communityId, cursor) {
  const path = `communities/${communityId}/members`;
  return readPage(firebase, { path, sortField: 'joinedAt', direction: 'asc', cursor });
}

export function readReportPage(firebase, communityId, cursor) {
  return readPage(firebase, {
    path: `communities/${communityId}/abuseReports`,
    sortField: 'reportedAt',
    cursor,
  });
}
