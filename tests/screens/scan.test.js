import { act, waitFor } from '@testing-library/react-native';

import { createFakeCamera } from '../../dev/fakes/createFakeCamera';
import { createFakeTextRecognizer } from '../../dev/fakes/createFakeTextRecognizer';
import { backend, launchApp } from '../support/launchApp';
import { buildContact } from '../support/records';
import { AMARA_CARD, captureCard, scanCard, seedCurrentEvent } from '../support/scanning';

const JONAS_CARD = [
  'Jonas Lindqvist',
  'Managing Director',
  'Fjord Capital AB',
  'jonas.lindqvist@fjordcapital.example',
];

let user;

beforeEach(async () => {
  user = await backend.createUser();
});

const waitForRecords = (collection, expected) =>
  waitFor(async () => expect(await backend.readRecords(user, collection)).toMatchObject(expected));

async function openScan(adapters) {
  const device = await launchApp({ user, adapters });
  await device.press('Scan');
  return device;
}

test('the recognizer is loaded before Scan opens', async () => {
  const textRecognizer = { ...createFakeTextRecognizer(), loadEngines: jest.fn() };

  await launchApp({ user, adapters: { textRecognizer } });

  await waitFor(() => expect(textRecognizer.loadEngines).toHaveBeenCalledWith('latin'));
});

describe('the camera', () => {
  test('deletes the image and turns off once a card is read', async () => {
    const device = await launchApp({ user });

    await scanCard(device);

    expect(device.adapters.camera).toMatchObject({ imageUris: new Set(), previewProps: null });
  });

  test('deletes the image and offers a retake when recognition fails', async () => {
    const device = await openScan();
    device.adapters.textRecognizer.queueFailure();

    await device.press('Take the photo');

    expect(await device.findByText(/Retake it in better light, or type it in/)).toBeOnTheScreen();
    expect(device.adapters.camera.imageUris.size).toBe(0);
  });

  test('explains a code that holds no contact details', async () => {
    const device = await openScan();
    device.adapters.textRecognizer.queueCodes(['A7F3-99120']);

    await device.press('Take the photo');

    expect(await device.findByText(/That code holds no contact details/)).toBeOnTheScreen();
  });

  test('links to Settings when it is denied', async () => {
    const device = await openScan({ camera: createFakeCamera({ permission: 'blocked' }) });

    await device.press('Open Settings');

    expect(device.adapters.browser.settingsOpenCount).toBe(1);
  });

  test('offers manual entry when it is denied', async () => {
    const device = await openScan({ camera: createFakeCamera({ permission: 'blocked' }) });

    await device.press('Type it in');
    await device.fill('Name', 'Marta Ruiz');
    await device.press('Save');

    await waitForRecords('contacts', [{ fullName: 'Marta Ruiz', source: 'manual' }]);
  });

  test('opens the form by itself for a contact code', async () => {
    const device = await openScan();
    device.adapters.textRecognizer.queueLines([]);
    await device.findByLabelText('Turn the light on');

    await act(() =>
      device.adapters.camera.showCode('MECARD:N:Ruiz,Marta;EMAIL:marta@solvia.example;;'),
    );

    expect(await device.findByLabelText('Name')).toHaveDisplayValue('Marta Ruiz');
  });

  test('asks for the Latin side for a script that the recognizer lacks', async () => {
    const device = await openScan();

    await device.press('Writing on the card');
    await device.press('Arabic');

    expect(await device.findByText('Scan the Latin side or type it')).toBeOnTheScreen();
  });
});

