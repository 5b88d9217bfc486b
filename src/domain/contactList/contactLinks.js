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

export function formatLinkedInSearchUrl({ fullName, company }) {
  const keywords = encodeURIComponent(`${fullName} ${company}`.trim());
  return `https://www.linkedin.com/search/results/people/?keywords=${keywords}`;
}
