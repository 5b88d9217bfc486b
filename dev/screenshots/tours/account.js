import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';

import { getOrCreateCardUrl } from '../../../functions/src/services/card/cardLinks.js';
import { saveCardReply } from '../../../functions/src/services/card/saveCardReply.js';
import { getUserReference } from '../../../functions/src/services/users.js';
import { createAccount } from '../../demo/createAccount.js';
import { captureRequestStates } from '../captureRequestStates.js';

const CARD = {
  color: 'navy',
  layout: 'classic',
  email: 'lena@voltaro.example',
  phone: '+492015550142',
  links: ['https://voltaro.example/team'],
  publishedFields: null,
};

const WATCH_STATES = {
  'watch-not-paired': { status: 'notPaired' },
  'watch-not-installed': { status: 'appNotInstalled' },
  'watch-error': { status: 'failed' },
  'watch-other-devices': { isSupported: false },
};

const PICKER_TITLE_KEYS = {
  sector: 'fields.sector',
  region: 'fields.region',
  language: 'fields.language',
  appearance: 'account:settings.appearance',
};

const REPLIES = [
  {
    fullName: 'Amara Okafor',
    title: 'Head of Grid Storage',
    company: 'Nordwind',
    email: 'amara@nordwind.example',
    phone: '+492015550177',
    note: 'At the storage panel',
  },
  {
    fullName: 'Kenji Tanaka',
    title: '',
    company: 'Hoshi Logistics',
    email: 'kenji@hoshi.example',
    phone: '',
    note: '',
  },
];

async function createMemberCardUrl(dependencies) {
  const { id } = await createAccount(dependencies, {
    email: `${randomUUID()}@solvia.example`,
    name: 'Marta Ruiz',
    title: 'CTO',
    company: 'Solvia Labs',
    card: {
      ...CARD,
      color: 'plum',
      layout: 'bold',
      email: 'marta@solvia.example',
      publishedFields: ['email', 'phone'],
    },
  });
  return getOrCreateCardUrl(dependencies, id);
}

export const tours = [
  {
    name: 'card',
    account: 'empty',
    seed: ({ dependencies, user }) =>
      getUserReference(dependencies, user.id).update({ card: CARD }),
    async run({ page, t, press, waitForText, capture }) {
      await press(t('tabs.me'));
      await capture('me-unpublished');
      await press(t('account:code.create'));
      await capture('publish');
      await press(t('account:publish.confirm'));
      await page.getByLabel(t('account:code.linkLabel')).waitFor();
      await capture('me');
      await press(t('account:wallet.title'));
      await capture('wallet');
      await press(t('actions.close'));
      for (const [name, state] of Object.entries(WATCH_STATES)) {
        await page.evaluate((fields) => {
          Object.assign(globalThis.metwellAutomation.watchConnectivity, fields);
        }, state);
        await press(t('account:watch.send'));
        await waitForText(t('actions.cancel'));
        await capture(name);
        await press(t('actions.cancel'));
      }
      await page.context().setOffline(true);
      await capture('me-offline');
      await press(t('account:code.enlarge'));
      await capture('large-code');
      await press(t('actions.close'));
      await page.context().setOffline(false);
      await press(t('account:sharing.title'));
      await press(t('fields.phone'));
      await capture('sharing');
      await press(t('account:sharing.replace'));
      await capture('sharing-revoke');
      await press(t('actions.cancel'));
      await press(t('actions.back'));
      await press(t('account:editor.title'));
      await press(t('account:colors.teal'));
      await press(t('account:layouts.centered'));
      await capture('editor');
      await press(t('account:editor.addLink'));
      await capture('editor-links');
    },
  },
  {
    name: 'received',
    account: 'empty',
    async seed({ dependencies, user }) {
      for (const reply of REPLIES)
        await saveCardReply(dependencies, { ownerId: user.id, reply, clientAddress: '127.0.0.1' });
    },
    async run({ page, t, press, openPath, waitForText, capture, dependencies }) {
      await press(t('tabs.me'));
      await waitForText(t('account:received.review'));
      await capture('me-replies');
      await openPath(`/c/${basename(await createMemberCardUrl(dependencies))}`);
      await waitForText('Marta Ruiz');
      await capture('member-card');
      await press(t('actions.close'));
      await press(t('tabs.me'));
      await press(t('account:received.review'));
      await capture('replies');
      await press(t('account:received.accept'));
      await waitForText(t('account:received.view'));
      await press(t('account:received.dismiss'));
      await capture('replies-empty');
      await page.goto(await createMemberCardUrl(dependencies));
      await capture('page');
      await page.locator('summary').click();
      await page.locator('#fullName').fill('李明');
      await page.keyboard.press('Enter');
      await page.getByRole('alert').waitFor();
      await capture('page-reply');
    },
  },
  {
    name: 'request-states',
    account: 'empty',
    seed: ({ dependencies, user }) =>
      getUserReference(dependencies, user.id).update({
        card: { ...CARD, publishedFields: ['email'] },
      }),
    async run(controls) {
      const { page, t, press, openPath, waitForText, capture } = controls;
      await captureRequestStates(controls, 'me', /getCardLink/, () => press(t('tabs.me')));
      await captureRequestStates(controls, 'member-card', /readMemberCard/, () =>
        openPath('/c/revoked'),
      );
      await page.context().setOffline(true);
      await press(t('actions.retry'));
      await waitForText(t('account:memberCard.offline'));
      await capture('member-card-offline');
      await page.context().setOffline(false);
      await waitForText(t('account:memberCard.unavailable'));
      await capture('member-card-unavailable');
    },
  },
  {
    name: 'settings',
    account: 'paid',
    async run({ page, t, press, capture }) {
      await press(t('tabs.me'));
      await press(t('account:settings.title'));
      await capture('settings');
      for (const [name, titleKey] of Object.entries(PICKER_TITLE_KEYS)) {
        await press(t(titleKey));
        await capture(name);
        await press(t('actions.close'));
      }
      for (const screen of ['email', 'privacy', 'licenses', 'deletion']) {
        await press(t(`account:${screen}.title`));
        await capture(screen);
        await press(t('actions.back'));
      }
      await press(t('account:licenses.title'));
      await page.getByRole('button', { name: 'chardet' }).click();
      await capture('license-notice');
      await press(t('actions.close'));
      await press(t('actions.back'));
      await press(t('account:signOut.action'));
      await capture('sign-out');
      await press(t('actions.cancel'));
      await press(t('account:deletion.title'));
      await press(t('account:deletion.action'));
      await capture('deletion-confirm');
    },
  },
  {
    name: 'provider',
    async run({ page, t, press, waitForText, capture }) {
      const popupPromise = page.waitForEvent('popup');
      await press(t('account:provider.continue', { provider: 'Microsoft' }));
      const popup = await popupPromise;
      await popup.getByLabel('Email').fill('noor@voltaro.example');
      await popup.getByLabel('Email').press('Enter');
      await waitForText(t('account:provider.confirmTitle'));
      await capture('provider-email');
    },
  },
];
