import { ignoreNotFound } from '../providerHttp/ProviderError.js';
import { formatNoteHtml } from './formatNoteHtml.js';
import { omitEmptyValues } from './omitEmptyValues.js';

const CONTACTS_PATH = '/crm/objects/2026-09/contacts';
const NOTES_PATH = '/crm/objects/2026-09/notes';
const CONTACT_PROPERTIES = ['firstname', 'lastname', 'jobtitle', 'company', 'email', 'phone'];
const NOTE_TO_CONTACT = { associationCategory: 'HUBSPOT_DEFINED', associationTypeId: 202 };
const MAX_BATCH_SIZE = 100;

function parsePerson({ id, properties }) {
  return {
    id,
    name: [properties.firstname, properties.lastname].filter(Boolean).join(' '),
    title: properties.jobtitle ?? '',
    company: properties.company ?? '',
    emails: [properties.email].filter(Boolean),
    phones: [properties.phone].filter(Boolean),
  };
}

function formatProperties(fields) {
  return omitEmptyValues({
    firstname: fields.firstName,
    lastname: fields.lastName,
    jobtitle: fields.title,
    company: fields.company,
    email: fields.email,
    phone: fields.phone,
  });
}

function parseError({ category, message = '', errors = [] }) {
  const existingId = category === 'CONFLICT' && message.match(/Existing ID: (\d+)/)?.[1];
  const reason = errors.map((error) => error.message).join(' ') || message;
  return { reason, ...(existingId && { kind: 'duplicate', existingId }) };
}

function createClient(request) {
  async function getPerson(key, parameters) {
    const query = { ...parameters, properties: CONTACT_PROPERTIES.join(',') };
    return request(`${CONTACTS_PATH}/${encodeURIComponent(key)}`, { query }).then(
      parsePerson,
      ignoreNotFound,
    );
  }

  return {
    getPerson,

    async findPeopleByEmail(email) {
      const person = await getPerson(email, { idProperty: 'email' });
      // The look-up also matches secondary addresses, which `properties.email` omits.
      return person ? [{ ...person, emails: [...person.emails, email] }] : [];
    },

    async findPeopleByName({ firstName, lastName }) {
      const filters = Object.entries(formatProperties({ firstName, lastName })).map(
        ([propertyName, value]) => ({ propertyName, operator: 'EQ', value }),
      );
      const body = { filterGroups: [{ filters }], properties: CONTACT_PROPERTIES, limit: 200 };
      const { results } = await request(`${CONTACTS_PATH}/search`, { method: 'POST', body });
      return results.map(parsePerson);
    },

    async createPerson(fields) {
      const body = { properties: formatProperties(fields), associations: [] };
      return (await request(CONTACTS_PATH, { method: 'POST', body })).id;
    },

    updatePerson: (person, fields) =>
      request(`${CONTACTS_PATH}/${person.id}`, {
        method: 'PATCH',
        body: { properties: formatProperties(fields) },
      }),

    async listNotes(personId) {
      const { associations } = await request(`${CONTACTS_PATH}/${personId}`, {
        query: { associations: 'notes' },
      });
      const inputs = (associations?.notes?.results ?? [])
        .slice(-MAX_BATCH_SIZE)
        .map(({ id }) => ({ id }));
      if (inputs.length === 0) return [];
      const body = { inputs, properties: ['hs_note_body'], propertiesWithHistory: [] };
      const { results } = await request(`${NOTES_PATH}/batch/read`, { method: 'POST', body });
      return results.map((note) => ({ id: note.id, body: note.properties.hs_note_body ?? '' }));
    },

    async createNote(personId, note) {
      const body = {
        properties: { hs_timestamp: note.occurredAt, hs_note_body: formatNoteHtml(note) },
        associations: [{ to: { id: personId }, types: [NOTE_TO_CONTACT] }],
      };
      return (await request(NOTES_PATH, { method: 'POST', body })).id;
    },

    updateNote: (noteId, note) =>
      request(`${NOTES_PATH}/${noteId}`, {
        method: 'PATCH',
        body: { properties: { hs_note_body: formatNoteHtml(note) } },
      }),
  };
}

export const hubspot = {
  authorizeParameters: { scope: 'crm.objects.contacts.read crm.objects.contacts.write' },
  tokenPath: '/oauth/2026-09/token',
  revokePath: '/oauth/2026-09/token/revoke',
  authorizationScheme: 'Bearer',
  searchIndexDelayMs: 30_000,
  parseAccount: (tokens, accountsUrl) => ({
    accountId: String(tokens.hub_id),
    apiUrl: accountsUrl,
  }),
  parseError,
  createClient,
};
