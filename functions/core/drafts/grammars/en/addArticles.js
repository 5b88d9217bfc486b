import { joinAlternatives } from '../../patterns.js';
import {
  AUXILIARY,
  DEFINITE_NOUN,
  DETERMINER,
  MASS_NOUN,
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
    partner, deal, decision, discount, unit, (?<![a-z] )price`),
);
const MEAL_HEAD = createHeadPattern('(?:coffee|lunch|dinner|breakfast|drinks|beers?)');
// A last word that is complete without an article: a plural, a mass noun, an adverb or a name.
const COMPLETE_HEAD = createHeadPattern(
  joinAlternatives(`\\S*s, \\S+ing, \\S+ly, \\S*[\\d@/.]\\S*, ${MASS_NOUN}, \\S+ed, done, know, ready, touch, front, back, up, out, possible, first,
    week, month, quarter, year, morning, afternoon, evening, spring, summer, autumn, fall, winter, together`),
);
const UNCOUNTABLE_SENSE = /^(?:industry|product|review|budget|code|video)$|training$/;
const NO_ARTICLE_BOUNDARY = new RegExp(
  `^ (?:${TIME_WORD}|and|or|by|via|per|of|that|I|we|you|when|once|if|so)$`,
);
const FIXED_PHRASE = new RegExp(
  `^${joinAlternatives(`on (?:paper|site|budget|schedule|call|video|trial|offer), in (?:store|line|order),
    to (?:market|order|spec), under (?:NDA|contract|embargo|warranty|licen[cs]e), at (?:launch|scale)`)}$`,
);
// The subject of a subordinate clause: "if plant has capacity".
const SUBORDINATE_SUBJECT = new RegExp(
  `(?<=\\b(?:if|whether|once|when) )(?:[\\w-]+ ){0,2}?[\\w-]+(?= ${AUXILIARY} )`,
);
// "name of charter company".
const ATTRIBUTE_OWNER =
  /(?<=\b(?:name|address|details|copy|photos?|summary|recording) of )[a-z]+(?: [a-z]+)?$/;
const NAME_HEAD = /(?:^| )[A-Z]\S*$/;
const TENTATIVE_PHRASE =
  /^(?:possible|potential|joint|paid|free|quick|short|second|third|\d+[ -](?:day|week|month|year)) .*[^s]$/;
const DETERMINED_PHRASE = new RegExp(
  `(?:^| )(?:${DETERMINER}|${AUXILIARY}|you|me|us|it|I|we|how|what|who|why|whether|if)(?: (?!(?:day|week|month|year) )|$)|'s |^\\d+ .*s$`,
);
const PHRASE_BOUNDARY = new RegExp(
  `((?:^| )(?:${PREPOSITION}|${TIME_WORD}|and|or|that|so|if|I|we|you|online(?=$|,| (?:${PREPOSITION}|${TIME_WORD}|and)\\b)|internally|first$)(?= |$|,)| \\d+[/:]\\d+|[,;:](?= )| \\(| [-–—](?= ))`,
);
const VERB_GROUP = new RegExp(
  `^(?:(?:also|just|then|\\w+(?<!app|rep|supp)ly) )?\\S+(?: and ${VERB}(?= ))?(?: (?:you|me|us)(?= |$))?(?: (?:up|out|over|back|together|through|along|across|off)(?= |$))?`,
);
// The object of these verbs already exists: "revise the offer".
const REVISING_VERB =
  /^(?:revise|review|update|sign|confirm|check|approve|finali[sz]e|adjust|cancel|extend|renew|resend|reschedule|read|test|discuss|negotiate)\b/;
const INFINITIVE = new RegExp(`^ (?!(?:demo|test|pitch) (?!you|it|the))${VERB} `);
const LONE_VERB = new RegExp(`^ (?!demo$)${VERB}$`);

/** Tells whether the noun `phrase` may need an article that it lacks. */
export function isBareSingular(phrase) {
  return (
    Boolean(phrase) &&
    ![COMPLETE_HEAD, NAME_HEAD, DETERMINED_PHRASE].some((pattern) => pattern.test(phrase))
  );
}

function chooseArticle(phrase, { possessive = '', isIndefinite = false }) {
  const indefiniteArticle = /^(?:[aeio]|u(?!s[ae]|ni)|hour|8|[AEFHILMNORSX][A-Z]|[AEIO])/.test(
    phrase,
  )
    ? 'an'
    : 'a';
  if (PERSONAL_HEAD.test(phrase)) return possessive;
  if (MEAL_HEAD.test(phrase) || UNCOUNTABLE_SENSE.test(phrase)) return '';
  if (/^(?:full|whole|entire|same) (?!time|stack)/.test(phrase)) return 'the';
  if (DEFINITE_HEAD.test(phrase))
    return (isIndefinite && !phrase.endsWith('s')) || TENTATIVE_PHRASE.test(phrase)
      ? indefiniteArticle
      : 'the';
  if (INDEFINITE_HEAD.test(phrase) || /^(?:possible|potential) .*(?<!s|ing)$/.test(phrase)) {
    return indefiniteArticle;
  }
  if (/^(?:second|third) (?!half|party|hand)/.test(phrase) && isBareSingular(phrase)) return 'a';
  if (!phrase.startsWith('new ') || !isBareSingular(phrase)) return '';
  return isIndefinite ? 'a' : 'the';
}

