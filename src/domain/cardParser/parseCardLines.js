import uniq from 'lodash/uniq.js';

import { collectEvidence } from './collectEvidence.js';
import { selectCompany } from './company/selectCompany.js';
import { findLabelledField } from './findLabelledField.js';
import { isBadgeBoilerplate } from './isBadgeBoilerplate.js';
import { listLowConfidenceFields } from './listLowConfidenceFields.js';
import { selectName } from './name/selectName.js';
import { extractPhones } from './phones/extractPhones.js';
import { prepareLines } from './text/prepareLines.js';
import { removeUsedText, splitSegments } from './text/segments.js';
import { selectTitle } from './title/selectTitle.js';
import { extractEmails } from './web/extractEmails.js';
import { extractWebsites } from './web/extractWebsites.js';
import { repairEmailDomain } from './web/nearMisses.js';

/** Cuts the fields that have a syntax of their own from the lines. */
function extractDetails(allLines, defaultCountry) {
  const { emails, lines: linesWithoutEmails } = extractEmails(allLines);
  const emailDomains = emails.map(({ address }) => address.split('@')[1]);
  const { websites, lines } = extractWebsites(linesWithoutEmails, emailDomains);
  const domains = [...emailDomains, ...websites.map(({ domain }) => domain)];
  return {
    emails: emails.map((email) => repairEmailDomain(email, websites)),
    websites,
    ...extractPhones(lines, { domains, defaultCountry }),
  };
}

/** Selects name, title and company in turn, each from the text that the previous ones left. */
function selectIdentity(segments, evidence) {
  const name = findLabelledField(segments, 'fullName') ?? selectName(segments, evidence);
  const afterName = removeUsedText(segments, name);
  const title = findLabelledField(afterName, 'title') ?? selectTitle(afterName, evidence, name);
  const afterTitle = removeUsedText(afterName, title);
  const company =
    findLabelledField(afterTitle, 'company') ??
    selectCompany(afterTitle, evidence, { name, title });
  return { name, title, company, unusedSegments: removeUsedText(afterTitle, company) };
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
  const emailAddresses = uniq(emails.map(({ address }) => address));

  const isBadge = emails.length === 0 && phones.length === 0;
  const segments = lines
    .filter((line) => !(isBadge && isBadgeBoilerplate(line.text, eventName ?? '')))
    .flatMap((line) => splitSegments(line.text, line));
  const websiteDomains = websites.map(({ domain }) => domain);
  const evidence = {
    lines,
    countries,
    isBadge,
    ...collectEvidence({ emailAddresses, websiteDomains }),
  };
  const { name, title, company, unusedSegments } = selectIdentity(segments, evidence);
  const unusedTexts = unusedSegments
    .filter(({ key, isCjk }) => key.length > (isCjk ? 1 : 2))
    .map(({ text }) => text);

  return {
    fullName: name?.value ?? '',
    title: title?.value ?? '',
    company: company?.value ?? '',
    emails: emailAddresses,
    phones: uniq(phones.map(({ number }) => number)),
    website: websites[0]?.url ?? '',
    lowConfidenceFields: listLowConfidenceFields({
      ...details,
      name,
      title,
      company,
      unusedSegments,
    }),
    unusedLines: uniq([...unusedTexts, ...unparsedNumbers]),
  };
}
