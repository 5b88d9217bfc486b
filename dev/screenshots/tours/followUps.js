import { createDemoRecords } from '../../demo/createDemoRecords.js';
import { seedRecords } from '../../demo/seedRecords.js';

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
const openPath = (page, path) => page.goto(new URL(path, page.url()).href);

export const tours = [
  {
    name: 'waiting',
    account: 'empty',
    seed,
    async run({ page, t, press, waitForText, capture }) {
      await waitForText(t('followUps:banner.ready', { count: 3 }));
      await capture('banner');
      await page.getByText(t('followUps:banner.ready', { count: 3 })).click();
      await capture('editor');
      await press(t('followUps:meeting.title'));
      await capture('meeting');
      await press(t('actions.close'));
      await page.context().setOffline(true);
      await press(t('followUps:send.withService'));
      await capture('send-offline');
      await press(t('followUps:send.confirm'));
      await waitForText(t('followUps:editor.noEmail'));
      await capture('no-email');
      await press(t('followUps:editor.next'));
      await press(t('followUps:editor.next'));
      await capture('summary');
    },
  },
  {
    name: 'single',
    account: 'empty',
    seed,
    async run({ page, t, waitForText, capture, ...context }) {
      const [first, , third, followedUp] = createRecords(context).contacts;
      await waitForText(first.fullName);
      await openPath(page, `/follow-ups/${first.id}/introduction/${third.id}`);
      await waitForText(t('followUps:editor.reword'));
      await capture('introduction');
      await openPath(page, `/follow-ups/${followedUp.id}`);
      await waitForText(followedUp.emails[0]);
      await capture('sent');
    },
  },
];
