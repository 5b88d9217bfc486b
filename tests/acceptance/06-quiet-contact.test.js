import { subDays } from 'date-fns/subDays';

import { backend, launchApp } from '../support/launchApp';
import { buildContact, buildInteraction } from '../support/records';

const currentTime = new Date('2027-02-16T12:00:00Z');
const getTimeDaysAgo = (dayCount) => subDays(currentTime, dayCount).toISOString();

test('a contact with 2 interactions, the last 100 days ago, is listed under Quiet', async () => {
  const user = await backend.createUser();
  const lastInteractionAt = getTimeDaysAgo(100);
  const quietContact = buildContact({ fullName: 'Kenji Tanaka', lastInteractionAt });
  const contactMetOnce = buildContact({ fullName: 'Sofia Novak', lastInteractionAt });
  await backend.seedRecords(user, {
    contacts: [quietContact, contactMetOnce],
    interactions: [
      buildInteraction({ contactId: quietContact.id, at: getTimeDaysAgo(150) }),
      buildInteraction({ contactId: quietContact.id, at: lastInteractionAt }),
      buildInteraction({ contactId: contactMetOnce.id, at: lastInteractionAt }),
    ],
  });
  const device = await launchApp({
    user,
    adapters: { clock: { getCurrentTime: () => currentTime } },
  });

  await device.press('Map');

  expect(await device.findByRole('radio', { name: 'Quiet 1' })).toBeChecked();
  expect(device.getByRole('button', { name: 'Write to Kenji Tanaka' })).toBeOnTheScreen();
  expect(device.getByText('Last in touch 100 days ago')).toBeOnTheScreen();
});
