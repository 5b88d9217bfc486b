import { ignoreNotFound, ProviderError } from '../providerHttp/ProviderError.js';
import { omitEmptyValues } from './omitEmptyValues.js';

const API_PATH = '/crm/v8';

function formatCriteria(valuesByField) {
  const conditions = Object.entries(omitEmptyValues(valuesByField)).map(
    ([field, value]) => `(${field}:equals:${value.replace(/[(),\\]/g, '\\$&')})`,
  );
  return conditions.length > 1 ? `(${conditions.join('and')})` : conditions[0];
}

function parsePerson(record) {
  return {
    id: record.id,
    name: [record.First_Name, record.Last_Name].filter(Boolean).join(' '),
    title: record.Title ?? '',
    company: record.Account_Name?.name ?? '',
    emails: [record.Email, record.Secondary_Email].filter(Boolean),
    phones: [record.Phone].filter(Boolean),
  };
}

function formatPerson(fields) {
  return omitEmptyValues({
    First_Name: fields.firstName,
    Last_Name: fields.lastName,
    Title: fields.title,
    Email: fields.email,
    Phone: fields.phone,
    Account_Name: fields.companyId && { id: fields.companyId },
  });
}

function parseError(body) {
  const { code, message, details = {} } = body.data?.[0] ?? body;
  const reason = details.api_name ? `${details.api_name}: ${message}` : message;
  if (code === 'INVALID_DATA' && (details.api_name === 'id' || 'resource_path_index' in details)) {
    return { kind: 'notFound', reason };
  }
  const existingId = details.duplicate_record?.id;
  return { reason, ...(existingId && { kind: 'duplicate', existingId }) };
}

function createClient(request) {
  const readRecords = async (path, query) =>
    (await request(`${API_PATH}${path}`, { query })).data ?? [];
  const searchPeople = async (query) =>
    (await readRecords('/Contacts/search', query)).map(parsePerson);

  async function writeRecord(method, path, record, options) {
    const body = await request(`${API_PATH}${path}`, {
      method,
      body: { data: [record], ...options },
    });
    // A refused record can arrive with HTTP 202 or 207.
    if (body.data[0].code !== 'SUCCESS')
      throw new ProviderError({ kind: 'rejected', ...parseError(body) });
    return body.data[0].details.id;
  }

  const formatNote = (note) => ({ Note_Title: note.title, Note_Content: note.body });

  return {
    async getPerson(id) {
      const records = await readRecords(`/Contacts/${id}`).catch(ignoreNotFound);
      return records?.map(parsePerson)[0] ?? null;
    },
    findPeopleByEmail: (email) => searchPeople({ email }),
    findPeopleByName: ({ firstName, lastName }) =>
      searchPeople({ criteria: formatCriteria({ First_Name: firstName, Last_Name: lastName }) }),
    createPerson: (fields) =>
      fields.email
        ? writeRecord('POST', '/Contacts/upsert', formatPerson(fields), {
            duplicate_check_fields: ['Email'],
          })
        : writeRecord('POST', '/Contacts', formatPerson(fields)),
    updatePerson: (person, fields) =>
      writeRecord('PUT', `/Contacts/${person.id}`, formatPerson(fields)),
    upsertCompany: (name) =>
      writeRecord(
        'POST',
        '/Accounts/upsert',
        { Account_Name: name },
        { duplicate_check_fields: ['Account_Name'] },
      ),

    async listNotes(personId) {
      const notes = await readRecords(`/Contacts/${personId}/Notes`, { fields: 'Note_Content' });
      return notes.map((note) => ({ id: note.id, body: note.Note_Content ?? '' }));
    },
    createNote: (personId, note) =>
      writeRecord('POST', `/Contacts/${personId}/Notes`, formatNote(note)),
    updateNote: (noteId, note) => writeRecord('PUT', `/Notes/${noteId}`, formatNote(note)),
  };
}

export const zoho = {
  authorizeParameters: {
    scope:
      'ZohoCRM.modules.contacts.ALL,ZohoCRM.modules.accounts.ALL,ZohoCRM.modules.notes.ALL,ZohoSearch.securesearch.READ',
    access_type: 'offline',
    prompt: 'consent',
  },
  tokenPath: '/oauth/v2/token',
  revokePath: '/oauth/v2/token/revoke',
  // The callback's accounts-server parameter names the token host.
  hasRegionalAccountsServers: true,
  authorizationScheme: 'Zoho-oauthtoken',
  searchIndexDelayMs: 60_000,
  // Record ids are unique across the organizations of one data centre.
  parseAccount: (tokens) => ({ accountId: tokens.api_domain, apiUrl: tokens.api_domain }),
  parseError,
  createClient,
};
