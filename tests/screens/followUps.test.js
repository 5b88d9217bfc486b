import { waitFor } from '@testing-library/react-native';

import { createEmailAddress, readMail } from '../support/backend';
import { backend, launchApp } from '../support/launchApp';
import { buildContact, buildInteraction, buildRecord } from '../support/records';

const TUESDAY = '2026-10-13T10:00:00.000Z';
const FRIDAY = '2026-10-16T10:00:00.000Z';
const NEXT_THURSDAY = '2026-10-22T10:00:00.000Z';

function buildDraftRecords(contactFields, createdAt = TUESDAY) {
  const contact = buildContact({ metAt: TUESDAY, ...contactFields });
  const meeting = buildInteraction({
    contactId: contact.id,
    at: TUESDAY,
    topic: 'battery storage',
  });
  const draft = { subject: 'Hello', body: 'Good to meet you today.', createdAt };
  const followUp = buildRecord('followUps', {
    ...draft,
    contactId: contact.id,
    interactionId: meeting.id,
  });
  return { contacts: [contact], interactions: [meeting], followUps: [followUp] };
}

/** Opens the waiting drafts, of which Amara's is the first. */
async function openDrafts({ emails = [createEmailAddress()], otherRecords = {} } = {}) {
  const user = await backend.createUser();
  await backend.seedRecords(user, buildDraftRecords({ emails }));
  await backend.seedRecords(user, otherRecords);
  const clock = { getCurrentTime: () => new Date(FRIDAY) };
  const device = await launchApp({ user, adapters: { clock } });
  await device.press(/follow-ups? (is|are) ready/);
  await device.findByLabelText('Email text');
  return { device, user, email: emails[0] };
}

function waitForRecord(user, collection, fields) {
  return waitFor(async () =>
    expect(await backend.readRecords(user, collection)).toContainEqual(
      expect.objectContaining(fields),
    ),
  );
}

async function sendWithService(device) {
  await device.press('Send with Metwell');
  await device.press('Send now');
}

