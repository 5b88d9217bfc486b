import { FieldPath } from 'firebase-admin/firestore';
import orderBy from 'lodash/orderBy.js';
import pick from 'lodash/pick.js';

import { queryInChunks } from '../documents.js';
import { findMutualContacts } from './findMutualContacts.js';

export const UPDATE_PAGE_SIZE = 30;

function isUpdateVisible(update, author, currentTime) {
  if (update.expiresAt.toDate() <= currentTime) return false;
  if (update.kind !== 'attendance') return true;
  const currentDate = currentTime.toISOString().slice(0, 10);
  return author.isAttendanceVisible && update.event.endDate >= currentDate;
}

async function readUpdatePage({ firestore }, authorIds, cursor) {
  const updates = await queryInChunks(authorIds, (authorIdChunk) => {
    const query = firestore
      .collection('memberUpdates')
      .where('userId', 'in', authorIdChunk)
      .orderBy('createdAt', 'desc')
      .orderBy(FieldPath.documentId(), 'desc')
      .limit(UPDATE_PAGE_SIZE);
    return cursor ? query.startAfter(cursor.createdAt, cursor.id) : query;
  });
  return orderBy(updates, ['createdAt', 'id'], ['desc', 'desc']).slice(0, UPDATE_PAGE_SIZE);
}

/** Returns `{ items, nextCursor }`: the user's own updates and mutual contacts', newest first. */
export async function readUpdateFeed(dependencies, user, cursor) {
  const mutualContacts = await findMutualContacts(dependencies, user.id);
  const authors = [user, ...mutualContacts.map(({ member }) => member)];
  const authorsById = new Map(authors.map((author) => [author.id, author]));
  const currentTime = dependencies.getCurrentTime();

  let nextCursor = cursor;
  let visibleUpdates;
  do {
    const page = await readUpdatePage(dependencies, [...authorsById.keys()], nextCursor);
    nextCursor = page.length === UPDATE_PAGE_SIZE ? pick(page.at(-1), 'createdAt', 'id') : null;
    visibleUpdates = page.filter((update) =>
      isUpdateVisible(update, authorsById.get(update.userId), currentTime),
    );
  } while (nextCursor && visibleUpdates.length === 0);

  const items = visibleUpdates.map(({ userId, expiresAt, ...update }) => ({
    ...update,
    authorId: userId,
    authorName: authorsById.get(userId).name,
  }));
  return { items, nextCursor };
}
