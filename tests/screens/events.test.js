import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FIXED_CLOCK, seedCatalogue } from '../support/events';
import { backend, launchApp } from '../support/launchApp';
import { seedMutualContacts } from '../support/members';
import { buildContact, buildRecord } from '../support/records';

const PAST_EVENT = { id: 'smm-hamburg-2026', name: 'SMM Hamburg 2026' };
const UPCOMING_EVENT = { id: 'e-world-energy-and-water-2027', name: 'E-world energy & water 2027' };
const ATTENDED = { attendance: [{ id: PAST_EVENT.id, status: 'attended', contactIds: [] }] };
const PLANNED = { attendance: [{ id: UPCOMING_EVENT.id, status: 'planned', contactIds: [] }] };

let user;

beforeAll(() => seedCatalogue(backend));

async function openSegment(segment, records = {}) {
  user = await backend.createUser();
  await backend.seedRecords(user, records);
  const device = await launchApp({ user, adapters: { clock: FIXED_CLOCK } });
  await device.press('Events');
  await device.press(segment);
  return device;
}

describe('Find', () => {
  test('a suggestion completes the region', async () => {
    const device = await openSegment('Find');

    await device.fill('Region', 'Münc');
    await device.press('Munich, Germany');
    await device.press('Search');

    expect(await device.findByText('1 event')).toBeOnTheScreen();
  });

  test('the next page costs no search', async () => {
    const device = await openSegment('Find');
    await device.press('Sector');
    await device.press('All sectors');
    await device.press('Search');

    await device.press('Show more events');

    expect(await device.findByText('Next 40 events')).toBeOnTheScreen();
    expect(device.getByText('9 searches left this week')).toBeOnTheScreen();
  });

  test('the last results are readable offline after a restart', async () => {
    const device = await openSegment('Find');
    await device.press('Search');
    await device.findByText(UPCOMING_EVENT.name);

    device.goOffline();
    await device.restart();
    await device.press('Events');

    expect(await device.findByText(UPCOMING_EVENT.name)).toBeOnTheScreen();
  });

  test('after a failed search, the earlier results name their region', async () => {
    const device = await openSegment('Find');
    await device.press('Search');
    await device.findByText('12 events');

    await device.fill('Region', 'Atlantisburg');
    await device.press('Search');

    expect(await device.findByText('12 events · Germany')).toBeOnTheScreen();
  });

  test('a search past the allowance offers an upgrade', async () => {
    const device = await openSegment('Find', {
      usage: [{ id: 'searches', weekStart: '2027-01-04', searches: 10 }],
    });

    await device.press('Search');

    expect(await device.findByText("That's all your searches this week")).toBeOnTheScreen();
  });

  test('a bookmarked result is in My schedule until it is removed', async () => {
    const device = await openSegment('Find');
    await device.fill('Region', 'Essen');
    await device.press('Search');

    await device.press('Add to my schedule');
    await device.press('My schedule');
    await device.press(UPCOMING_EVENT.name);
    await device.press('Remove from my schedule');
    await device.press('Back');

    expect(await device.findByText('Nothing planned yet')).toBeOnTheScreen();
  });
});

