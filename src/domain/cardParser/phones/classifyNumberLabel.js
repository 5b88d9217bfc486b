import { splitWords } from '../text/words.js';
import {
  CJK_FAX_LABEL,
  CJK_IDENTIFIER_LABEL,
  CJK_PHONE_LABEL,
  FAX_LABELS,
  IDENTIFIER_LABELS,
  PHONE_LABELS,
} from '../vocabularies/labels.js';

const NUMBER_WORDS = new Set(['no', 'nr', 'nos', 'number', 'n']);
// "Tel/Fax" is also a voice line.
const SHARED_LINE_LABEL =
  /(?:\b(?:t|p|ph|tel|tél|phone|fone|telefon|telp)|тел|電話|电话|座机)\.? ?(?:[/&+,-]|and|i) ?(?:f|факс|傳真|传真)|\bf(?:ax)?\.? ?[/&] ?(?:t|ph)/;

/** Returns `phone`, `fax`, `identifier` or null for the label at the end of `text`. */
export function classifyNumberLabel(text) {
  const allWords = splitWords(text);
  if (allWords.length === 0) return null;
  const words = allWords.filter((word) => !NUMBER_WORDS.has(word) && !/^\d$/.test(word));
  const word = words.at(-1) ?? '';
  const isPair = words.length > 1 && /[/&+,-]|and| i /i.test(text.slice(-12));
  if (isPair && SHARED_LINE_LABEL.test(text.slice(-20).toLowerCase())) return 'phone';
  if (FAX_LABELS.has(word) || word.endsWith('fax') || CJK_FAX_LABEL.test(word)) return 'fax';
  if (PHONE_LABELS.has(word) || CJK_PHONE_LABEL.test(word)) {
    // "Fax (office)"
    return words.at(-2) === 'fax' && text.includes('(') ? 'fax' : 'phone';
  }
  const isIdentifier =
    words.slice(-2).some((lastWord) => IDENTIFIER_LABELS.has(lastWord)) ||
    CJK_IDENTIFIER_LABEL.test(words.slice(-2).join('')) ||
    (word !== '' && NUMBER_WORDS.has(allWords.at(-1)));
  return isIdentifier ? 'identifier' : null;
}
