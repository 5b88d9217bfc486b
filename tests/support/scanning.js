import { backend } from './launchApp';
import { buildRecord } from './records';

export const AMARA_CARD = [
  'Amara Okafor',
  'Head of Grid Storage',
  'Nordwind Energie GmbH',
  'Tel. 030 23125 142',
  'amara.okafor@nordwind.example',
];

/** The day on which test devices scan. The Functions emulator counts scans by the real clock. */
export const getScanDay = () => new Date().toISOString().slice(0, 10);

/** Photographs a card on the Scan screen. */
export async function captureCard(device, lines = AMARA_CARD) {
  device.adapters.textRecognizer.queueLines(lines);
  await device.press('Take the photo');
}

/** From the tabs to the review form. */
export async function scanCard(device, lines) {
  await device.press('Scan');
  await captureCard(device, lines);
  await device.findByText('Check the details');
}

export function seedCurrentEvent(user, name) {
  const event = buildRecord('customEvents', {
    name,
    startDate: getScanDay(),
    endDate: getScanDay(),
  });
  return backend.seedRecords(user, { customEvents: [event] });
}

/** Returns a clock for the device that stays on the day of the seeded scans. */
export async function seedCountedScans(user, scanCount) {
  const currentTime = new Date(`${getScanDay()}T12:00:00Z`);
  const scanIds = Array.from({ length: scanCount }, (value, index) => `scan-${index}`);
  await backend.seedRecords(user, {
    usage: [{ id: currentTime.toISOString().slice(0, 10), scanIds, scans: scanCount }],
  });
  return { getCurrentTime: () => currentTime };
}
