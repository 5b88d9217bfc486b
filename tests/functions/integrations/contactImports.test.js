import { IMPORT_PROVIDERS } from '@metwell/core/crm/providers';

import { createFakeAddressBook } from '../../../dev/services/contactImports/createFakeAddressBook.js';
import { createSamplePeople } from '../../../dev/services/contactImports/samplePeople.js';
import { matchRefusal } from '../../support/functions.js';
import { createProviderFixture } from './createProviderFixture.js';
import { importAddressBook } from './importAddressBook.js';

const fixture = createProviderFixture();

afterEach(() => jest.restoreAllMocks());

describe.each(IMPORT_PROVIDERS)('%s', (provider) => {
  let addressBook;
  let freeUser;

  beforeAll(async () => {
    addressBook = fixture.mountFake(provider, createFakeAddressBook);
    fixture.config.integrations[provider] = addressBook.config;
    freeUser = await fixture.createUser();
  });

  function downloadContacts(people, faults = []) {
    Object.assign(addressBook, { people, faults });
    return importAddressBook(fixture, provider, freeUser);
  }

  test('maps the fields of a person', async () => {
    const person = {
      name: 'Inês Novak',
      title: 'Founder',
      company: 'Altavia',
      email: 'ines@altavia.example',
      phone: '+493023125000',
    };

    expect(await downloadContacts([person])).toMatchObject([
      {
        fullName: 'Inês Novak',
        title: 'Founder',
        company: 'Altavia',
        emails: ['ines@altavia.example'],
        phones: ['+493023125000'],
      },
    ]);
  });

  test('absent fields become empty values', async () => {
    expect(await downloadContacts([{}])).toEqual([
      { fullName: '', title: '', company: '', emails: [], phones: [], website: '', notes: '' },
    ]);
  });

  test('an empty address book has no contacts', async () => {
    expect(await downloadContacts([])).toEqual([]);
  });

  test('needs no oauth section in the configuration', async () => {
    jest.replaceProperty(fixture.config, 'oauth', undefined);

    expect(await downloadContacts([{}])).toHaveLength(1);
  });

  test('reads every page once, also when one is rate limited', async () => {
    const people = createSamplePeople(2_050);

    const contacts = await downloadContacts(people, [null, 'rateLimited']);

    expect(contacts.map(({ phones }) => phones[0])).toEqual(people.map(({ phone }) => phone));
  });

  test('an address book that does not fit a response is refused', async () => {
    const people = Array(3).fill({ name: 'x'.repeat(10_000_000) });

    await expect(downloadContacts(people)).rejects.toEqual(matchRefusal('addressBookTooLarge'));
  });

  test('a persistent rate limit is reported', async () => {
    await expect(downloadContacts([], Array(4).fill('rateLimited'))).rejects.toEqual(
      matchRefusal('providerUnavailable'),
    );
  });

  test('a missing scope is reported as denied access', async () => {
    await expect(downloadContacts([], ['forbidden'])).rejects.toEqual(matchRefusal('accessDenied'));
  });
});
