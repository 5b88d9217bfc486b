import { randomBytes, randomUUID } from 'node:crypto';

import { getConversationId } from '@metwell/core/messages/identifiers';

import catalogue from '../../data/events.json';
import { createFakeAddressBook } from '../../dev/services/contactImports/createFakeAddressBook.js';
import { createFakeCrm } from '../../dev/services/crm/createFakeCrm.js';
import { grantConsent } from '../../dev/services/providerKit/grantConsent.js';
import { createFakePlayStore } from '../../dev/services/stores/createFakePlayStore.js';
import { saveCardReply } from '../../functions/src/services/card/saveCardReply.js';
import { saveEvents } from '../../functions/src/services/events/catalogue.js';
import { linkIdentity } from '../../functions/src/services/providerSignIn/identities.js';
import { findOrCreateUser } from '../../functions/src/services/signIn/findOrCreateUser.js';
import { matchRefusal } from '../support/functions.js';
import { seedBlock, updateUser } from '../support/members.js';
import { buildContact } from '../support/records.js';
import { AMARA, createCrmUser } from './integrations/createCrmUser.js';
import { createProviderFixture, RETURN_URL } from './integrations/createProviderFixture.js';
import { importAddressBook } from './integrations/importAddressBook.js';

jest.mock('firebase-functions/logger');

const DAY_MS = 86_400_000;

const server = createProviderFixture();
const fakes = {};

beforeAll(() => {
  const { site, integrations, ...otherSections } = JSON.parse(process.env.METWELL_CONFIG);
  fakes.crm = server.mountFake('hubspot', createFakeCrm);
  fakes.addressBook = server.mountFake('microsoft', createFakeAddressBook);
  fakes.store = server.mountFake('google', createFakePlayStore);
  Object.assign(server.config, otherSections, {
    integrations: { hubspot: fakes.crm.config, microsoft: fakes.addressBook.config },
    playStore: fakes.store.config,
  });
});

afterEach(() => jest.restoreAllMocks());

const callAs = (user, name, input) => server.callFunction(name, input, user);
const runPurge = (user) =>
  server.functions.purgeDeletedAccount.run({ params: { userId: user.id } });

async function deleteAccount(user) {
  await callAs(user, 'deleteAccount');
  await runPurge(user);
}

/** Every document of the database, including those below a deleted parent. */
async function listSnapshots(parent = server.firestore) {
  const collections = await parent.listCollections();
  const references = (
    await Promise.all(collections.map((collection) => collection.listDocuments()))
  ).flat();
  const branches = await Promise.all(
    references.map(async (reference) => [
      await reference.get(),
      ...(await listSnapshots(reference)),
    ]),
  );
  return branches.flat().filter(({ exists }) => exists);
}

/** The paths of the documents that hold `text` in their path, a key or a value. */
async function findPathsWith(text) {
  const snapshots = await listSnapshots();
  return snapshots
    .filter((snapshot) => JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(text))
    .map(({ ref }) => ref.path);
}

function linkAppleIdentity(user) {
  return linkIdentity(server.dependencies, user.id, {
    providerName: 'apple',
    subject: randomUUID(),
    isWorkAccount: false,
    refreshToken: 'token',
  });
}

async function exerciseBilling(user) {
  const { accountToken } = await callAs(user, 'preparePurchase', { store: 'google' });
  const purchase = await fakes.store.createPurchase({
    productId: 'metwell_syndicate_monthly',
    accountToken,
  });
  await callAs(user, 'verifyPurchase', { ...purchase, store: 'google' });
}

async function exerciseContacts(user) {
  await callAs(user, 'recordScans', { scans: [{ contactId: AMARA.id, scanDay: '2027-02-16' }] });
  await callAs(user, 'sendFollowUp', {
    followUpId: 'followUp-1',
    recipients: AMARA.emails,
    subject: 'Hello',
    body: 'Hi',
  });
  await callAs(user, 'lookUpCompanies', { contactIds: [AMARA.id] });
  await callAs(user, 'generateReport', { scope: { kind: 'all' }, format: 'docx' });
}

