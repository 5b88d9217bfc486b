import times from 'lodash/times.js';

import { saveEvents } from '../../functions/src/services/events/catalogue.js';
import { MAX_SCANS_PER_DAY } from '../../functions/src/services/scans/countScans.js';
import { createTestServer } from '../support/functions.js';

const TODAY = '2027-02-16';
const server = createTestServer({ getCurrentTime: () => new Date(`${TODAY}T09:00:00Z`) });

const createUser = (fields) =>
  server.createUser({ createdAt: '2027-01-01T00:00:00.000Z', ...fields });
const createScans = (count, scanDay = TODAY) =>
  times(count, (index) => ({ contactId: `scan-${scanDay}-${index}`, scanDay }));

async function recordScans(user, scans) {
  const { scanDays } = await server.callFunction('recordScans', { scans }, user);
  return Object.values(scanDays);
}

describe('recordScans', () => {
  test('accepts 15 scans a day from a free user', async () => {
    expect(await recordScans(await createUser(), createScans(16))).toHaveLength(15);
  });

  test('accepts every scan from a paid user', async () => {
    expect(
      await recordScans(await createUser({ tier: 'professional' }), createScans(40)),
    ).toHaveLength(40);
  });

  test('stops a paid user before the day’s usage document is full', async () => {
    const user = await createUser({ tier: 'professional' });
    const scanIds = times(MAX_SCANS_PER_DAY - 1, (index) => String(index).padStart(200, '0'));
    await server.seedRecords(user, { usage: [{ id: TODAY, scanIds }] });

    expect(await recordScans(user, createScans(2))).toHaveLength(1);
  });

  test('applies the free limit after a paid tier has expired', async () => {
    const user = await createUser({
      tier: 'professional',
      tierExpiresAt: '2027-02-01T00:00:00.000Z',
    });

    expect(await recordScans(user, createScans(16))).toHaveLength(15);
  });

  test('counts a repeated upload once', async () => {
    const user = await createUser();
    await recordScans(user, createScans(15));

    expect(await recordScans(user, createScans(15))).toHaveLength(15);
    expect(await server.readRecords(user, 'usage')).toMatchObject([{ day: TODAY, scans: 15 }]);
  });

  test('accepts three offline days of 15 scans each', async () => {
    const scans = ['2027-02-14', '2027-02-15', TODAY].flatMap((day) => createScans(15, day));

    expect(await recordScans(await createUser(), scans)).toHaveLength(45);
  });

  test.each(['1970-01-01', '2026-12-25', '2031-06-01'])(
    'counts a scan dated %s by a wrong clock on today',
    async (scanDay) => {
      expect(await recordScans(await createUser(), createScans(1, scanDay))).toEqual([TODAY]);
    },
  );
});

test('listCurrentEvents returns the events within two weeks of today', async () => {
  const days = ['2027-02-01', '2027-02-02', '2027-03-02', '2027-03-03'];
  await saveEvents(
    server.firestore,
    days.map((day) => ({
      id: day,
      startDate: day,
      endDate: day,
      city: 'Essen',
      country: 'DE',
      timeZone: 'UTC',
    })),
  );

  const { events } = await server.callFunction('listCurrentEvents', {}, await createUser());

  expect(events.map(({ id }) => id)).toEqual(['2027-02-02', '2027-03-02']);
});
