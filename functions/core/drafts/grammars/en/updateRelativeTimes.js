import { applyRewrites } from '../../patterns.js';
import { getCalendarNames } from '../../wording/getCalendarNames.js';
import { WEEKDAY } from './lexicon.js';

function createTimePattern(expression) {
  const preposition = '(?: (?:by|on|for|before|until|early|late|later|sometime))*';
  const timeOfDay =
    '(?: (?:morning|afternoon|evening))?(?: (?:at )?\\d[\\d:.]* ?(?:[ap]m)?(?=$|,))?';
  return new RegExp(`(${preposition}) ${expression}(?![\\w'])(${timeOfDay})`, 'g');
}

const TOMORROW = createTimePattern('tomorrow');
const TODAY = createTimePattern('(?:today|tonight|this (?:afternoon|evening)|the end of the day)');
const THIS_WEEK = createTimePattern('(?:this week|the end of the week)');
const NEXT_WEEK = createTimePattern('next week');
const NAMED_DAY = createTimePattern(`(?:(next|this) )?(${WEEKDAY})`);

/**
 * Corrects times that were relative to the meeting day: a day later "tomorrow" is "today", and a
 * time that has passed is removed.
 */
export function updateRelativeTimes(text, { date, elapsedDays, elapsedWeeks }) {
  if (elapsedDays === 0) return text;

  function updateNamedDay(match, preposition, modifier, weekday, timeOfDay) {
    const weekdayIndex = getCalendarNames('en').weekdays.indexOf(weekday);
    const offsetInWeek = ((weekdayIndex + 6) % 7) - ((date.getUTCDay() + 6) % 7);
    const daysAfterMeeting = offsetInWeek + (modifier === 'next' || offsetInWeek <= 0 ? 7 : 0);
    if (elapsedDays > daysAfterMeeting) return '';
    return elapsedWeeks === 0 ? match : `${preposition || ' on'} ${weekday}${timeOfDay}`;
  }

  return applyRewrites(text, [
    [TODAY, ''],
    [TOMORROW, elapsedDays === 1 ? '$1 today$2' : ''],
    [/ by today/, ' today'],
    [THIS_WEEK, elapsedWeeks === 0 ? '$&' : ''],
    [NEXT_WEEK, ['$&', ' this week'][elapsedWeeks] ?? ''],
    [NAMED_DAY, updateNamedDay],
  ]);
}
