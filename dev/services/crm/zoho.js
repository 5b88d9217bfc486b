import { randomInt } from 'node:crypto';

import { Router } from 'express';
import { z } from 'zod';

import { ApiError, equalsIgnoringCase } from './createFakeAccount.js';

const SCOPES = [
  'ZohoCRM.modules.contacts.ALL',
  'ZohoCRM.modules.accounts.ALL',
  'ZohoCRM.modules.notes.ALL',
  'ZohoSearch.securesearch.READ',
];
const CONDITION = String.raw`\((\w+):equals:((?:[^(),\\]|\\.)+)\)`;
const CRITERIA = new RegExp(String.raw`^(?:${CONDITION}|\(${CONDITION}(?:and${CONDITION})+\))$`);

const noteSchema = z.strictObject({
  Note_Title: z.string().max(120),
  Note_Content: z.string().max(65_535),
});
const MODULES = {
  Accounts: {
    tableName: 'companies',
    uniqueField: 'Account_Name',
    schema: z.strictObject({ Account_Name: z.string().max(200) }),
  },
  Notes: { tableName: 'notes', schema: noteSchema },
  Contacts: {
    tableName: 'people',
    uniqueField: 'Email',
    schema: z.strictObject({
      Last_Name: z.string().max(80),
      First_Name: z.string().max(40).optional(),
      Email: z.email().max(100).optional(),
      Phone: z.string().max(50).optional(),
      Title: z.string().max(100).optional(),
      Account_Name: z.strictObject({ id: z.string() }).optional(),
    }),
  },
};

const formatError = (code, message, details = {}) => ({ code, message, details, status: 'error' });
const createRecordError = (...errorFields) =>
  new ApiError(400, { data: [formatError(...errorFields)] });
const formatSuccess = (row, action) => ({
  data: [{ code: 'SUCCESS', status: 'success', action, details: { id: row.id } }],
});
const listNotes = (account, contactId) =>
  account.notes.list().filter((note) => note.contactId === contactId);
const getCompanyName = (account, fields) =>
  account.companies.get(fields.Account_Name?.id)?.fields.Account_Name;

function parseRecord(schema, body) {
  const { data, error } = schema.safeParse(body.data?.[0]);
  if (data) return data;
  const [{ code, path, maximum }] = error.issues;
  throw code === 'invalid_type'
    ? createRecordError('MANDATORY_NOT_FOUND', 'required field not found', { api_name: path[0] })
    : createRecordError('INVALID_DATA', 'invalid data', {
        api_name: path[0],
        maximum_length: maximum,
      });
}

function findDuplicate(account, { tableName, uniqueField }, fields) {
  const value = fields[uniqueField];
  return (
    value &&
    account[tableName].list().find((row) => equalsIgnoringCase(row.fields[uniqueField], value))
  );
}

/** Zoho's `equals` operator matches substrings. */
function parseCriteria(criteria) {
  if (!CRITERIA.test(criteria))
    throw new ApiError(400, formatError('INVALID_QUERY', 'invalid query formed'));
  const conditions = [...criteria.matchAll(new RegExp(CONDITION, 'g'))];
  return ({ fields }) =>
    conditions.every(([, field, value]) =>
      fields[field]?.toLowerCase().includes(value.replace(/\\(.)/g, '$1').toLowerCase()),
    );
}

function sendRecords({ account }, response, rows) {
  if (rows.length === 0) return response.sendStatus(204);
  const formatRecord = ({ id, fields }) => ({
    ...fields,
    id,
    Account_Name: fields.Account_Name && {
      ...fields.Account_Name,
      name: getCompanyName(account, fields),
    },
  });
  response.json({ data: rows.map(formatRecord) });
}

