import { backend, launchApp } from '../support/launchApp';
import { scanCard, seedCountedScans } from '../support/scanning';

test('the 16th scan of a free user shows the upgrade sheet, creates no contact and keeps the text', async () => {
  const user = await backend.createUser();
  const device = await launchApp({ user, adapters: { clock: await seedCountedScans(user, 15) } });
  await device.findByText('Scan your first card.');

  await scanCard(device);
  await device.press('Save');

  expect(await device.findByText("That's 15 scans today")).toBeOnTheScreen();
  await device.restart();
  expect(await device.findByText('Scan your first card.')).toBeOnTheScreen();
  await device.press('Review');
  expect(await device.findByText('Amara Okafor')).toBeOnTheScreen();
  expect(await backend.readRecords(user, 'contacts')).toHaveLength(0);
});
