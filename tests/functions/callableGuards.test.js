import { CALL_LIMIT } from '../../functions/src/handlers/defineCallable.js';
import { createTestServer, matchRefusal } from '../support/functions.js';

const PUBLIC_CALLABLES = [
  'checkAccountStatus',
  'completeProviderSignIn',
  'requestProviderEmailCode',
  'requestSignInCode',
  'startProviderSignIn',
  'verifySignInCode',
];

const server = createTestServer({ getCurrentTime: () => new Date('2027-02-16T09:00:00Z') });
const callableNames = Object.keys(server.functions).filter(
  (name) => server.functions[name].__endpoint.callableTrigger,
);
const memberCallableNames = callableNames.filter((name) => !PUBLIC_CALLABLES.includes(name));
let user;

beforeAll(async () => {
  user = await server.createUser({ tier: 'syndicate' });
});

afterEach(() => jest.restoreAllMocks());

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

test('a function without a limit of its own refuses a caller past the general one', async () => {
  const caller = await server.createUser();
  jest.replaceProperty(CALL_LIMIT, 'maxCount', 1);
  await server.callFunction('listDevices', {}, caller);

  await expect(server.callFunction('listDevices', {}, caller)).rejects.toEqual(
    matchRefusal('rateLimited'),
  );
});
