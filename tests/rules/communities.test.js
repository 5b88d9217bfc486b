import { assertFails } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';

import {
  banMember,
  createCommunity,
  joinCommunity,
} from '../../functions/src/services/communities/memberships.js';
import { createPost, reportPost } from '../../functions/src/services/communities/posts.js';
import { setUpRulesProject } from '../support/rules.js';

const { backend, connectAs } = setUpRulesProject();
const users = {};

const readCollection = (role, path) => getDocs(collection(connectAs(users[role]), path));
const writeDocument = (role, path, fields) =>
  setDoc(doc(connectAs(users[role]), path), fields, { merge: true });

beforeAll(async () => {
  for (const role of ['moderator', 'member', 'bannedMember', 'nonMember']) {
    users[role] = await backend.createUser({ sessionsValidAfter: 0 });
  }
  const { dependencies } = backend;
  const input = { communityId: 'storage' };
  await createCommunity(dependencies, users.moderator, { ...input, name: 'Storage' });
  await joinCommunity(dependencies, users.member, input);
  await joinCommunity(dependencies, users.bannedMember, input);
  await banMember(dependencies, users.moderator, { ...input, userId: users.bannedMember.id });
  await createPost(dependencies, users.moderator, { ...input, postId: 'first', text: 'Hello' });
  await reportPost(dependencies, users.member, { ...input, postId: 'first', reason: 'spam' });
});

test.each([
  ['nonMember', 'communities', 1],
  ['member', 'communities/storage/posts', 1],
  ['member', 'communities/storage/members', 2],
  ['moderator', 'communities/storage/abuseReports', 1],
])('a %s reads %s', async (role, path, expectedCount) => {
  expect((await readCollection(role, path)).size).toBe(expectedCount);
});

test.each([
  ['signed-out client', 'communities'],
  ['nonMember', 'communities/storage/posts'],
  ['nonMember', 'communities/storage/members'],
  ['bannedMember', 'communities/storage/posts'],
  ['member', 'communities/storage/abuseReports'],
  ['member', 'communities/storage/bannedMembers'],
])('a %s cannot read %s', (role, path) => assertFails(readCollection(role, path)));

test("nobody reads another user's memberships", () =>
  assertFails(getDoc(doc(connectAs(users.moderator), `communityMemberships/${users.member.id}`))));

test('a client cannot make itself a member', () => {
  const userId = users.nonMember.id;
  return assertFails(
    writeDocument('nonMember', `communities/storage/members/${userId}`, { userId }),
  );
});

test.each(['storage', 'new'])('a client cannot make itself the moderator of community "%s"', (id) =>
  assertFails(writeDocument('member', `communities/${id}`, { moderatorId: users.member.id })),
);

test('a client cannot reset its membership count', () =>
  assertFails(
    writeDocument('member', `communityMemberships/${users.member.id}`, { communityIds: [] }),
  ));

test("a member cannot post in another's name", () =>
  assertFails(
    writeDocument('member', 'communities/storage/posts/second', { authorId: users.moderator.id }),
  ));

test('a banned member cannot delete their ban', () => {
  const path = `communities/storage/bannedMembers/${users.bannedMember.id}`;
  return assertFails(deleteDoc(doc(connectAs(users.bannedMember), path)));
});
