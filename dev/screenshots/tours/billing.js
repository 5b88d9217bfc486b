import { captureRequestStates } from '../captureRequestStates.js';

async function capturePurchaseOutcomes({ page, t, press, waitForText, capture }, purchaseLabel) {
  for (const outcome of ['cancelled', 'failed', 'pending']) {
    await page.evaluate(`metwellAutomation.billing.nextOutcome = '${outcome}'`);
    await press(purchaseLabel);
    await waitForText(t(`billing:outcomes.${outcome}`));
    await capture(`purchase-${outcome}`);
  }
}

export const tours = [
  {
    name: 'purchase',
    account: 'empty',
    async run(controls) {
      const { page, t, press, waitForText, capture } = controls;
      const purchaseLabel = t('billing:purchase.continue', { plan: t('tiers.professional') });
      await press(t('tabs.me'));
      await press(t('account:me.integrations'));
      await capture('integrations-free');
      await press('HubSpot');
      await waitForText(purchaseLabel);
      await capture('upgrade-sheet');
      await page.context().setOffline(true);
      await press(purchaseLabel);
      await waitForText(t('errors.unreachable'));
      await capture('upgrade-sheet-offline');
      await page.context().setOffline(false);
      await capturePurchaseOutcomes(controls, purchaseLabel);
      await press(t('actions.done'));
      await press(t('actions.back'));
      await captureRequestStates(controls, 'plan', /getSubscription/, () =>
        press(t('account:me.plan')),
      );
      await press(t('actions.retry'));
      await waitForText(t('billing:usage.usedOfLimit', { used: 0, limit: 15 }));
      await capture('plan-free');
      await press(purchaseLabel);
      await waitForText(t('billing:subscription.manage'));
      await capture('plan-paid');
      const { host, ports } = JSON.parse(process.env.METWELL_BACKEND);
      const storePage = await page.context().newPage();
      await storePage.goto(`http://${host}:${ports.services}/stores`);
      await storePage.getByRole('button', { name: 'Put On Hold' }).first().click();
      await page.bringToFront();
      await waitForText(t('billing:subscription.onHold'));
      await capture('plan-on-hold');
      await press(t('actions.back'));
      await page.evaluate('metwellAutomation.billing.store = null');
      await press(t('account:me.integrations'));
      await press('HubSpot');
      await capture('upgrade-sheet-without-store');
    },
  },
];
