import { SECOND_LEVEL_DOMAINS, TOP_LEVEL_DOMAINS } from '../vocabularies/domains.js';

// One domain label, after a dot that may be misread as "," or "_", be surrounded by spaces or be missing.
const LABEL = /^( ?[.,_]{1,2} ?| |)([a-z0-9]+(?:(?:-| - |- | -(?=[a-z]))[a-z0-9]+)*)/i;
const MISREAD_COM = /^(?:corn|c0m|con|cam|eom|oom|cont|comm|coin|cor|ccm)$/;
const MISREAD_COUNTRY_DOMAINS = { ip: 'jp', pi: 'pl', p1: 'pl', n1: 'nl', '1n': 'in', ln: 'in' };
// "acmecom", "acmecouk"
const ATTACHED_ENDING =
  /^(.{3,}?)\.?(com|net|org|co(?=uk|jp|kr|in|za|nz)|\b(?:or|ne|ac|go)(?=jp|kr|uk))(uk|jp|kr|in|za|nz|br|au|cn|tw)?$/;
const FREQUENT_COUNTRY = /^(?:ar|au|br|cn|hk|mx|my|np|pk|pl|sg|tr|tw|vn)$/;
const MAX_LABEL_COUNT = 6;

function readLabels(text) {
  const labels = [];
  let end = 0;
  while (labels.length < MAX_LABEL_COUNT) {
    const match = LABEL.exec(text.slice(end));
    if (!match) break;
    const [, separator, printedName] = match;
    // "acme.com - Berlin": a spaced hyphen after a complete domain is a separator.
    const [firstWord] = printedName.split(/ -|- /);
    const name = labels.length > 0 && isTopLevel(firstWord.toLowerCase()) ? firstWord : printedName;
    end += separator.length + name.length;
    labels.push({ separator, printedName: name, name: name.toLowerCase().replace(/ /g, ''), end });
  }
  return labels;
}

function repairTopLevel(name) {
  if (MISREAD_COM.test(name)) return 'com';
  return (name.length === 2 && MISREAD_COUNTRY_DOMAINS[name]) || name;
}

function isTopLevel(name) {
  return TOP_LEVEL_DOMAINS.has(repairTopLevel(name));
}

/** Decides whether `label` belongs to a domain that could already end at `previousLabel`. */
function isContinuation(label, previousLabel, text) {
  if (label.separator === '.') return true;
  const isLastWord = !/^ ?(?:[:.+(]|\d[\d -])/.test(text.slice(label.end));
  const isCountryCode = label.name.length === 2 && TOP_LEVEL_DOMAINS.has(label.name);
  // "acme.com br" has lost a dot, but "acme.com ee" ends in noise.
  const needsCountry = previousLabel.name.length === 2;
  if (label.separator === ' ' && !needsCountry && !FREQUENT_COUNTRY.test(label.name)) return false;
  return isLastWord && isCountryCode && SECOND_LEVEL_DOMAINS.has(previousLabel.name);
}

function countDomainLabels(labels, text) {
  let labelCount = 0;
  for (let index = 1; index < labels.length; index += 1) {
    const label = labels[index];
    const isComplete = labelCount === index;
    if (isComplete && !isContinuation(label, labels[index - 1], text)) break;
    if (isTopLevel(label.name)) labelCount = index + 1;
  }
  return labelCount;
}

function joinLabels(labels) {
  return labels
    .map(({ name, separator }, index) => {
      if (index === 0) return name;
      if (index === labels.length - 1) return `.${repairTopLevel(name)}`;
      return separator === ' ' && !SECOND_LEVEL_DOMAINS.has(name) ? name : `.${name}`;
    })
    .join('');
}

/**
 * Reads the domain at the start of `text`, repairing spaces, commas and missing dots.
 * Returns `{ domain, length, isRepaired }`, or null. `length` counts the characters read, and
 * `isRepaired` tells of a repair that is a guess, which one around "com" or "co.uk" is not.
 */
export function readDomain(text) {
  // The next address on the line is not part of this domain.
  const [ownText] = text.split(/ (?=www|http|\S+@)/i);
  const labels = readLabels(ownText);
  const labelCount = countDomainLabels(labels, ownText);
  if (labelCount > 0) {
    const domainLabels = labels.slice(0, labelCount);
    return {
      domain: joinLabels(domainLabels),
      length: domainLabels.at(-1).end,
      isRepaired: domainLabels
        .slice(1, -1)
        .some(({ separator, name }) => separator !== '.' && !SECOND_LEVEL_DOMAINS.has(name)),
    };
  }
  const [printedText] = /^[a-z0-9.-]*/i.exec(ownText);
  const name = printedText.toLowerCase().replace(/[.-]+$/, '');
  const domain = ATTACHED_ENDING.exec(name)?.slice(1).filter(Boolean).join('.') ?? name;
  const isWellFormed = /^(?:[a-z0-9][a-z0-9-]*\.)+[a-z]{2,}$/.test(domain);
  return isWellFormed ? { domain, length: printedText.length, isRepaired: domain !== name } : null;
}

/** Returns the labels that name the owner, the main one first: "eu.acme.co.uk" gives acme, eu. */
export function getOwnerLabels(domain) {
  const labels = domain.split('.').slice(0, -1);
  const isPublicSuffix = (label) => label.length <= 2 || SECOND_LEVEL_DOMAINS.has(label);
  if (labels.length > 1 && /\...$/.test(domain) && isPublicSuffix(labels.at(-1))) labels.pop();
  return labels.filter((label) => label !== 'www').reverse();
}
