import { randomUUID } from 'node:crypto';

import { deleteCommunityData } from '../../functions/src/services/communities/deleteCommunityData.js';
import { exportCommunityData } from '../../functions/src/services/communities/exportCommunityData.js';
import { BAN_LIMIT } from '../../functions/src/services/communities/memberships.js';
import { consumeRateLimit } from '../../functions/src/services/rateLimits.js';
import { createTestServer, matchRefusal } from '../support/functions.js';
import { updateUser } from '../support/members.js';

jest.mock('firebase-functions/logger');

let timestamp = Date.parse('2027-02-16T09:00:00Z');
let moderator;
let member;
let communityId;
const server = createTestServer({ getCurrentTime: () => new Date((timestamp += 1)) });

const callAs = (user, name, input) => server.callFunction(name, { communityId, ...input }, user);
const createPost = (user, postId) => callAs(user, 'createCommunityPost', { postId, text: 'Hello' });
const reportPost = (user, postId) =>
  callAs(user, 'reportCommunityPost', { postId, reason: 'spam' });

async function createCommunity(user, id = randomUUID()) {
  const fields = { name: 'Grid Storage', description: '', sector: 'energy' };
  await callAs(user, 'createCommunity', { ...fields, communityId: id });
  return id;
}

async function createMember(fields) {
  const user = await server.createUser(fields);
  await callAs(user, 'joinCommunity');
  return user;
}

async function readCommunity() {
  return (await server.firestore.doc(`communities/${communityId}`).get()).data();
}

async function readSubcollection(name) {
  const { docs } = await server.firestore.collection(`communities/${communityId}/${name}`).get();
  return docs.map((snapshot) => snapshot.data());
}

async function readCommunityIds(user) {
  return (await server.firestore.doc(`communityMemberships/${user.id}`).get()).get('communityIds');
}

beforeEach(async () => {
  moderator = await server.createUser();
  communityId = await createCommunity(moderator);
  member = await createMember();
});

