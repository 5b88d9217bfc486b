const FIRST_NAMES = [
  'Inês',
  'Mateo',
  'Yuki',
  'Noor',
  'Søren',
  'Chloé',
  'Ravi',
  'Zofia',
  'Tunde',
  'Hannah',
  'Emre',
  'Mei',
];
const LAST_NAMES = [
  'Carvalho',
  'Novak',
  'Haddad',
  "O'Neill",
  'Brandt',
  'Iyer',
  'Moreau',
  'Adeyemi',
  'Sato',
  'Rossi',
  'Lund',
];
const COMPANIES = [
  'Altavia',
  'Bluefjord',
  'Cedarline',
  'Deltawerk',
  'Emberly',
  'Fernhill',
  'Gridlane',
];
const TITLES = ['Account Director', 'Head of Procurement', 'Founder', 'Product Manager', 'Analyst'];

/** An invented address book. Every tenth person has no e-mail address. */
export function createSamplePeople(count) {
  return Array.from({ length: count }, (unused, index) => {
    const company = COMPANIES[index % COMPANIES.length];
    return {
      name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
      title: TITLES[index % TITLES.length],
      company,
      email: index % 10 === 9 ? null : `person${index}@${company.toLowerCase()}.example`,
      phone: `+4930${23125000 + index}`,
    };
  });
}
