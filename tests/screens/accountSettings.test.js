import { fireEvent, waitFor } from '@testing-library/react-native';

import { createFakeBrowser } from '../../dev/fakes/createFakeBrowser';
import { createEmailAddress, readMail } from '../support/backend';
import { authorizeAtFakeProvider } from '../support/identityProviders';
import { backend, launchApp } from '../support/launchApp';
import { buildContact } from '../support/records';

const readUser = async ({ id }) => (await backend.firestore.doc(`users/${id}`).get()).data();
const findWelcomeScreen = (device) => device.findByText('Continue with Google');
const dumpStorage = (device) => JSON.stringify([...device.adapters.storage.entries]);

async function enterMailedCode(device, email) {
  await device.findByLabelText('Code');
  const [mail] = await readMail(email);
  await device.fill('Code', mail.text.match(/\d{6}/)[0]);
}

async function openSettings() {
  const user = await backend.createUser();
  await backend.seedRecords(user, { contacts: [buildContact({ notes: 'Prefers mornings' })] });
  const device = await launchApp({ user });
  await device.press('Me');
  await device.press('Settings');
  return { user, device };
}

describe('provider sign-in', () => {
  function launchWithProviderAccount(account) {
    const openAuthSession = async (url) =>
      (await authorizeAtFakeProvider(url, account)).headers.get('location');
    return launchApp({ adapters: { browser: { ...createFakeBrowser(), openAuthSession } } });
  }

  test('a new Google user reaches the profile questions with the name filled in', async () => {
    const device = await launchWithProviderAccount({
      email: createEmailAddress(),
      name: 'Noor Haddad',
    });

    await device.press('Continue with Google');

    expect(await device.findByDisplayValue('Noor Haddad')).toBeOnTheScreen();
  });

  test('a Microsoft user joins the existing account after confirming the address', async () => {
    const { email } = await backend.createUser();
    const device = await launchWithProviderAccount({ email });

    await device.press('Continue with Microsoft');
    await device.findByText('Confirm your email');
    await device.press('Email me a code');
    await enterMailedCode(device, email);

    expect(await device.findByRole('heading', { name: 'Connect' })).toBeOnTheScreen();
  });

  test('a refused token shows an error', async () => {
    const device = await launchWithProviderAccount({
      email: createEmailAddress(),
      fault: 'expired',
    });

    await device.press('Continue with Apple');

    expect(await device.findByText(/^That sign-in didn't work/)).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('the sign-in address changes after its code', async () => {
    const { user, device } = await openSettings();
    const email = createEmailAddress();

    await device.press('Sign-in email');
    await device.fill('New email', email);
    await device.press('Email me a code');
    await enterMailedCode(device, email);

    await device.findByText('Your sign-in email is changed.');
    expect((await readUser(user)).email).toBe(email);
  });

  test('the language changes offline', async () => {
    const { device } = await openSettings();
    device.goOffline();

    await device.press('Language');
    await device.press('العربية');

    expect(await device.findByRole('heading', { name: 'الإعدادات' })).toBeOnTheScreen();
  });

  test('the dark appearance applies at once', async () => {
    const { device } = await openSettings();

    await device.press('Appearance');
    await device.press('Dark');

    await waitFor(() =>
      expect(device.getByTestId('app-root')).toHaveStyle({ backgroundColor: '#0F1630' }),
    );
  });

  test('switching off "Let members find me" clears isDiscoverable', async () => {
    const { user, device } = await openSettings();
    await device.press('Privacy and my data');

    fireEvent(await device.findByLabelText('Let members find me'), 'valueChange', false);

    await waitFor(async () => expect((await readUser(user)).isDiscoverable).toBe(false));
  });

  test('a privacy switch moves back when it cannot be saved', async () => {
    const { device } = await openSettings();
    await device.press('Privacy and my data');
    device.goOffline();

    fireEvent(await device.findByLabelText('Let members find me'), 'valueChange', false);

    await device.findByText(/^We can't reach Metwell/);
    expect(device.getByLabelText('Let members find me')).toHaveProp('value', true);
  });

  test('a library’s licence text opens from the list', async () => {
    const { device } = await openSettings();

    await device.press('Licences and credits');
    await device.press(/lodash/);

    expect(await device.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });

  test('the export holds the account and its private notes', async () => {
    const { user, device } = await openSettings();
    const { sharedFiles } = device.adapters.files;

    await device.press('Privacy and my data');
    await device.press('Export all my data');

    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    expect(JSON.parse(sharedFiles[0].text)).toMatchObject({
      account: { email: user.email },
      contacts: [{ notes: 'Prefers mornings' }],
      conversations: [],
    });
  });

  test('signing out warns about a change that is not uploaded', async () => {
    const { device } = await openSettings();
    device.goOffline();
    await device.press('Back');
    await device.press('Get my code');
    await device.press('Publish my card');

    await device.press('Settings');
    await device.press('Sign out');

    expect(
      await device.findByText(/^1 scan, message or change is only on this device/),
    ).toBeOnTheScreen();
  });
});

test('deleting the account erases it from the server and from every signed-in device', async () => {
  const { user, device } = await openSettings();
  const otherDevice = await launchApp({ user });
  await otherDevice.findByText('Amara Okafor');

  await device.press('Delete account');
  await device.findByText(/Cancel it in the App Store or Google Play/);
  await device.press('Delete my account');
  await device.press('Delete everything');

  await findWelcomeScreen(device);
  await findWelcomeScreen(otherDevice);
  expect(dumpStorage(device) + dumpStorage(otherDevice)).not.toContain(user.id);
  await waitFor(async () => expect(await backend.readRecords(user, 'contacts')).toHaveLength(0));
});