test('My schedule offers a retry when the first download fails', async () => {
  const originalFetch = global.fetch;
  global.fetch = (url, options) =>
    String(url).includes(':runQuery')
      ? Promise.reject(new TypeError('Network request failed'))
      : originalFetch(url, options);
  try {
    const device = await openSegment('My schedule', PLANNED);

    expect(await device.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  } finally {
    global.fetch = originalFetch;
  }
});

describe('Event detail', () => {
  test('a contact who is marked as going is a known attendee', async () => {
    const device = await openSegment('My schedule', { ...PLANNED, contacts: [buildContact()] });
    await device.press(UPCOMING_EVENT.name);

    await device.press('Mark people');
    await device.press('Amara Okafor');
    await device.press('Done');

    expect(await device.findByText('1 person you know is going')).toBeOnTheScreen();
  });

  test("a member's own plan makes them a known attendee", async () => {
    const device = await openSegment('My schedule', PLANNED);
    const member = await backend.createUser({ name: 'Jonas Berg' });
    await seedMutualContacts(backend, user, member);
    await backend.seedRecords(member, PLANNED);

    await device.press(UPCOMING_EVENT.name);

    await device.findByRole('heading', { name: '1 person you know is going' });
    expect(device.getByText('Jonas Berg')).toBeOnTheScreen();
  });

  test("the calendar receives the venue's dates", async () => {
    const device = await openSegment('My schedule', PLANNED);
    await device.press(UPCOMING_EVENT.name);

    await device.press('Add to calendar');

    expect(device.adapters.calendar.addedEvents).toMatchObject([
      { startDate: '2027-02-16', endDate: '2027-02-18', location: 'Messe Essen, Essen' },
    ]);
  });

  test('follow-up progress counts the people met at the event', async () => {
    const contacts = ['Amara Okafor', 'Jonas Berg'].map((fullName) =>
      buildContact({ fullName, eventId: PAST_EVENT.id }),
    );
    const followUps = [buildRecord('followUps', { contactId: contacts[0].id, status: 'sent' })];
    const device = await openSegment('My schedule', { ...ATTENDED, contacts, followUps });

    await device.press(PAST_EVENT.name);

    expect(await device.findByText('1 of 2 followed up')).toBeOnTheScreen();
  });

  test('deleting a custom event keeps its contacts', async () => {
    const device = await openSegment('My schedule', {
      customEvents: [buildRecord('customEvents', { id: 'dinner', name: 'Board dinner' })],
      contacts: [buildContact({ eventId: 'dinner' })],
    });
    await device.press('Board dinner');

    await device.press('Delete event');
    await device.findByText('Nothing planned yet');
    await device.press('Connect');

    expect(await device.findByText('Amara Okafor')).toBeOnTheScreen();
  });
});

describe('Globe', () => {
  test('a city puts a custom event on the globe', async () => {
    const device = await openSegment('My schedule');

    await device.press('Add my own event');
    await device.fill('Event name', 'Board dinner');
    await device.fill('City', 'Lisboa');
    await device.press('Lisbon, Portugal');
    await device.press('Save');
    await device.press('Globe');

    expect(await device.findByLabelText('Globe with 1 event')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await backend.readRecords(user, 'customEvents')).toMatchObject([
        { city: 'Lisbon', lat: 38.72 },
      ]),
    );
  });

  test('the month filter leaves out an older event', async () => {
    const device = await openSegment('Globe', ATTENDED);
    await device.findByText(PAST_EVENT.name);

    await device.press('Month');

    expect(device.getByLabelText('Globe with 0 events')).toBeOnTheScreen();
  });

  test("a tap on a marker opens the venue's street map", async () => {
    const device = await openSegment('Globe', ATTENDED);
    const labels = [{ text: 'Messeplatz', x: 90, y: 90 }];
    device.adapters.mapAssets.mapsByName.set('generated/n535615_e99770', {
      radius: 700,
      layers: {},
      labels,
    });
    const { width } = (await device.findByLabelText('Globe with 1 event')).props.style;

    act(() =>
      fireGestureHandler(getByGestureTestId('globe-tap'), [
        { state: State.ACTIVE, x: width / 2, y: width * 0.35 },
      ]),
    );
    fireEvent(await device.findByTestId('map-area'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 600 } },
    });

    expect(
      await device.findByLabelText('Map of Hamburg Messe, Hamburg. Nearby: Messeplatz'),
    ).toBeOnTheScreen();
  });

  test('a long press leads to sharing a picture', async () => {
    const device = await openSegment('Globe', ATTENDED);
    await device.findByText(PAST_EVENT.name);

    act(() => fireGestureHandler(getByGestureTestId('globe-long-press')));
    await device.press('Share picture');

    await waitFor(() =>
      expect(device.adapters.files.sharedFiles).toMatchObject([
        { fileName: 'metwell-year-picture.png' },
      ]),
    );
  });

  test.each([
    ['Story', /My year in events 1 event 1 country 1 person met SMM Hamburg 2026/],
    ['Live link', /My year in events 1 event 1 country Metwell$/],
  ])('the preview of a %s has the text that it makes public', async (format, expected) => {
    const contacts = [buildContact({ eventId: PAST_EVENT.id })];
    const device = await openSegment('Globe', { ...ATTENDED, contacts });

    await device.press('Share my globe');
    await device.press(format);

    expect(await device.findByLabelText(expected)).toBeOnTheScreen();
  });

  test('choosing another format removes the Retry of a failed share', async () => {
    const device = await openSegment('Globe', ATTENDED);
    await device.findByText(PAST_EVENT.name);
    await device.press('Share my globe');
    device.goOffline();
    await device.press('Share picture');
    await device.findByText('Retry');

    await device.press('Live link');

    expect(device.queryByText('Retry')).toBeNull();
  });

  test('a planned event is not selected for a live link', async () => {
    const device = await openSegment('Globe', PLANNED);

    await device.press('Share my globe');
    await device.press('Live link');

    expect(await device.findByRole('checkbox', { name: UPCOMING_EVENT.name })).not.toBeChecked();
  });

  test('loaded live links stay listed when a refresh fails', async () => {
    const device = await openSegment('Globe');
    await device.press('Share my globe');
    await device.press('Live link');
    await device.press('Create live link');
    await device.findByText('Copy link');
    await device.press('Back');

    device.goOffline();
    await device.press('Share my globe');
    await device.press('Live links');

    await device.findByText(/We can't reach Metwell/);
    expect(device.getByText('Copy link')).toBeOnTheScreen();
  });
});