describe('membership', () => {
  test('the creator moderates, and joining twice counts once', async () => {
    await callAs(member, 'joinCommunity');

    expect(await readCommunity()).toMatchObject({ moderatorId: moderator.id, memberCount: 2 });
  });

  test('the member list follows a profile change', async () => {
    const profile = { name: 'Lena Nowak', title: 'CEO', company: 'Fjord' };

    await updateUser(server, member, profile);

    expect(await readSubcollection('members')).toContainEqual(
      expect.objectContaining({ ...profile, userId: member.id }),
    );
  });

  test('creating a community counts as joining one', async () => {
    await expect(createCommunity(member)).rejects.toEqual(matchRefusal('communityLimitReached'));
  });

  test('creating with the id of an existing community does not replace its moderator', async () => {
    const user = await server.createUser();

    await expect(createCommunity(user, communityId)).rejects.toEqual(matchRefusal('invalidInput'));
  });

  test('two concurrent joins by a free user give one membership', async () => {
    const otherCommunityId = await createCommunity(await server.createUser());
    const user = await server.createUser();

    const results = await Promise.allSettled(
      [communityId, otherCommunityId].map((id) =>
        callAs(user, 'joinCommunity', { communityId: id }),
      ),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await readCommunityIds(user)).toHaveLength(1);
  });

  test.each([
    ['professional', 9, 'fulfilled'],
    ['professional', 10, 'rejected'],
    ['syndicate', 100, 'fulfilled'],
  ])('a join by a %s user with %i communities is %s', async (tier, count, expectedStatus) => {
    const user = await server.createUser({ tier });
    const communityIds = Array.from({ length: count }, (value, index) => `community-${index}`);
    await server.firestore.doc(`communityMemberships/${user.id}`).set({ communityIds });

    const [{ status }] = await Promise.allSettled([callAs(user, 'joinCommunity')]);

    expect(status).toBe(expectedStatus);
  });

  test('leaving frees the membership', async () => {
    await callAs(member, 'leaveCommunity');

    expect(await readCommunityIds(member)).toEqual([]);
  });

  test('the longest-standing member succeeds a leaving moderator', async () => {
    await createMember();
    await callAs(moderator, 'leaveCommunity');

    expect(await readCommunity()).toMatchObject({ moderatorId: member.id, memberCount: 2 });
  });

  test('a community and its posts are deleted with the last member', async () => {
    await createPost(member, 'post-1');
    await callAs(member, 'leaveCommunity');
    await callAs(moderator, 'leaveCommunity');

    expect(await readCommunity()).toBeUndefined();
    expect(await readSubcollection('posts')).toEqual([]);
  });

  test('the last member’s retry finishes an interrupted deletion', async () => {
    await createPost(member, 'post-1');
    await callAs(member, 'leaveCommunity');
    jest.spyOn(server.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Interrupted'));
    await expect(callAs(moderator, 'leaveCommunity')).rejects.toEqual(matchRefusal('unexpected'));

    await callAs(moderator, 'leaveCommunity');

    expect(await readSubcollection('posts')).toEqual([]);
  });

  test('removing members is refused past the daily limit', async () => {
    await consumeRateLimit(server.dependencies, BAN_LIMIT, moderator.id, BAN_LIMIT.maxCount);

    await expect(callAs(moderator, 'banCommunityMember', { userId: member.id })).rejects.toEqual(
      matchRefusal('rateLimited'),
    );
  });

  test('a removed member cannot rejoin', async () => {
    await callAs(moderator, 'banCommunityMember', { userId: member.id });

    await expect(callAs(member, 'joinCommunity')).rejects.toEqual(
      matchRefusal('removedFromCommunity'),
    );
    expect(await readCommunityIds(member)).toEqual([]);
  });
});

describe('posts', () => {
  beforeEach(() => createPost(member, 'post-1'));

  test('a retry creates no second post', async () => {
    await createPost(member, 'post-1');

    expect(await readSubcollection('posts')).toMatchObject([
      { authorId: member.id, text: 'Hello' },
    ]);
  });

  test('a non-member cannot post', async () => {
    await expect(createPost(await server.createUser(), 'post-2')).rejects.toEqual(
      matchRefusal('membershipRequired'),
    );
  });

  test('only the author deletes a post', async () => {
    const deletePost = (user) => callAs(user, 'deleteCommunityPost', { postId: 'post-1' });

    await expect(deletePost(moderator)).rejects.toEqual(matchRefusal('authorRequired'));
    await deletePost(member);
    expect(await readSubcollection('posts')).toEqual([]);
  });

  test('a repeated report counts once', async () => {
    await reportPost(moderator, 'post-1');
    await reportPost(moderator, 'post-1');

    expect(await readSubcollection('abuseReports')).toMatchObject([
      { reporterIds: [moderator.id] },
    ]);
  });

  test('removing a post erases its text and its report', async () => {
    await reportPost(moderator, 'post-1');
    await callAs(moderator, 'removeCommunityPost', { postId: 'post-1' });

    expect(await readSubcollection('posts')).toMatchObject([{ text: '', removed: true }]);
    expect(await readSubcollection('abuseReports')).toEqual([]);
  });

  test.each(['removeCommunityPost', 'dismissCommunityReport', 'banCommunityMember'])(
    '%s refuses a member who is not the moderator',
    async (name) => {
      await expect(
        callAs(member, name, { postId: 'post-1', userId: moderator.id }),
      ).rejects.toEqual(matchRefusal('moderatorRequired'));
    },
  );
});

describe('account data', () => {
  test('the export lists memberships and posts', async () => {
    await createPost(member, 'post-1');

    expect(await exportCommunityData(server.dependencies, member.id)).toMatchObject({
      memberships: [{ name: 'Grid Storage', isModerator: false }],
      posts: [{ communityId, text: 'Hello' }],
    });
  });

  test("deletion leaves the user's id in no community document", async () => {
    await Promise.all([createPost(moderator, 'post-1'), createPost(member, 'post-2')]);
    await Promise.all([reportPost(member, 'post-1'), reportPost(moderator, 'post-2')]);

    await deleteCommunityData(server.dependencies, moderator.id);

    const documents = await Promise.all([
      readCommunity(),
      ...['members', 'posts', 'abuseReports'].map(readSubcollection),
    ]);
    expect(JSON.stringify(documents)).not.toContain(moderator.id);
    expect(await readCommunityIds(moderator)).toBeUndefined();
  });

  test("deletion removes the user's bans", async () => {
    await callAs(moderator, 'banCommunityMember', { userId: member.id });
    await deleteCommunityData(server.dependencies, member.id);

    expect(await readSubcollection('bannedMembers')).toEqual([]);
  });
});