const router = Router()
  .get('/Contacts/search', (request, response) => {
    const { email, criteria } = request.query;
    const predicate = email
      ? ({ fields }) => equalsIgnoringCase(fields.Email, email)
      : parseCriteria(criteria);
    sendRecords(request, response, request.account.people.search().filter(predicate));
  })
  .get('/Contacts/:id', (request, response) => {
    sendRecords(request, response, [request.account.people.get(request.params.id)].filter(Boolean));
  })
  .get('/Contacts/:id/Notes', (request, response) => {
    if (!request.query.fields)
      throw new ApiError(400, formatError('REQUIRED_PARAM_MISSING', 'fields is missing'));
    sendRecords(request, response, listNotes(request.account, request.params.id));
  })
  .post('/Contacts/:id/Notes', ({ account, params, body }, response) => {
    const row = Object.assign(account.notes.insert(parseRecord(noteSchema, body)), {
      contactId: params.id,
    });
    response.status(201).json(formatSuccess(row));
  })
  .post('/Contacts', ({ account, body }, response) => {
    const fields = parseRecord(MODULES.Contacts.schema, body);
    const duplicate = findDuplicate(account, MODULES.Contacts, fields);
    if (duplicate)
      throw createRecordError('DUPLICATE_DATA', 'duplicate data', {
        duplicate_record: { id: duplicate.id },
      });
    response.status(201).json(formatSuccess(account.people.insert(fields)));
  })
  .post('/:moduleName/upsert', ({ account, params, body }, response) => {
    const definition = MODULES[params.moduleName];
    const fields = parseRecord(definition.schema, body);
    const duplicate = findDuplicate(account, definition, fields);
    if (!duplicate)
      return response.json(formatSuccess(account[definition.tableName].insert(fields), 'insert'));
    Object.assign(duplicate.fields, fields);
    response.json(formatSuccess(duplicate, 'update'));
  })
  .put('/:moduleName/:id', ({ account, params, body }, response) => {
    const { tableName, schema } = MODULES[params.moduleName];
    const row = account[tableName].get(params.id);
    if (!row)
      throw createRecordError('INVALID_DATA', 'the id given seems to be invalid', {
        api_name: 'id',
      });
    Object.assign(row.fields, parseRecord(schema.partial(), body));
    response.json(formatSuccess(row));
  });

export const zoho = {
  apiPath: '/crm/v8',
  authorizationScheme: 'Zoho-oauthtoken',
  router,
  searchIndexDelayMs: 20_000,
  formatId: (tableName, sequence) => `${randomInt(1e12, 9e12)}${String(sequence).padStart(6, '0')}`,
  // The account is in another data centre, so the default host has no token endpoint for it.
  getOAuthOptions: (baseUrl) => ({
    authorizePath: '/oauth/v2/auth',
    tokenPath: '/eu/oauth/v2/token',
    revokePath: '/eu/oauth/v2/token/revoke',
    callbackParameters: { location: 'eu', 'accounts-server': `${baseUrl}/eu` },
    refusal: [200, { error: 'invalid_code' }],
    isValidRequest: (query) => query.access_type === 'offline' && query.scope === SCOPES.join(','),
    getTokenFields: () => ({ api_domain: baseUrl, expires_in: 3600 }),
  }),
  errors: {
    unauthorized: new ApiError(401, formatError('INVALID_TOKEN', 'invalid oauth token')),
    rateLimited: new ApiError(
      429,
      formatError('TOO_MANY_REQUESTS', 'Many requests fired than the allowed limit'),
    ),
    serverError: new ApiError(500, formatError('INTERNAL_ERROR', 'Internal Server Error')),
    validation: createRecordError('MANDATORY_NOT_FOUND', 'required field not found', {
      api_name: 'Region',
    }),
  },
  describePerson: (account, { id, fields }) => ({
    name: [fields.First_Name, fields.Last_Name].filter(Boolean).join(' '),
    email: fields.Email,
    phone: fields.Phone,
    company: getCompanyName(account, fields),
    notes: listNotes(account, id).map((note) => note.fields.Note_Content),
  }),
};
