import { normalizeCompanyName } from '@metwell/core/text/normalizeCompanyName';

import { COMPANIES_BY_SECTOR } from './companiesBySector.js';

const ENTRIES = Object.entries(COMPANIES_BY_SECTOR).flatMap(([sector, list]) =>
  list.split(';').map((entry) => {
    const [names, domain] = entry.split('=');
    return { sector, domain: domain.trim(), nameKeys: names.split('|').map(normalizeCompanyName) };
  }),
);
const DOMAINS_BY_NAME = new Map(
  ENTRIES.flatMap(({ nameKeys, domain }) => nameKeys.map((nameKey) => [nameKey, domain])),
);
const SECTORS_BY_DOMAIN = new Map(ENTRIES.map(({ domain, sector }) => [domain, sector]));

/** Matches the whole name, apart from its legal form: "Apple Dental" is not Apple. */
export function findDirectoryDomain(companyName) {
  return DOMAINS_BY_NAME.get(normalizeCompanyName(companyName)) ?? null;
}

export function findDirectorySector(domain) {
  return SECTORS_BY_DOMAIN.get(domain) ?? null;
}
