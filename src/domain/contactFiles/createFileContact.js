import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';

import { cleanLine, cleanText } from './cleanText.js';
import { extractEmails, extractPhones, isLabelledFax, splitPhoneList } from './contactValues.js';

function readValues(texts, kind, extractValues) {
  const values = [];
  const invalidValues = [];
  for (const text of texts.map(cleanText).filter(Boolean)) {
    const extractedValues = extractValues(text);
    values.push(...extractedValues);
    if (extractedValues.length === 0) invalidValues.push({ kind, value: text, isInvalid: true });
  }
  return { values: uniq(values), invalidValues };
}

/** Returns the first of `texts` as the field's value and the others as unmapped values. */
function readFirstValue(texts, kind) {
  const [value = '', ...otherValues] = uniq(texts.map(cleanLine).filter(Boolean));
  return { value, unmappedValues: otherValues.map((other) => ({ kind, value: other })) };
}

/**
 * Builds a contact from the raw texts of one vCard or CSV row. Whatever has no field is returned
 * in `unmappedValues`, each `{ value, isInvalid? }` with the file's own `label` or a `kind` that
 * the app translates.
 */
export function createFileContact(texts, { defaultCountry }) {
  const title = readFirstValue(texts.titles, 'title');
  const company = readFirstValue(texts.companies, 'company');
  const website = readFirstValue(texts.websites, 'website');
  const emails = readValues(texts.emails, 'email', extractEmails);
  const [faxTexts, phoneTexts] = partition(texts.phones.flatMap(splitPhoneList), isLabelledFax);
  const phones = readValues(phoneTexts, 'phone', (text) => extractPhones(text, defaultCountry));

  return {
    fullName: cleanLine(texts.fullName),
    title: title.value,
    company: company.value,
    emails: emails.values,
    phones: phones.values,
    website: website.value,
    notes: uniq(texts.notes.map(cleanText).filter(Boolean)).join('\n'),
    unmappedValues: [
      ...emails.invalidValues,
      ...phones.invalidValues,
      ...faxTexts.map((text) => ({ kind: 'fax', value: cleanLine(text) })),
      ...title.unmappedValues,
      ...company.unmappedValues,
      ...website.unmappedValues,
      ...texts.unmappedValues.filter(({ value }) => value),
    ],
  };
}
