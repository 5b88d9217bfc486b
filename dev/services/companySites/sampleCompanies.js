/** Invented companies by domain, including those of the sample cards. */
export const SAMPLE_COMPANIES = {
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
