import times from 'lodash/times.js';

import { findMemberAttendees } from '../../functions/src/services/members/findMemberAttendees.js';
import { UPDATE_PAGE_SIZE } from '../../functions/src/services/members/readUpdateFeed.js';
import { createTestServer, matchRefusal } from '../support/functions.js';
import {
  buildMemberContact,
  seedBlock,
  seedMutualContacts,
  updateUser,
} from '../support/members.js';

const START_TIME = new Date('2027-01-10T09:00:00Z');
const EVENT = {
  id: 'energy-week',
  name: 'Energy Week',
  startDate: '2027-02-16',
  endDate: '2027-02-18',
  city: 'Essen',
};

let currentTime;
let lena;
let jonas;
const server = createTestServer({ getCurrentTime: () => currentTime });

beforeAll(() => server.firestore.doc(`events/${EVENT.id}`).set(EVENT));

beforeEach(async () => {
  currentTime = START_TIME;
  [lena, jonas] = await Promise.all([
    server.createUser(),
    server.createUser({ name: 'Jonas Lindqvist', isAttendanceVisible: true }),
  ]);
  await seedMutualContacts(server, lena, jonas);
});

const readFeed = (user, cursor) => server.callFunction('listMemberUpdates', { cursor }, user);
const readUpdates = async (user) => (await readFeed(user)).items;
const createPost = (text = 'We are hiring.') =>
  server.callFunction('createUpdatePost', { postId: 'post-1', text }, jonas);
const findAttendees = (user) =>
  findMemberAttendees(server.dependencies, { userId: user.id, eventIds: [EVENT.id] });

async function setAttendance(status, eventId = EVENT.id) {
  await server.seedRecords(jonas, { attendance: [{ id: eventId, status, contactIds: [] }] });
  await server.functions.processAttendanceChange.run({ params: { userId: jonas.id, eventId } });
}

describe('audience', () => {
  beforeEach(() => Promise.all([createPost(), setAttendance('planned')]));

  test('holding a member as a contact is not enough to follow them', async () => {
    const follower = await server.createUser();
    await server.seedRecords(follower, { contacts: [buildMemberContact(jonas)] });

    expect(await readUpdates(follower)).toEqual([]);
    expect(await findAttendees(follower)).toEqual({});
  });

  test.each([
    ['the author', () => seedBlock(server, jonas, lena)],
    ['the reader', () => seedBlock(server, lena, jonas)],
  ])('a block by %s hides updates and plans', async (_name, blockMember) => {
    await blockMember();

    expect(await readUpdates(lena)).toEqual([]);
    expect(await findAttendees(lena)).toEqual({});
  });

  test('turning off isAttendanceVisible hides plans but not posts', async () => {
    await updateUser(server, jonas, { isAttendanceVisible: false });

    expect(await readUpdates(lena)).toMatchObject([{ kind: 'post' }]);
    expect(await findAttendees(lena)).toEqual({});
  });
});

describe('roles', () => {
  test('two edits of a title give one update with the latest values', async () => {
    await updateUser(server, jonas, { title: 'Managng Partner' });
    await updateUser(server, jonas, { title: 'Managing Partner', company: 'Fjord' });

    expect(await readUpdates(lena)).toMatchObject([
      { kind: 'role', authorId: jonas.id, title: 'Managing Partner', company: 'Fjord' },
    ]);
  });

  test('the author deletes a role update', async () => {
    await updateUser(server, jonas, { title: 'Managing Partner' });

    await server.callFunction('deleteRoleUpdate', {}, jonas);

    expect(await readUpdates(lena)).toEqual([]);
  });

  test('the profile questions after a provider sign-in publish nothing', async () => {
    const user = await server.createUser({ title: '', company: '', region: null });

    await updateUser(server, user, { title: 'Partner', region: 'SE' });

    expect(await readUpdates(user)).toEqual([]);
  });

  test('another profile change publishes nothing', async () => {
    await updateUser(server, jonas, { name: 'Jonas L.' });

    expect(await readUpdates(lena)).toEqual([]);
  });
});

describe('plans', () => {
  beforeEach(() => setAttendance('planned'));

  test('a plan is an update and counts as a known attendee', async () => {
    expect(await readUpdates(lena)).toMatchObject([{ kind: 'attendance', event: EVENT }]);
    expect(await findAttendees(lena)).toEqual({ [EVENT.id]: [`contact-${jonas.id}`] });
  });

  test('a later write of the same plan keeps the time of its update', async () => {
    currentTime = new Date('2027-01-20T09:00:00Z');

    await setAttendance('planned');

    expect(await readUpdates(lena)).toMatchObject([{ createdAt: START_TIME.toISOString() }]);
  });

  test('a member who is held twice counts once', async () => {
    await server.seedRecords(lena, { contacts: [buildMemberContact(jonas, { id: 'duplicate' })] });

    expect((await findAttendees(lena))[EVENT.id]).toHaveLength(1);
  });

  test('a cancelled plan is withdrawn', async () => {
    await setAttendance(null);

    expect(await readUpdates(lena)).toEqual([]);
    expect(await findAttendees(lena)).toEqual({});
  });

  test('a plan leaves the feed when the event has ended', async () => {
    currentTime = new Date('2027-02-19T00:00:00Z');

    expect(await readUpdates(lena)).toEqual([]);
  });

  test('a plan for a custom event is not published', async () => {
    await setAttendance('planned', 'private-dinner');

    expect(await readUpdates(lena)).toMatchObject([{ event: EVENT }]);
  });
});

describe('posts', () => {
  test('a retried post appears once', async () => {
    await createPost();
    await createPost();

    expect(await readUpdates(lena)).toMatchObject([
      { kind: 'post', authorName: 'Jonas Lindqvist', text: 'We are hiring.' },
    ]);
  });

  test('only the author deletes a post', async () => {
    await createPost();

    await server.callFunction('deleteUpdatePost', { postId: 'post-1' }, lena);
    expect(await readUpdates(lena)).toHaveLength(1);

    await server.callFunction('deleteUpdatePost', { postId: 'post-1' }, jonas);
    expect(await readUpdates(lena)).toEqual([]);
  });

  test.each([
    ['blank', '  '],
    ['oversized', 'a'.repeat(501)],
  ])('a %s post is refused', async (_name, text) => {
    await expect(createPost(text)).rejects.toEqual(matchRefusal('invalidInput'));
  });

  test('paging returns each of several updates with one timestamp once', async () => {
    const post = {
      kind: 'post',
      userId: jonas.id,
      createdAt: START_TIME.toISOString(),
      expiresAt: new Date('2027-06-01T00:00:00Z'),
    };
    const postCount = UPDATE_PAGE_SIZE + 2;
    await Promise.all(
      times(postCount, () => server.firestore.collection('memberUpdates').add(post)),
    );

    const firstPage = await readFeed(lena);
    const secondPage = await readFeed(lena, firstPage.nextCursor);

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(new Set(ids).size).toBe(postCount);
    expect(secondPage).toMatchObject({ items: { length: 2 }, nextCursor: null });
  });
});
