import { buildNetwork } from './buildNetwork.js';

test.each([
  [{ sector: 'finance', eventId: 'fair' }, 'finance'],
  [{ sector: null, eventId: 'fair' }, 'energy'],
  [{ sector: null, eventId: null }, null],
])('the contact %j has the sector %s', (fields, expectedSector) => {
  const [contact] = buildNetwork({
    contacts: [{ id: 'contact', ...fields }],
    interactions: [],
    followUps: [],
    eventsById: { fair: { sector: 'energy' } },
    currentTime: '2027-01-01T00:00:00.000Z',
  });

  expect(contact.sector).toBe(expectedSector);
});
