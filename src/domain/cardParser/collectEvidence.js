import uniq from 'lodash/uniq.js';

import {
  MAIL_PROVIDERS,
  ROLE_MAILBOXES,
  SITE_BUILDERS,
  SOCIAL_NETWORKS,
} from './vocabularies/domains.js';
import { getOwnerLabels } from './web/readDomain.js';

// Every candidate is compared with every address, so their count is limited.
const MAX_ADDRESS_COUNT = 3;

/**
 * Returns what the card's addresses say about its other fields: `mailboxes` (the letters of
 * personal local parts) match the name, and `domainLabels` and `brandLabels` match the company.
 */
export function collectEvidence(allEmails, websites) {
  const emails = allEmails.slice(0, MAX_ADDRESS_COUNT);
  const emailLabels = emails
    .map(({ domain }) => getOwnerLabels(domain))
    .filter((labels) => !MAIL_PROVIDERS.has(labels[0]));
  const websiteLabels = websites
    .slice(0, MAX_ADDRESS_COUNT)
    .filter(({ domain }) => !SOCIAL_NETWORKS.has(getOwnerLabels(domain)[0]))
    .flatMap(({ domain }) => getOwnerLabels(domain))
    .filter((label) => !SITE_BUILDERS.has(label));
  const labels = [...emailLabels.flat(), ...websiteLabels];
  const domainLabels = uniq(labels.map((label) => label.replace(/-/g, '')));
  const mailboxes = emails
    .map(({ localPart }) => localPart.replace(/[^a-z]/g, ''))
    .filter((mailbox) => mailbox.length > 1)
    .filter((mailbox) => !ROLE_MAILBOXES.has(mailbox) && !domainLabels.includes(mailbox));
  // A domain that was read twice in the same spelling was read correctly.
  const isDomainRepeated = labels.lastIndexOf(labels[0]) > 0;
  // A business that uses a mail provider often has its own name before the "@".
  const brandLabels = emailLabels.length > 0 ? domainLabels : [...domainLabels, ...mailboxes];
  return {
    emails,
    mailboxes,
    domainLabels,
    brandLabels,
    mainDomainLabel: labels[0],
    isDomainRepeated,
  };
}
