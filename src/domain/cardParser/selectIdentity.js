import partition from 'lodash/partition.js';

import { selectCompany } from './company/selectCompany.js';
import { findLabelledField } from './findLabelledField.js';
import { selectName } from './name/selectName.js';
import { indexByLine } from './text/layout.js';
import { addParts, FIELD_GAP, removeUsedText } from './text/segments.js';
import { inferTitleFromLayout } from './title/inferTitleFromLayout.js';
import { selectTitle } from './title/selectTitle.js';

const MAX_PROMINENCE_DIFFERENCE = 0.3;

/** An address can share its line with another field, but then the line has a sign of that field. */
function isOnlyAddress(segment, { mailboxes, domainLabels }) {
  const { text, words, isAddress, hasRole, hasOrganizationType } = segment;
  if (!isAddress || hasRole || hasOrganizationType || !/^\d|[.,] ?\d|^[^,]*, \S+ \d+$/.test(text))
    return false;
  const addressText = [...mailboxes, ...domainLabels].join(' ');
  return !words.some((word) => word.length > 3 && addressText.includes(word)) && !segment.legalName;
}

/** An address line that ends with a comma continues in the line under it. */
function markWrappedAddresses(segments) {
  const segmentsByLine = indexByLine(segments);
  for (const { isAddress, line } of segments) {
    const lower = segmentsByLine.get(line.belowIndex);
    const [addressText] = line.text.split(FIELD_GAP);
    if (!isAddress || !lower || !addressText.trimEnd().endsWith(',')) continue;
    const isLarger = lower.line.prominence - line.prominence > MAX_PROMINENCE_DIFFERENCE;
    if (!isLarger && !lower.hasRole && !lower.hasOrganizationType) lower.isAddress = true;
  }
}

/** Selects name, title and company in turn, each from the text that the previous ones left. */
export function selectIdentity(allSegments, evidence) {
  markWrappedAddresses(allSegments);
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
