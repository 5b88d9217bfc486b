import { randomInt } from 'node:crypto';

import { holdRequests } from '../captureRequestStates.js';

/** Runs in the page. */
function storeNewerFormatVersion(userId) {
  return new Promise((resolve) => {
    indexedDB.open('metwell').onsuccess = ({ target }) => {
      const transaction = target.result.transaction('entries', 'readwrite');
      transaction.objectStore('entries').put('999', `metwell/${userId}/meta/formatVersion`);
      transaction.oncomplete = () => resolve();
    };
  });
}

export const tours = [
  {
    name: 'sign-in',
    async run({ page, t, press, fill, waitForText, capture }) {
      await fill(t('fields.email'), `lena${randomInt(1000)}@voltaro.example`);
      await capture('welcome');
      await page.context().setOffline(true);
      await press(t('auth:welcome.requestCode'));
      await waitForText(t('errors.unreachable'));
      await capture('welcome-offline');
      await page.context().setOffline(false);
      await press(t('actions.retry'));
      await fill(t('auth:code.label'), '123456');
      await waitForText(t('errors.invalidCode'));
      await capture('code-error');
    },
  },
  {
    name: 'startup',
    account: 'paid',
    preparePage: (page) => holdRequests(page, /Firestore\/Listen|\/documents/),
    async run({ page, t, capture }) {
      await page.getByLabel(t('states.loading')).waitFor();
      await capture('startup');
    },
  },
  {
    name: 'startup-error',
    account: 'empty',
    async run({ page, t, user, waitForText, capture }) {
      await waitForText(t('contacts:list.emptyTitle'));
      await page.evaluate(storeNewerFormatVersion, user.id);
      await page.reload();
      await waitForText(t('errors.appOutdated'));
      await capture('startup-error');
    },
  },
  {
    name: 'profile',
    account: 'new',
    async run({ page, t, press, fill, waitForText, capture }) {
      await fill(t('fields.fullName'), 'Lena Fischer');
      await press(t('auth:profile.submit'));
      await capture('profile');
      await press(t('fields.region'));
      await capture('profile-region');
      // The message that a second tab posts when it opens.
      await page.evaluate(() => new BroadcastChannel('metwell/app').postMessage('takeover'));
      await waitForText(t('auth:otherTab.title'));
      await capture('other-tab');
    },
  },
];
