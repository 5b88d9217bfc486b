import { readFileSync } from 'node:fs';

import { saveEvents } from '../../functions/src/services/events/catalogue.js';
import { createAccount } from './createAccount.js';
import { createDemoRecords } from './createDemoRecords.js';
import { DEMO_USER_ID_PREFIX } from './demoKeyPairs.js';
import { seedDemoCommunities } from './seedDemoCommunities.js';
import { seedDemoMessages } from './seedDemoMessages.js';
import { seedRecords } from './seedRecords.js';

export const DEMO_ACCOUNTS = {
  paid: {
    email: 'lena@voltaro.example',
    name: 'Lena Fischer',
    title: 'Partnerships',
    company: 'Voltaro',
    sector: 'energy',
    region: 'DE',
    tier: 'professional',
  },
  free: {
    email: 'jonas@fjord.example',
    name: 'Jonas Lindqvist',
    title: 'Partner',
    company: 'Fjord Capital',
    sector: 'finance',
    region: 'SE',
    tier: 'free',
  },
};

const CONTACT_COUNTS = { paid: Infinity, free: 6 };

/** Loads the event catalogue and the demo accounts. Returns their users as `{ paid, free }`. */
export async function seedDemoData(dependencies) {
  const events = JSON.parse(readFileSync(new URL('../../data/events.json', import.meta.url)));
  await saveEvents(dependencies.firestore, events);

  const currentTime = dependencies.getCurrentTime();
  const users = {};
  for (const [name, fields] of Object.entries(DEMO_ACCOUNTS)) {
    await dependencies.auth.createUser({
      uid: DEMO_USER_ID_PREFIX + name,
      email: fields.email,
      emailVerified: true,
    });
    const user = await createAccount(dependencies, fields);
    await seedRecords(
      dependencies,
      user,
      createDemoRecords({ user, contactCount: CONTACT_COUNTS[name], currentTime }),
    );
    users[name] = user;
  }
  await seedDemoMessages(dependencies, users);
  await seedDemoCommunities(dependencies, users);
  return users;
}
