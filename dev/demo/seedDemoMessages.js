import { globeEventSchema } from '@metwell/core/events/globeEventSchema';

import { linkChangedContacts } from '../../functions/src/services/members/linkChangedContacts.js';
import {
  publishAttendanceUpdate,
  publishPost,
  publishRoleUpdate,
} from '../../functions/src/services/members/publishUpdates.js';
import { readRecords } from '../../functions/src/services/records.js';
import { createAccount } from './createAccount.js';
import { seedConversation } from './seedConversation.js';
import { seedRecords } from './seedRecords.js';

/** Amara and Marta are among the demo contacts; Amara's card has her previous title. */
const MEMBERS = {
  amara: {
    email: 'amara@nordwind.example',
    name: 'Amara Okafor',
    title: 'VP Grid Storage',
    company: 'Nordwind Energie',
  },
  marta: {
    email: 'marta@solvia.example',
    name: 'Marta Ruiz',
    title: 'CTO',
    company: 'Solvia Labs',
  },
  oskar: {
    email: 'oskar@polarcell.example',
    name: 'Oskar Niemi',
    title: 'Founder',
    company: 'Polarcell',
  },
};

async function seedMembers(dependencies) {
  const members = {};
  for (const [key, fields] of Object.entries(MEMBERS)) {
    members[key] = await createAccount(dependencies, { ...fields, sector: 'energy', region: 'DE' });
  }
  return members;
}

/** Gives each of `holders` the user's card, and links the contacts on both sides. */
async function seedCardExchanges(dependencies, user, holders) {
  const [template] = await readRecords(dependencies, user.id, 'contacts');
  const contact = {
    ...template,
    id: `contact-${user.id}`,
    fullName: user.name,
    title: user.title,
    company: user.company,
    emails: [user.email],
    phones: [],
    website: '',
    eventId: null,
    groupId: null,
    memberUserId: null,
  };
  for (const holder of holders) {
    await seedRecords(dependencies, holder, { contacts: [contact] });
    await linkChangedContacts(dependencies, holder.id);
  }
  await linkChangedContacts(dependencies, user.id);
}

async function createGlobeContent(dependencies, user) {
  const customEvents = await readRecords(dependencies, user.id, 'customEvents', (query) =>
    query.orderBy('startDate'),
  );
  const contacts = await readRecords(dependencies, user.id, 'contacts');
  const events = customEvents.map((event) =>
    globeEventSchema.parse({
      ...event,
      peopleCount: contacts.filter(({ eventId }) => eventId === event.id).length,
    }),
  );
  return { kind: 'globe', period: 'year', events };
}

async function seedChats(dependencies, { lena, jonas, amara, marta, oskar }) {
  const threads = [
    [
      {
        sender: jonas,
        minutesAgo: 26,
        text: 'Good to meet you at the storage panel. Where else are you this year?',
      },
      { sender: lena, minutesAgo: 21, text: 'Likewise! Here is my year so far.' },
      { sender: lena, minutesAgo: 20, content: await createGlobeContent(dependencies, lena) },
      {
        sender: jonas,
        minutesAgo: 8,
        text: 'I was in Dubai too. Coffee next time?',
        isUnread: true,
      },
    ],
    [
      { sender: amara, minutesAgo: 190, text: 'Could you bring the pilot results to our stand?' },
      { sender: lena, minutesAgo: 180, text: 'Of course. Does 3 pm work?' },
      { sender: amara, minutesAgo: 95, text: 'Perfect.', isUnread: true },
      { sender: amara, minutesAgo: 94, text: 'We are in hall 3, stand 214.', isUnread: true },
    ],
    [
      {
        sender: marta,
        minutesAgo: 1_560,
        text: 'Here is the forecasting paper: https://solvia.example/paper',
      },
      { sender: lena, minutesAgo: 1_500, text: 'Thanks, I will pass it to our data team.' },
    ],
    [
      {
        sender: oskar,
        minutesAgo: 300,
        text: 'Hi Lena, I picked up your card in Essen. Could we talk about cell supply?',
        isUnread: true,
      },
    ],
  ];
  for (const messages of threads) {
    await seedConversation(dependencies, {
      starter: messages[0].sender,
      recipient: lena,
      messages,
    });
  }
}

async function seedPlan(dependencies, member) {
  const currentDate = dependencies.getCurrentTime().toISOString().slice(0, 10);
  const { docs } = await dependencies.firestore
    .collection('events')
    .where('startDate', '>', currentDate)
    .get();
  const event = docs.find(
    (snapshot) => snapshot.get('sector') === 'energy' && snapshot.get('country') === 'DE',
  );
  if (!event) return;
  await seedRecords(dependencies, member, {
    attendance: [{ id: event.id, status: 'planned', contactIds: [] }],
  });
  await publishAttendanceUpdate(dependencies, { userId: member.id, eventId: event.id });
}

export async function seedDemoMessages(dependencies, { paid: lena, free: jonas }) {
  const { amara, marta, oskar } = await seedMembers(dependencies);
  await seedCardExchanges(dependencies, lena, [jonas, amara, marta]);
  await seedChats(dependencies, { lena, jonas, amara, marta, oskar });
  await publishPost(dependencies, marta.id, {
    postId: 'demo',
    text: 'Our solar forecast now covers all of Iberia. We are looking for two pilot partners in Germany.',
  });
  await seedPlan(dependencies, jonas);
  await publishRoleUpdate(dependencies, amara);
}
