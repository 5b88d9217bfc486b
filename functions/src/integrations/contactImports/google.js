import { requestJson } from '../providerHttp/requestJson.js';

const PERSON_FIELDS = 'names,emailAddresses,phoneNumbers,organizations,urls,biographies';

function sortPrimaryFirst(entries = []) {
  return entries.toSorted((a, b) => Boolean(b.metadata?.primary) - Boolean(a.metadata?.primary));
}

function parsePerson(person) {
  const [organization] = sortPrimaryFirst(person.organizations);
  return {
    fullName: sortPrimaryFirst(person.names)[0]?.displayName ?? '',
    title: organization?.title ?? '',
    company: organization?.name ?? '',
    emails: sortPrimaryFirst(person.emailAddresses)
      .map((email) => email.value)
      .filter(Boolean),
    phones: sortPrimaryFirst(person.phoneNumbers)
      .map((phone) => phone.canonicalForm ?? phone.value)
      .filter(Boolean),
    website: person.urls?.[0]?.value ?? '',
    notes: person.biographies?.[0]?.value ?? '',
  };
}

async function fetchPage({ apiUrl, accessToken, cursor }) {
  const page = await requestJson(`${apiUrl}/v1/people/me/connections`, {
    authorization: `Bearer ${accessToken}`,
    query: { personFields: PERSON_FIELDS, pageSize: 1000, ...(cursor && { pageToken: cursor }) },
  });
  return { contacts: (page.connections ?? []).map(parsePerson), nextCursor: page.nextPageToken };
}

export const google = {
  authorizeParameters: {
    scope: 'https://www.googleapis.com/auth/contacts.readonly',
    prompt: 'select_account',
  },
  fetchPage,
};
