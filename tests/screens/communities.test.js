import { randomUUID } from 'node:crypto';

import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { backend, launchApp } from '../support/launchApp';
import { requireOutsideJest } from '../support/requireOutsideJest';

const memberships = requireOutsideJest('functions/src/services/communities/memberships.js');
const posts = requireOutsideJest('functions/src/services/communities/posts.js');

let moderator;
let community;

beforeEach(async () => {
  const communityId = randomUUID();
  moderator = await backend.createUser({ name: 'Nadia Rahimi' });
  community = { communityId, name: `Storage ${communityId}`, description: '', sector: 'energy' };
  await memberships.createCommunity(backend.dependencies, moderator, community);
});

afterEach(() => backend.firestore.doc(`communities/${community.communityId}`).delete());

function createPost(author, text) {
  return posts.createPost(backend.dependencies, author, {
    ...community,
    postId: randomUUID(),
    text,
  });
}

async function createMember() {
  const member = await backend.createUser();
  await memberships.joinCommunity(backend.dependencies, member, community);
  return member;
}

async function openCommunities(user) {
  const device = await launchApp({ user });
  await device.press(/^Messages/);
  await device.press('Communities');
  await device.findByText(/Your communities|Find your people/);
  return device;
}

async function openCommunity(user) {
  const device = await openCommunities(user);
  await device.press(new RegExp(community.name));
  return device;
}

test('joining shows the feed, whose authors can be messaged', async () => {
  await createPost(moderator, 'Welcome');
  const device = await openCommunity(await backend.createUser());

  await device.press('Join community');

  expect(await device.findByText('Welcome')).toBeOnTheScreen();
  await device.press('Options for the post by Nadia Rahimi');
  await device.press('Message Nadia Rahimi');
  expect(await device.findByText(/^Only you and Nadia Rahimi/)).toBeOnTheScreen();
});

test('another sector does not list the community', async () => {
  const device = await openCommunities(await backend.createUser());
  await device.findByText(community.name);

  await device.press('Sector');
  await device.press('Legal');

  expect(await device.findByText('No other communities here yet.')).toBeOnTheScreen();
});

test('a new community opens with its empty feed', async () => {
  const device = await openCommunities(await backend.createUser());

  await device.press('Start one');
  await device.fill('Community name', 'Heat Networks');
  await device.press('Create community');

  expect(await device.findByText('No posts yet.')).toBeOnTheScreen();
});

test('a free member of one community sees the upgrade sheet', async () => {
  const device = await openCommunities(moderator);

  await device.press('Start one');

  expect(await device.findByText('Join more communities')).toBeOnTheScreen();
});

test('a post that fails offline is kept and sent on Retry', async () => {
  const device = await openCommunity(moderator);
  await device.press('Write a post');
  await device.fill('Your post', 'Who is in Essen?');
  device.goOffline();
  await device.press('Post');
  await device.findByText(/We can't reach Metwell/);

  device.goOnline();
  await device.press('Retry');

  expect(await device.findByText('Who is in Essen?')).toBeOnTheScreen();
});

test('an author deletes their post', async () => {
  await createPost(moderator, 'Welcome');
  const device = await openCommunity(moderator);

  await device.press('Options for the post by Nadia Rahimi');
  await device.press('Delete my post');
  await device.press('Delete');

  expect(await device.findByText('No posts yet.')).toBeOnTheScreen();
});

test('the moderator removes a post that a member reported', async () => {
  await createPost(await createMember(), 'Buy leads');
  const memberDevice = await openCommunity(await createMember());
  await memberDevice.press('Options for the post by Lena Fischer');
  await memberDevice.press('Report post');
  await memberDevice.press('Spam or advertising');
  await memberDevice.findByText('Reported to the moderator');

  const moderatorDevice = await openCommunity(moderator);
  await moderatorDevice.press('Review');
  await moderatorDevice.press('Remove post');
  await moderatorDevice.press('Remove');

  expect(await moderatorDevice.findByText('Nothing to review.')).toBeOnTheScreen();
});

test('the moderator removes a member', async () => {
  await createMember();
  const device = await openCommunity(moderator);

  await device.findByText('No posts yet.');
  await device.press('More');
  await device.press('Members');
  await device.press('Remove Lena Fischer');
  await device.press('Remove');

  expect(await device.findByText('Member removed')).toBeOnTheScreen();
  await device.waitForRemoval('Lena Fischer');
});

test('a removed member who opens the community gets its preview', async () => {
  const member = await createMember();
  const device = await openCommunities(member);
  await memberships.banMember(backend.dependencies, moderator, { ...community, userId: member.id });

  await device.press(new RegExp(community.name));

  expect(await device.findByText('Join to read the posts.')).toBeOnTheScreen();
});

test('the feed reads new posts when the app returns to the foreground', async () => {
  AppState.addEventListener.mockClear();
  const device = await openCommunity(moderator);
  await device.findByText('No posts yet.');
  await createPost(moderator, 'Welcome');

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await device.findByText('Welcome')).toBeOnTheScreen();
});

test('a link in a post opens in the browser', async () => {
  const url = 'https://nordwind.example/tender';
  await createPost(moderator, `See ${url}.`);
  const device = await openCommunity(moderator);

  await device.press(url);

  await waitFor(() => expect(device.adapters.browser.openedUrls).toEqual([url]));
});

test("a blocked member's posts are hidden", async () => {
  const member = await createMember();
  await Promise.all([createPost(member, 'Buy leads'), createPost(moderator, 'Welcome')]);
  await backend.seedRecords(moderator, {
    blockedUsers: [{ id: member.id, createdAt: member.createdAt }],
  });

  const device = await openCommunity(moderator);

  await device.findByText('Welcome');
  await device.waitForRemoval('Buy leads');
});

test('the feed reads its second page when the end is reached', async () => {
  await Promise.all(
    Array.from({ length: 30 }, (value, index) =>
      backend.firestore.collection(`communities/${community.communityId}/posts`).add({
        authorId: moderator.id,
        author: { name: moderator.name, title: '', company: '' },
        text: `Post ${index}`,
        createdAt: moderator.createdAt,
      }),
    ),
  );
  const device = await openCommunity(moderator);
  const [firstPost] = await device.findAllByText(/^Post \d+$/);
  const countPosts = () => device.UNSAFE_getAllByType(FlashList).at(-1).props.data.length;
  expect(countPosts()).toBe(25);

  fireEvent(firstPost, 'endReached');

  await waitFor(() => expect(countPosts()).toBe(30));
});

test('leaving returns to the list without the membership', async () => {
  const device = await openCommunity(await createMember());

  await device.findByText('No posts yet.');
  await device.press('More');
  await device.press('Leave community');
  await device.press('Leave');

  expect(await device.findByText('Find your people')).toBeOnTheScreen();
});
