import { createFakeAppStore } from '../../../dev/services/stores/createFakeAppStore.js';
import { createFakePlayStore } from '../../../dev/services/stores/createFakePlayStore.js';
import { deliverNotification } from '../../../dev/services/stores/deliverNotification.js';
import { SUBSCRIPTION_EVENTS } from '../../../dev/services/stores/subscriptionEvents.js';
import { deleteIntegrationData } from '../../../functions/src/services/integrations/deleteIntegrationData.js';
import { readUser } from '../../../functions/src/services/users.js';
import { matchRefusal } from '../../support/functions.js';
import { createProviderFixture } from './createProviderFixture.js';

const DAY_MS = 86_400_000;
const PROFESSIONAL = 'metwell_professional_monthly';
const SYNDICATE = 'metwell_syndicate_monthly';

const fixture = createProviderFixture();
const stores = {};
let user;

beforeAll(() => {
  stores.apple = fixture.mountFake('apple', createFakeAppStore);
  stores.google = fixture.mountFake('google', createFakePlayStore);
  Object.assign(fixture.config, { appStore: stores.apple.config, playStore: stores.google.config });
});
beforeEach(async () => {
  user = await fixture.createUser();
  stores.google.isUnavailable = false;
});

const getCurrentMs = () => fixture.dependencies.getCurrentTime().getTime();
const getTimeAfterDays = (dayCount) => new Date(getCurrentMs() + dayCount * DAY_MS).toISOString();
const readAccount = (account = user) => readUser(fixture.dependencies, account.id);
const readTier = async (account) => (await readAccount(account)).tier;
const readSubscription = async () =>
  (await fixture.callFunction('getSubscription', {}, user)).subscription;
const verifyPurchase = (purchase, caller = user) =>
  fixture.callFunction('verifyPurchase', purchase, caller);

async function createPurchase(store, options) {
  const { accountToken } = await fixture.callFunction('preparePurchase', { store }, user);
  const purchase = await stores[store].createPurchase({
    productId: PROFESSIONAL,
    accountToken,
    ...options,
  });
  return {
    ...purchase,
    store,
    storeRecord: stores[store].subscriptions.get(purchase.subscriptionId),
  };
}

async function createVerifiedPurchase(store, options) {
  const purchase = await createPurchase(store, options);
  await verifyPurchase(purchase);
  return purchase;
}

const createNotification = ({ store, subscriptionId }) =>
  stores[store].createNotification(subscriptionId);
const sendNotification = async (purchase) =>
  deliverNotification(await createNotification(purchase));

async function applyEvent(purchase, eventName) {
  Object.assign(
    purchase.storeRecord,
    SUBSCRIPTION_EVENTS[eventName](purchase.storeRecord, getCurrentMs()),
  );
  expect(await sendNotification(purchase)).toBe(200);
}

