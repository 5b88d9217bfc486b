const PLACEHOLDER = /\{(\w+)\}/g;
const OPTIONAL_SEGMENT = /\[([^\]]*)\]/g;
// A value such as "Smith & Co." or "on-prem?" brings its own mark to the end of a sentence.
const REDUNDANT_PERIOD = /(?<=[^.]\.|[?!])\.(?= |$)/g;

function hasAllValues(template, values) {
  return [...template.matchAll(PLACEHOLDER)].every(([, key]) => values[key]);
}

/**
 * Replaces each `{key}` of `template`. A `[segment]` is omitted when one of its values is empty.
 * Returns null when a value outside such a segment is empty. Values are never parsed as templates.
 */
export function renderTemplate(template, values) {
  const requiredTemplate = template.replace(OPTIONAL_SEGMENT, (match, segment) =>
    hasAllValues(segment, values) ? segment : '',
  );
  if (!hasAllValues(requiredTemplate, values)) return null;
  return requiredTemplate
    .replace(PLACEHOLDER, (match, key) => values[key])
    .replace(REDUNDANT_PERIOD, '');
}
