/** Desktop browsers expose no address book, so screens hide the features that need one. */
export const phoneContacts = {
  isAvailable: false,
  getPermission: async () => 'denied',
  requestPermission: async () => 'denied',
  readContacts: async () => [],
  addContact: async () => false,
};
