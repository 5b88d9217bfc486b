/** Gives the native presets a real network on loopback, and mocks for native views. */
const { Agent } = require('node:http');
const { runInThisContext } = require('node:vm');

const NodeXmlHttpRequest = require('xhr2');

const nodeFetch = runInThisContext('fetch');

// The preset's fetch is a stub. Other hosts are refused because Firestore probes one after errors.
global.fetch = async (url, options) => {
  if (!String(url).startsWith('http://127.0.0.1:')) {
    throw new TypeError(`Tests may fetch only loopback URLs, not ${url}`);
  }
  // A busy test process can reuse a keep-alive socket that the emulator has closed meanwhile.
  const headers = { ...options?.headers, connection: 'close' };
  const response = await nodeFetch(String(url), { ...options, headers });
  // Parsed here, because Firestore does not recognise an array from outside Jest's sandbox.
  response.json = async () => JSON.parse(await response.text());
  return response;
};

// A reused keep-alive socket that the server has closed delays Firestore by 10 s or more.
NodeXmlHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });
global.XMLHttpRequest = class extends NodeXmlHttpRequest {
  send(body) {
    super.send(body || null);
  }
};

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => true),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

jest.mock('./backend.js', () =>
  require('./requireOutsideJest').requireOutsideJest('tests/support/backend.js'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// A phone has no Buffer. With one, @exodus/bytes mistakes Expo's UTF-8-only TextDecoder for Node's.
const NodeBuffer = global.Buffer;
global.Buffer = undefined;
require('@exodus/bytes/utf16.js');
global.Buffer = NodeBuffer;
