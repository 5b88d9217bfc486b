import { assertTrustedUrl } from '../providerHttp/assertTrustedUrl.js';
import { requestJson } from '../providerHttp/requestJson.js';

const CONTACT_FIELDS =
  'displayName,jobTitle,companyName,emailAddresses,businessPhones,mobilePhone,homePhones,businessHomePage,personalNotes';

function parseContact(contact) {
  return {
    fullName: contact.displayName ?? '',
    title: contact.jobTitle ?? '',
    company: contact.companyName ?? '',
    emails: (contact.emailAddresses ?? []).map((email) => email.address).filter(Boolean),
    phones: [contact.businessPhones, contact.mobilePhone, contact.homePhones]
      .flat()
      .filter(Boolean),
    website: contact.businessHomePage ?? '',
    notes: contact.personalNotes ?? '',
  };
}

async function fetchPage({ apiUrl, accessToken, cursor }) {
  const url = cursor ?? `${apiUrl}/v1.0/me/contacts?$top=100&$select=${CONTACT_FIELDS}`;
  assertTrustedUrl(url, [new URL(apiUrl).origin]);
  const page = await requestJson(url, { authorization: `Bearer ${accessToken}` });
  return { contacts: page.value.map(parseContact), nextCursor: page['@odata.nextLink'] };
}

export const microsoft = {
  authorizeParameters: { scope: 'Contacts.Read', prompt: 'select_account' },
  fetchPage,
};
