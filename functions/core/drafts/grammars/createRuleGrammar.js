import lowerFirst from 'lodash/lowerFirst.js';

import { applyRewrites, createTermPattern, joinAlternatives } from '../patterns.js';
import { getCalendarNames } from '../wording/getCalendarNames.js';

const QUESTION_MARKS = /^¿|\s*[?？؟]+$/g;
const SEVERAL_SENTENCES = /[;；。।]|\S{3}[.?!] /;
const CLOCK_TIME = /\d ?(?::\d\d|h\b|Uhr|時|点|시|बजे)/;

/**
 * Returns rewrites that insert the article of each known noun that follows `prefix` at the start of
 * a step. `nounsByArticle` maps an article, with its trailing space, to comma-separated nouns.
 */
export function createArticleRewrites(prefix, nounsByArticle) {
  return Object.entries(nounsByArticle).map(([article, nouns]) => [
    new RegExp(`^(${prefix})(${joinAlternatives(nouns)})(?=$|[ ,])`, 'i'),
    `$1${article}$2`,
  ]);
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
 * @param {{ leadIn: RegExp, rules: Array }} definition.topic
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

  function getOutcome(form, text) {
    if (form === 'recipientAction') return 'awaitReply';
    if (jobApplication.test(text)) return 'jobSearch';
    if (delivery.test(text)) return form === 'note' ? 'pending' : 'review';
    if (form !== 'proposal' && (form === 'promise' || !meeting.test(text))) return 'pending';

    const { weekdays } = getCalendarNames(language);
    const hasWeekday = weekdays.some((weekday) => text.includes(weekday.replace('-feira', '')));
    return hasWeekday || CLOCK_TIME.test(text) ? 'confirm' : 'schedule';
  }

  return {
    parseTopic(typedText) {
      const text = normalizeText(typedText.replace(topic.leadIn, ''));
      if (!text) return [];
      if (/[?？؟]$/.test(typedText)) return [{ form: 'question', text }];
      const clause = applyRules(text, topic.rules, 'phrase');
      return [clause.form === 'phrase' ? { ...clause, headline: text } : clause];
    },

    parseNextStep(typedText, { recency }) {
      const text = applyRewrites(
        removeExpiredTimes(normalizeText(typedText), recency),
        step.rewrites,
      );
      if (!text) return [];
      const clause = applyRules(text, step.rules, 'note');
      return [{ ...clause, outcome: getOutcome(clause.form, text) }];
    },

    formatEventPhrase(eventName) {
      const [, phrase] = eventPhrases.find(([pattern]) => pattern.test(eventName));
      return eventName.replace(/.+/, phrase);
    },
  };
}
