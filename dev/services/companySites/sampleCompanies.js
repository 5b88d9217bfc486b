import startCase from 'lodash/startCase.js';

const CITIES = ['Hamburg', 'Amsterdam', 'Lisbon', 'Copenhagen', 'Vienna'];
const EMPLOYEE_RANGES = [
  [11, 50],
  [51, 200],
  [201, 500],
  [1001, 5000],
];

/** The companies of the sample cards, by domain. */
const SAMPLE_COMPANIES = {
  'nordwind.example': {
    name: 'Nordwind Energie',
    description: 'Grid-scale battery storage for utilities and industrial sites across Europe.',
    industry: 'Energy',
    city: 'Essen',
    employeeRange: [200, 500],
    color: '#0B7A66',
  },
  'hoshi-logistics.example': {
    name: 'Hoshi Logistics',
    description: 'Sea and air freight between East Asia and Europe.',
    industry: 'Logistics',
    city: 'Tokyo',
    employeeRange: [1000, 5000],
    color: '#1F5FBF',
  },
  'solvialabs.example': {
    name: 'Solvia Labs',
    description: 'Rapid diagnostic tests for clinics without a laboratory.',
    industry: 'Biotechnology',
    city: 'Valencia',
    employeeRange: [11, 50],
    color: '#7A3FB5',
  },
  'fjordcapital.example': {
    name: 'Fjord Capital',
    description: 'Early-stage investor in Nordic climate technology.',
    industry: 'Investment management',
    city: 'Stockholm',
    employeeRange: [11, 50],
    color: '#1B2B5B',
  },
  // This site states only its name, as many real ones do.
  'ledgerline.example': { name: 'Ledgerline' },
};

/** Every `.example` domain has a site, so that the demo contacts have one too. */
export function findSampleCompany(domain) {
  if (!domain.endsWith('.example')) return null;
  return (
    SAMPLE_COMPANIES[domain] ?? {
      name: startCase(domain.split('.')[0]),
      city: CITIES[domain.length % CITIES.length],
      employeeRange: EMPLOYEE_RANGES[domain.length % EMPLOYEE_RANGES.length],
    }
  );
}
