import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

const MATCHING_FIELDS = [ContactField.FULL_NAME, ContactField.EMAILS, ContactField.PHONES];

/** The phone's address book. A permission is 'granted', 'denied' or 'undetermined'. */
export const phoneContacts = {
  isAvailable: true,

  getPermission: async () => (await getPermissionsAsync()).status,

  requestPermission: async () => (await requestPermissionsAsync()).status,

  /** @returns {Promise<{ id: string, fullName: string, emails: string[], phones: string[] }[]>} */
  async readContacts() {
    const entries = await Contact.getAllDetails(MATCHING_FIELDS);
    return entries.map(({ id, fullName, emails, phones }) => ({
      id,
      fullName: fullName ?? '',
      emails: (emails ?? []).map(({ address }) => address).filter(Boolean),
      phones: (phones ?? []).map(({ number }) => number).filter(Boolean),
    }));
  },

  /**
   * Opens the system's new-contact form, prefilled. Resolves to whether the user saved it.
   * Without `cancelLabel`, the cancel button on iOS is in English.
   */
  addContact({ fullName, title, company, emails, phones, website }, { cancelLabel } = {}) {
    const [givenName, ...familyNames] = fullName.split(' ');
    const contact = {
      givenName,
      familyName: familyNames.join(' '),
      jobTitle: title,
      company,
      emails: emails.map((address) => ({ label: 'work', address })),
      phones: phones.map((number) => ({ label: 'work', number })),
      urlAddresses: website ? [{ label: 'work', url: website }] : [],
    };
    return Contact.presentCreateForm(contact, { cancelButtonTitle: cancelLabel });
  },
};
