import { isDirectlyAbove } from './text/layout.js';
import { TOP_LEVEL_DOMAINS } from './vocabularies/domains.js';
import { isNearMiss } from './web/nearMisses.js';

function isLowConfidenceDomain({ domain, isRepaired }, otherDomains) {
  return (
    isRepaired ||
    !TOP_LEVEL_DOMAINS.has(domain.split('.').pop()) ||
    otherDomains.some((otherDomain) => isNearMiss(domain, otherDomain))
  );
}

/** Text directly under the name is often a title that no vocabulary has. */
function hasUnusedLineBelow(name, unusedSegments) {
  const nameLine = name?.sources.at(-1)?.segment.line;
  return unusedSegments.some(
    ({ line, key, isAddress }) =>
      nameLine && !isAddress && key.length > 3 && isDirectlyAbove(nameLine, line),
  );
}

/** Returns the names of the fields that the user should check. A missing name is one of them. */
export function listLowConfidenceFields(fields) {
  const { name, title, company, phones, websites, unparsedNumbers, unusedSegments } = fields;
  const emails = fields.emails.map((email) => ({ ...email, domain: email.address.split('@')[1] }));
  const domains = [...emails, ...websites].map(({ domain }) => domain);
  const isLowConfidence = {
    fullName: !name?.isConfident,
    title: title ? !title.isConfident : hasUnusedLineBelow(name, unusedSegments),
    company: company?.isConfident === false,
    emails:
      emails.some((email) => isLowConfidenceDomain(email, domains)) ||
      unusedSegments.some(({ text }) => /\w@/.test(text)),
    phones: unparsedNumbers.length > 0 || phones.some((phone) => !phone.isConfident),
    website: websites.length > 0 && isLowConfidenceDomain(websites[0], domains),
  };
  return Object.keys(isLowConfidence).filter((fieldName) => isLowConfidence[fieldName]);
}
