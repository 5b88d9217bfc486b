import { updateMemberIdentifiers } from '../../../functions/src/services/members/memberIdentifiers.js';
import { publishDevice } from '../../../functions/src/services/messages/devices.js';
import { formatFingerprintCode } from '../../../src/domain/encryption/fingerprint.js';
import { createAccount } from '../../demo/createAccount.js';
import { deriveDemoKeyPair } from '../../demo/demoKeyPairs.js';
import { seedConversation, seedDevice } from '../../demo/seedConversation.js';
import { seedRecords } from '../../demo/seedRecords.js';
import { captureRequestStates, holdRequests, QUERY_URL } from '../captureRequestStates.js';
import { VARIANTS } from '../variants.js';

function addTablet(dependencies, user) {
  const { publicKey } = deriveDemoKeyPair(`${user.id}/tablet`);
  return publishDevice(dependencies, user.id, {
    publicKey,
    platform: 'ios',
    model: 'iPad',
    authTime: 0,
  });
}

/** Runs in the page. Replaces the camera with one that has `payload` in view. */
function emulateCode(payload) {
  Object.assign(globalThis.metwellAutomation.camera, {
    getPermission: async () => 'granted',
    Preview({ onCode }) {
      setTimeout(onCode, 0, payload);
      return null;
    },
  });
}

