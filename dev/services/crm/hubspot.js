import { crc32 } from 'node:zlib';

import { Router } from 'express';
import { z } from 'zod';

import { convertHtmlToText } from './convertHtmlToText.js';
import { ApiError, equalsIgnoringCase } from './createFakeAccount.js';

const text = z.string().optional();
const contactSchema = z.object({
  properties: z.strictObject({
    firstname: text,
    lastname: text,
    jobtitle: text,
    company: text,
    phone: text,
    email: z.email().optional(),
  }),
});
const searchSchema = z.object({
  filterGroups: z.array(
    z.object({
      filters: z.array(
        z.object({ propertyName: z.string(), operator: z.literal('EQ'), value: z.string().min(1) }),
      ),
    }),
  ),
  limit: z.number().max(200),
});
const noteBodySchema = z.strictObject({ hs_note_body: z.string().max(65_536) });
const noteSchema = z.object({
  properties: noteBodySchema.extend({ hs_timestamp: z.iso.datetime() }),
  associations: z.tuple([
    z.object({
      to: z.object({ id: z.string() }),
      types: z.tuple([
        z.object({
          associationCategory: z.literal('HUBSPOT_DEFINED'),
          associationTypeId: z.literal(202),
        }),
      ]),
    }),
  ]),
});

function createError(status, category, message, headers) {
  return new ApiError(
    status,
    { status: 'error', category, message, correlationId: 'fake' },
    headers,
  );
}

function parseBody(schema, body) {
  const { data, error } = schema.safeParse(body);
  if (error) throw createError(400, 'VALIDATION_ERROR', z.prettifyError(error));
  return data;
}

function requireRow(row) {
  if (!row) throw createError(404, 'OBJECT_NOT_FOUND', 'resource not found');
  return row;
}

const formatObject = ({ id, fields }) => ({ id, properties: fields });
const findByEmail = (account, email) =>
  email && account.people.list().find(({ fields }) => equalsIgnoringCase(fields.email, email));
const listNotes = (account, contactId) =>
  account.notes.list().filter((note) => note.contactId === contactId);

const router = Router()
  .get('/contacts/:key', ({ account, params, query }, response) => {
    const row = requireRow(
      query.idProperty === 'email'
        ? findByEmail(account, params.key)
        : account.people.get(params.key),
    );
    const notes = query.associations === 'notes' ? listNotes(account, row.id) : [];
    const results = notes.map(({ id }) => ({ id, type: 'contact_to_note' }));
    response.json({
      ...formatObject(row),
      ...(results.length > 0 && { associations: { notes: { results } } }),
    });
  })
  .post('/contacts/search', ({ account, body }, response) => {
    const { filterGroups } = parseBody(searchSchema, body);
    const matchesFilters = ({ fields }) =>
      filterGroups.some(({ filters }) =>
        filters.every(({ propertyName, value }) => equalsIgnoringCase(fields[propertyName], value)),
      );
    const results = account.people.search().filter(matchesFilters).map(formatObject);
    response.json({ total: results.length, results });
  })
  .post('/contacts', ({ account, body }, response) => {
    const { properties } = parseBody(
      contactSchema.extend({ associations: z.array(z.unknown()) }),
      body,
    );
    const duplicate = findByEmail(account, properties.email);
    if (duplicate)
      throw createError(409, 'CONFLICT', `Contact already exists. Existing ID: ${duplicate.id}`);
    response.status(201).json(formatObject(account.people.insert(properties)));
  })
  .patch('/contacts/:id', ({ account, params, body }, response) => {
    const row = requireRow(account.people.get(params.id));
    Object.assign(row.fields, parseBody(contactSchema, body).properties);
    response.json(formatObject(row));
  })
  .post('/notes/batch/read', ({ account, body }, response) => {
    response.json({
      status: 'COMPLETE',
      results: body.inputs.map(({ id }) => formatObject(account.notes.get(id))),
    });
  })
  .post('/notes', ({ account, body }, response) => {
    const { properties, associations } = parseBody(noteSchema, body);
    const contactId = requireRow(account.people.get(associations[0].to.id)).id;
    response
      .status(201)
      .json(formatObject(Object.assign(account.notes.insert(properties), { contactId })));
  })
  .patch('/notes/:id', ({ account, params, body }, response) => {
    const row = requireRow(account.notes.get(params.id));
    Object.assign(row.fields, parseBody(noteBodySchema, body.properties));
    response.json(formatObject(row));
  });

export const hubspot = {
  apiPath: '/crm/objects/2026-09',
  router,
  searchIndexDelayMs: 5_000,
  formatId: (tableName, sequence) => String(100 + sequence),
  getOAuthOptions: () => ({
    authorizePath: '/oauth/authorize',
    tokenPath: '/oauth/2026-09/token',
    revokePath: '/oauth/2026-09/token/revoke',
    refusal: [400, { status: 'BAD_REFRESH_TOKEN', message: 'missing or unknown refresh token' }],
    isValidRequest: ({ scope }) => scope === 'crm.objects.contacts.read crm.objects.contacts.write',
    getTokenFields: (accountName) => ({ hub_id: crc32(accountName), expires_in: 1800 }),
  }),
  errors: {
    unauthorized: createError(
      401,
      'EXPIRED_AUTHENTICATION',
      'The OAuth token used to make this call expired.',
    ),
    rateLimited: createError(
      429,
      'RATE_LIMITS',
      'You have reached your ten_secondly_rolling limit.',
      { 'Retry-After': '2' },
    ),
    serverError: new ApiError(502, '<html><body>502 Bad Gateway</body></html>'),
    validation: createError(
      400,
      'VALIDATION_ERROR',
      'Some required properties were not set: Region',
    ),
  },
  describePerson: (account, { id, fields }) => ({
    name: [fields.firstname, fields.lastname].filter(Boolean).join(' '),
    email: fields.email,
    phone: fields.phone,
    company: fields.company,
    notes: listNotes(account, id).map((note) => convertHtmlToText(note.fields.hs_note_body)),
  }),
};
