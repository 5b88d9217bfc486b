import uniq from 'lodash/uniq.js';

import { MAIL_PROVIDERS, ROLE_MAILBOXES, SITE_BUILDERS } from './vocabularies/domains.js';
import { getOwnerLabels } from './web/readDomain.js';

/**
 * Returns what the card's addresses say about its other fields: `mailboxes` (the letters of
 * personal local parts) echo the name, and `domainLabels` echo the company.
 */
export function collectEvidence({ emailAddresses, websiteDomains }) {
  const emailLabels = emailAddresses
    .map((address) => getOwnerLabels(address.split('@')[1]))
    .filter(([mainLabel]) => !MAIL_PROVIDERS.has(mainLabel));
  const websiteLabels = websiteDomains
    .flatMap(getOwnerLabels)
    .filter((label) => !SITE_BUILDERS.has(label));
  const labels = [...websiteLabels, ...emailLabels.flat()];
  const domainLabels = uniq(labels.map((label) => label.replace(/-/g, '')));
  const mailboxes = emailAddresses
    .map((address) => address.split('@')[0].replace(/[^a-z]/g, ''))
    .filter((mailbox) => mailbox.length > 1)
    .filter((mailbox) => !ROLE_MAILBOXES.has(mailbox) && !domainLabels.includes(mailbox));
  return { emailAddresses, mailboxes, domainLabels, mainDomainLabel: labels[0] };
}
