import { createDemoRecords } from '../../demo/createDemoRecords.js';
import { seedRecords } from '../../demo/seedRecords.js';
import { SERVER_ERROR_RESPONSE } from '../captureRequestStates.js';

const CONTACT_FIELDS = [
  { fullName: 'Amara Okafor' },
  { fullName: 'Tomas Berg', company: 'Kraftnet', website: 'kraftnet.test', emails: [] },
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
      async function captureCard(text, imageName) {
        await page
          .getByText(text)
          .evaluate((element) => element.scrollIntoView({ block: 'center' }));
        await capture(imageName);
        const backButton = page.getByRole('button', { name: t('actions.back'), exact: true });
        if (await backButton.isVisible()) await backButton.click();
      }

      await press('Amara Okafor');
      await captureCard(/· \W*Essen/, 'found');
      await press('Tomas Berg');
      await captureCard(t('company:status.unreachable'), 'unreachable');
      await page.route(/lookUpCompan/, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
      await press('Tomas Berg');
      await press(t('actions.retry'));
      await captureCard(t('company:status.failed'), 'error');
      await page.context().setOffline(true);
      await press('Marta Ruiz');
      await captureCard(t('company:status.offline'), 'offline');
    },
  },
];
