import {
  getPersonFields,
  matchesByEmail,
  matchesByName,
  selectChangedFields,
} from './personFields.js';
import { splitFullName } from './splitFullName.js';

const MAX_SEARCHED_EMAIL_COUNT = 3;

async function findPerson({ client, createdPeople }, contact) {
  const createdPerson = createdPeople.find(
    (person) => matchesByEmail(contact, person) || matchesByName(contact, person),
  );
  if (createdPerson) return client.getPerson(createdPerson.id);

  for (const email of contact.emails.slice(0, MAX_SEARCHED_EMAIL_COUNT)) {
    const match = (await client.findPeopleByEmail(email)).find((person) =>
      matchesByEmail(contact, person),
    );
    if (match) return match;
  }
  const candidates = await client.findPeopleByName({
    name: contact.fullName,
    ...splitFullName(contact.fullName),
  });
  return candidates.find((person) => matchesByName(contact, person)) ?? null;
}

/** After a create request with an unknown outcome, waits until a search would find its record. */
async function awaitCreation(session, creation) {
  try {
    return await creation;
  } catch (error) {
    if (error.kind === 'unavailable') await session.waitForSearchIndex();
    throw error;
  }
}

/** Adds the name parts and the company's record id to `fields`. */
async function resolveFields(session, fields) {
  const { client, companyIdsByName } = session;
  if (fields.company && client.upsertCompany && !companyIdsByName.has(fields.company)) {
    companyIdsByName.set(
      fields.company,
      await awaitCreation(session, client.upsertCompany(fields.company)),
    );
  }
  return {
    ...fields,
    ...(fields.name && splitFullName(fields.name)),
    companyId: companyIdsByName.get(fields.company),
  };
}

async function updatePerson(session, person, contact, exportedFields) {
  const changedFields = selectChangedFields(person, getPersonFields(contact), exportedFields);
  if (Object.keys(changedFields).length > 0) {
    await session.client.updatePerson(person, await resolveFields(session, changedFields));
  }
  return { externalId: person.id, isCreated: false };
}

async function createPerson(session, contact) {
  const fields = await resolveFields(session, getPersonFields(contact));
  try {
    const externalId = await awaitCreation(session, session.client.createPerson(fields));
    session.createdPeople.push({ ...contact, id: externalId, name: contact.fullName });
    return { externalId, isCreated: true };
  } catch (error) {
    const duplicate =
      error.kind === 'duplicate' && (await session.client.getPerson(error.existingId));
    if (!duplicate) throw error;
    return updatePerson(session, duplicate, contact, null);
  }
}

async function upsertPerson(session, contact, { externalId, exportedFields }) {
  const linkedPerson = externalId && (await session.client.getPerson(externalId));
  if (linkedPerson) return updatePerson(session, linkedPerson, contact, exportedFields);
  const matchedPerson = await findPerson(session, contact);
  return matchedPerson
    ? updatePerson(session, matchedPerson, contact, null)
    : createPerson(session, contact);
}

async function upsertNote({ client }, { externalId, isCreated }, note) {
  const storedNotes = isCreated ? [] : await client.listNotes(externalId);
  const storedNote = storedNotes.find(({ body }) => body.includes(note.reference));
  await (storedNote ? client.updateNote(storedNote.id, note) : client.createNote(externalId, note));
}

/**
 * Writes one contact and its note to the CRM. It is idempotent, so a failed call can be repeated.
 *
 * @param {object} item
 * @param {{ externalId?: string, exportedFields?: object }} item.mapping From an earlier export.
 * @param {(mapping: object) => Promise<void>} item.saveMapping Called as soon as the person exists.
 */
export async function exportContact(session, { contact, note, mapping, saveMapping }) {
  const person = await upsertPerson(session, contact, mapping);
  await saveMapping({ externalId: person.externalId, exportedFields: getPersonFields(contact) });
  await upsertNote(session, person, note);
}
