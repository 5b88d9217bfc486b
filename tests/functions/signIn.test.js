import { createEmailAddress, readMail } from '../support/backend.js';
import { createTestServer, matchRefusal } from '../support/functions.js';

const START_TIME = new Date('2027-02-16T09:00:00Z');

let currentTime;
let email;
const server = createTestServer({ getCurrentTime: () => currentTime });

beforeEach(() => {
  currentTime = START_TIME;
  email = createEmailAddress();
});

async function requestCode() {
  await server.callFunction('requestSignInCode', { email });
  const [mail] = await readMail(email);
  return mail.text.match(/\d{6}/)[0];
}

const verifyCode = (code) => server.callFunction('verifySignInCode', { email, code });
const getOtherCode = (code) => (code === '000000' ? '000001' : '000000');

async function enterWrongCode(code, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expect(verifyCode(getOtherCode(code))).rejects.toEqual(matchRefusal('invalidCode'));
  }
}

test('the mailed code creates a free account', async () => {
  await verifyCode(await requestCode());

  const { uid } = await server.dependencies.auth.getUserByEmail(email);
  const user = await server.firestore.doc(`users/${uid}`).get();
  expect(user.data()).toMatchObject({ email, tier: 'free' });
});

test('a second sign-in keeps the existing profile and tier', async () => {
  const user = await server.createUser({ email, tier: 'professional' });

  await verifyCode(await requestCode());

  const stored = await server.firestore.doc(`users/${user.id}`).get();
  expect(stored.data()).toMatchObject({ name: user.name, tier: 'professional' });
});

test('the address is matched without case or surrounding spaces', async () => {
  const code = await requestCode();

  const result = server.callFunction('verifySignInCode', {
    email: ` ${email.toUpperCase()} `,
    code,
  });

  await expect(result).resolves.toHaveProperty('customToken');
});

test('neither the code nor the address is stored', async () => {
  const code = await requestCode();

  const { docs } = await server.firestore.collection('emailCodes').get();
  const storedValues = docs.flatMap((snapshot) => [snapshot.id, ...Object.values(snapshot.data())]);
  expect(storedValues).not.toContain(code);
  expect(storedValues).not.toContain(email);
});

test('a code works once', async () => {
  const code = await requestCode();
  await verifyCode(code);

  await expect(verifyCode(code)).rejects.toEqual(matchRefusal('invalidCode'));
});

test('a code expires after ten minutes', async () => {
  const code = await requestCode();
  currentTime = new Date('2027-02-16T09:10:00Z');

  await expect(verifyCode(code)).rejects.toEqual(matchRefusal('invalidCode'));
});

test('the fifth attempt can succeed', async () => {
  const code = await requestCode();
  await enterWrongCode(code, 4);

  await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
});

test('five wrong attempts invalidate the code', async () => {
  const code = await requestCode();
  await enterWrongCode(code, 5);

  await expect(verifyCode(code)).rejects.toEqual(matchRefusal('invalidCode'));
});

test('the sixth request in fifteen minutes is refused', async () => {
  for (let count = 0; count < 5; count += 1) await requestCode();

  await expect(requestCode()).rejects.toEqual(matchRefusal('rateLimited'));
});

test('known and unknown addresses get the same response', async () => {
  const user = await server.createUser();

  const knownResponse = await server.callFunction('requestSignInCode', { email: user.email });
  const unknownResponse = await server.callFunction('requestSignInCode', { email });

  expect(knownResponse).toEqual(unknownResponse);
});

test('an address with a line break is refused', async () => {
  const result = server.callFunction('requestSignInCode', { email: `${email}\nBcc: a@b.example` });

  await expect(result).rejects.toEqual(matchRefusal('invalidInput'));
});

test('an account that holds the address unverified is not joined', async () => {
  const { auth } = server.dependencies;
  const otherUser = await server.createUser();
  await auth.updateUser(otherUser.id, { email, emailVerified: false });

  await verifyCode(await requestCode());

  expect((await auth.getUserByEmail(email)).uid).not.toBe(otherUser.id);
});