/** The second import is abandoned after consent, which leaves its ticket behind. */
async function exerciseImports(user) {
  const provider = 'microsoft';
  fakes.addressBook.people = [{ name: user.name, email: user.email }];
  const [contact] = await importAddressBook(server, provider, user);
  await server.seedRecords(user, { contacts: [buildContact({ ...contact, source: 'import' })] });
  const input = { provider, returnUrl: RETURN_URL };
  await grantConsent((await callAs(user, 'authorizeContactImport', input)).authorizationUrl);
}

async function exerciseEvents(user) {
  const event = catalogue.find(({ startDate }) => startDate > '2027-03-01');
  await saveEvents(server.firestore, [event]);
  await callAs(user, 'searchEvents', { searchId: 'search-1', region: event.country });
  await server.seedRecords(user, {
    attendance: [{ id: event.id, status: 'planned', contactIds: [] }],
  });
  await server.functions.processAttendanceChange.run({
    params: { userId: user.id, eventId: event.id },
  });
}

async function exerciseSharing(user, peer) {
  const token = (await callAs(user, 'replaceCardLink')).url.split('/').at(-1);
  await callAs(peer, 'linkMemberCard', { token, contactId: 'held-card' });
  await saveCardReply(server.dependencies, {
    ownerId: user.id,
    reply: { fullName: 'Kenji' },
    clientAddress: '127.0.0.1',
  });
  await callAs(user, 'createGlobeLink', { period: 'year', pickedEventIds: [], hiddenEventIds: [] });
}

async function exerciseMessages(sender, recipient) {
  const publicKey = randomBytes(32).toString('base64');
  await callAs(sender, 'registerDevice', { publicKey, platform: 'ios', model: 'iPhone' });
  await callAs(sender, 'openConversation', { peerId: recipient.id });
  const conversationId = getConversationId(sender.id, recipient.id);
  const message = await server.firestore
    .collection(`conversations/${conversationId}/messages`)
    .add({ senderId: sender.id, ciphertext: 'AAAA', sentAt: server.dependencies.getCurrentTime() });
  await server.functions.processNewMessage.run({
    params: { conversationId },
    data: await message.get(),
  });
  await callAs(sender, 'createUpdatePost', { postId: randomUUID(), text: 'New role' });
  await callAs(sender, 'reportMember', { peerId: recipient.id, reason: 'spam', messageTexts: [] });
}

async function exerciseCommunity({ moderator, member, isMemberBanned }) {
  const communityId = randomUUID();
  await callAs(moderator, 'createCommunity', {
    communityId,
    name: 'Grid',
    description: '',
    sector: 'energy',
  });
  await callAs(member, 'joinCommunity', { communityId });
  for (const [author, reporter] of [
    [moderator, member],
    [member, moderator],
  ]) {
    const postId = randomUUID();
    await callAs(author, 'createCommunityPost', { communityId, postId, text: 'Hello' });
    await callAs(reporter, 'reportCommunityPost', { communityId, postId, reason: 'spam' });
  }
  if (isMemberBanned)
    await callAs(moderator, 'banCommunityMember', { communityId, userId: member.id });
}

/** Returns a user who has used every feature, and a peer who holds that user's card. */
async function createActiveUser() {
  const crmUser = await createCrmUser(server, 'hubspot', fakes.crm);
  const peer = await server.createUser({ tier: 'syndicate' });
  await server.seedRecords(peer, {
    contacts: [buildContact({ id: 'held-card', emails: [crmUser.user.email] })],
  });
  const user = await updateUser(server, crmUser.user, {
    title: 'CEO',
    'card.phone': '+492015550142',
  });

  await callAs(undefined, 'requestSignInCode', { email: user.email });
  await linkAppleIdentity(user);
  await crmUser.exportContact();
  await crmUser.callFunction('authorizeCrm', { returnUrl: RETURN_URL });
  await exerciseBilling(user);
  await exerciseContacts(user);
  await exerciseImports(user);
  await exerciseEvents(user);
  await exerciseSharing(user, peer);
  await server.seedRecords(peer, {
    contacts: [buildContact({ id: 'held-email', emails: [user.email] })],
  });
  await callAs(peer, 'linkContacts');
  await exerciseMessages(user, peer);
  await exerciseMessages(peer, user);
  await exerciseCommunity({ moderator: user, member: peer });
  await exerciseCommunity({ moderator: peer, member: user });
  await exerciseCommunity({ moderator: peer, member: user, isMemberBanned: true });
  await seedBlock(server, peer, user);
  return { user, peer };
}

