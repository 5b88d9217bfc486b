import { createTestServer } from '../support/functions.js';
import { buildContact, buildRecord } from '../support/records.js';

const server = createTestServer();
const NORDWIND = { emails: ['amara@nordwind.example'] };

/** Stores a contact for a new user, looks up its company and returns the stored records. */
async function lookUpContact(fields, otherRecords) {
  const user = await server.createUser();
  const contact = buildContact(fields);
  await server.seedRecords(user, { contacts: [contact], ...otherRecords });
  await server.callFunction('lookUpCompanies', { contactIds: [contact.id] }, user);
  const [[info], [storedContact]] = await Promise.all(
    ['companyInfo', 'contacts'].map((collection) => server.readRecords(user, collection)),
  );
  return { info, contact: storedContact };
}

afterEach(() => jest.restoreAllMocks());

test("stores what the company's site states", async () => {
  const { info } = await lookUpContact(NORDWIND);
  expect(info).toMatchObject({
    status: 'found',
    domain: 'nordwind.example',
    industry: 'Energy',
    size: '200-500',
    hq: 'Essen',
    logoUrl: expect.stringContaining('nordwind.example/logo.svg'),
  });
});

test('a domain is fetched once for all users', async () => {
  const fetchHomePage = jest.spyOn(server.dependencies.companySiteClient, 'fetchHomePage');
  await lookUpContact({ website: 'kraftnet.example' });
  await lookUpContact({ emails: ['tomas@kraftnet.example'] });
  expect(fetchHomePage).toHaveBeenCalledTimes(1);
});

test('a free-mail address has no company domain', async () => {
  const { info } = await lookUpContact({ emails: ['amara@gmail.com'] });
  expect(info).toMatchObject({ status: 'noDomain', domain: '' });
});

test('a site that does not answer leaves its facts unknown', async () => {
  const { info } = await lookUpContact({ website: 'offline.test' });
  expect(info).toMatchObject({ status: 'unreachable', industry: '', size: '', hq: '' });
});

test("the company's sector replaces the event's", async () => {
  const event = buildRecord('customEvents', { name: 'Money Forum', sector: 'finance' });
  const fields = { ...NORDWIND, eventId: event.id, sector: 'finance' };
  const { contact } = await lookUpContact(fields, { customEvents: [event] });
  expect(contact.sector).toBe('energy');
});

test('a sector that the user chose is kept', async () => {
  const { contact } = await lookUpContact({ ...NORDWIND, sector: 'legal' });
  expect(contact.sector).toBe('legal');
});

test("another user's contact is not looked up", async () => {
  const { contact } = await lookUpContact(NORDWIND);
  const otherUser = await server.createUser();
  const result = await server.callFunction(
    'lookUpCompanies',
    { contactIds: [contact.id] },
    otherUser,
  );
  expect(result).toEqual({ companyInfo: [] });
});
