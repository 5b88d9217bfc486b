import lowerFirst from 'lodash/lowerFirst.js';

import { applyRewrites, createTermPattern, joinAlternatives } from '../patterns.js';
import { getCalendarNames } from '../wording/getCalendarNames.js';

const DAYS_PER_WEEK = 7;
const QUESTION_MARKS = /^¿|\s*[?？؟]+$/g;
const SEVERAL_SENTENCES = /[;；。।]|\S{3}[.?!] /;
const WAITING =
  createTermPattern(`(?:ab)?warten?, esperar, attendre, aguardar, aspettare, attendere, ^等,
  待ち, 待つ, 대기, इंतज़?ार, انتظار, לחכות, להמתין`);
const CLOCK_TIME = /\d ?(?::\d\d|h\b|Uhr|時|点|시|बजे)/;

/**
 * Returns rewrites that insert the article of each known noun that follows `prefix` at the start of
 * a step, or is listed after such a noun. `nounsByArticle` maps an article, with its trailing space, to comma-separated nouns.
 */
export function createArticleRewrites(prefix, nounsByArticle) {
  const knownNoun = joinAlternatives(Object.values(nounsByArticle).join(', '));
  const listPrefix = `${prefix}(?:\\S+ ){0,2}(?:l')?${knownNoun} (?:und|y|et|e) `;
  return [listPrefix, prefix].flatMap((start) =>
    Object.entries(nounsByArticle).map(([article, nouns]) => [
      new RegExp(`^(${start})(${joinAlternatives(nouns)})(?=$|[ ,])`, 'i'),
      `$1${article}$2`,
    ]),
  );
}

/** Matches an article or a number after a word that is not a connective, and is thus a verb. */
export function createObjectPattern({ articles, connectives }) {
  return new RegExp(
    `(?:^| )(?!${joinAlternatives(connectives)} )[^ ,]+ (?:${joinAlternatives(articles)}|\\d+) `,
    'i',
  );
}

function applyRules(text, rules, defaultForm) {
  if (SEVERAL_SENTENCES.test(text)) return { form: 'note', text };
  const rule = rules.find(([, pattern]) => pattern.test(text));
  if (!rule) return { form: defaultForm, text };
  const [form, pattern, replacement = '$&'] = rule;
  return { form, text: text.replace(pattern, replacement) };
}

/**
 * Creates a grammar from a language's patterns. Text that no rule recognizes is quoted in a frame
 * that fits any grammatical form. A rule is `[form, pattern, replacement?]`; the first match wins.
 *
 * @param {object} definition
 * @param {RegExp} [definition.commonWord] Matches a first word whose capital can be removed.
 * @param {Array} definition.pronounRewrites Turn third-person references into polite address.
 * @param {{ leadIn: RegExp, rules: Array }} definition.topic Rules give the `note` form to clauses.
 * @param {{ rewrites: Array, rules: Array }} definition.step
 * @param {Record<string, string>} definition.terms Comma-separated words that indicate a `meeting`,
 *   a `delivery`, a `jobApplication`, and times that expire with the meeting's `day` or `week`.
 * @param {Array<[RegExp, string]>} definition.eventPhrases `$&` is the name of the event.
 */
export function createRuleGrammar(definition) {
  const { language, commonWord, pronounRewrites, topic, step, terms, eventPhrases } = definition;
  const [meeting, delivery, jobApplication] = [
    terms.meeting,
    terms.delivery,
    terms.jobApplication,
  ].map((list) => createTermPattern(list));
  const [dayTerms, weekTerms] = [terms.day, terms.week].map((list) =>
    createTermPattern(list, 'gi'),
  );

  function normalizeText(typedText) {
    const text = typedText.replace(QUESTION_MARKS, '');
    const hasKeyboardCapital = commonWord?.test(text) && !/^.[A-Z]/.test(text);
    return applyRewrites(hasKeyboardCapital ? lowerFirst(text) : text, pronounRewrites);
  }

  function removeExpiredTimes(text, { elapsedDays, elapsedWeeks }) {
    return text
      .replace(dayTerms, elapsedDays > 0 ? '' : '$&')
      .replace(weekTerms, elapsedWeeks > 0 ? '' : '$&')
      .replace(/ +/g, ' ')
      .trim();
  }

  function hasWeekday(text) {
    const { weekdays } = getCalendarNames(language);
    return weekdays.some((weekday) => text.includes(weekday.replace('-feira', '')));
  }

  function getOutcome(form, text) {
    if (form === 'recipientAction' || WAITING.test(text)) return 'awaitReply';
    if (jobApplication.test(text)) return 'jobSearch';
    if (delivery.test(text)) return form === 'note' ? 'pending' : 'review';
    if (form !== 'proposal' && (form === 'promise' || !meeting.test(text))) return 'pending';
    return hasWeekday(text) || CLOCK_TIME.test(text) ? 'confirm' : 'schedule';
  }

  return {
    parseTopic(typedText) {
      const text = normalizeText(typedText.replace(topic.leadIn, ''));
      if (!text) return [];
      const clause = applyRules(text, topic.rules, 'phrase');
      const headline = clause.form === 'phrase' ? text : undefined;
      return [{ ...(/[?？؟]$/.test(typedText) ? { form: 'question', text } : clause), headline }];
    },

    parseNextStep(typedText, { recency }) {
      const originalText = normalizeText(typedText);
      const currentText = removeExpiredTimes(originalText, recency);
      if (!currentText) return [];
      const clause = applyRules(applyRewrites(currentText, step.rewrites), step.rules, 'note');
      // Removing a time is safe only in a recognized form, and only if no clock time remains.
      const hasUnsafeRemoval =
        currentText !== originalText && (clause.form === 'note' || CLOCK_TIME.test(currentText));
      if (hasUnsafeRemoval || (recency.elapsedDays >= DAYS_PER_WEEK && hasWeekday(currentText))) {
        return [{ form: 'datedNote', text: originalText, outcome: 'pending' }];
      }
      const text = clause.form === 'note' ? currentText : clause.text;
      return [{ form: clause.form, text, outcome: getOutcome(clause.form, clause.text) }];
    },

    formatEventPhrase(eventName) {
      const [, phrase] = eventPhrases.find(([pattern]) => pattern.test(eventName));
      return eventName.replace(/.+/, phrase);
    },
  };
}
