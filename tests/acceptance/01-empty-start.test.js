import { backend, launchApp } from '../support/launchApp';

test('a new account opens to an empty Connect whose prompt leads to the camera', async () => {
  const device = await launchApp({ user: await backend.createUser() });
  expect(await device.findByText('Scan your first card.')).toBeOnTheScreen();

  await device.press('Scan a card');

  expect(await device.findByRole('heading', { name: 'Scan' })).toBeOnTheScreen();
});