function addArticle(segment, options) {
  const phrase = segment.trim();
  const isBareNounPhrase =
    !DETERMINED_PHRASE.test(phrase) && phrase.split(' ').length <= MAX_NOUN_PHRASE_WORD_COUNT;
  const isSkipped =
    options.shouldSkipPlurals && /[^s]s$/.test(phrase) && !phrase.endsWith('thesis');
  const article = isBareNounPhrase && !isSkipped ? chooseArticle(phrase, options) : '';
  return article ? segment.replace(/^ ?/, (space) => `${space}${article} `) : segment;
}

function addDefiniteArticle(phrase) {
  return addArticle(phrase, { shouldSkipPlurals: true }) === phrase ? phrase : `the ${phrase}`;
}

/** Splits `text` at prepositions, conjunctions and times, which it omits. */
export function splitPhrases(text) {
  return text
    .split(PHRASE_BOUNDARY)
    .filter((segment, index) => index % 2 === 0)
    .map((segment) => segment.trim());
}

/** Returns the first noun phrase of `text`: "the deck" for "the deck by Friday". */
export function getLeadingPhrase(text) {
  return splitPhrases(text)[0];
}

/**
 * Restores the articles that notes omit, for known nouns only: "quote for pilot" gives "a quote for
 * the pilot". `options.possessive` is the determiner of personal documents such as a CV, and
 * `options.isIndefinite` selects "a" for every singular noun. `options.shouldSkipPlurals` leaves
 * plurals as typed.
 */
export function addArticles(text, options = {}) {
  const segments = text.split(PHRASE_BOUNDARY);
  return segments
    .map((segment, index) => {
      const boundary = segments[index - 1]?.trim() ?? '';
      const isBoundary = index % 2 === 1;
      const isModified = new RegExp(`^(?:${TIME_WORD}|that|I|we|you|by|via|per|of)$`).test(
        boundary,
      );
      const sharesDeterminer = boundary === 'and' && DETERMINED_PHRASE.test(segments[index - 2]);
      const isInfinitive =
        boundary === 'to' && (segments[index + 1] === ' you' || LONE_VERB.test(segment));
      const isFixed = FIXED_PHRASE.test(boundary + segment);
      if (isBoundary || isModified || sharesDeterminer || isInfinitive || isFixed) return segment;

      const verb = boundary === 'to' ? (segment.match(INFINITIVE)?.[0] ?? '') : '';
      return verb + addArticle(segment.slice(verb.length), options);
    })
    .join('')
    .replace(SUBORDINATE_SUBJECT, addDefiniteArticle)
    .replace(ATTRIBUTE_OWNER, (owner) => (isBareSingular(owner) ? `the ${owner}` : owner));
}

/** Applies `addArticles` to what follows the verb of `verbPhrase`. */
export function addObjectArticles(verbPhrase, possessive) {
  const [verbGroup] = verbPhrase.match(VERB_GROUP);
  const isDelivery = /^(?:send|e-?mail|share|submit|upload)/.test(verbGroup);
  const object = addArticles(verbPhrase.slice(verbGroup.length), {
    possessive:
      isDelivery || /^(?:follow up|tailor|update|attach)/.test(verbGroup) ? possessive : 'the',
  });
  if (REVISING_VERB.test(verbGroup) && !/ an? /.test(verbPhrase)) {
    return verbGroup + object.replace(/^ an? /, ' the ');
  }
  // Whatever is sent was named in the conversation, so an unknown singular noun is definite.
  const needsArticle = isDelivery && isBareSingular(getLeadingPhrase(object));
  return needsArticle ? `${verbGroup} the${object}` : verbGroup + object;
}

/** Tells whether `verbPhrase` still lacks an article, so that it cannot be part of a sentence. */
export function hasBareSingular(verbPhrase) {
  const segments = verbPhrase.replace(VERB_GROUP, '').split(PHRASE_BOUNDARY);
  return segments.some(
    (segment, index) =>
      index % 2 === 0 &&
      !NO_ARTICLE_BOUNDARY.test(segments[index - 1]) &&
      !(segments[index - 1] === ' to' && LONE_VERB.test(segment)) &&
      !FIXED_PHRASE.test(`${segments[index - 1]}${segment}`.trim()) &&
      isBareSingular(segment.trim()),
  );
}