describe.each(['apple', 'google'])('%s', (store) => {
  test('a verified purchase sets the tier and its expiry', async () => {
    await createVerifiedPurchase(store);

    expect(await readAccount()).toMatchObject({
      tier: 'professional',
      tierExpiresAt: getTimeAfterDays(30),
    });
  });

  test('a notification grants a purchase that the app never presented', async () => {
    await sendNotification(await createPurchase(store));

    expect(await readTier()).toBe('professional');
  });

  test("another user's receipt is refused", async () => {
    const otherUser = await fixture.createUser();

    await expect(verifyPurchase(await createPurchase(store), otherUser)).rejects.toEqual(
      matchRefusal('purchaseOfOtherAccount'),
    );
    expect(await readTier(otherUser)).toBe('free');
  });

  test('a purchase without an account token stays with its first claimant', async () => {
    const purchase = await createVerifiedPurchase(store, { accountToken: undefined });

    await expect(verifyPurchase(purchase, await fixture.createUser())).rejects.toEqual(
      matchRefusal('purchaseOfOtherAccount'),
    );
  });

  test("a deleted account's purchase can be restored to a new account", async () => {
    const purchase = await createVerifiedPurchase(store);
    await deleteIntegrationData(fixture.dependencies, user.id);
    const newUser = await fixture.createUser();

    await verifyPurchase(purchase, newUser);

    expect(await readTier(newUser)).toBe('professional');
  });

  test('a malformed receipt is refused', async () => {
    await expect(verifyPurchase({ store, receipt: 'not-a-receipt' })).rejects.toEqual(
      matchRefusal('invalidReceipt'),
    );
  });

  test('an unknown product is refused', async () => {
    await expect(createVerifiedPurchase(store, { productId: 'other' })).rejects.toEqual(
      matchRefusal('invalidReceipt'),
    );
  });

  test('a renewal extends the expiry', async () => {
    await applyEvent(await createVerifiedPurchase(store), 'renew');

    expect((await readAccount()).tierExpiresAt).toBe(getTimeAfterDays(60));
  });

  test('a cancelled subscription lasts until its period ends', async () => {
    await applyEvent(await createVerifiedPurchase(store), 'cancel');

    expect(await readSubscription()).toMatchObject({
      tier: 'professional',
      renewalTier: null,
      endsAt: getTimeAfterDays(30),
    });
  });

  test('a grace period keeps the tier', async () => {
    const purchase = await createVerifiedPurchase(store);
    fixture.advanceTime(30 * DAY_MS);

    await applyEvent(purchase, 'startGracePeriod');

    expect(await readAccount()).toMatchObject({
      tier: 'professional',
      tierExpiresAt: getTimeAfterDays(16),
    });
  });

  test.each(['expire', 'refund', 'putOnHold'])('the event %s ends the tier', async (eventName) => {
    await applyEvent(await createVerifiedPurchase(store), eventName);

    expect(await readTier()).toBe('free');
  });

  test('a late, repeated notification and the old receipt do not undo a refund', async () => {
    const purchase = await createVerifiedPurchase(store);
    const lateNotification = await createNotification(purchase);
    await applyEvent(purchase, 'refund');

    await deliverNotification(lateNotification);
    await deliverNotification(lateNotification);
    await verifyPurchase(purchase);

    expect(await readTier()).toBe('free');
  });

  test('a late expiry notification does not undo a renewal', async () => {
    const purchase = await createVerifiedPurchase(store);
    await applyEvent(purchase, 'expire');
    const lateNotification = await createNotification(purchase);
    await applyEvent(purchase, 'renew');

    await deliverNotification(lateNotification);

    expect(await readTier()).toBe('professional');
  });
});

test('a downgrade deletes no record', async () => {
  await fixture.seedRecords(user, { crmLinks: [{ id: 'zoho', status: 'connected' }] });

  await applyEvent(await createVerifiedPurchase('google'), 'expire');

  expect(await fixture.readRecords(user, 'crmLinks')).toMatchObject([{ status: 'connected' }]);
});

test('a subscriber of one store cannot start a purchase in the other', async () => {
  await createVerifiedPurchase('apple');

  await expect(createPurchase('google')).rejects.toEqual(matchRefusal('subscribedInOtherStore'));
});

describe('App Store only', () => {
  test('an upgrade changes the tier at once', async () => {
    const purchase = await createVerifiedPurchase('apple');
    purchase.storeRecord.productId = SYNDICATE;

    await sendNotification(purchase);

    expect(await readTier()).toBe('syndicate');
  });

  test('a downgrade waits for the renewal', async () => {
    const purchase = await createVerifiedPurchase('apple', { productId: SYNDICATE });
    purchase.storeRecord.renewalProductId = PROFESSIONAL;

    await sendNotification(purchase);

    expect(await readSubscription()).toMatchObject({
      tier: 'syndicate',
      renewalTier: 'professional',
    });
  });

  test('a sandbox purchase is accepted', async () => {
    await createVerifiedPurchase('apple', { environment: 'Sandbox' });

    expect(await readTier()).toBe('professional');
  });

  test.each(['Xcode', 'LocalTesting'])(
    'a purchase from the environment %s is refused',
    async (environment) => {
      await expect(createVerifiedPurchase('apple', { environment })).rejects.toEqual(
        matchRefusal('invalidReceipt'),
      );
    },
  );

  test("a fake store's receipt and notification are refused unless its root is configured", async () => {
    const untrustedStore = fixture.mountFake('untrusted', createFakeAppStore);
    const { receipt, subscriptionId } = await untrustedStore.createPurchase({
      productId: SYNDICATE,
    });

    await expect(verifyPurchase({ store: 'apple', receipt })).rejects.toEqual(
      matchRefusal('invalidReceipt'),
    );
    expect(await deliverNotification(await untrustedStore.createNotification(subscriptionId))).toBe(
      400,
    );
  });
});

