import { findDirectorySector } from './companyDirectory.js';
import { readSiteMetadata } from './readSiteMetadata.js';

const MINUTE_MS = 60_000;
const CACHE_DURATION_MS = { found: 30 * 24 * 60 * MINUTE_MS, unreachable: MINUTE_MS };

const EMPTY_DETAILS = {
  domain: '',
  name: '',
  description: '',
  industry: '',
  sector: null,
  size: '',
  hq: '',
  logoUrl: '',
};

async function findLogoUrl(companySiteClient, logoUrls) {
  for (const url of logoUrls) {
    const logoUrl = await companySiteClient.resolveImageUrl(url).catch(() => '');
    if (logoUrl) return logoUrl;
  }
  return '';
}

async function fetchDetails({ companySiteClient }, domain) {
  const knownDetails = { ...EMPTY_DETAILS, domain, sector: findDirectorySector(domain) };
  // A refused address and a failed request give the same result, which reveals nothing about hosts.
  const page = await companySiteClient.fetchHomePage(domain).catch(() => null);
  if (!page) return { ...knownDetails, status: 'unreachable' };

  const { logoUrls, ...metadata } = readSiteMetadata(page);
  return {
    ...knownDetails,
    ...metadata,
    sector: metadata.sector ?? knownDetails.sector,
    logoUrl: await findLogoUrl(companySiteClient, logoUrls),
    status: 'found',
  };
}

/** Returns the details of `domain`, with the `status` `found`, `unreachable` or `noDomain`. */
export async function getCompanyDetails(dependencies, domain) {
  if (!domain) return { ...EMPTY_DETAILS, status: 'noDomain' };
  const currentTime = dependencies.getCurrentTime();
  const reference = dependencies.firestore.collection('companyCache').doc(`domain:${domain}`);
  const cached = (await reference.get()).data();
  if (cached?.expiresAt.toDate() > currentTime) return cached.details;

  const details = await fetchDetails(dependencies, domain);
  const expiresAt = new Date(currentTime.getTime() + CACHE_DURATION_MS[details.status]);
  await reference.set({ details, expiresAt });
  return details;
}
