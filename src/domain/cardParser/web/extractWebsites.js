import deburr from 'lodash/deburr.js';

import { FIELD_GAP } from '../text/segments.js';
import { getSimilarity } from '../text/words.js';
import {
  MAIL_PROVIDERS,
  SITE_BUILDERS,
  SOCIAL_NETWORKS,
  TOP_LEVEL_DOMAINS,
} from '../vocabularies/domains.js';
import { getOwnerLabels, readDomain } from './readDomain.js';

const POSSIBLE_URL = /\.[a-z]{2}|[.,] ?(?:com|net|org)|w ?w|[wv]{3}|h[tl]{2}p|\.c om/i;
// Both patterns include misreadings, such as "http:ll" and "vvww,".
const SCHEME = 'h[tl]{2}ps? ?[:;]? ?[/|l1i\\\\]{2} ?|https?: ?/ / ?|https?:/? ?';
const WWW = '[wv]{3,5} ?[.,:] ?|ww\\.|w ?w ?w ?\\. ?|www[ -]?';
const URL_PREFIX = new RegExp(`(?:${SCHEME})(${WWW})?|(www\\. ?|\\b(?:${WWW}))`, 'i');
const BARE_DOMAIN =
  /[a-z0-9][a-z0-9.-]*[a-z0-9](?:\.([a-z]{2,})|(?:\. | \.|,)(com|net|org))(?![\w@])/gi;
const PATH = /^\/[\w./~%?=&#@+-]*/;
const WEBSITE_LABEL = /\b(?:w|web|website|url|site|internet|homepage) ?[:.]? ?$/i;
const PRINTER_CREDIT = /(?:designed|printed|powered|made) by|vistaprint|\bmoo\.com/i;

/** Tells "acme.io" from abbreviations such as "Dipl.Ing", "Pvt.Co" and "M.Sc". */
function isBareDomain(match, text) {
  const ending = match[1] ?? match[2];
  const precedingText = text.slice(0, match.index);
  if (
    /mail\W*$|\be ?[:.] ?$|@$|\w[&©®]$/i.test(precedingText) ||
    /^(?:asp|vb|pvt|co|com)\./i.test(match[0])
  )
    return false;
  if (WEBSITE_LABEL.test(precedingText) || /\.(?:com|net|org|edu)\b/i.test(match[0])) return true;
  return TOP_LEVEL_DOMAINS.has(ending) && /[a-z][\w-]{2}/i.test(match[0].slice(0, -ending.length));
}

function findUrlStart(text) {
  if (!POSSIBLE_URL.test(text)) return null;
  const prefix = URL_PREFIX.exec(text);
  if (prefix) {
    const hasWww = Boolean(prefix[1] ?? prefix[2]);
    return { start: prefix.index, domainStart: prefix.index + prefix[0].length, hasWww };
  }
  const match = [...text.matchAll(BARE_DOMAIN)].find((bareMatch) => isBareDomain(bareMatch, text));
  return match && { start: match.index, domainStart: match.index, hasWww: false };
}

function extractLineUrls(lineText) {
  const urls = [];
  let text = lineText
    .replace(/\bwebsite[.-]/i, '')
    .replace(/www\S+/gi, deburr)
    .replace(/\.(?:c om|co m)$/, '.com');
  for (let position = findUrlStart(text); position; position = findUrlStart(text)) {
    const { start, domainStart, hasWww } = position;
    const host = readDomain(text.slice(domainStart));
    if (!host) break;
    const domainEnd = domainStart + host.length;
    const path = PATH.exec(text.slice(domainEnd))?.[0] ?? '';
    urls.push({
      domain: host.domain,
      url: `${hasWww ? 'www.' : ''}${host.domain}${path.replace(/[/.]+$/, '')}`,
      hasPrefix: domainStart > start,
      isRepaired: host.isRepaired,
    });
    text = text.slice(0, start) + FIELD_GAP + text.slice(domainEnd + path.length);
  }
  return { urls, text };
}

/** A link with a path may also have a misread name: "faccbook.com/ann". */
function isSocialProfile(url, mainLabel) {
  const isSimilar = (network) => getSimilarity(network, mainLabel) > 0.8;
  return (
    SOCIAL_NETWORKS.has(mainLabel) || (url.includes('/') && [...SOCIAL_NETWORKS].some(isSimilar))
  );
}

function isOwnWebsite({ url, domain, hasPrefix }) {
  const [mainLabel = '', subdomain] = getOwnerLabels(domain);
  if (subdomain && SITE_BUILDERS.has(mainLabel)) return true;
  return !isSocialProfile(url, mainLabel) && (hasPrefix || !MAIL_PROVIDERS.has(mainLabel));
}

/** Restores a line that spells `domain` in capitals or without its dots: "ACME.CH", "acme ch". */
function restoreDomainLine(text, domain) {
  if (!text.toLowerCase().includes(domain.slice(0, 3))) return text;
  const key = text.toLowerCase().replace(/[^a-z\d-]/g, '');
  const domainKey = domain.replace(/\./g, '');
  if (key === `www${domainKey}`) return `www.${domain}`;
  return key === domainKey && !/^[A-Z].* |@/.test(text) ? domain : text;
}

/**
 * Returns `{ websites: [{ url, domain, isRepaired }], lines }`, with the likeliest website first
 * and every link cut from the lines. Social profiles and the printer's own address are left out.
 */
export function extractWebsites(lines, emailDomain) {
  const urls = [];
  const remainingLines = lines.map((line) => {
    const text = emailDomain ? restoreDomainLine(line.text, emailDomain) : line.text;
    if (!POSSIBLE_URL.test(text)) return line;
    const result = extractLineUrls(text);
    if (result.urls.length === 0) return line;
    if (PRINTER_CREDIT.test(line.text)) return { ...line, text: '' };
    urls.push(...result.urls.filter(isOwnWebsite));
    return { ...line, text: result.text };
  });
  const getRank = ({ domain, hasPrefix }) => 2 * (domain === emailDomain) + hasPrefix;
  const websites = urls.sort((first, second) => getRank(second) - getRank(first));
  return { websites, lines: remainingLines };
}
