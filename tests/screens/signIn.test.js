import { act, fireEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createEmailAddress, readMail } from '../support/backend';
import { backend, launchApp } from '../support/launchApp';

async function requestCode(device, email) {
  await device.fill('Email', email);
  await device.press('Email me a code');
  await device.findByText('Check your email');
  const [mail] = await readMail(email);
  return mail.text.match(/\d{6}/)[0];
}

const findConnectHeading = (device) => device.findByRole('heading', { name: 'Connect' });

test('a new user signs in with the mailed code, answers the profile questions and reaches Connect', async () => {
  const device = await launchApp();

  await device.fill('Code', await requestCode(device, createEmailAddress()));
  await device.fill('Name', 'Noor Haddad');
  await device.press('Sector');
  await device.press('Energy');
  await device.press('Start using Metwell');

  expect(await findConnectHeading(device)).toBeOnTheScreen();
});

test('a wrong code shows "Code not valid"', async () => {
  const device = await launchApp();
  const code = await requestCode(device, createEmailAddress());

  await device.fill('Code', code === '000000' ? '000001' : '000000');

  expect(await device.findByText('Code not valid')).toBeOnTheScreen();
});

test('the form stays filled when the function is unreachable', async () => {
  const device = await launchApp();
  const email = createEmailAddress();
  await device.fill('Email', email);
  device.goOffline();

  await device.press('Email me a code');

  expect(await device.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(device.getByLabelText('Email')).toHaveDisplayValue(email);
});

describe('with 200% text', () => {
  const defaultWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...defaultWindow, fontScale: 2 } }));
  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  test('the e-mail field wraps its value', async () => {
    const device = await launchApp();

    expect(await device.findByLabelText('Email')).toHaveProp('multiline', true);
  });

  test('the e-mail field has break points while it is not edited', async () => {
    const device = await launchApp();

    await device.fill('Email', 'noor@example.com');

    expect(device.getByLabelText('Email')).toHaveProp('value', 'noor\u200b@example\u200b.com');
  });

  test('a pasted line break does not enter the e-mail field', async () => {
    const device = await launchApp();

    await device.fill('Email', 'noor@example.com\n');
    fireEvent(device.getByLabelText('Email'), 'focus');

    expect(device.getByLabelText('Email')).toHaveProp('value', 'noor@example.com ');
  });
});

test('the user stays signed in after a restart without a network', async () => {
  const device = await launchApp({ user: await backend.createUser() });
  device.goOffline();

  await device.restart();

  expect(await findConnectHeading(device)).toBeOnTheScreen();
});

test('a session that the server ends returns to sign-in', async () => {
  const user = await backend.createUser();
  const device = await launchApp({ user });

  await backend.firestore.doc(`users/${user.id}`).update({ sessionsValidAfter: 2 ** 40 });

  expect(await device.findByText(/You've been signed out/)).toBeOnTheScreen();
});
