import { createEndingTest, createVocabulary } from './createVocabulary.js';
import { ENGLISH_WORD_LIST } from './generated/englishWords.js';

/** Frequent English words, which tell slogans from names and words from recognizer noise. */
export const ENGLISH_WORDS = createVocabulary(ENGLISH_WORD_LIST);

/** Endings of ordinary words in English and other European languages, which names seldom have. */
export const hasCommonWordEnding = createEndingTest(
  `
  tion tions sion ing ings ment ments ness ical ional tial tic nic ics ous ity ies ogy phy try ery
  ture ance ence ive able ized ware tech soft works ung ungen keit schaft technik cion ciones cao
  coes dade idad mento mentos miento zione zioni ique iques owe owy owa owych anie enie czne acja acje
`,
  3,
);
