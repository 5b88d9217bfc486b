import { buildContact } from './records.js';

/** Returns a contact record that is linked to `member`, with the id `contact-<member id>`. */
export function buildMemberContact({ id, name, title, company }, fields) {
  const contact = buildContact({ id: `contact-${id}`, fullName: name, title, company, ...fields });
  return { ...contact, memberUserId: id };
}

export function seedMutualContacts(backend, user, otherUser) {
  return Promise.all([
    backend.seedRecords(user, { contacts: [buildMemberContact(otherUser)] }),
    backend.seedRecords(otherUser, { contacts: [buildMemberContact(user)] }),
  ]);
}

export function seedBlock(backend, user, blockedUser) {
  const blockedUsers = [{ id: blockedUser.id, createdAt: '2026-10-01T09:00:00.000Z' }];
  return backend.seedRecords(user, { blockedUsers });
}

/** Updates a user document of an in-process test server, and runs its trigger. */
export async function updateUser(server, user, fields) {
  const reference = server.firestore.doc(`users/${user.id}`);
  const before = await reference.get();
  await reference.update(fields);
  const after = await reference.get();
  await server.functions.processUserChange.run({
    params: { userId: user.id },
    data: { before, after },
  });
  return { ...after.data(), id: user.id };
}
