import { Router } from 'express';
import { z } from 'zod';

import { convertHtmlToText } from './convertHtmlToText.js';
import { ApiError, equalsIgnoringCase } from './createFakeAccount.js';

const nameSchema = z.strictObject({ name: z.string().min(1).max(255) });
const entriesSchema = z
  .array(z.strictObject({ value: z.string(), primary: z.boolean(), label: z.string() }))
  .optional();
const personSchema = nameSchema.extend({
  org_id: z.int().optional(),
  emails: entriesSchema,
  phones: entriesSchema,
});
const noteSchema = z.strictObject({ content: z.string().max(100_000), person_id: z.int() });
const searchSchema = z.object({
  term: z.string().min(1),
  fields: z.enum(['name', 'email']),
  exact_match: z.literal('true'),
});

function createError(status, error, headers) {
  return new ApiError(status, { success: false, error }, headers);
}

function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw createError(400, `Validation failed: ${z.prettifyError(error)}`);
  return data;
}

const getValues = (entries = []) => entries.map((entry) => entry.value);
const formatRecord = ({ id, fields }) => ({ id, ...fields });
const listNotes = (account, personId) =>
  account.notes.list().filter((note) => note.fields.person_id === Number(personId));

function handleSearch(tableName) {
  return ({ account, query }, response) => {
    const { term, fields: searchedField } = parseInput(searchSchema, query);
    const matchesTerm = ({ fields }) =>
      (searchedField === 'email' ? getValues(fields.emails) : [fields.name]).some((value) =>
        equalsIgnoringCase(value, term),
      );
    const formatItem = ({ id, fields }) => ({
      result_score: 1,
      item: {
        id,
        name: fields.name,
        emails: getValues(fields.emails),
        phones: getValues(fields.phones),
        organization: fields.org_id ? formatRecord(account.companies.get(fields.org_id)) : null,
      },
    });
    response.json({
      success: true,
      data: { items: account[tableName].search().filter(matchesTerm).map(formatItem) },
    });
  };
}

function requireRow({ account, params }, tableName) {
  const row = account[tableName].get(params.id);
  if (!row) throw createError(404, 'Item not found');
  return row;
}

function handleGet(tableName) {
  return (request, response) =>
    response.json({ success: true, data: formatRecord(requireRow(request, tableName)) });
}

function handleCreate(tableName, schema) {
  return ({ account, body }, response) =>
    response.json({
      success: true,
      data: formatRecord(account[tableName].insert(parseInput(schema, body))),
    });
}

function handleUpdate(tableName, schema) {
  return (request, response) => {
    const row = requireRow(request, tableName);
    Object.assign(row.fields, parseInput(schema.partial(), request.body));
    response.json({ success: true, data: formatRecord(row) });
  };
}

const router = Router()
  .get('/v2/persons/search', handleSearch('people'))
  .get('/v2/persons/:id', handleGet('people'))
  .post('/v2/persons', handleCreate('people', personSchema))
  .patch('/v2/persons/:id', handleUpdate('people', personSchema))
  .get('/v2/organizations/search', handleSearch('companies'))
  .get('/v2/organizations/:id', handleGet('companies'))
  .post('/v2/organizations', handleCreate('companies', nameSchema))
  .post('/v1/notes', handleCreate('notes', noteSchema))
  .put('/v1/notes/:id', handleUpdate('notes', noteSchema))
  .get('/v1/notes', ({ account, query }, response) => {
    const notes = listNotes(account, query.person_id).map(formatRecord);
    response.json({ success: true, data: notes.length > 0 ? notes : null });
  });

export const pipedrive = {
  apiPath: '/instances/:accountName/api',
  router,
  searchIndexDelayMs: 5_000,
  formatId: (tableName, sequence) => sequence,
  getOAuthOptions: (baseUrl) => ({
    authorizePath: '/oauth/authorize',
    tokenPath: '/oauth/token',
    revokePath: '/oauth/revoke',
    usesBasicAuth: true,
    isValidRequest: ({ scope }) => scope === undefined,
    getTokenFields: (accountName) => ({
      api_domain: `${baseUrl}/instances/${accountName}`,
      expires_in: 3599,
    }),
  }),
  errors: {
    unauthorized: createError(401, 'Invalid token: access token is invalid'),
    rateLimited: createError(429, 'Request over limit', { 'X-RateLimit-Reset': '2' }),
    serverError: createError(500, 'Internal server error'),
    validation: createError(400, 'Validation failed: Region is required'),
  },
  describePerson: (account, { id, fields }) => ({
    name: fields.name,
    email: getValues(fields.emails)[0],
    phone: getValues(fields.phones)[0],
    company: account.companies.get(fields.org_id)?.fields.name,
    notes: listNotes(account, id).map((note) => convertHtmlToText(note.fields.content)),
  }),
};
