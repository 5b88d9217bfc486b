import { waitFor } from '@testing-library/react-native';

import { backend, launchApp } from '../support/launchApp';
import { scanCard } from '../support/scanning';

test('a scanned card becomes a contact with the selected event and a follow-up draft', async () => {
  const user = await backend.createUser();
  const device = await launchApp({ user });

  await scanCard(device);
  await device.fill('We talked about', 'battery storage');
  await device.press('Choose an event');
  await device.fill('Find or add an event', 'Energy Week');
  await device.press('Create “Energy Week”');
  await device.findByRole('button', { name: 'Energy Week' });
  await device.press('Save');

  expect(await device.findAllByText(/at Energy Week/)).not.toHaveLength(0);
  expect(device.getByText('Follow-up drafted')).toBeOnTheScreen();
  await waitFor(async () => {
    expect(await backend.readRecords(user, 'contacts')).toMatchObject([
      {
        fullName: 'Amara Okafor',
        title: 'Head of Grid Storage',
        phones: ['+493023125142'],
        source: 'scan',
      },
    ]);
  });
  const [draft] = await backend.readRecords(user, 'followUps');
  expect(draft.body).toMatch(/Amara[^]*Energy Week/);
  expect(draft.body).toContain('battery storage');
});
