import { ignoreNotFound } from '../providerHttp/ProviderError.js';
import { formatNoteHtml } from './formatNoteHtml.js';
import { omitEmptyValues } from './omitEmptyValues.js';

const PERSONS_PATH = '/api/v2/persons';
const ORGANIZATIONS_PATH = '/api/v2/organizations';
const NOTES_PATH = '/api/v1/notes';

function parsePerson({ id, name, organization, emails, phones }) {
  const company = organization?.name ?? '';
  return { id: String(id), name, title: '', company, emails: emails ?? [], phones: phones ?? [] };
}

function getValues(entries) {
  return (entries ?? []).map((entry) => entry.value).filter(Boolean);
}

/** A request replaces the whole list, so the stored entries follow the new primary `value`. */
function prependPrimaryEntry(value, storedEntries) {
  if (!value) return null;
  const otherEntries = (storedEntries ?? []).filter(
    (entry) => entry.value && entry.value !== value,
  );
  return [
    { value, primary: true, label: 'work' },
    ...otherEntries.map((entry) => ({ ...entry, primary: false })),
  ];
}

/** `job_title` exists only in accounts with contact sync; the note carries the title. */
function formatPerson(fields, storedRecord = {}) {
  return omitEmptyValues({
    name: fields.name,
    org_id: fields.companyId,
    emails: prependPrimaryEntry(fields.email, storedRecord.emails),
    phones: prependPrimaryEntry(fields.phone, storedRecord.phones),
  });
}

function createClient(request) {
  const requestData = async (path, options) => (await request(path, options)).data;
  const createRecord = async (path, body) => (await requestData(path, { method: 'POST', body })).id;

  async function searchRecords(path, fields, term) {
    const query = { term, fields, exact_match: true, limit: 100 };
    const { items } = await requestData(`${path}/search`, { query });
    return items.map((result) => result.item);
  }

  return {
    async getPerson(id) {
      const record = await requestData(`${PERSONS_PATH}/${id}`).catch(ignoreNotFound);
      if (!record || record.is_deleted) return null;
      const organization =
        record.org_id &&
        (await requestData(`${ORGANIZATIONS_PATH}/${record.org_id}`).catch(ignoreNotFound));
      return parsePerson({
        ...record,
        organization,
        emails: getValues(record.emails),
        phones: getValues(record.phones),
      });
    },

    findPeopleByEmail: async (email) =>
      (await searchRecords(PERSONS_PATH, 'email', email)).map(parsePerson),
    findPeopleByName: async ({ name }) =>
      (await searchRecords(PERSONS_PATH, 'name', name)).map(parsePerson),
    createPerson: async (fields) => String(await createRecord(PERSONS_PATH, formatPerson(fields))),

    async updatePerson(person, fields) {
      const path = `${PERSONS_PATH}/${person.id}`;
      const body = formatPerson(fields, await requestData(path));
      if (Object.keys(body).length > 0) await request(path, { method: 'PATCH', body });
    },

    async upsertCompany(name) {
      const [organization] = await searchRecords(ORGANIZATIONS_PATH, 'name', name);
      return organization?.id ?? createRecord(ORGANIZATIONS_PATH, { name });
    },

    async listNotes(personId) {
      const notes = await requestData(NOTES_PATH, {
        query: { person_id: personId, sort: 'id DESC' },
      });
      return (notes ?? []).map((note) => ({ id: String(note.id), body: note.content }));
    },
    createNote: async (personId, note) =>
      String(
        await createRecord(NOTES_PATH, {
          content: formatNoteHtml(note),
          person_id: Number(personId),
        }),
      ),
    updateNote: (noteId, note) =>
      request(`${NOTES_PATH}/${noteId}`, {
        method: 'PUT',
        body: { content: formatNoteHtml(note) },
      }),
  };
}

export const pipedrive = {
  // The scope contacts:full is set when the app is registered.
  authorizeParameters: {},
  tokenPath: '/oauth/token',
  revokePath: '/oauth/revoke',
  usesBasicAuth: true,
  authorizationScheme: 'Bearer',
  searchIndexDelayMs: 30_000,
  parseAccount: (tokens) => ({ accountId: tokens.api_domain, apiUrl: tokens.api_domain }),
  parseError: (body) => ({ reason: body.error }),
  createClient,
};
