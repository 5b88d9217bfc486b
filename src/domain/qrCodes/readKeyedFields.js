import { classifyHeader } from '../contactFiles/classifyHeader.js';
import { decodePercentEscapes } from './readUriFields.js';

const JSON_START = /^\[?\s*\{/;
const QUERY_STRING = /^\w+=[^\s&]*(&\w+=[^\s&]*)+$/;

/** A nested value's key follows its parent's, as in "attendee firstName". */
function listNestedPairs(value, path) {
  if (value === null || typeof value === 'boolean') return [];
  if (typeof value !== 'object') return [[path, String(value)]];
  return Object.entries(value).flatMap(([key, child]) => listNestedPairs(child, `${path} ${key}`));
}

function listJsonPairs(text) {
  try {
    return listNestedPairs(JSON.parse(text), '');
  } catch {
    return [];
  }
}

function listTextPairs(text) {
  const pairs = text
    .split(/[\r\n;|]|&(?=\w+=)|,(?=[\w -]{1,20}[:=])/)
    .map((item) => /^([^:=]+)[:=](.*)$/.exec(item)?.slice(1))
    .filter(Boolean);
  if (!QUERY_STRING.test(text)) return pairs;
  // A plus sign is a space, except in an address or before a number that was not encoded.
  return pairs.map(([key, value]) => [
    key,
    decodePercentEscapes(/^\+|@/.test(value) ? value : value.replaceAll('+', ' ')),
  ]);
}

/** Returns the `[field, value]` pairs of JSON or "key: value" badge text, or null for other text. */
export function readKeyedFields(text) {
  const isJson = JSON_START.test(text);
  const entries = (isJson ? listJsonPairs(text) : listTextPairs(text))
    .map(([key, value]) => [classifyHeader(key)?.field, value])
    .filter(([field]) => field && field !== 'ignored');
  // Plain text with only its address labelled has the name in another line.
  const hasPerson = entries.some(
    ([field]) => field.endsWith('Name') || (isJson && field === 'email'),
  );
  return hasPerson ? entries : null;
}