describe('an account that used every feature', () => {
  let user;
  let peer;
  let exportedData;
  let pathsBeforeDeletion;

  beforeAll(async () => {
    ({ user, peer } = await createActiveUser());
    exportedData = await callAs(user, 'exportAccountData');
    pathsBeforeDeletion = await findPathsWith(user.id);
    await deleteAccount(user);
  });

  test('exports what only the server holds', () => {
    expect(exportedData).toMatchObject({
      account: { email: user.email },
      devices: [{ platform: 'ios' }],
      memberUpdates: [{ kind: 'attendance' }, { text: 'New role' }, { title: 'CEO' }],
      communities: {
        posts: expect.arrayContaining([expect.objectContaining({ text: 'Hello' })]),
        bans: [{ bannedAt: expect.any(String) }],
        reportedPosts: Array(3).fill({ postId: expect.any(String) }),
      },
      crmConnections: [{ provider: 'hubspot' }],
      mailDeliveries: [{ id: 'followUp-1' }],
      purchases: [{ tier: 'syndicate' }],
    });
  });

  test('exports no token', () => {
    expect(JSON.stringify(exportedData)).not.toMatch(/token/i);
  });

  test.each(['/companyInfo/', '/attendance/', '/usage/searches', '_attendance_', 'oauthStates/'])(
    'had a document at %s before the deletion',
    (pathPart) => {
      expect(pathsBeforeDeletion).toContainEqual(expect.stringContaining(pathPart));
    },
  );

  test('leaves its id in no document once deleted', async () => {
    expect(new Set(pathsBeforeDeletion.map((path) => path.split('/')[0])).size).toBeGreaterThan(12);
    expect(await findPathsWith(user.id)).toEqual([]);
  });

  test('leaves its address only in other people’s own contacts', async () => {
    expect(await findPathsWith(user.email)).toEqual([
      `users/${peer.id}/contacts/held-card`,
      `users/${peer.id}/contacts/held-email`,
    ]);
  });

  test('leaves no Auth user', async () => {
    await expect(server.dependencies.auth.getUser(user.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });
});

describe('before the purge has run', () => {
  let user;

  beforeEach(async () => {
    user = await server.createUser();
    await server.seedRecords(user, { contacts: [AMARA] });
    await callAs(user, 'deleteAccount');
  });

  test('functions refuse the account’s other sessions', async () => {
    await expect(callAs(user, 'getCardLink')).rejects.toEqual(matchRefusal('sessionExpired'));
  });

  test('another device learns that the account is deleted', async () => {
    expect(await server.callFunction('checkAccountStatus', {}, user, { sub: user.id })).toEqual({
      isDeleted: true,
    });
  });

  test('the same address starts a new account', async () => {
    expect(await findOrCreateUser(server.dependencies, user.email)).not.toBe(user.id);
  });

  test('a failing step does not keep the contacts', async () => {
    jest.spyOn(server.dependencies.auth, 'deleteUser').mockRejectedValueOnce(new Error('Outage'));

    await expect(runPurge(user)).rejects.toThrow('Outage');

    expect(await server.readRecords(user, 'contacts')).toEqual([]);
  });

  test('an interrupted purge is finished by the daily run', async () => {
    jest.spyOn(server.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Interrupted'));
    await expect(runPurge(user)).rejects.toThrow('Interrupted');

    await server.functions.resumeAccountDeletions.run({});

    expect(await findPathsWith(user.id)).toEqual([]);
  });
});

describe('when Apple refuses the revocation', () => {
  let user;

  beforeEach(async () => {
    user = await server.createUser();
    await linkAppleIdentity(user);
    jest.replaceProperty(server.config.appleSignIn, 'teamId', 'UNKNOWN');
    await expect(deleteAccount(user)).rejects.toMatchObject({ code: 'invalid_client' });
  });

  test('only the token and the marker remain, for a retry', async () => {
    expect(await findPathsWith(user.id)).toEqual([
      `accountDeletions/${user.id}`,
      expect.stringMatching(/^providerIdentities\//),
    ]);
  });

  test('they are deleted after a week all the same', async () => {
    server.advanceTime(8 * DAY_MS);

    await runPurge(user);

    expect(await findPathsWith(user.id)).toEqual([]);
  });
});
