import { createDemoRecords } from '../../demo/createDemoRecords.js';
import { seedRecords } from '../../demo/seedRecords.js';

const createBook = (user) => createDemoRecords({ user, contactCount: 4, currentTime: new Date() });

function seedScanCount({ dependencies, user }, scanCount) {
  const scanIds = Array.from({ length: scanCount }, (value, index) => `scan-${index}`);
  return seedRecords(dependencies, user, {
    ...createBook(user),
    usage: [{ id: new Date().toISOString().slice(0, 10), scanIds }],
  });
}

async function scanCard({ page, t, press, waitForText }) {
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await press(t('scan:camera.shutter'));
  await waitForText(t('scan:review.title'));
}

export const tours = [
  {
    name: 'card',
    account: 'empty',
    seed: (context) => seedScanCount(context, 4),
    async run(controls) {
      const { page, t, press, fill, waitForText, capture } = controls;
      await press(t('tabs.scan'));
      await waitForText('Energy Week Essen');
      await capture('camera');
      await press('Energy Week Essen');
      await capture('event-picker');
      await press(t('actions.close'));
      await scanCard(controls);
      await capture('review');
      await fill(t('fields.topic'), 'battery storage for the Essen site');
      await fill(t('fields.nextStep'), 'send the pilot results');
      await press(t('fields.priority'));
      await capture('review-meeting');
      await press(t('scan:review.saveAndScanNext'));
      await scanCard(controls);
      await press(t('scan:review.saveAndScanNext'));
      await capture('duplicate');
      await press(t('scan:duplicate.merge'));
      await press(t('scan:modes.batch'));
      await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
      await press(t('scan:camera.shutter'));
      await waitForText(t('scan:batch.review', { total: 1 }));
      await page.context().setOffline(true);
      await capture('stack-offline');
      await press(t('scan:batch.review', { total: 1 }));
      await capture('stack-review');
    },
  },
  {
    name: 'limit',
    account: 'empty',
    seed: (context) => seedScanCount(context, 15),
    async run(controls) {
      const { t, press, capture, dependencies, user } = controls;
      const [contact] = createBook(user).contacts;
      await seedRecords(dependencies, user, {
        contacts: [{ ...contact, conflicts: [{ field: 'title', value: 'VP Storage' }] }],
      });
      await press(t('tabs.scan'));
      await scanCard(controls);
      await press(t('actions.save'));
      await capture('limit');
      await press(t('actions.notNow'));
      await press(t('actions.close'));
      await capture('waiting-banners');
      await press(t('sync:review'));
      await capture('waiting');
    },
  },
  {
    name: 'denied',
    account: 'empty',
    contextOptions: { permissions: [] },
    async run({ t, press, waitForText, capture }) {
      await press(t('tabs.scan'));
      await waitForText(t('scan:camera.deniedTitle'));
      await capture('camera-denied');
      await press(t('scan:camera.type'));
      await press(t('actions.save'));
      await capture('manual-entry-error');
    },
  },
];
