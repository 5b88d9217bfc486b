import { classifyHeader } from '../contactFiles/classifyHeader.js';

function listJsonPairs(text) {
  try {
    return Object.entries(JSON.parse(text)).filter(([, value]) => typeof value === 'string');
  } catch {
    return [];
  }
}

function listTextPairs(text) {
  return text
    .split(/[\r\n;|]|&(?=\w+=)/)
    .map((item) => /^([^:=]+)[:=](.*)$/.exec(item)?.slice(1))
    .filter(Boolean);
}

/** Returns the `[field, value]` pairs of JSON or "key: value" badge text, or null for other text. */
export function readKeyedFields(text) {
  const entries = (text.startsWith('{') ? listJsonPairs(text) : listTextPairs(text))
    .map(([key, value]) => [classifyHeader(key)?.field, value])
    .filter(([field]) => field && field !== 'ignored');
  const hasName = entries.some(([field]) => field.endsWith('Name'));
  return hasName ? entries : null;
}
