import { FIXED_CLOCK, seedCatalogue } from '../support/events';
import { backend, launchApp } from '../support/launchApp';

test('a free user searches Germany and Energy, sees results and has 9 searches left', async () => {
  await seedCatalogue(backend);
  const user = await backend.createUser({ region: 'FR', sector: 'finance' });
  const device = await launchApp({ user, adapters: { clock: FIXED_CLOCK } });
  await device.press('Events');
  await device.findByText('10 searches left this week');

  await device.fill('Region', 'Germany');
  await device.press('Sector');
  await device.press('Energy');
  await device.press('Search');

  const result = await device.findByRole('button', { name: 'E-world energy & water 2027' });
  expect(result).toHaveTextContent(/Feb 16–18.*Messe Essen, Essen/);
  expect(device.getByText('12 events')).toBeOnTheScreen();
  expect(device.getByText('9 searches left this week')).toBeOnTheScreen();
});
