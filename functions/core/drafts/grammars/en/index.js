import lowerFirst from 'lodash/lowerFirst.js';

import { joinAlternatives } from '../../patterns.js';
import { parseNextStep } from './parseNextStep.js';
import { parseTopic } from './parseTopic.js';

const EVENT_NOUN =
  joinAlternatives(`fair, \\w*show, conference, congress, forum, symposium, meeting,
  convention, exhibition, festival, seminar, workshop, dinner, reception, meet-?up, mixer, party,
  gala, breakfast, lunch, event, evening, night, hackathon, roundtable, webinar, launch, visit`);

// Descriptive names take an article ("the Paris Air Show"); brand names do not ("Web Summit").
const DESCRIPTIVE_NAME = new RegExp(
  `(?: ${EVENT_NOUN}| .+ (?:summit|expo))(?: (?:on|of|for) .+)?(?: '?\\d+)?$`,
  'i',
);
const MEAL_NAME = /^(?:coffee|breakfast|lunch|dinner|drinks)(?:$| (?:at|in|with) )/i;
const DETERMINED_NAME = /^(?:the|an?|our|my) |^\S+['’]s /i;

function formatEventPhrase(eventName) {
  if (MEAL_NAME.test(eventName)) return `over ${lowerFirst(eventName)}`;
  const needsArticle = DESCRIPTIVE_NAME.test(eventName) && !DETERMINED_NAME.test(eventName);
  return needsArticle ? `at the ${eventName}` : `at ${eventName}`;
}

export const en = { parseTopic, parseNextStep, formatEventPhrase };