export const tours = [
  {
    name: 'chats',
    account: 'paid',
    async run({ page, t, press, waitForText, capture }) {
      await press(t('tabs.messages'));
      await waitForText('Coffee next time?');
      await capture('chats');
      const hasLiveScanner = page.viewportSize().width < VARIANTS.desktop.viewport.width;
      await page.evaluate(`metwellAutomation.camera.hasLiveScanner = ${hasLiveScanner}`);
      await press('Jonas Lindqvist');
      await waitForText('Likewise!');
      await capture('thread');
      // A wide layout also shows the menu button of the list.
      await page
        .getByRole('button', { name: t('actions.more'), exact: true })
        .last()
        .click();
      await capture('thread-menu');
      await press(t('actions.close'));
      await press(t('messages:globe.share'));
      await capture('send-globe');
      await press(t('actions.close'));
      await press(t('messages:globe.ownTitle.year'));
      await capture('globe');
      await press(t('actions.back'));
      await press(t('messages:thread.encrypted'));
      await waitForText(t('messages:fingerprint.unverified'));
      await capture('fingerprint');
      if (!hasLiveScanner) return;
      await press(t('messages:fingerprint.scan'));
      await page.waitForFunction("document.querySelector('video')?.currentTime > 0");
      await capture('fingerprint-scanner');
      await press(t('actions.close'));
      await page.evaluate(() => {
        globalThis.metwellAutomation.camera.getPermission = async () => 'blocked';
      });
      await press(t('messages:fingerprint.scan'));
      await capture('fingerprint-denied');
      await press(t('actions.close'));
      await page.evaluate(emulateCode, formatFingerprintCode('00000'));
      await press(t('messages:fingerprint.scan'));
      await waitForText(t('messages:fingerprint.mismatch'));
      await capture('fingerprint-mismatch');
    },
  },
  {
    name: 'new-message',
    account: 'paid',
    // Without the sender's keys, the thread cannot show its last message while it loads.
    preparePage: (page) =>
      page.route(QUERY_URL, (route) => {
        if (!route.request().postData()?.includes('"devices"')) return route.fallback();
      }),
    async run({ page, t, press, waitForText, capture }) {
      await press(t('tabs.messages'));
      await waitForText(t('messages:requests.title'));
      await press(t('actions.more'));
      await capture('chats-menu');
      const isInMenu = await page
        .getByRole('dialog')
        .getByText(t('messages:chats.newMessage'))
        .isVisible();
      if (!isInMenu) await press(t('actions.close'));
      await press(t('messages:chats.newMessage'));
      await capture('recipients');
      await holdRequests(page, /Listen\/channel/);
      await page.getByRole('dialog').getByText('Jonas Lindqvist').click();
      await capture('thread-loading');
    },
  },
  {
    name: 'members',
    account: 'paid',
    async run({ t, press, fill, waitForText, capture }) {
      await press(t('tabs.messages'));
      await press(t('messages:segments.updates'));
      await waitForText(t('messages:updates.updateContact'));
      await capture('updates');
      await press(t('messages:updates.compose'));
      await capture('new-update');
      await fill(t('messages:updates.field'), 'We are hiring: https://voltaro.example/jobs');
      await press(t('messages:updates.submit'));
      await press(t('messages:updates.deletePost'));
      await capture('update-delete');
      await press(t('actions.delete'));
      await press(t('messages:people.title'));
      await press(t('messages:people.checkAgain'));
      await capture('people');
      await press(t('actions.back'));
      await press(t('messages:segments.chats'));
      await press(t('messages:requests.title'));
      await capture('requests');
      await press('Oskar Niemi');
      await waitForText('cell supply');
      await capture('request');
      await press(t('messages:report.action'));
      await capture('report');
    },
  },
  {
    name: 'phone-contacts',
    account: 'empty',
    async run({ page, t, press, waitForText, capture, dependencies, demoUsers }) {
      const phone = '+493023125999';
      const member = await createAccount(dependencies, {
        email: 'yusuf@anadolu.example',
        name: 'Yusuf Demir',
        company: 'Anadolu Solar',
        region: 'TR',
        card: { phone },
      });
      await updateMemberIdentifiers(dependencies, member.id);
      const contacts = [
        { id: '1', fullName: 'Jonas Fjord', emails: [demoUsers.free.email], phones: [] },
        { id: '2', fullName: 'Yusuf', emails: [], phones: [phone] },
      ];
      await page.addInitScript(
        `globalThis.metwellAutomation.phoneContacts = ${JSON.stringify(contacts)}`,
      );
      await page.reload();
      await press(t('tabs.messages'));
      await press(t('messages:people.title'));
      await waitForText(t('messages:people.emptyTitle'));
      await capture('people-opt-in');
      await press(t('messages:people.optIn'));
      await waitForText(member.name);
      await capture('people-phone');
    },
  },
  {
    name: 'states',
    account: 'empty',
    seed: ({ dependencies, user }) => addTablet(dependencies, user),
    async run({ page, t, press, fill, waitForText, capture, dependencies, user }) {
      await press(t('tabs.messages'));
      await waitForText(t('messages:chats.emptyTitle'));
      await capture('chats-empty');
      await press(t('actions.more'));
      await press(t('messages:devices.title'));
      await waitForText('iPad');
      await capture('devices');
      await press(t('messages:devices.removeDevice', { name: 'iPad' }));
      await capture('devices-remove');
      await press(t('actions.cancel'));
      await press(t('actions.back'));

      const peer = await createAccount(dependencies, {
        email: `noor.${user.email}`,
        name: 'Noor Haddad',
      });
      const messages = [{ sender: peer, minutesAgo: 3_000, text: 'Encrypted for another device' }];
      await seedConversation(dependencies, { starter: user, recipient: peer, messages });
      await seedRecords(dependencies, peer, {
        blockedUsers: [{ id: user.id, createdAt: peer.createdAt }],
      });
      await press(peer.name);
      await fill(t('messages:thread.placeholder'), 'Could you send that again?');
      await page.keyboard.press('Enter');
      await waitForText(t('messages:errors.messageRefused'));
      await addTablet(dependencies, peer);
      await waitForText(t('messages:thread.keyChange'));
      await page.context().setOffline(true);
      await fill(t('messages:thread.placeholder'), 'I have a new phone.');
      await press(t('messages:thread.send'));
      await capture('thread-states');
      await press(t('actions.delete'));
      await capture('message-delete');
    },
  },
  {
    name: 'long-texts',
    account: 'free',
    async run({ t, press, fill, waitForText, capture, dependencies, user }) {
      const peer = await createAccount(dependencies, {
        email: 'maximiliane@hohenlohe.example',
        name: 'Dr. Maximiliane von Hohenlohe-Waldenburg-Schillingsfürst',
      });
      const messages = [
        {
          sender: peer,
          minutesAgo: 50,
          text: 'https://hohenlohe.example/tenders/storage-2027.pdf',
        },
        { sender: user, minutesAgo: 40, text: 'شكرًا! سأراجع ملف PDF غدًا.' },
        { sender: peer, minutesAgo: 30, text: '来週の東京の展示会でお会いできますか？' },
      ];
      await seedConversation(dependencies, { starter: user, recipient: peer, messages });
      await press(t('tabs.messages'));
      await waitForText('来週');
      await capture('chats-long');
      await press(peer.name);
      await waitForText('storage-2027');
      await fill(
        t('messages:thread.placeholder'),
        'Gladly.\nHall 3, stand 214,\nany time after two.',
      );
      await capture('thread-long');
    },
  },
  {
    name: 'blocking',
    account: 'empty',
    async run({ page, t, press, openPath, waitForText, capture, dependencies, user }) {
      const peer = await createAccount(dependencies, {
        email: `rick.${user.email}`,
        name: 'Rick Dunmore',
        company: 'Leadblast',
      });
      await seedDevice(dependencies, peer);
      await seedDevice(dependencies, user);
      await press(t('tabs.messages'));
      await openPath(`/chats/${peer.id}`);
      await waitForText(t('messages:thread.emptyMessage', peer));
      await capture('thread-empty');
      const messages = [{ sender: peer, minutesAgo: 5, text: 'Buy leads' }];
      await seedConversation(dependencies, { starter: peer, recipient: user, messages });
      await waitForText(t('messages:thread.unreadable'));
      await press(t('messages:block.action'));
      await capture('block');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('messages:block.action') })
        .click();
      await waitForText(t('messages:block.notice', peer));
      await capture('thread-blocked');
      await openPath('/blocked');
      await capture('blocked');
      await press(t('messages:block.unblock'));
      await waitForText(t('messages:block.emptyTitle'));
      await capture('blocked-empty');
      await openPath('/chats/deleted');
      await waitForText(t('messages:errors.memberNotFound'));
      await capture('thread-deleted');
    },
  },
  {
    name: 'request-states',
    account: 'empty',
    async run(controls) {
      const { page, t, press, openPath, waitForText, capture, demoUsers } = controls;
      await press(t('tabs.messages'));
      await captureRequestStates(controls, 'updates', /listMemberUpdates/, () =>
        press(t('messages:segments.updates')),
      );
      await page.context().setOffline(true);
      await press(t('actions.retry'));
      await waitForText(t('messages:updates.unavailable'));
      await capture('updates-offline');
      await page.context().setOffline(false);
      await waitForText(t('messages:updates.emptyTitle'));
      await capture('updates-empty');
      await captureRequestStates(controls, 'devices', /listDevices/, () => openPath('/devices'));
      await page.context().setOffline(true);
      await openPath('/messages/requests');
      await capture('requests-offline');
      await openPath('/people-you-know');
      await capture('people-offline');
      await openPath(`/chats/${demoUsers.free.id}/security-code`);
      await capture('fingerprint-offline');
    },
  },
];
