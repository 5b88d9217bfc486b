import { createDemoRecords } from '../../demo/createDemoRecords.js';
import { seedRecords } from '../../demo/seedRecords.js';

const CONTACT_FIELDS = [
  { fullName: 'Amara Okafor' },
  { fullName: 'Tomas Berg', company: 'Kraftnet', website: 'kraftnet.test' },
  { fullName: 'Marta Ruiz' },
];

function seedContacts({ dependencies, user }) {
  const { contacts } = createDemoRecords({
    user,
    contactCount: CONTACT_FIELDS.length,
    currentTime: new Date(),
  });
  return seedRecords(dependencies, user, {
    contacts: contacts.map((contact, index) => ({
      ...contact,
      ...CONTACT_FIELDS[index],
      eventId: null,
      groupId: null,
    })),
  });
}

export const tours = [
  {
    name: 'states',
    account: 'empty',
    seed: seedContacts,
    async run({ page, t, press, capture }) {
      async function captureContact(fullName, text, imageName) {
        await press(fullName);
        await page
          .getByText(text)
          .evaluate((element) => element.scrollIntoView({ block: 'center' }));
        await capture(imageName);
        const backButton = page.getByRole('button', { name: t('actions.back'), exact: true });
        if (await backButton.isVisible()) await backButton.click();
      }

      await captureContact('Amara Okafor', 'Grid-scale battery storage', 'found');
      await captureContact('Tomas Berg', t('company:status.unreachable'), 'unreachable');
      await page.context().setOffline(true);
      await captureContact('Marta Ruiz', t('company:status.offline'), 'offline');
    },
  },
];
