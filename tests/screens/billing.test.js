import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { billing as desktopBilling } from '../../src/adapters/billing.web';
import { SERVICES_URL } from '../support/backend';
import { answerConsentPages } from '../support/fakeCrms';
import { backend, launchApp } from '../support/launchApp';

async function openFromMe(rowTitle, adapters) {
  const user = await backend.createUser();
  const device = await launchApp({ user, adapters });
  answerConsentPages(device, user);
  await device.press('Me');
  await device.press(rowTitle);
  return device;
}

test('the upgrade sheet names the blocked feature and resumes it after the purchase', async () => {
  const device = await openFromMe('CRM and imports');

  await device.press('HubSpot');
  await device.findByRole('heading', { name: 'Send contacts to your CRM' });
  await device.press('Continue with Professional');

  expect(await device.findByText(/^Connected/)).toBeOnTheScreen();
  expect(device.adapters.billing.finishedPurchases).toHaveLength(1);
});

test('a free user sees the usage meters and the store prices', async () => {
  const device = await openFromMe('Plan');

  for (const text of ['0 of 15', '0 of 10', '0 of 1', '€9.00 a month', '€24.00 a month']) {
    expect(await device.findByText(text)).toBeOnTheScreen();
  }
});

test("a subscriber can open the store's management page", async () => {
  const device = await openFromMe('Plan');
  await device.press('Syndicate');
  await device.press('Continue with Syndicate');
  await device.findByRole('heading', { name: 'Syndicate' });

  await device.press('Manage subscription');

  expect(device.adapters.browser.openedUrls).toEqual([`${SERVICES_URL}/stores`]);
});

test.each([
  ['cancelled', /Purchase cancelled/],
  ['failed', /couldn't complete the purchase/],
])('a %s purchase is explained and can be repeated', async (outcome, message) => {
  const device = await openFromMe('Plan');
  device.adapters.billing.nextOutcome = outcome;

  await device.press('Continue with Professional');

  expect(await device.findByText(message)).toBeOnTheScreen();
  expect(device.getByRole('button', { name: 'Continue with Professional' })).toBeEnabled();
});

test('a pending purchase starts the plan when the store approves it', async () => {
  const device = await openFromMe('Plan');
  device.adapters.billing.nextOutcome = 'pending';
  await device.press('Continue with Professional');
  await device.findByText(/waiting for approval/);

  act(() => device.adapters.billing.approvePendingPurchase());

  expect(await device.findByRole('heading', { name: 'Professional' })).toBeOnTheScreen();
  expect(device.queryByText(/waiting for approval/)).toBeNull();
});

test('a purchase made in the background is verified in the foreground', async () => {
  AppState.addEventListener.mockClear();
  const device = await openFromMe('Plan');
  await device.adapters.billing.purchase({ productId: 'metwell_syndicate_monthly' });

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await device.findByRole('heading', { name: 'Syndicate' })).toBeOnTheScreen();
});

test('a payment that could not be verified is verified at the next start', async () => {
  const device = await openFromMe('Plan');
  const { purchase } = device.adapters.billing;
  device.adapters.billing.purchase = (request) => {
    device.goOffline();
    return purchase(request);
  };
  await device.press('Continue with Professional');
  await device.findByText(/couldn't confirm it yet/);

  await device.restart();
  device.goOnline();
  await device.press('Me');

  expect(await device.findByText('Professional')).toBeOnTheScreen();
});

test('after a refund, the plan can be bought again', async () => {
  const device = await openFromMe('Plan');
  await device.press('Continue with Professional');
  await device.findByText(/^Renews on/);

  const [{ receipt }] = device.adapters.billing.purchases;
  const body = new URLSearchParams({ token: receipt, event: 'refund' }).toString();
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  await fetch(`${SERVICES_URL}/stores`, { method: 'POST', headers, body });

  expect(await device.findByText('Continue with Professional')).toBeOnTheScreen();
});

test('a purchase in the store account is restored', async () => {
  const billing = { ...createFakeBilling(), entitlement: async () => [] };
  await billing.purchase({ productId: 'metwell_syndicate_monthly' });
  const device = await openFromMe('Plan', { billing });

  await device.press('Restore purchases');

  expect(await device.findByRole('heading', { name: 'Syndicate' })).toBeOnTheScreen();
});

test('without a store, the screen refers to the phone', async () => {
  const device = await openFromMe('Plan', { billing: desktopBilling });

  expect(await device.findByText(/Subscribe in the Metwell app on your phone/)).toBeOnTheScreen();
  expect(device.queryByText('Restore purchases')).toBeNull();
});
