/** Returns a complete contact record, for seeding. */
export function createContact(fields) {
  return {
    id: 'contact-1',
    fullName: 'Jonas Lindqvist',
    title: '',
    company: '',
    emails: [],
    phones: [],
    website: '',
    notes: '',
    cardText: '',
    sector: null,
    priority: false,
    eventId: null,
    groupId: null,
    metAt: null,
    lastInteractionAt: null,
    source: 'manual',
    scanDay: null,
    remindAt: null,
    importId: null,
    createdAt: '2026-10-01T09:00:00.000Z',
    ...fields,
  };
}

/** Returns a contact record that is linked to `member`, with the id `contact-<member id>`. */
export function createMemberContact(member, fields) {
  return createContact({
    id: `contact-${member.id}`,
    fullName: member.name,
    title: member.title,
    company: member.company,
    memberUserId: member.id,
    ...fields,
  });
}

export function seedMutualContacts(backend, user, otherUser) {
  return Promise.all([
    backend.seedRecords(user, { contacts: [createMemberContact(otherUser)] }),
    backend.seedRecords(otherUser, { contacts: [createMemberContact(user)] }),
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
