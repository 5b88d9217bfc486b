import { backend, launchApp } from '../support/launchApp';
import { scanCard } from '../support/scanning';

async function saveScanOffline(user) {
  const device = await launchApp({ user });
  await device.findByText('Scan your first card.');
  device.goOffline();
  await scanCard(device);
  await device.press('Save');
  await device.press('Back');
  return device;
}

test('an offline scan is pending until the network returns, and then reaches a second device', async () => {
  const user = await backend.createUser();
  const device = await saveScanOffline(user);
  const secondDevice = await launchApp({ user });
  expect(await device.findByText('Pending')).toBeOnTheScreen();
  expect(await secondDevice.findByText('Scan your first card.')).toBeOnTheScreen();

  device.goOnline();

  await device.waitForRemoval('Pending');
  expect(await secondDevice.findByText('Amara Okafor')).toBeOnTheScreen();
});

test('a scan uploads although the app was killed between save and upload', async () => {
  const user = await backend.createUser();
  const device = await saveScanOffline(user);

  await device.restart();
  await device.findByText('Pending');
  device.goOnline();

  await device.waitForRemoval('Pending');
  expect(await backend.readRecords(user, 'contacts')).toMatchObject([{ fullName: 'Amara Okafor' }]);
});
