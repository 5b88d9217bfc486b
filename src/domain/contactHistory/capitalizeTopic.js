import upperFirst from 'lodash/upperFirst.js';

/** A topic is typed to follow "We talked about". A first word such as "iOS" keeps its case. */
export function capitalizeTopic(topic) {
  const [firstWord] = topic.split(' ');
  return firstWord === firstWord.toLowerCase() ? upperFirst(topic) : topic;
}
