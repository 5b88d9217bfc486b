import { getSimilarity } from '../text/words.js';
import { getOwnerLabels } from './readDomain.js';

const getMainLabel = (domain) => getOwnerLabels(domain)[0] ?? '';

/** Two domains on one card that differ by a letter or two mean that one of them is misread. */
export function isNearMiss(firstDomain, secondDomain) {
  const [first, second] = [getMainLabel(firstDomain), getMainLabel(secondDomain)];
  return first !== second && getSimilarity(first, second) >= 0.75;
}

/** Gives an address that was visibly damaged the domain of the card's website, if they nearly match. */
export function repairEmailDomain(email, websites) {
  const [localPart, domain] = email.address.split('@');
  const website = email.isRepaired && websites.find((site) => isNearMiss(site.domain, domain));
  return website ? { ...email, address: `${localPart}@${website.domain}` } : email;
}
