import uniq from 'lodash/uniq.js';

import { collectEvidence } from './collectEvidence.js';
import { isBadgeBoilerplate } from './isBadgeBoilerplate.js';
import { listLowConfidenceFields } from './listLowConfidenceFields.js';
import { extractPhones } from './phones/extractPhones.js';
import { selectIdentity } from './selectIdentity.js';
import { prepareLines } from './text/prepareLines.js';
import { splitSegments } from './text/segments.js';
import { extractEmails } from './web/extractEmails.js';
import { extractWebsites } from './web/extractWebsites.js';
import { repairEmailDomain } from './web/misreadDomains.js';

/** Cuts the fields that have a syntax of their own from the lines. */
function extractDetails(allLines, defaultCountry) {
  const { emails, lines: linesWithoutEmails } = extractEmails(allLines);
  const { websites, lines } = extractWebsites(linesWithoutEmails, emails[0]?.domain);
  const domains = [...emails, ...websites].map(({ domain }) => domain);
  return {
    emails: emails.map((email) => repairEmailDomain(email, websites[0])),
    websites,
    ...extractPhones(lines, { domains, defaultCountry }),
  };
}

/**
 * Reads a business card or an event badge from recognizer output.
 * @param {{ text: string, frame?: { left, top, width, height } }[]} recognizedLines
 * @param {object} [options]
 * @param {string} [options.defaultCountry] For national numbers, when the card names no country.
 * @param {string} [options.eventName] Ignored where a badge prints it.
 * @returns {{ fullName, title, company, emails, phones, website, lowConfidenceFields, unusedLines }}
 *   An absent field is `''` or `[]`. Phones are in E.164 form.
 */
export function parseCardLines(recognizedLines, { defaultCountry, eventName } = {}) {
  const details = extractDetails(prepareLines(recognizedLines), defaultCountry);
  const { lines, countries, emails, phones, websites, unparsedNumbers } = details;

  const isBadge = emails.length === 0 && phones.length === 0;
  const segments = lines
    .filter((line) => !(isBadge && isBadgeBoilerplate(line.text, eventName ?? '')))
    .flatMap((line) => splitSegments(line.text, line));
  const evidence = { lines, countries, isBadge, ...collectEvidence(emails, websites) };
  const identity = selectIdentity(segments, evidence);
  const { name, title, company, unusedSegments } = identity;
  const unusedTexts = unusedSegments
    .filter(({ key, isCjk }) => key.length > (isCjk ? 1 : 2))
    .map(({ text }) => text);

  return {
    fullName: name?.value ?? '',
    title: title?.value ?? '',
    company: company?.value ?? '',
    emails: uniq(emails.map(({ localPart, domain }) => `${localPart}@${domain}`)),
    phones: uniq(phones.map(({ number }) => number)),
    website: websites[0]?.url ?? '',
    lowConfidenceFields: listLowConfidenceFields(details, identity),
    unusedLines: uniq([...unusedTexts, ...unparsedNumbers]),
  };
}
