import catalogue from '../../data/events.json';
import { VIEW_LIMIT } from '../../functions/src/handlers/events/router.js';
import { saveEvents } from '../../functions/src/services/events/catalogue.js';
import { getOrCreateShareLink } from '../../functions/src/services/shareLinks/shareLinks.js';
import { matchRefusal } from '../support/functions.js';
import { createTestServerWithSite } from '../support/site.js';

const UNAVAILABLE_TEXT = 'Link no longer available';
const DINNER = {
  id: 'dinner',
  name: 'Board dinner',
  startDate: '2026-12-01',
  endDate: null,
  venueName: '12 Private Road',
  city: 'Oslo',
  country: 'NO',
  lat: 59.91,
  lng: 10.75,
};

let currentTime;
let user;
const server = createTestServerWithSite({ getCurrentTime: () => currentTime });

beforeAll(() => saveEvents(server.firestore, catalogue));
afterEach(() => jest.restoreAllMocks());

beforeEach(async () => {
  currentTime = new Date('2027-01-08T09:00:00Z');
  user = await server.createUser();
  await server.seedRecords(user, {
    attendance: [
      { id: 'smm-hamburg-2026', status: 'attended', contactIds: ['amara'] },
      { id: 'eltefa-2027', status: 'planned', contactIds: [] },
    ],
    contacts: [{ id: 'amara', fullName: 'Amara Okafor', eventId: 'smm-hamburg-2026' }],
    customEvents: [DINNER],
  });
});

const createLink = (input) =>
  server.callFunction('createGlobeLink', { period: 'year', ...input }, user);

const requestPage = ({ url }) => fetch(url);

const readPage = async (link) => (await requestPage(link)).text();

test('by default the page shows attended catalogue events only', async () => {
  const html = await readPage(await createLink());

  expect(html).toContain('SMM Hamburg 2026');
  expect(html).not.toMatch(/eltefa|Stuttgart|Board dinner|Oslo|amara/i);
});

test('picked upcoming and custom events are shown, without the venue', async () => {
  const html = await readPage(await createLink({ pickedEventIds: ['eltefa-2027', 'dinner'] }));

  expect(html).toMatch(/Board dinner.*eltefa/is);
  expect(html).not.toContain(DINNER.venueName);
});

test('a hidden event is not shown', async () => {
  expect(await readPage(await createLink({ hiddenEventIds: ['smm-hamburg-2026'] }))).not.toContain(
    'Hamburg',
  );
});

test('the page gains an event when the user attends it', async () => {
  const link = await createLink({ period: 'week', expiryDays: 90 });

  currentTime = new Date('2027-03-02T12:00:00Z');
  await server.seedRecords(user, {
    attendance: [{ id: 'eltefa-2027', status: 'attended', contactIds: [] }],
  });

  expect(await readPage(link)).toMatch(/eltefa/i);
});

test("a user's text is escaped, under a policy that allows no inline script", async () => {
  await server.seedRecords(user, {
    customEvents: [{ ...DINNER, name: '<b>Dinner</b>', city: '"><i>' }],
  });
  const response = await requestPage(await createLink({ pickedEventIds: ['dinner'] }));

  const html = await response.text();
  expect(html).toContain('&lt;b&gt;Dinner');
  expect(html).not.toContain('<i>');
  expect(response.headers.get('content-security-policy')).toMatch(
    /default-src 'none'.*script-src 'self';/,
  );
});

test('a link expires after 30 days', async () => {
  const link = await createLink();

  currentTime = new Date('2027-02-07T08:59:00Z');
  expect(await readPage(link)).not.toContain(UNAVAILABLE_TEXT);
  currentTime = new Date('2027-02-07T09:00:00Z');
  expect(await readPage(link)).toContain(UNAVAILABLE_TEXT);
});

test('the owner can remove the expiry', async () => {
  const link = await createLink();
  await server.callFunction('setLinkExpiry', { linkId: link.id, expiryDays: null }, user);

  currentTime = new Date('2029-01-01');
  expect(await readPage(link)).toContain('SMM Hamburg 2026');
});

test('a revoked link cannot be extended', async () => {
  const { id: linkId } = await createLink();
  await server.callFunction('revokeLink', { linkId }, user);

  await expect(
    server.callFunction('setLinkExpiry', { linkId, expiryDays: 7 }, user),
  ).rejects.toEqual(matchRefusal('linkNotFound'));
});

test("a member cannot revoke another member's link", async () => {
  const { id: linkId } = await createLink();

  await expect(
    server.callFunction('revokeLink', { linkId }, await server.createUser()),
  ).rejects.toEqual(matchRefusal('linkNotFound'));
});

test('the token of a card link does not open the globe', async () => {
  const { token } = await getOrCreateShareLink(server.dependencies, {
    userId: user.id,
    kind: 'card',
  });

  expect(await readPage({ url: `${server.config.site.url}/globe/${token}` })).toContain(
    UNAVAILABLE_TEXT,
  );
});

test('the page refuses a client past the view limit', async () => {
  const link = await createLink();
  await requestPage(link);
  jest.replaceProperty(VIEW_LIMIT, 'maxCount', 1);

  expect((await requestPage(link)).status).toBe(429);
});
