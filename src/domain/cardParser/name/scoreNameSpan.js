import { measureDomainMatch } from '../company/measureDomainMatch.js';
import { sumWeights } from '../text/candidates.js';
import { MIN_LOGO_PROMINENCE } from '../text/layout.js';
import { FIELD_GAP } from '../text/segments.js';
import { isBusinessWord } from '../text/vocabularyMatches.js';
import { TRADES } from '../vocabularies/organizations.js';
import { COUNTRIES_BY_PLACE } from '../vocabularies/places.js';
import { measureMailboxMatch } from './measureMailboxMatch.js';
import { measureTitleProximity } from './measureTitleProximity.js';
import { isBareInitial, isFullWord } from './nameTokens.js';
import { scoreNameLine } from './scoreNameLine.js';
import { scoreNameWords } from './scoreNameWords.js';

const BARE_INITIAL_COUNTRIES = ['IN', 'LK', 'PK'];
// What a recognizer makes of a rule, a round icon and a map pin.
const ICON_LETTER = /^[IOQ]$/;
const MAX_NAME_PROMINENCE = 1.4;
// Most spans score below this, and are rejected without a look at the rest of the card.
const MIN_TEXT_SCORE = -4;

const WEIGHTS = {
  mailboxMatch: 5.5,
  domainMatch: -3.5,
  titleProximity: 2.5,
  isDirectlyAboveTitle: 1.2,
  isBadgeHeading: 1,
  prominence: 1.1,
  captionStrength: -4.5,
  isLogoSized: -3,
  cutsMailboxWord: -2.5,
  precedesDetails: 1.1,
  unsupportedEdge: -0.9,
  hasConfirmedInitial: 2.5,
  joinedWordCount: -0.9,
};

/** Returns from 0 to 1 how much the next line reads like the caption of a logo: "Salon & Spa". */
function measureCaption(line, { segmentsByLine, domainLabels }) {
  const caption = segmentsByLine.get(line.belowIndex);
  if (!caption || line.prominence < MIN_LOGO_PROMINENCE) return 0;
  const isOwnField =
    caption.hasRole || caption.isAddress || caption.isDepartment || caption.words.includes('of');
  if (isOwnField || domainLabels.includes(caption.key)) return 0;
  if (caption.hasOrganizationType) return isBusinessWord(caption.words[0]) ? 1 : 0;
  return caption.words.some((word) => TRADES.has(word)) ? 0.5 : 0;
}

/** Weighs a third word at either end that may belong to a logo beside the name. */
function measureUnsupportedEdge(tokens, { mailboxes, domainLabels }) {
  const fullWords = tokens.filter(isFullWord);
  if (fullWords.length < 3) return 0;
  const isIn = (texts, { key }) => texts.some((text) => text.includes(key));
  const measureEdge = (token, mayBeFamilyName) => {
    if (isIn(mailboxes, token) || token.isName) return 0;
    if (domainLabels.includes(token.key) || COUNTRIES_BY_PLACE.has(token.key)) return 4;
    return Number(
      token.isCommonWord || (!mayBeFamilyName && fullWords.some((word) => word.isName)),
    );
  };
  const secondLastWord = fullWords.at(-2);
  return (
    measureEdge(fullWords[0], false) + measureEdge(fullWords.at(-1), secondLastWord.isGivenName)
  );
}

/** A letter without a dot is an initial, and not noise, where that is the custom or the e-mail has it. */
function hasConfirmedInitial({ tokens, part }, { mailboxes, countries }) {
  if (tokens.length < 2 || ![tokens[0], tokens.at(-1)].some(isBareInitial)) return false;
  const isCustomary =
    BARE_INITIAL_COUNTRIES.includes(countries[0]) &&
    tokens.filter(isFullWord).length <= (part.line.isOnNoisyCard ? 1 : 2) &&
    !tokens.some(({ text }) => ICON_LETTER.test(text));
  if (isCustomary) return true;
  const key = tokens.map((token) => token.key).join('');
  const start = tokens[0].key + tokens[1].key;
  return mailboxes.some(
    (box) => box === key || (isBareInitial(tokens[0]) && box.startsWith(start)),
  );
}

/** Decides whether the span leaves out an adjacent word that the e-mail address spells. */
function cutsMailboxWord({ before, after }, mailboxes) {
  return [before.at(-1), after[0]].some(
    (token) =>
      token?.key.length > 2 &&
      !token.isBusinessWord &&
      !token.isHonorific &&
      !token.isCredential &&
      mailboxes.some((mailbox) => mailbox.includes(token.key)),
  );
}

function scoreCardEvidence(span, card) {
  const { lines, mailboxes, domainLabels, roleSegments } = card;
  const { tokens, sources } = span;
  const words = tokens.flatMap((token) => token.words);
  const firstLine = sources[0].segment.line;
  const lastLine = sources.at(-1).segment.line;
  const isBusinessName = tokens.some((token) => token.isBusinessWord && !token.isName);
  const mailboxMatch = isBusinessName
    ? 0
    : Math.max(0, ...mailboxes.map((box) => measureMailboxMatch(words, box)));
  const titleProximity = measureTitleProximity(sources, roleSegments);
  const captionStrength = measureCaption(lastLine, card);
  // Freelancers and founders have their own name as the logo and the domain.
  const isPersonal =
    tokens.length > 1 && captionStrength < 1 && (mailboxMatch > 0.7 || tokens[0].isGivenName);
  const maxProminence = tokens.every((token) => token.isCommonWord || !token.isName)
    ? MIN_LOGO_PROMINENCE
    : MAX_NAME_PROMINENCE;
  return sumWeights(WEIGHTS, {
    mailboxMatch,
    domainMatch: (isPersonal ? 0.3 : 1) * measureDomainMatch(words, domainLabels),
    titleProximity,
    isDirectlyAboveTitle: tokens.length > 1 && titleProximity >= 0.8,
    isBadgeHeading: card.isBadge && tokens.length > 1 && firstLine.prominence > 0.3,
    prominence: Math.min(firstLine.prominence, lastLine.prominence, 1),
    captionStrength: (isPersonal ? 0.5 : 1) * captionStrength,
    isLogoSized:
      !card.isBadge &&
      !isPersonal &&
      roleSegments.length === 0 &&
      firstLine.prominence > maxProminence,
    cutsMailboxWord: cutsMailboxWord(span, mailboxes),
    precedesDetails: [lastLine, lines[lastLine.belowIndex]].some((line) =>
      line?.text.includes(FIELD_GAP),
    ),
    unsupportedEdge: measureUnsupportedEdge(tokens, card),
    hasConfirmedInitial: hasConfirmedInitial(span, card),
    joinedWordCount: sources.length > 1 ? Math.max(1, tokens.filter(isFullWord).length - 1) : 0,
  });
}

/** Scores a span of tokens as the card holder's name: by its words, its line and the whole card. */
export function scoreNameSpan(span, card) {
  const wordScore = scoreNameWords(span.tokens);
  const textScore = wordScore < MIN_TEXT_SCORE ? wordScore : wordScore + scoreNameLine(span);
  return textScore < MIN_TEXT_SCORE ? textScore : textScore + scoreCardEvidence(span, card);
}
