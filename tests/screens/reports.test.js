import { fireEvent } from '@testing-library/react-native';

import { backend, launchApp } from '../support/launchApp';
import { buildContact } from '../support/records';

const EARLIER_REPORT = {
  id: 'earlier',
  title: 'Autumn review',
  scope: { kind: 'all' },
  format: 'pdf',
  contactCount: 1,
  createdAt: '2026-11-01T10:00:00.000Z',
};

async function launchWithContact({
  tier = 'professional',
  reports = [],
  company = 'Nordwind',
} = {}) {
  const user = await backend.createUser({ tier });
  await backend.seedRecords(user, {
    contacts: [buildContact({ company, notes: 'Prefers calls' })],
    reports,
  });
  const device = await launchApp({ user });
  await device.findByText('Amara Okafor');
  return device;
}

async function openReports(device) {
  await device.press('Insights');
  await device.press('Executive report');
  return device;
}

test('a free user gets the upgrade sheet', async () => {
  const device = await openReports(await launchWithContact({ tier: 'free' }));
  expect(await device.findByText('Create executive reports')).toBeOnTheScreen();
});

test('a report requested offline can be retried, and includes a contact that was pending', async () => {
  const device = await launchWithContact();
  device.goOffline();
  await device.press('Amara Okafor');
  await device.press('Edit');
  await device.fill('Name', 'Amara Okafor-Berg');
  await device.press('Save');
  await device.findByText('Amara Okafor-Berg');
  await device.press('Back');
  await openReports(device);
  await device.press('Create report');
  await device.findByText(/We can't reach Metwell/);

  device.goOnline();
  await device.press('Retry');

  expect(await device.findByText('Follow up with Amara Okafor-Berg')).toBeOnTheScreen();
});

test('private notes appear when switched on', async () => {
  const device = await openReports(await launchWithContact());

  fireEvent(await device.findByLabelText('Include private notes'), 'valueChange', true);
  await device.press('Create report');

  expect(await device.findByText('Notes: Prefers calls')).toBeOnTheScreen();
});

test('the preview of a PDF warns of letters that it has no font for', async () => {
  const device = await openReports(await launchWithContact({ company: 'ᏣᎳᎩ Trading' }));

  await device.press('Create report');

  expect(await device.findByText(/can't show some letters, as in “ᏣᎳᎩ”/)).toBeOnTheScreen();
});

test('an earlier report opens and prints offline', async () => {
  const device = await openReports(await launchWithContact());
  await device.press('Print-ready');
  await device.press('Create report');
  await device.findByText('Summary');
  await device.press('Back');
  await device.findByText('Earlier reports');
  device.goOffline();

  await device.press('Business network');
  await device.press('Print');

  expect(device.adapters.reportFiles.printedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
});

test('a report from another device can be created again', async () => {
  const device = await openReports(await launchWithContact({ reports: [EARLIER_REPORT] }));

  await device.press('Autumn review');
  await device.press('Create it again');

  expect(await device.findByText('Summary')).toBeOnTheScreen();
});

test('a former subscriber can delete an earlier report', async () => {
  const device = await openReports(
    await launchWithContact({ tier: 'free', reports: [EARLIER_REPORT] }),
  );

  await device.press('Delete Autumn review');
  await device.press('Delete');

  await device.findByRole('button', { name: 'Create report' });
  await device.waitForRemoval('Autumn review');
  expect(device.queryByText('Earlier reports')).toBeNull();
});
