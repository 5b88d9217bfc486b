import * as logger from 'firebase-functions/logger';
import { decodeJwt } from 'jose';

import { createEmailAddress, readMail, SERVICES_URL } from '../support/backend.js';
import { matchRefusal } from '../support/functions.js';
import { authorizeAtFakeProvider } from '../support/identityProviders.js';
import { createTestServerWithSite } from '../support/site.js';

jest.mock('firebase-functions/logger');

const RETURN_URL = 'metwell://sign-in';

let email;
let clockOffsetMs;
const server = createTestServerWithSite({
  getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
});

beforeEach(() => {
  email = createEmailAddress();
  clockOffsetMs = 0;
});

function startSignIn(providerName, returnUrl = RETURN_URL) {
  return server.callFunction('startProviderSignIn', { providerName, returnUrl });
}

function readReturnParameters(response) {
  return Object.fromEntries(new URL(response.headers.get('location')).searchParams);
}

async function authorize(providerName, account) {
  const { authorizationUrl, attemptSecret } = await startSignIn(providerName);
  const response = await authorizeAtFakeProvider(authorizationUrl, { email, ...account });
  return { ...readReturnParameters(response), attemptSecret };
}

function requestCallback(providerName, authorizationUrl, query) {
  const state = new URL(authorizationUrl).searchParams.get('state');
  const url = `${server.config.site.url}/sign-in/${providerName}/callback?state=${state}&${query}`;
  return fetch(url, { redirect: 'manual' });
}

const completeSignIn = (input) => server.callFunction('completeProviderSignIn', input);
const getUserId = ({ customToken }) => decodeJwt(customToken).uid;

async function readMailedCode(address) {
  const [mail] = await readMail(address);
  return mail.text.match(/\d{6}/)[0];
}

async function requestConfirmation() {
  await server.callFunction('requestProviderEmailCode', { email });
  return { email, code: await readMailedCode(email) };
}

describe('an address that the provider vouches for', () => {
  test.each(['apple', 'google'])('joins the existing account with %s', async (providerName) => {
    const user = await server.createUser({ email });

    expect(getUserId(await completeSignIn(await authorize(providerName)))).toBe(user.id);
  });

  test('creates an account with the name from the provider', async () => {
    const result = await completeSignIn(await authorize('google', { name: 'Amara Okafor' }));

    const user = await server.firestore.doc(`users/${getUserId(result)}`).get();
    expect(user.data()).toMatchObject({ email, name: 'Amara Okafor', tier: 'free' });
  });
});

describe('an address that the provider does not vouch for', () => {
  test.each([
    ['microsoft', { isVerified: true }],
    ['apple', { isVerified: false }],
    ['google', { isVerified: false }],
    ['google', { isVerified: true, isWorkAccount: false }],
  ])('needs our code with %s and %j', async (providerName, account) => {
    await server.createUser({ email });

    expect(await completeSignIn(await authorize(providerName, account))).toEqual({
      unconfirmedEmail: email,
    });
  });

  test('joins the existing account after the mailed code', async () => {
    const user = await server.createUser({ email });
    const credentials = await authorize('microsoft');

    const result = await completeSignIn({
      ...credentials,
      confirmation: await requestConfirmation(),
    });

    expect(getUserId(result)).toBe(user.id);
  });

  test('is refused with a code that was never sent', async () => {
    const input = { ...(await authorize('microsoft')), confirmation: { email, code: '123456' } };

    await expect(completeSignIn(input)).rejects.toEqual(matchRefusal('invalidCode'));
  });

  test('needs the code only the first time', async () => {
    const credentials = await authorize('microsoft');
    const firstResult = await completeSignIn({
      ...credentials,
      confirmation: await requestConfirmation(),
    });

    const secondResult = await completeSignIn(await authorize('microsoft'));

    expect(getUserId(secondResult)).toBe(getUserId(firstResult));
  });
});

describe.each(['apple', 'google', 'microsoft'])('an ID token from %s', (providerName) => {
  test.each([
    ['forged', { code: 'ERR_JWS_SIGNATURE_VERIFICATION_FAILED' }],
    ['unsigned', { code: 'ERR_JOSE_ALG_NOT_ALLOWED' }],
    ['expired', { claim: 'exp' }],
    ['wrongAudience', { claim: 'aud' }],
    ['wrongIssuer', { claim: 'iss' }],
    ['wrongNonce', { claim: 'nonce' }],
  ])('gets no ticket with the fault %s', async (fault, expectedCause) => {
    const { ticket, error } = await authorize(providerName, { fault });

    expect({ ticket, error }).toEqual({ ticket: undefined, error: 'failed' });
    expect(logger.warn.mock.lastCall[1]).toMatchObject(expectedCause);
  });
});

