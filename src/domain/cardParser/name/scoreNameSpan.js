import { measureDomainEcho } from '../company/measureDomainEcho.js';
import { sumWeights } from '../text/candidates.js';
import { isDirectlyAbove, MIN_LOGO_PROMINENCE } from '../text/layout.js';
import { FIELD_GAP } from '../text/segments.js';
import { isBusinessWord } from '../text/vocabularyMatches.js';
import { TRADES } from '../vocabularies/organizations.js';
import { measureMailboxEcho } from './measureMailboxEcho.js';
import { measureTitleProximity } from './measureTitleProximity.js';
import { isBareInitial, isFullWord } from './nameTokens.js';
import { scoreNameLine } from './scoreNameLine.js';
import { scoreNameWords } from './scoreNameWords.js';

const BARE_INITIAL_COUNTRIES = ['IN', 'LK', 'PK'];
const MAX_NAME_PROMINENCE = 1.4;

const WEIGHTS = {
  mailboxEcho: 5.5,
  domainEcho: -3.5,
  titleProximity: 2,
  prominence: 1.5,
  captionStrength: -4.5,
  isLogoSized: -1,
  precedesDetails: 0.6,
  unsupportedEdge: -0.9,
  hasConfirmedInitial: 2.5,
  joinedWordCount: -0.9,
  joinedSizeDifference: -1.5,
};

/** Returns from 0 to 1 how much the next line reads like the caption of a logo: "Salon & Spa". */
function measureCaption(line, segments) {
  const caption = segments.find((segment) => isDirectlyAbove(line, segment.line));
  if (
    line.prominence < MIN_LOGO_PROMINENCE ||
    !caption ||
    caption.hasRole ||
    caption.isAddress ||
    caption.isDepartment
  )
    return 0;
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
    if (domainLabels.includes(token.key)) return 4;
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
function hasConfirmedInitial(tokens, { mailboxes, countries }) {
  if (tokens.length < 2 || ![tokens[0], tokens.at(-1)].some(isBareInitial)) return false;
  if (BARE_INITIAL_COUNTRIES.includes(countries[0]) && !tokens.some(({ text }) => text === 'I'))
    return true;
  const key = tokens.map((token) => token.key).join('');
  const start = tokens[0].key + tokens[1].key;
  return mailboxes.some(
    (box) => box === key || (isBareInitial(tokens[0]) && box.startsWith(start)),
  );
}

/** Scores a span of tokens as the card holder's name: by its words, its line and the whole card. */
export function scoreNameSpan(span, card) {
  const { lines, mailboxes, domainLabels, segments, roleSegments } = card;
  const { tokens, sources } = span;
  const words = tokens.flatMap((token) => token.words);
  const [firstLine, lastLine] = [sources[0].segment.line, sources.at(-1).segment.line];
  const mailboxEcho = Math.max(0, ...mailboxes.map((box) => measureMailboxEcho(words, box)));
  const captionStrength = measureCaption(lastLine, segments);
  // Freelancers and founders have their own name as the logo and the domain.
  const isPersonal =
    tokens.length > 1 && captionStrength < 1 && (mailboxEcho > 0.7 || tokens[0].isGivenName);
  const cardScore = sumWeights(WEIGHTS, {
    mailboxEcho,
    domainEcho: (isPersonal ? 0.3 : 1) * measureDomainEcho(words, domainLabels),
    titleProximity: measureTitleProximity(sources, roleSegments),
    prominence: Math.min(firstLine.prominence, lastLine.prominence, 1),
    captionStrength: (isPersonal ? 0.5 : 1) * captionStrength,
    isLogoSized: !isPersonal && firstLine.prominence > MAX_NAME_PROMINENCE,
    precedesDetails: [lastLine, lines[lastLine.belowIndex]].some((line) =>
      line?.text.includes(FIELD_GAP),
    ),
    unsupportedEdge: measureUnsupportedEdge(tokens, card),
    hasConfirmedInitial: hasConfirmedInitial(tokens, card),
    joinedWordCount: sources.length > 1 ? Math.max(1, tokens.filter(isFullWord).length - 1) : 0,
    joinedSizeDifference: Math.abs(firstLine.prominence - lastLine.prominence),
  });
  return scoreNameWords(tokens) + scoreNameLine(span) + cardScore;
}
