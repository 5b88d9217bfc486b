import { splitList } from '@metwell/core/text/splitList';
import freeEmailDomains from 'free-email-domains';
import { parse } from 'tldts';

import { findDirectoryDomain } from './companyDirectory.js';

// The package lacks these internet providers.
const FREE_MAIL_DOMAINS = new Set([
  ...freeEmailDomains,
  ...splitList(`hinet.net emirates.net.ae eim.ae netvigator.com singnet.com.sg vnn.vn vsnl.net
    vsnl.com cbn.net.id ocn.ne.jp biglobe.ne.jp nifty.com btconnect.com xtra.co.nz`),
]);

// A link to one of these is a profile page, not the site of the contact's company.
const PROFILE_HOSTS = new Set(
  splitList(`linkedin.com facebook.com fb.com instagram.com x.com twitter.com xing.com youtube.com
    tiktok.com github.com behance.net medium.com linktr.ee about.me calendly.com wa.me t.me bit.ly
    sites.google.com g.page goo.gl wordpress.com etsy.com yelp.com`),
);

function getRegistrableDomain(text) {
  const { domain, isIp } = parse(text, { allowPrivateDomains: true });
  return isIp ? null : domain;
}

function isProfileLink(website) {
  const { domain, hostname } = parse(website);
  return PROFILE_HOSTS.has(domain) || PROFILE_HOSTS.has(hostname);
}

/** Returns the domain of a contact's company from its website, e-mail or name, or null. */
export function findCompanyDomain({ website, emails, company }) {
  const domains = [
    isProfileLink(website) ? null : getRegistrableDomain(website),
    ...emails.map((email) => getRegistrableDomain(email.split('@').pop())),
  ];
  return (
    domains.find((domain) => domain && !FREE_MAIL_DOMAINS.has(domain)) ??
    findDirectoryDomain(company)
  );
}
