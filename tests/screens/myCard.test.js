import { act, fireEvent, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { backend, launchApp } from '../support/launchApp';
import { buildMemberContact } from '../support/members';
import { buildContact } from '../support/records';
import { requireOutsideJest } from '../support/requireOutsideJest';

const { getOrCreateCardUrl, replaceCardUrl } = requireOutsideJest(
  'functions/src/services/card/cardLinks.js',
);

const CARD = { email: 'lena@voltaro.example', phone: '+492015550142', publishedFields: ['email'] };

async function openMyCard({ card = CARD, records = {} } = {}) {
  const user = await backend.createUser({ card });
  await backend.seedRecords(user, records);
  const device = await launchApp({ user });
  await device.press('Me');
  return { user, device };
}

const readCardUrl = (user) => getOrCreateCardUrl(backend.dependencies, user.id);
const getCodeValue = (device) => device.UNSAFE_getByType(QRCode).props.value;

async function waitForPublicCard(user, expectedFields) {
  const url = `${await readCardUrl(user)}/card.json`;
  await waitFor(async () => expect(await (await fetch(url)).json()).toMatchObject(expectedFields));
}

function waitForRecords(user, collection, expectedRecords) {
  return waitFor(async () =>
    expect(await backend.readRecords(user, collection)).toMatchObject(expectedRecords),
  );
}

describe('sharing', () => {
  test('the first share asks what to publish, then copies the link', async () => {
    const { user, device } = await openMyCard({ card: { ...CARD, publishedFields: null } });

    await device.press('Copy link');
    fireEvent(await device.findByLabelText('Phone'), 'valueChange', false);
    await device.press('Publish my card');

    await device.findByText('Link copied');
    expect(device.adapters.clipboard.copyText).toHaveBeenCalledWith(await readCardUrl(user));
    await waitForPublicCard(user, { email: CARD.email, phone: '' });
  });

  test('the code holds the link', async () => {
    const { user, device } = await openMyCard();

    await device.findByLabelText('QR code with the link to my card');

    expect(getCodeValue(device)).toBe(await readCardUrl(user));
  });

  test('offline, the code holds a vCard of the published fields', async () => {
    const { device } = await openMyCard();

    device.goOffline();

    await device.findByLabelText('QR code with my contact details');
    expect(getCodeValue(device)).toMatch(/FN:Lena Fischer.*lena@voltaro\.example/s);
    expect(getCodeValue(device)).not.toContain(CARD.phone);
  });

  test('Wallet opens the Apple pass on an iPhone', async () => {
    const { user, device } = await openMyCard();

    await device.press('Wallet');

    const expectedUrl = `${await readCardUrl(user)}/card.pkpass`;
    await waitFor(() => expect(device.adapters.browser.openedUrls).toEqual([expectedUrl]));
  });
});

describe('the editor', () => {
  test('previews the text as it is typed', async () => {
    const { device } = await openMyCard();
    await device.press('Edit my card');

    await device.fill('Title', 'Founder');

    expect(await device.findByText('Founder · Voltaro')).toBeOnTheScreen();
  });

  test('uploads an offline edit after a restart', async () => {
    const { user, device } = await openMyCard();
    device.goOffline();
    await device.press('Edit my card');
    await device.fill('Company', 'Solvia');
    await device.press('Teal');
    await device.press('Save');
    await device.findByText('Your card is saved.');

    await device.restart();
    device.goOnline();

    await waitForPublicCard(user, { company: 'Solvia', color: 'teal' });
  });

  test("keeps another device's changes to other fields", async () => {
    const { user, device } = await openMyCard();
    device.goOffline();
    await device.press('Edit my card');
    await device.press('Teal');
    await device.press('Save');
    await device.findByText('Your card is saved.');
    await backend.firestore
      .doc(`users/${user.id}`)
      .update({ title: 'Founder', 'card.publishedFields': [] });

    device.goOnline();

    await waitForPublicCard(user, { color: 'teal', title: 'Founder', email: '' });
  });

  test("keeps another device's change to the public profile", async () => {
    const { user, device } = await openMyCard();
    const profile = backend.firestore.doc(`profiles/${user.id}`);
    await profile.update({ company: 'Nordwind' });
    await device.press('Edit my card');
    await device.fill('Title', 'Founder');

    await device.press('Save');

    await waitForPublicCard(user, { title: 'Founder' });
    expect((await profile.get()).data()).toMatchObject({ title: 'Founder', company: 'Nordwind' });
  });

  test('refuses a link that is not a web address', async () => {
    const { device } = await openMyCard();
    await device.press('Edit my card');

    await device.fill('Link', 'my page');
    await device.press('Save');

    expect(await device.findByText(/^Enter a web address/)).toBeOnTheScreen();
  });
});

describe('the watch', () => {
  test.each([
    ['notPaired', 'No watch is paired'],
    ['failed', "Your card didn't reach the watch"],
  ])('reports the status %s and receives the card on Retry', async (status, expectedTitle) => {
    const { user, device } = await openMyCard();
    const { watchConnectivity } = device.adapters;
    watchConnectivity.status = status;
    await device.press('Send to watch');
    await device.findByText(expectedTitle);

    watchConnectivity.status = 'sent';
    await device.press('Retry');

    await device.findByText(/^Sent\./);
    expect(watchConnectivity.card).toEqual({ name: user.name, url: await readCardUrl(user) });
  });

  test('receives the new link when the old one is revoked', async () => {
    const { user, device } = await openMyCard();
    await device.press('Send to watch');
    await device.findByText(/^Sent\./);
    const oldUrl = await readCardUrl(user);

    await device.press('My public page');
    await device.press('Revoke and get a new link');
    await device.press('Revoke link');

    await device.findByText(/^The old link is revoked/);
    const newUrl = await readCardUrl(user);
    expect(newUrl).not.toBe(oldUrl);
    await waitFor(() => expect(device.adapters.watchConnectivity.card.url).toBe(newUrl));
  });
});

describe('a reply from the public page', () => {
  const reply = {
    id: 'reply-1',
    fullName: 'Amara Okafor',
    title: '',
    company: 'Nordwind',
    email: 'amara@nordwind.example',
    phone: '0201 5550177',
    note: 'Hall 3',
    createdAt: '2026-10-14T10:00:00.000Z',
  };

  test('becomes a contact when accepted', async () => {
    const { user, device } = await openMyCard({ records: { cardReplies: [reply] } });

    await device.press('Review');
    await device.press('Add to contacts');

    await device.findByText('No cards waiting');
    await waitForRecords(user, 'contacts', [
      { fullName: reply.fullName, phones: ['+492015550177'], notes: 'Hall 3' },
    ]);
    await waitForRecords(user, 'cardReplies', []);
  });

  test('can be merged into the contact with its address', async () => {
    const contact = buildContact({ emails: [reply.email] });
    const { user, device } = await openMyCard({
      records: { cardReplies: [reply], contacts: [contact] },
    });

    await device.press('Review');
    await device.press('Merge with Amara Okafor');

    await device.findByText('No cards waiting');
    await waitForRecords(user, 'contacts', [{ id: contact.id, company: 'Nordwind' }]);
  });
});

describe('a member’s code', () => {
  async function scanMemberCode({ isOffline = false, contacts = [] } = {}) {
    const member = await backend.createUser({ name: 'Marta Ruiz', card: { publishedFields: [] } });
    const url = await readCardUrl(member);
    const user = await backend.createUser();
    await backend.seedRecords(user, { contacts });
    const device = await launchApp({ user });
    for (const { fullName } of contacts) await device.findByText(fullName);
    if (isOffline) device.goOffline();
    await device.press('Scan');
    await waitFor(() => expect(device.adapters.camera.previewProps?.onCode).toBeDefined());
    await act(async () => device.adapters.camera.showCode(url));
    return { member, user, device };
  }

  test('adds a contact that is linked to the member, with the meeting', async () => {
    const { member, user, device } = await scanMemberCode();
    await device.findByText('Marta Ruiz');

    await device.fill('We talked about', 'heat pumps');
    await device.press('Add to contacts');

    await waitForRecords(user, 'contacts', [{ fullName: 'Marta Ruiz', memberUserId: member.id }]);
    await waitForRecords(user, 'interactions', [{ topic: 'heat pumps' }]);
  });

  test('does not take over a similar contact that is linked to another member', async () => {
    const otherMember = await backend.createUser({ name: 'Marta Ruiz' });
    const { member, user, device } = await scanMemberCode({
      contacts: [buildMemberContact(otherMember)],
    });

    await device.press('Add to contacts');

    await waitFor(async () => {
      const contacts = await backend.readRecords(user, 'contacts');
      expect(contacts.map(({ memberUserId }) => memberUserId).sort()).toEqual(
        [member.id, otherMember.id].sort(),
      );
    });
  });

  test('that was scanned offline adds the contact once online', async () => {
    const { member, user, device } = await scanMemberCode({ isOffline: true });
    await device.press('Add to contacts');
    await device.findByText(/^Saved\./);

    device.goOnline();

    await waitForRecords(user, 'contacts', [{ fullName: 'Marta Ruiz', memberUserId: member.id }]);
  });

  test('that was revoked before the device came online is listed as unavailable', async () => {
    const { member, device } = await scanMemberCode({ isOffline: true });
    await device.press('Add to contacts');
    await device.findByText(/^Saved\./);
    await replaceCardUrl(backend.dependencies, member.id);

    await device.restart();
    device.goOnline();
    await device.press('Me');
    await device.press('Review');

    expect(await device.findByText('Link no longer available')).toBeOnTheScreen();
  });
});
