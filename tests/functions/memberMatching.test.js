import { hashEmail, hashPhoneNumber } from '@metwell/core/members/hashIdentifier';
import { MAX_HASHES_PER_CALL } from '@metwell/core/members/limits';
import times from 'lodash/times.js';

import { linkContactToMember } from '../../functions/src/services/members/linkContactToMember.js';
import {
  LOOKUP_LIMIT,
  consumeLookupLimit,
} from '../../functions/src/services/members/lookupLimit.js';
import { writeRecords } from '../../functions/src/services/records.js';
import { createEmailAddress } from '../support/backend.js';
import { createTestServer, matchRefusal } from '../support/functions.js';
import { updateUser } from '../support/members.js';
import { buildContact } from '../support/records.js';

let lena;
const server = createTestServer();

beforeEach(async () => {
  lena = await createMember({ name: 'Lena Fischer' });
});

/** Creates an account and finishes its onboarding, which runs the user trigger. */
async function createMember({ email = createEmailAddress(), ...fields } = {}) {
  const user = await server.createUser({ email, name: '', region: '' });
  return updateUser(server, user, { name: 'Jonas Lindqvist', region: 'DE', ...fields });
}

async function matchHashes(hashes) {
  return (await server.callFunction('matchMembers', { hashes }, lena)).matches;
}

const seedContact = (fields) =>
  server.seedRecords(lena, { contacts: [buildContact({ id: 'contact-1', ...fields })] });
const linkContacts = () => server.callFunction('linkContacts', {}, lena);

function updateContact(fields) {
  const write = { type: 'update', collection: 'contacts', id: 'contact-1', fields };
  return writeRecords(server.dependencies, lena.id, [write]);
}

async function readLinkedMemberIds() {
  const contacts = await server.readRecords(lena, 'contacts');
  return contacts.map(({ memberUserId }) => memberUserId).filter(Boolean);
}

describe('matchMembers', () => {
  test('an e-mail hash returns the public profile and no address', async () => {
    const jonas = await createMember({ title: 'Partner', company: 'Fjord Capital' });
    const hash = hashEmail(` ${jonas.email.toUpperCase()} `);

    expect(await matchHashes([hash, hashEmail('nobody@example.com')])).toEqual([
      {
        hash,
        kind: 'email',
        memberId: jonas.id,
        name: 'Jonas Lindqvist',
        title: 'Partner',
        company: 'Fjord Capital',
      },
    ]);
  });

  test("the number on a member's card matches in international form", async () => {
    const jonas = await createMember({ 'card.phone': '0201 555 0142' });

    expect(await matchHashes([hashPhoneNumber('+492015550142')])).toMatchObject([
      { kind: 'phone', memberId: jonas.id },
    ]);
  });

  test('turning discovery off takes effect before the index is updated', async () => {
    const jonas = await createMember();

    await server.firestore.doc(`users/${jonas.id}`).update({ isDiscoverable: false });

    expect(await matchHashes([hashEmail(jonas.email)])).toEqual([]);
  });

  test('after an e-mail change only the new address matches', async () => {
    const jonas = await createMember();
    const { email } = await updateUser(server, jonas, { email: createEmailAddress() });

    expect(await matchHashes([hashEmail(jonas.email), hashEmail(email)])).toMatchObject([
      { hash: hashEmail(email) },
    ]);
  });

  test('the caller is never a match', async () => {
    expect(await matchHashes([hashEmail(lena.email)])).toEqual([]);
  });

  test.each([
    ['a raw address', ['jonas@example.com']],
    ['an oversized batch', times(MAX_HASHES_PER_CALL + 1, (index) => hashEmail(`${index}@a.bc`))],
  ])('%s is refused', async (_name, hashes) => {
    await expect(matchHashes(hashes)).rejects.toEqual(matchRefusal('invalidInput'));
  });
});

test('matching and linking share one rate limit', async () => {
  await consumeLookupLimit(server.dependencies, lena.id, LOOKUP_LIMIT.maxCount - 1);
  await matchHashes([hashEmail('first@example.com')]);
  await seedContact({ emails: ['second@example.com'] });

  await expect(linkContacts()).rejects.toEqual(matchRefusal('rateLimited'));
});

describe('member links', () => {
  test("a contact with a member's sign-in address is linked", async () => {
    const jonas = await createMember();
    await seedContact({ emails: ['office@example.com', jonas.email] });

    await linkContacts();

    expect(await readLinkedMemberIds()).toEqual([jonas.id]);
  });

  test('a matching phone number links nothing', async () => {
    await createMember({ 'card.phone': '+492015550143' });
    await seedContact({ phones: ['+492015550143'] });

    await linkContacts();

    expect(await readLinkedMemberIds()).toEqual([]);
  });

  test('an undiscoverable member is not linked', async () => {
    const jonas = await createMember({ isDiscoverable: false });
    await seedContact({ emails: [jonas.email] });

    await linkContacts();

    expect(await readLinkedMemberIds()).toEqual([]);
  });

  test('a held card is linked when its person joins later', async () => {
    const email = createEmailAddress();
    await seedContact({ emails: [email] });
    await linkContacts();

    const jonas = await createMember({ email });

    expect(await readLinkedMemberIds()).toEqual([jonas.id]);
  });

  test('correcting the address moves the link to the right member', async () => {
    const [jonas, namesake] = await Promise.all([createMember(), createMember()]);
    await seedContact({ emails: [namesake.email] });
    await linkContacts();

    await updateContact({ emails: [jonas.email] });
    await linkContacts();

    expect(await readLinkedMemberIds()).toEqual([jonas.id]);
  });

  test('a link from a scanned member card survives an address edit', async () => {
    const jonas = await createMember();
    await seedContact();
    const link = { userId: lena.id, contactId: 'contact-1', memberUserId: jonas.id };
    await linkContactToMember(server.dependencies, link);

    await updateContact({ emails: ['office@example.com'] });
    await linkContacts();

    expect(await readLinkedMemberIds()).toEqual([jonas.id]);
  });

  test('a large import is linked page by page', async () => {
    const jonas = await createMember();
    const contacts = times(400, (index) => buildContact({ id: `imported-${index}` }));
    await server.seedRecords(lena, { contacts });
    await seedContact({ emails: [jonas.email] });

    expect(await linkContacts()).toEqual({ hasMore: true });
    expect(await linkContacts()).toEqual({ hasMore: false });
    expect(await readLinkedMemberIds()).toEqual([jonas.id]);
  });
});
