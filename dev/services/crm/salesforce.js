import { Router } from 'express';
import { z } from 'zod';

import { ApiError, equalsIgnoringCase } from './createFakeAccount.js';

const ID_PREFIXES = { companies: '001', notes: '002', people: '003' };
const CONDITION = String.raw`(\w+) = '((?:[^'\\\n]|\\['\\])*)'`;
const SOQL = new RegExp(
  String.raw`^SELECT [\w., ]+ FROM (?<type>\w+) WHERE (?<where>${CONDITION}(?: AND ${CONDITION})*)$`,
);
const ERROR_CODES = {
  too_big: 'STRING_TOO_LONG',
  invalid_type: 'REQUIRED_FIELD_MISSING',
  invalid_format: 'INVALID_EMAIL_ADDRESS',
};

const OBJECT_TYPES = {
  Account: { tableName: 'companies', schema: z.strictObject({ Name: z.string().max(255) }) },
  Note: {
    tableName: 'notes',
    schema: z.strictObject({
      ParentId: z.string(),
      Title: z.string().max(80),
      Body: z.string().max(32_000),
    }),
  },
  Contact: {
    tableName: 'people',
    schema: z.strictObject({
      LastName: z.string().max(80),
      FirstName: z.string().max(40).optional(),
      Email: z.email().max(80).optional(),
      Phone: z.string().max(40).optional(),
      Title: z.string().max(128).optional(),
      AccountId: z.string().optional(),
    }),
  },
};

function createError(status, errorCode, message, details) {
  return new ApiError(status, [{ errorCode, message, fields: [], ...details }]);
}

function parseFields(schema, body) {
  const { data, error } = schema.safeParse(body);
  if (data) return data;
  const [{ code, path, message }] = error.issues;
  throw createError(400, ERROR_CODES[code] ?? 'INVALID_FIELD', `${path}: ${message}`, {
    fields: path,
  });
}

function assertNoDuplicate(account, { Email }) {
  const duplicate =
    Email && account.people.list().find(({ fields }) => equalsIgnoringCase(fields.Email, Email));
  if (!duplicate) return;
  const duplicateResult = { matchResults: [{ matchRecords: [{ record: { Id: duplicate.id } }] }] };
  throw createError(400, 'DUPLICATES_DETECTED', 'Use one of these records?', { duplicateResult });
}

function formatRecord(account, { id, fields }) {
  return { Id: id, ...fields, Account: account.companies.get(fields.AccountId)?.fields ?? null };
}

const router = Router()
  .get('/query', ({ account, query }, response) => {
    const { type, where } = SOQL.exec(query.q)?.groups ?? {};
    if (!OBJECT_TYPES[type]) throw createError(400, 'MALFORMED_QUERY', 'unexpected token');
    const conditions = [...where.matchAll(new RegExp(CONDITION, 'g'))].map(([, field, literal]) => [
      field,
      literal.replace(/\\(.)/g, '$1'),
    ]);
    const records = account[OBJECT_TYPES[type].tableName]
      .list()
      .filter((row) =>
        conditions.every(([field, value]) =>
          equalsIgnoringCase(field === 'Id' ? row.id : row.fields[field], value),
        ),
      )
      .map((row) => formatRecord(account, row));
    response.json({ totalSize: records.length, done: true, records });
  })
  .post('/sobjects/:type', ({ account, params, body }, response) => {
    const { tableName, schema } = OBJECT_TYPES[params.type];
    const fields = parseFields(schema, body);
    assertNoDuplicate(account, fields);
    response
      .status(201)
      .json({ id: account[tableName].insert(fields).id, success: true, errors: [] });
  })
  .patch('/sobjects/:type/:id', ({ account, params, body }, response) => {
    const { tableName, schema } = OBJECT_TYPES[params.type];
    const row = account[tableName].get(params.id);
    if (!row) throw createError(404, 'NOT_FOUND', 'The requested resource does not exist');
    Object.assign(row.fields, parseFields(schema.partial(), body));
    response.sendStatus(204);
  });

export const salesforce = {
  apiPath: '/instances/:accountName/services/data/v66.0',
  router,
  searchIndexDelayMs: 0,
  formatId: (tableName, sequence) =>
    `${ID_PREFIXES[tableName]}${String(sequence).padStart(12, '0')}AAA`,
  getOAuthOptions: (baseUrl) => ({
    authorizePath: '/services/oauth2/authorize',
    tokenPath: '/services/oauth2/token',
    revokePath: '/services/oauth2/revoke',
    rotatesRefreshTokens: true,
    isValidRequest: ({ scope }) => scope === 'api refresh_token',
    getTokenFields: (accountName) => ({ instance_url: `${baseUrl}/instances/${accountName}` }),
  }),
  errors: {
    unauthorized: createError(401, 'INVALID_SESSION_ID', 'Session expired or invalid'),
    rateLimited: createError(403, 'REQUEST_LIMIT_EXCEEDED', 'TotalRequests Limit exceeded.'),
    serverError: createError(503, 'SERVER_UNAVAILABLE', 'The server is unavailable.'),
    validation: createError(400, 'REQUIRED_FIELD_MISSING', 'Required fields are missing: [Region]'),
  },
  describePerson: (account, { id, fields }) => ({
    name: [fields.FirstName, fields.LastName].filter(Boolean).join(' '),
    email: fields.Email,
    phone: fields.Phone,
    company: account.companies.get(fields.AccountId)?.fields.Name,
    notes: account.notes
      .list()
      .filter((note) => note.fields.ParentId === id)
      .map((note) => note.fields.Body),
  }),
};