describe('Play Store only', () => {
  test('a verified purchase is acknowledged', async () => {
    expect((await createVerifiedPurchase('google')).storeRecord.isAcknowledged).toBe(true);
  });

  test('concurrent verifications succeed although only one can acknowledge', async () => {
    const purchase = await createPurchase('google');

    const results = await Promise.all([verifyPurchase(purchase), verifyPurchase(purchase)]);

    expect(results).toMatchObject(Array(2).fill({ subscription: { tier: 'professional' } }));
  });

  test('no second purchase starts while a subscription is on hold', async () => {
    await applyEvent(await createVerifiedPurchase('google'), 'putOnHold');

    await expect(createPurchase('google')).rejects.toEqual(matchRefusal('subscriptionOnHold'));
  });

  test('a pending payment grants nothing and replaces nothing', async () => {
    const { receipt } = await createVerifiedPurchase('google');
    const upgrade = await createPurchase('google', { productId: SYNDICATE, linkedToken: receipt });
    upgrade.storeRecord.state = 'pending';

    await verifyPurchase(upgrade);

    expect(await readTier()).toBe('professional');
  });

  test('a plan change invalidates the replaced purchase token', async () => {
    const oldPurchase = await createVerifiedPurchase('google', { productId: SYNDICATE });
    await createVerifiedPurchase('google', { linkedToken: oldPurchase.receipt });

    await verifyPurchase(oldPurchase);

    expect(await readTier()).toBe('professional');
  });

  test('an outage is reported as such, not as an invalid receipt', async () => {
    stores.google.isUnavailable = true;

    await expect(createVerifiedPurchase('google')).rejects.toEqual(
      matchRefusal('storeUnavailable'),
    );
  });

  test('a notification without the configured token is refused', async () => {
    const { url, body } = await createNotification(await createPurchase('google'));

    expect(await deliverNotification({ url: url.split('?')[0], body })).toBe(403);
  });
});

describe('the Play verifier with its production endpoints', () => {
  const TOKEN_URL = 'https://oauth2.googleapis.com/token';
  let purchase;
  let fetchMock;

  beforeEach(async () => {
    purchase = await createPurchase('google');
    fetchMock = jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError('fetch failed'));
    const { apiUrl, tokenUrl, ...productionConfig } = stores.google.config;
    jest.replaceProperty(fixture.config, 'playStore', productionConfig);
  });
  afterEach(() => jest.restoreAllMocks());

  test('asks Google about the fake store’s receipt, and refuses it as Google does', async () => {
    fetchMock.mockImplementation(async (url) =>
      url === TOKEN_URL
        ? Response.json({ access_token: 'token' })
        : Response.json({ error: { code: 400, message: 'Invalid Value' } }, { status: 400 }),
    );

    await expect(verifyPurchase(purchase)).rejects.toEqual(matchRefusal('invalidReceipt'));

    expect(fetchMock.mock.calls.map(([url]) => new URL(url).host)).toEqual([
      'oauth2.googleapis.com',
      'androidpublisher.googleapis.com',
    ]);
    expect(await readTier()).toBe('free');
  });

  test('reports an unreachable token endpoint as an outage', async () => {
    await expect(verifyPurchase(purchase)).rejects.toEqual(matchRefusal('storeUnavailable'));
  });
});
