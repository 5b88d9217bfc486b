import { setTimeout } from 'node:timers/promises';

import { createDemoRecords } from '../../demo/createDemoRecords.js';
import { seedRecords } from '../../demo/seedRecords.js';
import { drawCameraImage } from '../drawCameraImage.js';

const CARD_NAME = 'Ingrid Solberg';
const BATCH_CARD_TEXTS = [
  ['Sol Andino', '', 'Mateo Ibarra', 'Sales Director', '', 'mateo.ibarra@solandino.example'],
  ['Harbour Point', '', 'Priya Shah', 'Founder', '+49 30 23125 177', ''],
];
const POLL_INTERVAL_MS = 200;
const UPLOAD_TIMEOUT_MS = 40_000;

const createBook = (user) => createDemoRecords({ user, contactCount: 4, currentTime: new Date() });

function createUsage(scanCount) {
  const scanIds = Array.from({ length: scanCount }, (value, index) => `scan-${index}`);
  return [{ id: new Date().toISOString().slice(0, 10), scanIds }];
}

async function pressShutter({ page, t, press }) {
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await press(t('scan:camera.shutter'));
}

async function choosePhoto({ page, t, press }, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(t('scan:camera.photos'));
  await (await chooser).setFiles({ name: 'card.jpg', mimeType: 'image/jpeg', buffer });
}

async function scanCard(controls) {
  await pressShutter(controls);
  await controls.waitForText(controls.t('scan:review.title'));
}

async function captureCamera({ t, press, waitForText, capture }) {
  await press(t('tabs.scan'));
  await waitForText('Energy Week Essen');
  await press('Energy Week Essen');
  await capture('event-picker');
  await press(t('actions.close'));
  await press(t('scan:scripts.title'));
  await capture('scripts');
  await press(t('scan:scripts.latin'));
  await capture('camera');
}

async function captureReview(controls) {
  const { t, press, fill, capture } = controls;
  await scanCard(controls);
  await capture('review');
  await press('Power for every hour');
  await capture('unused-line');
  await press(t('actions.close'));
  await press(t('scan:back.title'));
  await capture('back');
  await press(t('actions.close'));
  await fill(t('fields.topic'), 'battery storage for the Essen site');
  await fill(t('fields.nextStep'), 'send the pilot results');
  await press(t('fields.priority'));
  await capture('review-meeting');
  await press(t('scan:review.saveAndScanNext'));
}

async function captureBatch(controls) {
  const { page, t, press, waitForText, capture } = controls;
  await press(t('scan:modes.batch'));
  await pressShutter(controls);
  await waitForText(t('scan:batch.review', { total: 1 }));
  for (const [index, texts] of BATCH_CARD_TEXTS.entries()) {
    await choosePhoto(controls, drawCameraImage(texts));
    await waitForText(t('scan:batch.review', { total: index + 2 }));
  }
  await page.context().setOffline(true);
  await capture('batch-offline');
  await page.context().setOffline(false);
  await press(t('scan:review.addNote'));
  await capture('batch-note');
  await press(t('actions.close'));
  await press(t('scan:batch.review', { total: 3 }));
  await capture('batch-review');
  await press(t('scan:batch.statuses.lowConfidence'));
  await capture('review-check');
  await press(t('actions.save'));
  await press(t('actions.notNow'));
  await press(t('scan:batch.saveConfident', { count: 1 }));
  await press(t('actions.notNow'));
  await press(CARD_NAME);
  await press(t('actions.save'));
  await capture('duplicate');
}

async function waitForUpload({ firestore }, user) {
  const query = firestore
    .collection(`users/${user.id}/contacts`)
    .where('fullName', '==', CARD_NAME);
  const signal = AbortSignal.timeout(UPLOAD_TIMEOUT_MS);
  while ((await query.get()).empty) await setTimeout(POLL_INTERVAL_MS, null, { signal });
}

async function seedLimitAndConflict({ page, t, dependencies, user }) {
  await waitForUpload(dependencies, user);
  const [contact] = createBook(user).contacts;
  await seedRecords(dependencies, user, {
    usage: createUsage(15),
    contacts: [{ ...contact, conflicts: [{ field: 'title', value: 'VP Storage' }] }],
  });
  await page.getByText(t('scan:allowance', { remaining: 0, limit: 15 }), { exact: true }).waitFor();
}

async function captureLimit({ page, t, press, waitForText, capture }) {
  await press(t('scan:duplicate.keepBoth'));
  await waitForText(t('actions.notNow'));
  await capture('limit');
  await press(t('actions.notNow'));
  await capture('batch-empty');
  await press(t('scan:batch.openContacts'));
  await capture('sync-banners');
  await press(t('sync:review'));
  await capture('sync-issues');
  await page.getByText('VP Storage').evaluate((element) => element.scrollIntoView());
  await capture('sync-conflict');
  await press(t('actions.back'));
}

async function captureCardText({ t, press, fill, capture }) {
  await fill(t('contacts:list.search'), CARD_NAME);
  await press(CARD_NAME);
  await press(t('actions.more'));
  await press(t('contacts:detail.cardText'));
  await capture('card-text');
}

export const tours = [
  {
    name: 'card',
    account: 'empty',
    seed: ({ dependencies, user }) =>
      seedRecords(dependencies, user, { ...createBook(user), usage: createUsage(4) }),
    async run(controls) {
      await captureCamera(controls);
      await captureReview(controls);
      await seedLimitAndConflict(controls);
      await captureBatch(controls);
      await captureLimit(controls);
      await captureCardText(controls);
    },
  },
  {
    name: 'denied',
    account: 'empty',
    contextOptions: { permissions: [] },
    async run({ page, t, press, waitForText, openPath, capture }) {
      await waitForText(t('contacts:list.emptyTitle'));
      await openPath('/waiting');
      await capture('sync-empty');
      await press(t('actions.done'));
      await press(t('tabs.scan'));
      await waitForText(t('scan:camera.deniedTitle'));
      await capture('camera-denied');
      await choosePhoto({ page, t, press }, drawCameraImage([]));
      await waitForText(t('scan:camera.unreadable'));
      await capture('unreadable');
      await press(t('scan:camera.type'));
      await press(t('actions.save'));
      await capture('manual-entry-error');
    },
  },
];
