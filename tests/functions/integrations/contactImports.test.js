import { IMPORT_PROVIDERS } from '@metwell/core/crm/providers';

import { createFakeAddressBook } from '../../../dev/services/contactImports/createFakeAddressBook.js';
import { createSamplePeople } from '../../../dev/services/contactImports/samplePeople.js';
import { grantConsent } from '../../../dev/services/providerKit/grantConsent.js';
import { matchRefusal } from '../../support/functions.js';
import { createProviderFixture, RETURN_URL } from './createProviderFixture.js';

const fixture = createProviderFixture();

describe.each(IMPORT_PROVIDERS)('%s', (provider) => {
  let addressBook;
  let freeUser;

  beforeAll(async () => {
    addressBook = fixture.mountFake(provider, createFakeAddressBook);
    fixture.config.integrations[provider] = addressBook.config;
    freeUser = await fixture.createUser();
  });

  async function downloadContacts(people, faults = []) {
    Object.assign(addressBook, { people, faults });
    const { authorizationUrl } = await fixture.callFunction(
      'authorizeContactImport',
      { provider, returnUrl: RETURN_URL },
      freeUser,
    );
    const ticket = await grantConsent(authorizationUrl);
    return (await fixture.callFunction('downloadAccountContacts', { provider, ticket }, freeUser))
      .contacts;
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

  test('reads every page once, also when one is rate limited', async () => {
    const people = createSamplePeople(2_050);

    const contacts = await downloadContacts(people, [null, 'rateLimited']);

    expect(contacts.map(({ phones }) => phones[0])).toEqual(people.map(({ phone }) => phone));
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
