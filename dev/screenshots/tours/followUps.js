import { getCalendarDate } from '@metwell/core/events/calendarDates';
import { TIER_LIMITS } from '@metwell/core/tiers';

import { createDemoRecords } from '../../demo/createDemoRecords.js';
import { seedRecords } from '../../demo/seedRecords.js';
import { holdRequests, QUERY_URL, SERVER_ERROR_RESPONSE } from '../captureRequestStates.js';

function createRecords({ dependencies, user }) {
  const records = createDemoRecords({
    user,
    contactCount: 4,
    currentTime: dependencies.getCurrentTime(),
  });
  records.contacts[1].emails = [];
  return records;
}

const seed = (context) => seedRecords(context.dependencies, context.user, createRecords(context));

async function captureSingleMails({ page, t, waitForText, openPath, capture, ...context }) {
  const [first, , third, followedUp] = createRecords(context).contacts;
  await openPath(`/follow-ups/${first.id}/introduction/${third.id}`);
  await waitForText(t('followUps:editor.reword'));
  await capture('introduction');
  await openPath(`/follow-ups/${followedUp.id}`);
  await waitForText(followedUp.emails[0]);
  await capture('sent');
  await openPath(`/follow-ups/${first.id}`);
  await waitForText(t('followUps:status.queuedOffline'));
  await capture('queued');
  await page.route(/sendFollowUp/, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  await page.context().setOffline(false);
  await waitForText(t('errors.unexpected'));
  await capture('send-error');
}

async function captureSendingDialogs({ page, t, press, waitForText, capture, dependencies, user }) {
  const limit = TIER_LIMITS.free.emailsPerDay;
  const day = getCalendarDate(dependencies.getCurrentTime(), user.timeZone);
  await seedRecords(dependencies, user, { usage: [{ id: 'mails', day, mailCount: limit }] });
  await press(t('followUps:send.withService'));
  await waitForText(t('followUps:errors.mailLimitReached', { limit }));
  await capture('mail-limit');
  await press(t('actions.close'));
  // Keeps the `mailto:` link from starting the system's mail client.
  await page.evaluate('window.open = () => null');
  await press(t('followUps:send.openMailApp'));
  await waitForText(t('followUps:send.didSendTitle'));
  await capture('sent-confirmation');
  await press(t('followUps:send.didNotSend'));
}

async function captureEditingDialogs({ page, t, press, capture }) {
  await press('English');
  await capture('language');
  await press(t('actions.close'));
  await press(t('followUps:meeting.title'));
  await capture('meeting');
  await press(t('actions.close'));
  await page.getByRole('textbox', { name: t('followUps:editor.subject') }).fill('');
  await capture('editor-invalid');
  await press(t('followUps:editor.reword'));
  await capture('replace-edits');
  await press(t('followUps:replaceEdits.confirm'));
}

export const tours = [
  {
    name: 'waiting',
    account: 'empty',
    seed,
    async run(controls) {
      const { page, t, press, waitForText, openPath, capture } = controls;
      await press(t('followUps:banner.ready', { count: 3 }));
      await capture('editor');
      await captureEditingDialogs(controls);
      await page.context().setOffline(true);
      await press(t('followUps:send.withService'));
      await capture('send-offline');
      await press(t('followUps:send.confirm'));
      await waitForText(t('followUps:editor.noEmail'));
      await capture('no-email');
      await press(t('followUps:send.copyText'));
      await capture('copied');
      await press(t('followUps:send.addEmail'));
      await capture('add-email');
      await press(t('actions.close'));
      await press(t('followUps:editor.skip'));
      await waitForText(t('followUps:titles.position', { position: 3, total: 3 }));
      await press(t('followUps:editor.next'));
      await capture('summary');
      await press(t('followUps:summary.restart'));
      await press(t('followUps:editor.skip'));
      await waitForText(t('followUps:summary.emptyTitle'));
      await capture('empty');
      await captureSingleMails(controls);
      await captureSendingDialogs(controls);
      await openPath('/follow-ups/deleted');
      await capture('missing-contact');
    },
  },
  {
    name: 'loading',
    account: 'paid',
    preparePage: (page) => holdRequests(page, QUERY_URL),
    async run({ t, waitForText, openPath, capture }) {
      await waitForText(t('contacts:segments.people'));
      await openPath('/follow-ups');
      await capture('loading');
    },
  },
];
