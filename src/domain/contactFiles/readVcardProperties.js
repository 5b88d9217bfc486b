import { normalizeEncoding } from '@exodus/bytes/encoding.js';

import { normalizeLineEndings } from './cleanText.js';
import { decodeText } from './decodeText.js';

const CONTENT_LINE = /^(?:([\w-]+)\.)?([\w-]+) *((?:;(?:"[^"]*"|[^":;])*)*):(.*)$/s;
const CARD_BOUNDARY = /^\s*(BEGIN|END) ?: ?VCARD\s*$/i;
const QUOTED_PRINTABLE_LINE = /^[^:]*QUOTED-PRINTABLE/i;
const BINARY_LINE = /^(?:[\w-]+\.)?(?:PHOTO|LOGO|SOUND|KEY)[;:]/i;

const isFoldedLine = (line) => line[0] === ' ' || line[0] === '\t';

/** Yields the lines of each card in `text`. An AGENT card nested in another is dropped. */
export function* splitCards(text) {
  let outerCard = null;
  const openCards = [];
  let indentation = '';
  // Concatenated files may lack a line break between cards.
  const lines = normalizeLineEndings(text)
    .replace(/^(END:VCARD)(?=\ufeff?BEGIN)/gim, '$1\n')
    .split('\n');

  for (const line of lines) {
    const card = openCards.at(-1);
    // A card's first line cannot continue another, so its leading whitespace is indentation.
    if (card?.length === 0) indentation = /^[ \t]*/.exec(line)[0];
    const content = line.startsWith(indentation)
      ? line.slice(indentation.length)
      : line.trimStart();
    const boundary =
      card && isFoldedLine(content) ? null : CARD_BOUNDARY.exec(line)?.[1].toUpperCase();
    if (boundary === 'END') {
      openCards.pop();
    } else if (boundary && /^AGENT[^:]*:\s*$/i.test(card?.at(-1) ?? '')) {
      openCards.push([]);
    } else if (boundary) {
      if (outerCard) yield outerCard;
      outerCard = [];
      openCards.splice(0, openCards.length, outerCard);
    } else if (content || card?.length > 0) {
      card?.push(content);
    }
  }
  if (outerCard) yield outerCard;
}

/** Joins folded lines and quoted-printable soft line breaks, and drops embedded binary data. */
function unfoldLines(lines) {
  const contentLines = [];
  for (const line of lines) {
    const parts = contentLines.at(-1);
    if (parts?.at(-1).trimEnd().endsWith('=') && QUOTED_PRINTABLE_LINE.test(parts[0])) {
      parts.push(parts.pop().trimEnd().slice(0, -1), line.replace(/^[ \t](?==)/, ''));
    } else if (parts && isFoldedLine(line)) {
      parts.push(line.slice(1));
    } else if (parts && /^NOTE\b/i.test(parts[0]) && !CONTENT_LINE.test(line)) {
      // Some writers leave the line breaks of a note unescaped.
      parts.push(`\n${line}`);
    } else if (line) {
      contentLines.push([line]);
    }
  }
  return contentLines.filter((parts) => !BINARY_LINE.test(parts[0])).map((parts) => parts.join(''));
}

function decodeQuotedPrintable(value, charset = '') {
  return value.replace(/[\t -~]+/g, (asciiText) => {
    const bytes = asciiText
      .match(/=[\da-f]{2}|./gi)
      .map((token) => (token.length === 3 ? parseInt(token.slice(1), 16) : token.charCodeAt(0)));
    return decodeText(Uint8Array.from(bytes), normalizeEncoding(charset));
  });
}

function parseContentLine(line) {
  const match = CONTENT_LINE.exec(line);
  if (!match) return null;
  const [, group = '', name, parameters, value] = match;
  const charset = /CHARSET="?([\w-]+)/i.exec(parameters)?.[1];
  return {
    group: group.toLowerCase(),
    name: name.toUpperCase(),
    parameters,
    value: /QUOTED-PRINTABLE/i.test(parameters) ? decodeQuotedPrintable(value, charset) : value,
  };
}

/**
 * Returns the `{ group, name, parameters, value }` properties in the `lines` of one card.
 * `parameters` is the raw parameter text, and `value` still has its backslash escapes.
 */
export function readVcardProperties(lines) {
  return unfoldLines(lines).map(parseContentLine).filter(Boolean);
}

export function unescapeValue(value) {
  return value.replace(/\\([nN\\,;:"])/g, (_, character) =>
    character.toLowerCase() === 'n' ? '\n' : character,
  );
}

/** Splits a structured value such as N, ORG or ADR at its unescaped semicolons. */
export function splitComponents(value) {
  const components = [''];
  for (const token of value.match(/\\.?|;|[^\\;]+/gs) ?? []) {
    components.push(token === ';' ? '' : components.pop() + token);
  }
  return components.map(unescapeValue);
}
