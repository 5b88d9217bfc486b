import { getSimilarity } from '../text/words.js';
import { getOwnerLabels } from './readDomain.js';

// Only letters that look alike: "grail" and "wahoo" are other organizations.
const MISREADINGS_BY_PROVIDER = Object.entries({
  gmail: /^a?[gq9](?:m|rn)a[il1]{1,2}$/,
  hotmail: /^h[o0]t(?:m|rn)a[il1]{1,2}$/,
  yahoo: /^[yv]ah[o0]{2}$/,
});

const getMainLabel = (domain) => getOwnerLabels(domain)[0] ?? '';

/** Two domains on one card that differ by a letter or two mean that one of them is misread. */
export function isSimilarDomain(firstDomain, secondDomain) {
  const [first, second] = [getMainLabel(firstDomain), getMainLabel(secondDomain)];
  return first !== second && getSimilarity(first, second) >= 0.75;
}

/**
 * Repairs a misread provider, such as "gmall". An address that was visibly damaged gets the domain
 * of `website`, if the two are similar.
 */
export function repairEmailDomain(email, website) {
  const label = getMainLabel(email.domain);
  const [provider = label] =
    MISREADINGS_BY_PROVIDER.find(([, pattern]) => pattern.test(label)) ?? [];
  if (provider !== label)
    return { ...email, domain: email.domain.replace(label, provider), isRepaired: true };
  const isMisreadWebsite =
    email.isRepaired && website && isSimilarDomain(website.domain, email.domain);
  return isMisreadWebsite ? { ...email, domain: website.domain } : email;
}
