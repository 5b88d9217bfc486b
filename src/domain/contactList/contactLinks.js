import { shortenCompanyName } from '@metwell/core/drafts/wording/shortenCompanyName';

/** An extension is dialled after a pause. */
export function formatPhoneUrl(phone) {
  return `tel:${phone.replace(/ext\.?/i, ',').replace(/[^\d+,]/g, '')}`;
}

export function formatEmailUrl(email) {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}

/** The result is always a web address, whatever scheme a card or a file supplied. */
export function formatWebsiteUrl(website) {
  return /^https?:\/\//i.test(website) ? website : `https://${website}`;
}

/** The search requires every word, and a profile rarely has the company's legal form. */
export function formatLinkedInSearchUrl({ fullName, company }) {
  const keywords = encodeURIComponent(`${fullName} ${shortenCompanyName(company)}`.trim());
  return `https://www.linkedin.com/search/results/people/?keywords=${keywords}`;
}
