/**
 * In-memory `phoneContacts`. Tests set `contacts` and `permissionResponse` (the answer to the
 * system prompt), and read `readCount` and `addedContacts`.
 */
export function createFakePhoneContacts({ contacts = [], permissionResponse = 'granted' } = {}) {
  const fake = {
    isAvailable: true,
    contacts,
    permissionResponse,
    permission: 'undetermined',
    readCount: 0,
    addedContacts: [],
    getPermission: async () => fake.permission,
    async requestPermission() {
      fake.permission = fake.permissionResponse;
      return fake.permission;
    },
    async readContacts() {
      if (fake.permission !== 'granted') {
        throw new Error(`readContacts requires permission "granted", got "${fake.permission}"`);
      }
      fake.readCount += 1;
      return fake.contacts;
    },
    async addContact(contact) {
      fake.addedContacts.push(contact);
      return true;
    },
  };
  return fake;
}
