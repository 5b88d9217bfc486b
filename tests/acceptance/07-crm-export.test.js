import { CRM_NAMES } from '@metwell/core/crm/providers';

import { answerConsentPages, readCrmPeople, revokeCrmAccess } from '../support/fakeCrms';
import { backend, launchApp } from '../support/launchApp';
import { buildContact } from '../support/records';

test.each(Object.entries(CRM_NAMES))(
  'an export to %s is done with an external id, and a revoked token shows "Reconnect"',
  async (provider, crmName) => {
    const user = await backend.createUser({ tier: 'professional' });
    await backend.seedRecords(user, { contacts: [buildContact({ fullName: 'Amara Okafor' })] });
    const device = await launchApp({ user });
    answerConsentPages(device, user);

    await device.press(/Amara Okafor/);
    await device.press('Send to CRM');
    await device.press(crmName);
    await device.press(`Send to ${crmName}`);
    await device.findByText(`1 contact is in ${crmName}`);

    const people = await readCrmPeople(provider, user);
    expect(people).toMatchObject([{ name: 'Amara Okafor' }]);
    expect(await backend.readRecords(user, 'crmExports')).toMatchObject([
      { state: 'done', externalId: people[0].id },
    ]);

    await revokeCrmAccess(provider, user);
    await device.press('Done');
    await device.press('Send to CRM');
    await device.press('Send again');

    expect(await device.findByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
  },
);
