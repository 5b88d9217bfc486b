import { hubspot } from './hubspot.js';
import { pipedrive } from './pipedrive.js';
import { salesforce } from './salesforce.js';
import { zoho } from './zoho.js';

/**
 * Each CRM describes its OAuth endpoints and creates a client with the same methods:
 *
 * - `getPerson(id)`, `findPeopleByEmail(email)` and `findPeopleByName(fields)` return people as
 *   `{ id, name, title, company, emails, phones }`. A search may return inexact matches.
 * - `createPerson(fields)` and `updatePerson(person, fields)` take any of
 *   `{ name, firstName, lastName, title, company, companyId, email, phone }`.
 * - `upsertCompany(name)` returns a `companyId`. It is absent where the company is a text field.
 * - `listNotes(personId)`, `createNote(personId, note)` and `updateNote(noteId, note)`, where a
 *   note is `{ title, body, occurredAt }`.
 *
 * `searchIndexDelayMs` is how long a new record is assumed to be missing from search results.
 */
export const crmProviders = { salesforce, hubspot, pipedrive, zoho };
