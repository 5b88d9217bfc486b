/** Runs the real app on the native tree, against the emulators, with fake device adapters. */
import { randomUUID } from 'node:crypto';

import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { View } from 'react-native';

import { createEmulatorClient } from '../../dev/createEmulatorClient';
import { App } from '../../src/App';
import { signInWithToken } from '../../src/services/authService';
import { connectBackend } from './backend';
import { createTestAdapters } from './createTestAdapters';
import { startNetworkProxy } from './startNetworkProxy';

const CONTROL_ROLES = /^(button|tab|radio|checkbox|link|menuitem)$/;

export const backend = connectBackend();

let devices = [];

/** All devices share one tree, because `fireEvent` reaches only the tree that was rendered last. */
function renderDevices(renderTree = screen.rerender) {
  renderTree(
    <View>
      {devices.map(({ id, adapters, firebase }) => (
        <View key={id} testID={id}>
          {firebase && <App adapters={adapters} firebase={firebase} />}
        </View>
      ))}
    </View>,
  );
}

function connectDevice({ id, adapters, proxy }) {
  return createEmulatorClient(proxy.address, {
    appName: id,
    storage: adapters.storage,
    listenerSettings: { experimentalForceLongPolling: true },
  });
}

function createControls(device, queries) {
  function setConnected(isConnected) {
    device.proxy.setConnected(isConnected);
    act(() => device.adapters.network.setConnected(isConnected));
  }

  /** Waits for an enabled control with this label or text, and presses the first one. */
  async function press(name, eventName = 'press') {
    await waitFor(() => {
      const [control] = queries.getAllByRole(CONTROL_ROLES, { name, disabled: false, busy: false });
      fireEvent(control, eventName);
    });
  }

  /** Ends the app without warning and starts it again on the same storage. */
  async function restart() {
    const { app } = device.firebase;
    device.firebase = null;
    renderDevices();
    await deleteApp(app);
    device.firebase = connectDevice(device);
    renderDevices();
  }

  return {
    press,
    longPress: (name) => press(name, 'longPress'),
    fill: async (label, text) => fireEvent.changeText(await queries.findByLabelText(label), text),
    waitForRemoval: (text) => waitFor(() => expect(queries.queryAllByText(text).length).toBe(0)),
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),
    restart,
  };
}

/**
 * Starts one more device. With a `user` from `backend.createUser()`, it resolves on the signed-in tabs.
 * Returns Testing Library's queries for that device, the controls above, and its `adapters`.
 */
export async function launchApp({ user, adapters } = {}) {
  const device = {
    id: randomUUID(),
    adapters: { ...createTestAdapters(), ...adapters },
    proxy: await startNetworkProxy(JSON.parse(process.env.METWELL_BACKEND)),
  };
  device.firebase = connectDevice(device);
  if (user)
    await signInWithToken(
      device.firebase,
      await backend.dependencies.auth.createCustomToken(user.id),
    );

  devices.push(device);
  renderDevices(devices.length === 1 ? render : screen.rerender);
  const queries = within(screen.getByTestId(device.id));
  if (user) await queries.findAllByRole('tab');
  return { ...queries, ...createControls(device, queries), adapters: device.adapters };
}

afterEach(async () => {
  await Promise.all(devices.map(({ firebase }) => deleteApp(firebase.app)));
  devices.forEach(({ proxy }) => proxy.stop());
  devices = [];
});
