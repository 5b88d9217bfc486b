import castArray from 'lodash/castArray.js';
import get from 'lodash/get.js';
import isPlainObject from 'lodash/isPlainObject.js';

import { resolveLanguage } from '../../languages.js';
import { GRAMMARS } from '../grammars/index.js';
import { PHRASEBOOKS } from '../phrasebooks/index.js';
import { classifyEvent } from '../planning/classifyEvent.js';
import { getCalendarNames } from './getCalendarNames.js';
import { parsePersonName } from './parsePersonName.js';
import { renderTemplate } from './renderTemplate.js';
import { shortenCompanyName } from './shortenCompanyName.js';

const HASH_MODULUS = 1000003;
const GIVEN_NAME_HONORIFIC = /^(?:Sir|Dame|[دم]\.)$/;

function toSingleLine(text) {
  return (text ?? '').replace(/\s+/g, ' ').trim();
}

function hashText(text) {
  return [...text].reduce((hash, letter) => (hash * 131 + letter.codePointAt(0)) % HASH_MODULUS, 0);
}

/** Returns the template values that describe one contact and the event where they were met. */
export function getContactValues({ contact, event }, grammar) {
  const { fullName, givenName, familyName, honorific } = parsePersonName(contact.fullName);
  const titledName =
    honorific &&
    familyName &&
    `${honorific} ${GIVEN_NAME_HONORIFIC.test(honorific) ? givenName : familyName}`;
  // "Customer visit Bosch" is the sender's own label, not a name that the recipient knows.
  const eventName = classifyEvent(event) === 'appointment' ? '' : toSingleLine(event?.name);
  return {
    name: titledName || givenName,
    formalName: titledName || fullName,
    fullName,
    familyName,
    title: toSingleLine(contact.title),
    company: shortenCompanyName(toSingleLine(contact.company)),
    legalCompany: toSingleLine(contact.company),
    event: eventName,
    atEvent: eventName && grammar.formatEventPhrase(eventName),
  };
}

function getSenderValues(sender) {
  return {
    senderName: toSingleLine(sender?.name),
    senderGivenName: parsePersonName(sender?.name).givenName,
    senderCompany: shortenCompanyName(toSingleLine(sender?.company)),
  };
}

function joinParts(parts, separator) {
  return parts.filter(Boolean).join(separator);
}

/**
 * Creates the writer of one mail. Each contact gets a stable choice among a phrase's wordings, and
 * each increment of `variant` selects the next wording of every phrase.
 */
export function createWriter({ contact, event, sender, locale, tone = 'warm', variant = 0 }) {
  const language = resolveLanguage(locale);
  const phrasebook = PHRASEBOOKS[language];
  const grammar = GRAMMARS[language];
  const baseValues = {
    ...getContactValues({ contact, event }, grammar),
    ...getSenderValues(sender),
  };

  /** Renders the phrase at `path`, or returns '' when no wording has all of its values. */
  function renderPhrase(path, values) {
    const entry = get(phrasebook, path, []);
    const templates = castArray(isPlainObject(entry) ? (entry[tone] ?? entry.warm) : entry);
    const allValues = { ...baseValues, ...values };
    const wordings = templates
      .map((template) => renderTemplate(template, allValues))
      .filter(Boolean);
    const offset = hashText(`${baseValues.fullName}${baseValues.company}${path}`);
    return wordings[(offset + variant) % wordings.length] ?? '';
  }

  /** Renders parsed clauses of a 'topic' or 'step'. Later ones avoid repeating the first's frame. */
  function renderClauses(section, clauses) {
    return clauses.map(({ form, text }, index) => {
      const values = { [section]: text };
      const laterSentence = index > 0 && renderPhrase(`later.${section}.${form}`, values);
      return laterSentence || renderPhrase(`${section}.${form}`, values);
    });
  }

  function renderTime({ period, date }) {
    if (!date) return '';
    const { weekdays, months } = getCalendarNames(language);
    return renderPhrase(`when.${period}`, {
      weekday: weekdays[date.getUTCDay()],
      month: months[date.getUTCMonth()],
    });
  }

  function renderSignature() {
    const position = [sender?.title, sender?.company].map(toSingleLine);
    const positionLine = joinParts(position, phrasebook.listSeparator);
    return joinParts([renderPhrase('signOff'), baseValues.senderName, positionLine], '\n');
  }

  /** `paragraphs` is a list of sentence lists. Empty sentences and paragraphs are omitted. */
  function renderMail({ subject, greeting = renderPhrase('greeting'), paragraphs }) {
    const blocks = [
      greeting || renderPhrase('anonymousGreeting'),
      renderPhrase('preamble'),
      ...paragraphs.map((sentences) => joinParts(sentences, phrasebook.sentenceSeparator)),
      renderPhrase('closing'),
      renderSignature(),
    ];
    return { subject, body: joinParts(blocks, '\n\n') };
  }

  return { grammar, baseValues, renderPhrase, renderClauses, renderTime, renderMail };
}