describe('the callback', () => {
  test('puts only a ticket in the return URL', async () => {
    const { authorizationUrl } = await startSignIn('google');

    const response = await authorizeAtFakeProvider(authorizationUrl, { email });

    expect(response.headers.get('location')).toMatch(/^metwell:\/\/sign-in\?ticket=[\w-]{43}$/);
  });

  test('fails when the code was issued for another PKCE challenge', async () => {
    const url = new URL((await startSignIn('google')).authorizationUrl);
    url.searchParams.set('code_challenge', 'A'.repeat(43));

    const response = await authorizeAtFakeProvider(url.href, { email });

    expect(readReturnParameters(response)).toEqual({ error: 'failed' });
  });

  test('refuses a state that was used', async () => {
    const { authorizationUrl } = await startSignIn('google');
    await authorizeAtFakeProvider(authorizationUrl, { email });

    expect((await authorizeAtFakeProvider(authorizationUrl, { email })).status).toBe(400);
  });

  test('refuses a state after 15 minutes', async () => {
    const { authorizationUrl } = await startSignIn('google');
    clockOffsetMs = 15 * 60_000;

    expect((await authorizeAtFakeProvider(authorizationUrl, { email })).status).toBe(400);
  });

  test('refuses the state of another provider', async () => {
    const { authorizationUrl } = await startSignIn('google');

    expect((await requestCallback('microsoft', authorizationUrl, 'code=1')).status).toBe(400);
  });

  test('reports declined consent as a cancellation', async () => {
    const { authorizationUrl } = await startSignIn('google');

    const response = await requestCallback('google', authorizationUrl, 'error=access_denied');

    expect(readReturnParameters(response)).toEqual({ error: 'cancelled' });
  });
});

describe('a ticket', () => {
  test('works once', async () => {
    const credentials = await authorize('google');
    await completeSignIn(credentials);

    await expect(completeSignIn(credentials)).rejects.toEqual(
      matchRefusal('providerSignInExpired'),
    );
  });

  test('is refused with the secret of another attempt', async () => {
    const { ticket } = await authorize('google');
    const { attemptSecret } = await startSignIn('google');

    await expect(completeSignIn({ ticket, attemptSecret })).rejects.toEqual(
      matchRefusal('providerSignInExpired'),
    );
  });
});

test.each(['https://other.example/', 'http://localhost:1@other.example/', 'not a url'])(
  'the return URL %s is refused',
  async (returnUrl) => {
    await expect(startSignIn('google', returnUrl)).rejects.toEqual(matchRefusal('invalidInput'));
  },
);

test('a provider without configuration is refused as not configured', async () => {
  delete server.config.appleSignIn;

  await expect(startSignIn('apple')).rejects.toEqual(matchRefusal('notConfigured'));
});

test('a missing encryption key is reported before the user is sent to the provider', async () => {
  delete server.config.oauth.tokenEncryptionKey;

  await expect(startSignIn('google')).rejects.toEqual(matchRefusal('notConfigured'));
});

test('deleting the account revokes the token from Apple', async () => {
  const userId = getUserId(await completeSignIn(await authorize('apple')));

  await server.callFunction('deleteAccount', {}, { id: userId });
  await server.functions.purgeDeletedAccount.run({ params: { userId } });

  const response = await fetch(`${SERVICES_URL}/identityProviders/apple/revocations`);
  expect(await response.json()).toContain(email);
});

describe('after a change of the sign-in address', () => {
  async function signInAndChangeEmail(providerName) {
    const user = { id: getUserId(await completeSignIn(await authorize(providerName))) };
    const newEmail = createEmailAddress();
    await server.callFunction('requestEmailChange', { email: newEmail }, user);
    await server.callFunction(
      'confirmEmailChange',
      { email: newEmail, code: await readMailedCode(newEmail) },
      user,
    );
    return user.id;
  }

  test('the former employer’s Google account no longer opens the account', async () => {
    const userId = await signInAndChangeEmail('google');

    expect(getUserId(await completeSignIn(await authorize('google')))).not.toBe(userId);
  });

  test('an Apple account still opens the account', async () => {
    const userId = await signInAndChangeEmail('apple');

    expect(getUserId(await completeSignIn(await authorize('apple')))).toBe(userId);
  });
});
