import freeEmailDomains from 'free-email-domains';
import { parse } from 'tldts';

import { findDirectoryDomain } from './companyDirectory.js';

const FREE_MAIL_DOMAINS = new Set(freeEmailDomains);

// A link to one of these is a profile page, not the site of the contact's company.
const PROFILE_DOMAINS = new Set(
  `linkedin.com facebook.com instagram.com x.com twitter.com xing.com youtube.com tiktok.com
  github.com behance.net medium.com linktr.ee about.me calendly.com wa.me t.me bit.ly`.split(/\s+/),
);

function getRegistrableDomain(text) {
  const { domain, isIp } = parse(text, { allowPrivateDomains: true });
  return isIp ? null : domain;
}

/** Returns the domain of a contact's company from its website, e-mail or name, or null. */
export function findCompanyDomain({ website, emails, company }) {
  const websiteDomain = getRegistrableDomain(website);
  const domains = [
    PROFILE_DOMAINS.has(websiteDomain) ? null : websiteDomain,
    ...emails.map((email) => getRegistrableDomain(email.split('@').pop())),
  ];
  return (
    domains.find((domain) => domain && !FREE_MAIL_DOMAINS.has(domain)) ??
    findDirectoryDomain(company)
  );
}
