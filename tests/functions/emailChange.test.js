import { findOrCreateUser } from '../../functions/src/services/signIn/findOrCreateUser.js';
import { readUser } from '../../functions/src/services/users.js';
import { createEmailAddress, readMail } from '../support/backend.js';
import { createTestServer, matchRefusal } from '../support/functions.js';

const server = createTestServer();
let user;
let email;

beforeEach(async () => {
  const oldEmail = createEmailAddress();
  user = await server.createUser({ email: oldEmail, card: { email: oldEmail } });
  email = createEmailAddress();
});

async function requestCode(requester = user) {
  await server.callFunction('requestEmailChange', { email }, requester);
  const [mail] = await readMail(email);
  return mail.text.match(/\d{6}/)[0];
}

const confirmChange = (code) => server.callFunction('confirmEmailChange', { email, code }, user);

test('the new address signs in to the same account', async () => {
  await confirmChange(await requestCode());

  expect(await findOrCreateUser(server.dependencies, email)).toBe(user.id);
});

test('the old address no longer signs in to the account', async () => {
  await confirmChange(await requestCode());

  expect(await findOrCreateUser(server.dependencies, user.email)).not.toBe(user.id);
});

test('a card that showed the old address shows the new one', async () => {
  await confirmChange(await requestCode());

  expect(await readUser(server.dependencies, user.id)).toMatchObject({ email, card: { email } });
});

test('a code that another member requested changes nothing', async () => {
  const code = await requestCode(await server.createUser());

  await expect(confirmChange(code)).rejects.toEqual(matchRefusal('invalidCode'));
  expect((await readUser(server.dependencies, user.id)).email).toBe(user.email);
});

test('the address of another account is refused after its code', async () => {
  await server.createUser({ email });

  await expect(confirmChange(await requestCode())).rejects.toEqual(matchRefusal('emailInUse'));
});

test('the current address is refused', async () => {
  email = user.email;

  await expect(requestCode()).rejects.toEqual(matchRefusal('sameEmail'));
});
