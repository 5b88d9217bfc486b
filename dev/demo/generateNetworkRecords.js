import { SECTORS } from '@metwell/core/sectors';
import times from 'lodash/times.js';
import seedrandom from 'seedrandom';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
const HISTORY_DAYS = 360;
const GIVEN_NAMES =
  'Amara Jonas Marta Kenji Priya Tomas Sofia David Ingrid Omar Chloé Łukasz Mei Noah Zeynep Rafael'.split(
    ' ',
  );
const FAMILY_NAMES =
  'Okafor Lindqvist Ruiz Tanaka Shah Berg Novak Mensah Müller Haddad Dubois Kowalski Chen Rossi'.split(
    ' ',
  );
const OTHER_SCRIPT_NAMES = ['ليلى حداد', 'דוד כהן', 'प्रिया शर्मा', '王小明', '山田さくら', '김민준'];
const COMPANY_PREFIXES =
  'Nord Sol Fjord Kraft Ledger Terra Alto Veri Lumen Helio Cobalt Aero Meri Novo Orbi Quanta'.split(
    ' ',
  );
const COMPANY_SUFFIXES = 'wind via line net gate field core bridge works point path stone'.split(
  ' ',
);
const COMPANY_KINDS = 'Labs Capital Group Systems Partners Industries Logistics Energy'.split(' ');
const CITIES = 'Essen Lisbon Dubai Lagos Osaka Austin Oslo Milan Seoul Lima Pune Perth'.split(' ');
const EVENT_KINDS = 'Summit Forum Expo Week Congress Days Fair Meetup Dialogue'.split(' ');
const GROUP_NAMES = ['Prospects', 'Investors', 'Partners', 'Press', 'Peers'];
const TOPICS = [
  'battery storage for a new site',
  'a joint pilot in spring',
  'their next funding round',
];

function createRandom(seed) {
  const getFraction = seedrandom(String(seed));
  return {
    drawBoolean: (probability) => getFraction() < probability,
    /** A `skew` above 1 favors the start of the list. */
    drawItem: (items, skew = 1) => items[Math.floor(getFraction() ** skew * items.length)],
  };
}

function generateEvents(count, { drawItem }, currentTime) {
  return times(count, (index) => {
    const createdAt = new Date(
      new Date(currentTime) - (1 - index / count) * HISTORY_DAYS * MILLISECONDS_PER_DAY,
    ).toISOString();
    const city = CITIES[index % CITIES.length];
    const date = createdAt.slice(0, 10);
    const name = `${city} ${drawItem(EVENT_KINDS)}`;
    return {
      id: `event-${index}`,
      name,
      city,
      sector: drawItem(SECTORS),
      startDate: date,
      endDate: date,
      createdAt,
    };
  });
}

function generateContact(index, { drawBoolean, drawItem }, { customEvents, companies, groups }) {
  const event = drawItem(customEvents, 1.3);
  const company = drawBoolean(0.92) ? drawItem(companies, 1.6) : '';
  return {
    id: `contact-${index}`,
    fullName: drawBoolean(0.08)
      ? drawItem(OTHER_SCRIPT_NAMES)
      : `${drawItem(GIVEN_NAMES)} ${drawItem(FAMILY_NAMES)}`,
    title: drawItem([
      'Head of Grid Storage',
      'Partner',
      'CTO',
      'Director of Procurement',
      'Founder',
    ]),
    company,
    emails: [`person${index}@${company.split(' ')[0].toLowerCase() || 'mail'}.example`],
    phones: [`+49201555${String(index).padStart(4, '0')}`],
    website: '',
    notes: '',
    cardText: '',
    sector: event.sector,
    priority: drawBoolean(0.08),
    eventId: event.id,
    groupId: drawBoolean(0.4) ? drawItem(groups).id : null,
    metAt: event.createdAt,
    source: 'manual',
    scanDay: null,
    remindAt: null,
    importId: null,
    createdAt: event.createdAt,
  };
}

function generateInteractions(contact, { drawBoolean, drawItem }, customEvents) {
  const laterEvents = customEvents.filter(({ createdAt }) => createdAt >= contact.metAt);
  const meetings = [{ at: contact.metAt, eventId: contact.eventId }];
  while (contact.eventId && drawBoolean(0.2)) {
    const event = drawItem(laterEvents);
    meetings.push({ at: event.createdAt, eventId: event.id });
  }
  return meetings.map((meeting, index) => ({
    ...meeting,
    id: `${contact.id}-meeting-${index}`,
    contactId: contact.id,
    kind: 'meeting',
    topic: drawBoolean(0.25) ? drawItem(TOPICS) : '',
    nextStep: '',
    note: '',
  }));
}

/** Moves the last contacts into companies of three or four, of whom only one attended an event. */
function addBridges(contacts, bridgeCount) {
  let endIndex = contacts.length;
  times(bridgeCount, (index) => {
    const colleagues = contacts.slice(endIndex - 3 - (index % 2), endIndex);
    colleagues.forEach((contact) => Object.assign(contact, { company: `Studio ${index + 1}` }));
    colleagues
      .slice(1)
      .forEach((contact) => Object.assign(contact, { eventId: null, groupId: null }));
    endIndex -= colleagues.length;
  });
}

function createSentFollowUp({ id, metAt }) {
  return {
    id: `${id}-follow-up`,
    contactId: id,
    kind: 'followUp',
    interactionId: `${id}-meeting-0`,
    otherContactId: null,
    subject: 'Good to meet you',
    body: 'Thank you for the conversation.',
    status: 'sent',
    sentAt: metAt,
    tone: 'warm',
    locale: 'en',
    variant: 0,
    isEdited: false,
    createdAt: metAt,
  };
}

/** A seeded, invented address book with shared events, companies, groups and a few bridges, by collection. */
export function generateNetworkRecords({ contactCount, currentTime, seed = 1 }) {
  const random = createRandom(seed);
  const { drawItem } = random;
  const customEvents = generateEvents(Math.ceil(contactCount / 50) + 5, random, currentTime);
  const groups = GROUP_NAMES.map((name, index) => ({
    id: `group-${index}`,
    name,
    color: '#1B2B5B',
    icon: 'tag',
  }));
  const companies = times(
    Math.ceil(contactCount / 2),
    () => `${drawItem(COMPANY_PREFIXES)}${drawItem(COMPANY_SUFFIXES)} ${drawItem(COMPANY_KINDS)}`,
  );
  const contacts = times(contactCount, (index) =>
    generateContact(index, random, { customEvents, companies, groups }),
  );
  addBridges(contacts, Math.floor(Math.sqrt(contactCount) / 4));

  const interactions = contacts.flatMap((contact) => {
    const history = generateInteractions(contact, random, customEvents);
    contact.lastInteractionAt = history
      .map(({ at }) => at)
      .sort()
      .at(-1);
    return history;
  });
  const followUps = contacts.filter(() => random.drawBoolean(0.7)).map(createSentFollowUp);
  return { contacts, interactions, followUps, groups, customEvents };
}
