import { distance } from 'fastest-levenshtein';

import { getSimilarity } from '../text/words.js';
import { MAIL_PROVIDERS } from '../vocabularies/domains.js';
import { getOwnerLabels } from './readDomain.js';

const LARGE_MAIL_PROVIDERS = ['gmail', 'yahoo', 'hotmail', 'rediffmail'];

const getMainLabel = (domain) => getOwnerLabels(domain)[0] ?? '';

/** Two domains on one card that differ by a letter or two mean that one of them is misread. */
export function isSimilarDomain(firstDomain, secondDomain) {
  const [first, second] = [getMainLabel(firstDomain), getMainLabel(secondDomain)];
  return first !== second && getSimilarity(first, second) >= 0.75;
}

function findMisreadProvider(label) {
  if (MAIL_PROVIDERS.has(label)) return undefined;
  const repairedLabel = label.replace('rn', 'm');
  return LARGE_MAIL_PROVIDERS.find((provider) => distance(provider, repairedLabel) <= 1);
}

/**
 * Repairs a misread provider, such as "gmall". An address that was visibly damaged gets the domain
 * of `website`, if the two are similar.
 */
export function repairEmailDomain(email, website) {
  const label = getMainLabel(email.domain);
  const provider = findMisreadProvider(label);
  if (provider)
    return { ...email, domain: email.domain.replace(label, provider), isRepaired: true };
  const isMisreadWebsite =
    email.isRepaired && website && isSimilarDomain(website.domain, email.domain);
  return isMisreadWebsite ? { ...email, domain: website.domain } : email;
}
