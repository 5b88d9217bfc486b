import { omitEmptyValues } from './omitEmptyValues.js';

const API_PATH = '/services/data/v66.0';
const CONTACT_ID_PREFIX = '003';
const CONTACT_FIELDS = 'Id, FirstName, LastName, Email, Phone, Title, Account.Name';

function quoteSoql(text) {
  return `'${text.replace(/['\\]/g, '\\$&').replace(/[\r\n]/g, ' ')}'`;
}

function parsePerson(record) {
  return {
    id: record.Id,
    name: [record.FirstName, record.LastName].filter(Boolean).join(' '),
    title: record.Title ?? '',
    company: record.Account?.Name ?? '',
    emails: [record.Email].filter(Boolean),
    phones: [record.Phone].filter(Boolean),
  };
}

function formatPerson(fields) {
  return omitEmptyValues({
    FirstName: fields.firstName,
    LastName: fields.lastName,
    Title: fields.title,
    Email: fields.email,
    Phone: fields.phone,
    AccountId: fields.companyId,
  });
}

function findDuplicateContactId(error) {
  // Some API versions misspell the key.
  const matchResults = (error.duplicateResult ?? error.duplicateResut)?.matchResults ?? [];
  return matchResults
    .flatMap((result) => result.matchRecords.map((match) => match.record.Id))
    .find((id) => id.startsWith(CONTACT_ID_PREFIX));
}

function parseError(body) {
  const error = body[0] ?? {};
  if (error.errorCode === 'REQUEST_LIMIT_EXCEEDED') return { kind: 'rateLimited' };
  const existingId = findDuplicateContactId(error);
  return { reason: error.message, ...(existingId && { kind: 'duplicate', existingId }) };
}

function createClient(request) {
  const queryRecords = async (soql) =>
    (await request(`${API_PATH}/query`, { query: { q: soql } })).records;
  const createRecord = async (type, body) =>
    (await request(`${API_PATH}/sobjects/${type}`, { method: 'POST', body })).id;
  const updateRecord = (type, id, body) =>
    request(`${API_PATH}/sobjects/${type}/${id}`, { method: 'PATCH', body });

  async function queryPeople(valuesByField) {
    const condition = Object.entries(omitEmptyValues(valuesByField))
      .map(([field, value]) => `${field} = ${quoteSoql(value)}`)
      .join(' AND ');
    const records = await queryRecords(`SELECT ${CONTACT_FIELDS} FROM Contact WHERE ${condition}`);
    return records.map(parsePerson);
  }

  return {
    getPerson: async (id) => (await queryPeople({ Id: id }))[0] ?? null,
    findPeopleByEmail: (email) => queryPeople({ Email: email }),
    findPeopleByName: ({ firstName, lastName }) =>
      queryPeople({ FirstName: firstName, LastName: lastName }),
    createPerson: (fields) => createRecord('Contact', formatPerson(fields)),
    updatePerson: (person, fields) => updateRecord('Contact', person.id, formatPerson(fields)),

    async upsertCompany(name) {
      const [account] = await queryRecords(
        `SELECT Id FROM Account WHERE Name = ${quoteSoql(name)}`,
      );
      return account?.Id ?? createRecord('Account', { Name: name });
    },

    async listNotes(personId) {
      const notes = await queryRecords(
        `SELECT Id, Body FROM Note WHERE ParentId = ${quoteSoql(personId)}`,
      );
      return notes.map((note) => ({ id: note.Id, body: note.Body ?? '' }));
    },
    createNote: (personId, note) =>
      createRecord('Note', { ParentId: personId, Title: note.title, Body: note.body }),
    updateNote: (noteId, note) =>
      updateRecord('Note', noteId, { Title: note.title, Body: note.body }),
  };
}

export const salesforce = {
  authorizeParameters: { scope: 'api refresh_token' },
  tokenPath: '/services/oauth2/token',
  revokePath: '/services/oauth2/revoke',
  authorizationScheme: 'Bearer',
  // SOQL reads the database, not a search index.
  searchIndexDelayMs: 0,
  parseAccount: (tokens) => ({ accountId: tokens.instance_url, apiUrl: tokens.instance_url }),
  parseError,
  createClient,
};
