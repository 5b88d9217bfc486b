import { waitFor } from '@testing-library/react-native';

import { backend, launchApp } from '../support/launchApp';
import { buildContact } from '../support/records';
import { scanCard } from '../support/scanning';

const NORDWIND_FACTS = 'Energy · Essen · 200–500 people';

async function launchWithContact(fields) {
  const user = await backend.createUser();
  const contact = buildContact({ company: 'Nordwind', website: 'nordwind.example', ...fields });
  await backend.seedRecords(user, { contacts: [contact] });
  const device = await launchApp({ user });
  await device.findByText('Amara Okafor');
  return { device, user, contact };
}

test('an offline scan gets its company details after the upload, without being opened', async () => {
  const user = await backend.createUser();
  const device = await launchApp({ user });
  device.goOffline();
  await scanCard(device);
  await device.press('Save');

  device.goOnline();

  await waitFor(async () =>
    expect(await backend.readRecords(user, 'companyInfo')).toMatchObject([{ hq: 'Essen' }]),
  );
});

test('details that are missing offline fill in when the connection returns', async () => {
  const { device } = await launchWithContact();
  device.goOffline();
  await device.press(/Amara Okafor/);
  await device.findByText("Details will fill in when you're back online.");

  device.goOnline();

  expect(await device.findByText(NORDWIND_FACTS)).toBeOnTheScreen();
});

test('a changed website replaces the details', async () => {
  const { device, user, contact } = await launchWithContact();
  await device.press(/Amara Okafor/);
  await device.findByText(NORDWIND_FACTS);

  await backend.seedRecords(user, { contacts: [{ ...contact, website: 'fjordcapital.example' }] });

  expect(await device.findByText(/Stockholm · 11–50 people/)).toBeOnTheScreen();
});

test("the card opens the company's website", async () => {
  const { device } = await launchWithContact();
  const openUrl = jest.spyOn(device.adapters.browser, 'openUrl');
  await device.press(/Amara Okafor/);

  await device.press('Open the website of Nordwind');

  expect(openUrl).toHaveBeenCalledWith('https://nordwind.example');
});

test('a site that does not answer can be tried again', async () => {
  const { device, user } = await launchWithContact({ website: 'offline.test' });
  await device.press(/Amara Okafor/);
  await device.findByText("Their website didn't answer.");
  const readRevision = async () => (await backend.readRecords(user, 'companyInfo'))[0].revision;
  const firstRevision = await readRevision();

  await device.press('Retry');

  await waitFor(async () => expect(await readRevision()).toBeGreaterThan(firstRevision));
});
