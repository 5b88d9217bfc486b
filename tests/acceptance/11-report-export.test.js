import { backend, launchApp } from '../support/launchApp';
import { buildContact, buildRecord } from '../support/records';
import { requireOutsideJest } from '../support/requireOutsideJest';

const { readReportText } = requireOutsideJest('tests/support/readReportFile.js');

test("a PDF report for one event opens in the preview with that event's contacts", async () => {
  const user = await backend.createUser({ tier: 'professional' });
  const essen = buildRecord('customEvents', { name: 'Energy Week Essen' });
  const lisbon = buildRecord('customEvents', { name: 'Lisbon Tech Summit' });
  await backend.seedRecords(user, {
    customEvents: [essen, lisbon],
    contacts: [
      buildContact({ fullName: 'Amara Okafor', eventId: essen.id }),
      buildContact({ fullName: 'Jonas Lindqvist', eventId: essen.id }),
      buildContact({ fullName: 'Priya Shah', eventId: lisbon.id }),
    ],
  });
  const device = await launchApp({ user });

  await device.press('Insights');
  await device.press('Executive report');
  await device.press('Report on');
  await device.press('Energy Week Essen');
  await device.press('PDF');
  await device.press('Create report');

  expect(await device.findByText('Amara Okafor')).toBeOnTheScreen();
  expect(device.getByRole('heading', { name: 'Preview' })).toBeOnTheScreen();
  expect(device.getByText('Jonas Lindqvist')).toBeOnTheScreen();
  expect(device.queryByText('Priya Shah')).toBeNull();

  await device.press('Share');

  const [file] = device.adapters.reportFiles.sharedFiles;
  const text = await readReportText(file.base64, 'pdf');
  expect(text).toContain('Amara Okafor');
  expect(text).not.toContain('Priya Shah');
});