describe('editing', () => {
  test('Tuesday\'s unedited draft does not say "today" on Friday', async () => {
    const { device } = await openDrafts();

    expect(device.getByLabelText('Email text')).toHaveDisplayValue(/on Tuesday/);
  });

  test('a changed next step is quoted and saved to the meeting', async () => {
    const { device, user } = await openDrafts();

    await device.press('Topic and next step');
    await device.fill('I said I would', 'send her the deck');
    await device.press('Save');

    expect(await device.findByDisplayValue(/I'll send you the deck/)).toBeOnTheScreen();
    await waitForRecord(user, 'interactions', { nextStep: 'send her the deck' });
  });

  test('tone and language rewrite the draft', async () => {
    const { device } = await openDrafts();

    await device.press('Formal');
    await device.findByDisplayValue(/^Dear Amara Okafor/);
    await device.press('English');
    await device.press('Deutsch');

    expect(await device.findByDisplayValue(/^Guten Tag Amara Okafor/)).toBeOnTheScreen();
  });

  test('Reword gives another wording', async () => {
    const { device } = await openDrafts();
    const firstBody = device.getByLabelText('Email text').props.value;

    await device.press('Reword');

    await waitFor(() =>
      expect(device.getByLabelText('Email text').props.value).not.toBe(firstBody),
    );
  });

  test('an edit survives a declined Reword and reopening', async () => {
    const { device, user } = await openDrafts();
    await device.fill('Email text', 'My own words');

    await device.press('Reword');
    await device.press('Keep my text');
    await device.press('Back');
    await waitForRecord(user, 'followUps', { isEdited: true });
    await device.press(/follow-up is ready/);

    expect(await device.findByDisplayValue('My own words')).toBeOnTheScreen();
  });

  test('Skip moves to the next draft, and Undo returns', async () => {
    const otherRecords = buildDraftRecords({ fullName: 'Marta Ruiz' }, '2026-10-13T09:00:00.000Z');
    const { device } = await openDrafts({ otherRecords });

    await device.press('Skip');
    await device.findByText('Follow-up 2 of 2');
    await device.press('Undo');

    expect(await device.findByText('Follow-up 1 of 2')).toBeOnTheScreen();
  });
});

describe('the mail app', () => {
  test('a sent mail is recorded as an interaction', async () => {
    const { device, user, email } = await openDrafts();

    await device.press('Open in my mail app');

    await waitForRecord(user, 'interactions', { kind: 'email' });
    expect(device.adapters.mailComposer.composedMails).toMatchObject([{ recipients: [email] }]);
  });

  test('an introduction is recorded for both of its recipients', async () => {
    const contacts = ['Marta Ruiz', 'Kenji Tanaka'].map((fullName) =>
      buildContact({ fullName, emails: [createEmailAddress()] }),
    );
    const [contactId, otherContactId] = contacts.map(({ id }) => id);
    const followUps = [
      buildRecord('followUps', { kind: 'introduction', contactId, otherContactId }),
    ];
    const { device, user } = await openDrafts({ otherRecords: { contacts, followUps } });

    await device.press('Open in my mail app');

    await waitForRecord(user, 'interactions', { kind: 'email', contactId });
    await waitForRecord(user, 'interactions', { kind: 'email', contactId: otherContactId });
  });

  test('a cancelled composer leaves the draft waiting', async () => {
    const { device } = await openDrafts();
    device.adapters.mailComposer.setOutcome('cancelled');

    await device.press('Open in my mail app');

    await device.findByText('Not sent. Your draft is still here.');
    expect(device.getByText('Follow-up 1 of 1')).toBeOnTheScreen();
  });

  test('the user is asked when the platform cannot tell the outcome', async () => {
    const { device, user } = await openDrafts();
    device.adapters.mailComposer.setOutcome('unknown');

    await device.press('Open in my mail app');
    await device.press('Yes, I sent it');

    await waitForRecord(user, 'followUps', { status: 'sent' });
  });
});

describe('the sending service', () => {
  test('a mail confirmed offline survives a restart and is sent once', async () => {
    const { device, user, email } = await openDrafts();
    device.goOffline();
    await sendWithService(device);
    await device.findByText("You're all caught up.");

    await device.restart();
    await device.findByText('1 email is waiting to be sent.');
    device.goOnline();

    await waitForRecord(user, 'followUps', { status: 'sent' });
    expect(await readMail(email)).toMatchObject([
      { text: expect.stringContaining('battery storage') },
    ]);
  });

  test.each([
    ['an unedited mail gets current dates', null, 'last week'],
    ['an edited mail is sent as confirmed', 'Good to meet you on Tuesday', 'on Tuesday'],
  ])('after days offline, %s', async (description, editedBody, expectedText) => {
    const { device, user, email } = await openDrafts();
    device.goOffline();
    if (editedBody) await device.fill('Email text', editedBody);
    await sendWithService(device);
    await device.findByText("You're all caught up.");

    device.adapters.clock.getCurrentTime = () => new Date(NEXT_THURSDAY);
    device.goOnline();

    const body = expect.stringContaining(expectedText);
    await waitForRecord(user, 'followUps', { status: 'sent', body });
    expect(await readMail(email)).toMatchObject([{ text: body }]);
  });

  test('a queued mail can be withdrawn from the contact', async () => {
    const { device } = await openDrafts();
    device.goOffline();
    await sendWithService(device);

    await device.press('Done');
    await device.press(/^Amara Okafor/);
    await device.press(/Waiting to be sent/);
    await device.press("Don't send");

    expect(await device.findByLabelText('Email text')).toBeOnTheScreen();
  });

  test('the daily limit disables sending', async () => {
    const usage = [{ id: 'mails', day: '2026-10-16', mailCount: 30 }];
    const { device } = await openDrafts({ otherRecords: { usage } });

    await device.press('Send with Metwell');

    await device.findByText(/That's all 30 of today's emails/);
    expect(device.getByRole('button', { name: 'Send now' })).toBeDisabled();
  });

  test('a mail that the server refuses returns to the drafts with its reason', async () => {
    const { device, user } = await openDrafts();
    device.goOffline();
    await sendWithService(device);

    await backend.seedRecords(user, { usage: [{ id: 'mails', day: '2999-01-01', mailCount: 30 }] });
    device.goOnline();
    await device.press("Review what's left");

    expect(await device.findByText(/That's all 30 of today's emails/)).toBeOnTheScreen();
  });
});

describe('a contact without an address', () => {
  test('Copy text copies the mail', async () => {
    const { device } = await openDrafts({ emails: [] });

    await device.press('Copy text');

    await device.findByText('Copied');
    expect(device.adapters.clipboard.copyText).toHaveBeenCalledWith(
      expect.stringMatching(/^Hi Amara/),
    );
  });

  test('a copied mail can be marked as sent', async () => {
    const { device, user } = await openDrafts({ emails: [] });
    await device.press('Copy text');

    await device.press('Mark as sent');

    await waitForRecord(user, 'interactions', { kind: 'email' });
  });

  test('Add email makes the draft sendable', async () => {
    const { device } = await openDrafts({ emails: [] });

    await device.press('Add email');
    await device.fill('Email', 'amara@nordwind.example');
    await device.press('Save');

    expect(await device.findByText('Send with Metwell')).toBeOnTheScreen();
  });
});
