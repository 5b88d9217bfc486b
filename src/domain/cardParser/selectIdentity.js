import partition from 'lodash/partition.js';

import { selectCompany } from './company/selectCompany.js';
import { findLabelledField } from './findLabelledField.js';
import { selectName } from './name/selectName.js';
import { addParts, removeUsedText } from './text/segments.js';
import { inferTitleFromLayout } from './title/inferTitleFromLayout.js';
import { selectTitle } from './title/selectTitle.js';

/** An address can share its line with another field, but then the line has a sign of that field. */
function isOnlyAddress(segment, { mailboxes, domainLabels }) {
  const { text, words, isAddress, hasRole, hasOrganizationType } = segment;
  if (!isAddress || hasRole || hasOrganizationType || !/^\d|[.,] ?\d|^[^,]*, \S+ \d+$/.test(text))
    return false;
  const addressText = [...mailboxes, ...domainLabels].join(' ');
  return !words.some((word) => word.length > 3 && addressText.includes(word)) && !segment.legalName;
}

/** Selects name, title and company in turn, each from the text that the previous ones left. */
export function selectIdentity(allSegments, evidence) {
  const [addresses, others] = partition(allSegments, (segment) => isOnlyAddress(segment, evidence));
  const segments = others.map(addParts);

  const name = findLabelledField(segments, 'fullName') ?? selectName(segments, evidence);
  const afterName = removeUsedText(segments, name);
  const title = findLabelledField(afterName, 'title') ?? selectTitle(afterName, evidence, name);
  const afterTitle = removeUsedText(afterName, title);
  const company =
    findLabelledField(afterTitle, 'company') ??
    selectCompany(afterTitle, evidence, { name, title });
  const afterCompany = removeUsedText(afterTitle, company);
  const inferredTitle = title ? null : inferTitleFromLayout(afterCompany, name);

  const unusedSegments = [...removeUsedText(afterCompany, inferredTitle), ...addresses].sort(
    (first, second) => first.line.index - second.line.index,
  );
  return { name, title: title ?? inferredTitle, company, unusedSegments };
}