describe('the review form', () => {
  test.each([
    ['Name', ' ', "This can't be empty."],
    ['Email', 'amara@nordwind', "That doesn't look like an email address."],
  ])('refuses %s "%s"', async (label, text, expectedMessage) => {
    const device = await launchApp({ user });
    await scanCard(device);

    await device.fill(label, text);
    await device.press('Save');

    expect(await device.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('creates the suggested group with one press', async () => {
    const device = await launchApp({ user });
    await scanCard(device, JONAS_CARD);

    await device.press('Add to Investors');
    await device.press('Save');

    await waitForRecords('groups', [{ id: 'role-investors', name: 'Investors' }]);
    await waitForRecords('contacts', [{ groupId: 'role-investors' }]);
  });

  test('moves an unused line into a field', async () => {
    const device = await launchApp({ user });
    await scanCard(device, [...AMARA_CARD, 'Power for every hour']);

    await device.press('Power for every hour');
    await device.press('Private note');

    expect(await device.findByLabelText('Private note')).toHaveDisplayValue('Power for every hour');
  });

  test('adds the back of the card without overwriting an edit', async () => {
    const device = await launchApp({ user });
    await scanCard(device, JONAS_CARD);
    await device.fill('Title', 'Chair');

    await device.press('Back of the card');
    await captureCard(device, ['Tel. +49 30 23125 100']);

    expect(await device.findByDisplayValue('+49 30 23125100')).toBeOnTheScreen();
    expect(device.getByLabelText('Title')).toHaveDisplayValue('Chair');
  });

  test('ignores a back that is recognized after its camera was closed', async () => {
    const device = await launchApp({ user });
    await scanCard(device, JONAS_CARD);
    let finishRecognition;
    device.adapters.textRecognizer.recognize = () =>
      new Promise((resolve) => (finishRecognition = resolve));
    await device.press('Back of the card');
    await device.press('Take the photo');
    await waitFor(() => expect(finishRecognition).toBeDefined());
    await device.press('Close');
    await device.press('Save');
    await device.findByText('History');

    await act(async () => finishRecognition({ lines: [], codes: ['tel:+493023125100'] }));

    expect(device.queryByText('Check the details')).toBeNull();
  });

  test('defaults to the current event and marks it attended', async () => {
    await seedCurrentEvent(user, 'Energy Week');
    const device = await openScan();
    await device.findByText('Energy Week');

    await captureCard(device);
    await device.press('Save and scan next');

    await waitForRecords('attendance', [{ status: 'attended' }]);
  });

  test('keeps the chosen event for the next scan', async () => {
    const device = await launchApp({ user });
    await scanCard(device);
    await device.press('Choose an event');
    await device.fill('Find or add an event', 'Rooftop mixer');
    await device.press('Create “Rooftop mixer”');
    await device.findByText('Rooftop mixer');

    await device.press('Save and scan next');
    await captureCard(device, JONAS_CARD);

    await device.findByDisplayValue('Jonas Lindqvist');
    expect(device.getByText('Rooftop mixer')).toBeOnTheScreen();
  });

  test('stays filled when storage is full', async () => {
    const device = await launchApp({ user });
    await scanCard(device);
    device.adapters.storage.isFull = true;

    await device.press('Save');

    expect(await device.findByText(/Free up some space/)).toBeOnTheScreen();
    expect(device.getByLabelText('Name')).toHaveDisplayValue('Amara Okafor');
  });

  test('asks before a scan is discarded', async () => {
    const device = await launchApp({ user });
    await scanCard(device);

    await device.press('Close');

    expect(await device.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a duplicate', () => {
  let device;

  beforeEach(async () => {
    await backend.seedRecords(user, {
      contacts: [buildContact({ title: 'Engineer', emails: ['amara.okafor@nordwind.example'] })],
    });
    device = await launchApp({ user });
    await device.findByText('Amara Okafor');
    await scanCard(device);
    await device.press('Save');
  });

  test('merges without losing a value, and records the meeting', async () => {
    await device.press('Merge');

    await waitForRecords('contacts', [{ title: 'Head of Grid Storage', notes: 'Engineer' }]);
    await waitForRecords('interactions', [{ kind: 'meeting' }]);
  });

  test('can be kept as a second contact', async () => {
    await device.press('Keep both');

    await waitForRecords('contacts', [{ fullName: 'Amara Okafor' }, { fullName: 'Amara Okafor' }]);
  });
});

test('a second scan of the same meeting adds to its draft', async () => {
  const device = await launchApp({ user });
  await scanCard(device);
  await device.fill('We talked about', 'battery storage');
  await device.press('Save and scan next');
  await captureCard(device, AMARA_CARD);
  await device.fill('I said I would', 'send the pilot results');

  await device.press('Save');
  await device.press('Merge');

  await waitForRecords('followUps', [
    { status: 'draft', body: expect.stringMatching(/battery storage.*send the pilot results/s) },
  ]);
});

test('a batch survives a restart, and its confident scans save with one press', async () => {
  const device = await openScan();
  await device.press('A stack');
  await captureCard(device, AMARA_CARD);
  await device.press('Priority');
  await captureCard(device, ['info@kraftnet.example']);
  await device.findByText('Review (2)');

  await device.restart();
  await device.press('Review');
  await device.press('Save 1 ready card');

  await waitForRecords('contacts', [
    { fullName: 'Amara Okafor', priority: true, cardText: AMARA_CARD.join('\n') },
  ]);
  expect(device.getByText('Needs a look')).toBeOnTheScreen();
});
