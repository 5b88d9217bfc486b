import { failPendingExports } from '../../../functions/src/services/crm/exportQueue.js';
import { readRecords, writeRecords } from '../../../functions/src/services/records.js';
import { captureRequestStates } from '../captureRequestStates.js';

const CONTACT_COUNT = 9;

async function seedPaidAccount({ dependencies, user, demoUsers }) {
  await dependencies.firestore.doc(`users/${user.id}`).update({ tier: 'professional' });
  const contacts = await readRecords(dependencies, demoUsers.paid.id, 'contacts', (query) =>
    query.limit(CONTACT_COUNT),
  );
  const writes = contacts.map(({ id, ...fields }) => ({
    collection: 'contacts',
    id,
    fields: { ...fields, eventId: null, groupId: null },
  }));
  await writeRecords(dependencies, user.id, writes);
}

/** The fake CRM accepts everything at once, so the other results are written directly. */
async function seedMixedResults(dependencies, user) {
  const results = [
    {
      state: 'failed',
      error: 'rejected',
      errorDetail: 'Some required properties were not set: Region',
    },
    { state: 'pending' },
    { state: 'pending' },
  ];
  const crmExports = await readRecords(dependencies, user.id, 'crmExports');
  const writes = results.map((fields, index) => ({
    type: 'update',
    collection: 'crmExports',
    id: crmExports[index].id,
    fields,
  }));
  await writeRecords(dependencies, user.id, writes);
}

async function seedExpiredLink(dependencies, user) {
  await failPendingExports(dependencies, { userId: user.id, provider: 'hubspot' }, 'revoked');
  const connectedLink = { provider: 'zoho', status: 'connected', lastExportAt: null };
  return writeRecords(dependencies, user.id, [
    { type: 'update', collection: 'crmLinks', id: 'hubspot', fields: { status: 'expired' } },
    { collection: 'crmLinks', id: connectedLink.provider, fields: connectedLink },
  ]);
}

export const tours = [
  {
    name: 'export',
    account: 'empty',
    seed: seedPaidAccount,
    async run(controls) {
      const { page, t, press, waitForText, capture, dependencies, user } = controls;
      const sendLabel = t('crm:export.send', { crm: 'HubSpot' });
      await press(t('contacts:list.sections.noEvent'));
      await press(t('contacts:list.sendToCrm'));
      await capture('connect');
      const [consentPage] = await Promise.all([page.waitForEvent('popup'), press('HubSpot')]);
      await consentPage.getByRole('button', { name: 'Allow' }).click({ noWaitAfter: true });
      await waitForText(sendLabel);
      await capture('ready');
      await captureRequestStates(controls, 'send', /exportToCrm/, () => press(sendLabel));
      await press(sendLabel);
      await waitForText(t('crm:progressHints.complete'));
      await capture('complete');
      await seedMixedResults(dependencies, user);
      await waitForText(t('crm:progressHints.running'));
      await capture('progress');
      await press('Amara Okafor');
      await capture('contact-status');
      await press(t('actions.back'));
      await seedExpiredLink(dependencies, user);
      await waitForText(t('crm:links.reconnect'));
      await capture('expired');
      await press(t('actions.back'));
      await capture('retry-banner');
      await press(t('tabs.me'));
      await press(t('account:me.integrations'));
      await capture('integrations');
      await press('Zoho CRM');
      await capture('disconnect');
      await press(t('actions.close'));
      await page.context().setOffline(true);
      await waitForText(t('crm:integrations.offline'));
      await capture('integrations-offline');
    },
  },
];
