import { createTestServer, matchRefusal } from '../support/functions.js';

const PUBLIC_CALLABLES = [
  'checkAccountStatus',
  'completeProviderSignIn',
  'requestProviderEmailCode',
  'requestSignInCode',
  'startProviderSignIn',
  'verifySignInCode',
];

const server = createTestServer();
const callableNames = Object.keys(server.functions).filter(
  (name) => server.functions[name].__endpoint.callableTrigger,
);
const memberCallableNames = callableNames.filter((name) => !PUBLIC_CALLABLES.includes(name));
let user;

beforeAll(async () => {
  user = await server.createUser({ tier: 'syndicate' });
});

test.each(memberCallableNames)('%s refuses a caller who is not signed in', (name) =>
  expect(server.callFunction(name, {})).rejects.toEqual(matchRefusal('sessionExpired')),
);

test.each(memberCallableNames)('%s refuses the token of a deleted account', (name) =>
  expect(server.callFunction(name, {}, { id: 'deleted' })).rejects.toEqual(
    matchRefusal('sessionExpired'),
  ),
);

test.each(callableNames)('%s refuses input that is not an object', (name) =>
  expect(server.callFunction(name, 'text', user)).rejects.toEqual(matchRefusal('invalidInput')),
);

test.each(callableNames)('%s refuses input over 2 MB', (name) =>
  expect(server.callFunction(name, { text: 'x'.repeat(2_000_001) }, user)).rejects.toThrow(
    /the limit is 2000000/,
  ),
);
