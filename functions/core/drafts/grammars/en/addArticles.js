import { joinAlternatives } from '../../patterns.js';
import {
  AUXILIARY,
  DEFINITE_NOUN,
  DETERMINER,
  MEETING_NOUN,
  NEW_DOCUMENT,
  PERSONAL_DOCUMENT,
  PREPOSITION,
  TIME_WORD,
  VERB,
} from './lexicon.js';

const MAX_NOUN_PHRASE_WORD_COUNT = 5;

function createHeadPattern(nouns) {
  return new RegExp(`(?:^| )${nouns}$`, 'i');
}

const PERSONAL_HEAD = createHeadPattern(PERSONAL_DOCUMENT);
const DEFINITE_HEAD = createHeadPattern(DEFINITE_NOUN);
const INDEFINITE_HEAD = createHeadPattern(
  joinAlternatives(`${NEW_DOCUMENT}, ${MEETING_NOUN}, intro, introduction, referral, trial, POC, date,
    slot, follow-up, partnership, collaboration, joint venture, supplier, vendor, distributor,
    partner, deal, decision, discount, unit`),
);
const MEAL_HEAD = createHeadPattern('(?:coffee|lunch|dinner|breakfast|drinks|beers?)');
const BARE_SINGULAR = /^(?:[a-z-]+ ){1,2}[a-z]+(?<!s|ing|ly|tion|data|feedback)$/;
const TENTATIVE_PHRASE = /^(?:possible|potential|joint|paid|free|quick|short) .*[^s]$/;
const DETERMINED_PHRASE = new RegExp(
  `(?:^| )(?:${DETERMINER}|${AUXILIARY}|you|me|us|it|I|we|how|what|why|whether|if)(?: |$)|'s |^\\d+ .*s$`,
);
const PHRASE_BOUNDARY = new RegExp(
  `((?:^| )(?:${PREPOSITION}|${TIME_WORD}|and|or|that|so|if|I|we|you|online|internally)(?= |$|,)|[,;:](?= )| \\(| [-–—](?= ))`,
);
const VERB_GROUP = new RegExp(
  `^(?:(?:also|just|then|\\w+(?<!app|rep|supp)ly) )?\\S+(?: and ${VERB}(?= ))?(?: (?:you|me|us)(?= |$))?(?: (?:up|out|over|back|together|through|along|across|off)(?= |$))?`,
);
const INFINITIVE = new RegExp(`^ (?!(?:demo|test|pitch) (?!you|it|the))${VERB} `);

function chooseArticle(phrase, possessive) {
  const indefiniteArticle = /^(?:[aeio]|u(?!s[ae]|ni)|hour|8|[AEFHILMNORSX][A-Z]|[AEIO])/.test(
    phrase,
  )
    ? 'an'
    : 'a';
  if (PERSONAL_HEAD.test(phrase)) return possessive;
  if (MEAL_HEAD.test(phrase)) return '';
  if (DEFINITE_HEAD.test(phrase)) return TENTATIVE_PHRASE.test(phrase) ? indefiniteArticle : 'the';
  return INDEFINITE_HEAD.test(phrase) ? indefiniteArticle : '';
}

function addArticle(segment, possessive) {
  const phrase = segment.trim();
  const isBareNounPhrase =
    !DETERMINED_PHRASE.test(phrase) && phrase.split(' ').length <= MAX_NOUN_PHRASE_WORD_COUNT;
  const article = isBareNounPhrase ? chooseArticle(phrase, possessive) : '';
  return article ? segment.replace(/^ ?/, (space) => `${space}${article} `) : segment;
}

/** Returns the first noun phrase of `text`: "the deck" for "the deck by Friday". */
export function getLeadingPhrase(text) {
  return text.split(PHRASE_BOUNDARY)[0].trim();
}

/**
 * Restores the articles that notes omit, for known nouns only: "quote for pilot" gives "a quote for
 * the pilot". `possessive` is the determiner of personal documents such as a CV.
 */
export function addArticles(text, possessive = '') {
  const segments = text.split(PHRASE_BOUNDARY);
  return segments
    .map((segment, index) => {
      const boundary = segments[index - 1]?.trim() ?? '';
      const isBoundary = index % 2 === 1;
      const isModified = new RegExp(`^(?:${TIME_WORD}|that|I|we|you|by|via|per|of)$`).test(
        boundary,
      );
      const sharesDeterminer = boundary === 'and' && DETERMINED_PHRASE.test(segments[index - 2]);
      const isInfinitive = boundary === 'to' && segments[index + 1] === ' you';
      if (isBoundary || isModified || sharesDeterminer || isInfinitive) return segment;

      const verb = boundary === 'to' ? (segment.match(INFINITIVE)?.[0] ?? '') : '';
      return verb + addArticle(segment.slice(verb.length), possessive);
    })
    .join('');
}

/** Applies `addArticles` to what follows the verb of `verbPhrase`. */
export function addObjectArticles(verbPhrase, possessive) {
  const [verbGroup] = verbPhrase.match(VERB_GROUP);
  const isDelivery = /^(?:send|e-?mail|share|submit|upload)/.test(verbGroup);
  const object = addArticles(verbPhrase.slice(verbGroup.length), isDelivery ? possessive : 'the');
  const head = getLeadingPhrase(object);
  // Whatever is sent was named in the conversation, so an unknown singular noun is definite.
  const isBareSingular = BARE_SINGULAR.test(head) && !DETERMINED_PHRASE.test(head);
  return isDelivery && isBareSingular ? `${verbGroup} the${object}` : verbGroup + object;
}
