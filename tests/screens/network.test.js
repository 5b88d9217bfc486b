import { act, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { backend, launchApp } from '../support/launchApp';
import { buildContact, buildInteraction, buildRecord } from '../support/records';

const currentTime = new Date('2027-02-16T12:00:00Z');
const adapters = { clock: { getCurrentTime: () => currentTime } };

const solar = buildRecord('customEvents', { name: 'Solar Europe', sector: 'energy' });
const contacts = [
  { fullName: 'Amara Okafor', company: 'Fjord Capital', sector: 'finance', eventId: solar.id },
  { fullName: 'Jonas Lindqvist', company: 'Fjord Capital', sector: 'finance' },
  {
    fullName: 'Marta Ruiz',
    company: 'Fjord Capital',
    sector: 'energy',
    metAt: '2027-01-15T12:00:00.000Z',
  },
  { fullName: 'Kenji Tanaka', company: 'Hoshi', sector: null, eventId: solar.id },
  { fullName: 'Priya Shah', company: 'Ledgerline', sector: 'technology', eventId: solar.id },
].map((fields, index) => buildContact({ id: `contact-${index}`, ...fields }));
const records = {
  contacts,
  customEvents: [solar],
  interactions: ['meeting', 'email'].map((kind) =>
    buildInteraction({ contactId: 'contact-3', kind }),
  ),
  followUps: [buildRecord('followUps', { contactId: 'contact-3', status: 'sent' })],
};

async function openSegment(segment, seededRecords = records) {
  const user = await backend.createUser();
  await backend.seedRecords(user, seededRecords);
  const device = await launchApp({ user, adapters });
  await device.press(segment);
  return device;
}

const findMap = async (device) => within(await device.findByTestId('network-map'));

describe('Map', () => {
  test('without contacts it offers a scan', async () => {
    const device = await openSegment('Map', {});
    expect(await device.findByText('Your map starts with one card.')).toBeOnTheScreen();
  });

  test('clusters by company while offline', async () => {
    const device = await openSegment('Map');
    await device.findByText('Finance · 2');
    device.goOffline();

    await device.press('Cluster by company');

    expect(await device.findByText('Fjord Capital · 3')).toBeOnTheScreen();
  });

  test('a tap on a node opens the contact', async () => {
    const device = await openSegment('Map', { contacts: [{ ...contacts[0], title: 'Partner' }] });
    const map = await findMap(device);
    let node = map.getByText('AO');
    while (!node.props.style?.[1]?.left) node = node.parent;
    const { left, top, width } = node.props.style[1];

    act(() =>
      fireGestureHandler(getByGestureTestId('network-map-tap'), [
        { x: left + width / 2, y: top + width / 2 },
      ]),
    );

    expect(await device.findByText('Partner · Fjord Capital')).toBeOnTheScreen();
  });

  test('a pinch zooms in', async () => {
    const device = await openSegment('Map');
    await findMap(device);

    act(() =>
      fireGestureHandler(getByGestureTestId('network-map-pinch'), [
        { scale: 1 },
        { scale: 1.5 },
        { scale: 3 },
      ]),
    );

    expect(await device.findByRole('button', { name: 'Show the whole map' })).toBeOnTheScreen();
  });

  test('its list opens the contacts of a cluster', async () => {
    const device = await openSegment('Map');

    await device.press('Show the map as a list');
    await device.press('Finance');

    await device.findByRole('heading', { name: 'Finance' });
    expect(await device.findByText('Jonas Lindqvist')).toBeOnTheScreen();
    expect(device.queryByText('Priya Shah')).toBeNull();
  });

  test('a bridge names what it links', async () => {
    const device = await openSegment('Map');

    await device.press('Bridges 1');

    expect(
      await device.findByText('The only link between Fjord Capital and Solar Europe'),
    ).toBeOnTheScreen();
  });

  test('an introduction opens a draft to both people', async () => {
    const device = await openSegment('Map');

    await device.press('Introduce 1');
    await device.press('Write to Kenji Tanaka and Marta Ruiz');

    expect(await device.findAllByDisplayValue(/Kenji.*Marta/s)).not.toHaveLength(0);
  });

  test('a quiet contact opens a reconnect draft', async () => {
    const device = await openSegment('Map');

    await device.press('Write to Kenji Tanaka');

    expect(await device.findAllByDisplayValue(/Kenji/)).not.toHaveLength(0);
  });

  test('a dismissal can be undone', async () => {
    const device = await openSegment('Map');
    await device.press('Dismiss Kenji Tanaka');
    await device.findByText('Quiet 0');

    await device.press('Undo');

    expect(await device.findByText('Quiet 1')).toBeOnTheScreen();
  });
});

describe('Insights', () => {
  test('shows the follow-up rate overall and by event', async () => {
    const device = await openSegment('Insights');

    expect(await device.findByRole('button', { name: 'followed up' })).toHaveTextContent(/20%/);
    expect(device.getByRole('button', { name: '33%' })).toHaveTextContent(/Solar Europe/);
  });

  test.each(['Jan 2027: 1 contact', 'Energy'])('the bar "%s" opens its contacts', async (bar) => {
    const device = await openSegment('Insights');

    await device.press(bar);

    expect(await device.findByText('Marta Ruiz')).toBeOnTheScreen();
    expect(device.queryByText('Amara Okafor')).toBeNull();
  });
});
