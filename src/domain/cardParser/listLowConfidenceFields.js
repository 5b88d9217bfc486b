import { TOP_LEVEL_DOMAINS } from './vocabularies/domains.js';
import { isNearMiss } from './web/nearMisses.js';

function isLowConfidenceDomain({ domain, isRepaired }, otherDomains) {
  return (
    isRepaired ||
    !TOP_LEVEL_DOMAINS.has(domain.split('.').pop()) ||
    otherDomains.some((otherDomain) => isNearMiss(domain, otherDomain))
  );
}

/** Returns the names of the fields that the user should check. A missing name is one of them. */
export function listLowConfidenceFields(fields) {
  const { name, title, company, phones, websites, unparsedNumbers, unusedTexts } = fields;
  const emails = fields.emails.map((email) => ({ ...email, domain: email.address.split('@')[1] }));
  const domains = [...emails, ...websites].map(({ domain }) => domain);
  const isLowConfidence = {
    fullName: !name?.isConfident,
    title: title?.isConfident === false,
    company: company?.isConfident === false,
    emails:
      emails.some((email) => isLowConfidenceDomain(email, domains)) ||
      unusedTexts.some((text) => /\w@/.test(text)),
    phones: unparsedNumbers.length > 0 || phones.some((phone) => !phone.isConfident),
    website: websites.length > 0 && isLowConfidenceDomain(websites[0], domains),
  };
  return Object.keys(isLowConfidence).filter((fieldName) => isLowConfidence[fieldName]);
}
