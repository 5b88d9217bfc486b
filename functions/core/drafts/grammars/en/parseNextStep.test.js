import { getRecency } from '../../planning/getRecency.js';
import { parsePersonName } from '../../wording/parsePersonName.js';
import { parseNextStep } from './parseNextStep.js';

const TUESDAY = '2027-03-02';

function parseStep(typedText, { fullName = 'Amara Okafor', currentTime = TUESDAY } = {}) {
  const recency = getRecency({ meetingTime: TUESDAY, currentTime });
  return parseNextStep(typedText, { name: parsePersonName(fullName), recency });
}

test.each([
  ['Send deck', 'promise', 'send the deck'],
  ['send her the case study by fri', 'promise', 'send you the case study by Friday'],
  ['read her paper', 'promise', 'read your paper'],
  ['ask Tom for his slides', 'promise', 'ask Tom for his slides'],
  ["I'll send the deck", 'promise', 'send the deck'],
  ["told him I'd send the deck", 'promise', 'send the deck'],
  ['email sizing chart', 'promise', 'email the sizing chart'],
  ['get back in touch in June', 'promise', 'get back in touch in June'],
  ['intro to Sara and review his deck', 'promise', 'introduce you to Sara and review your deck'],
  ['sending the deck', 'promise', 'send the deck'],
  ['will send cv', 'promise', 'send my CV'],
  ['quote for 200 units', 'promise', 'send you a quote for 200 units'],
  ['review and sign NDA', 'promise', 'review and sign the NDA'],
  ['Have Sarah call him', 'promise', 'ask Sarah to call you'],
  ['send deck + intro to Tom', 'promise', 'send the deck and introduce you to Tom'],
  ['send Amara https://x.example/ai?q=1', 'promise', 'send you https://x.example/ai?q=1'],
  ['schedule demo w/ their team', 'proposal', 'schedule a demo with your team'],
  ['Demo Tuesday 3pm', 'appointment', 'a demo on Tuesday at 3pm'],
  ['she wants a demo', 'appointment', 'a demo'],
  ["he'll intro me to his CFO", 'recipientAction', 'introduce me to your CFO'],
  ['Amara to send specs', 'recipientAction', 'send the specs'],
  ['will call me', 'recipientAction', 'call me'],
  ['they decide by Friday', 'recipientPlan', 'decide by Friday'],
  ["Let's talk in Jan", 'sentence', "Let's talk in January"],
  ['thank her for the intro', 'sentence', 'Thank you again for the intro'],
  ['Would Tuesday work?', 'question', 'Would Tuesday work'],
  ['legal review before Q3', 'note', 'legal review before Q3'],
])('%s', (typedText, form, text) => {
  expect(parseStep(typedText)).toMatchObject([{ form, text }]);
});

test.each(['follow up', 'email her', 'Add to CRM'])(
  '"%s" is not for the recipient',
  (typedText) => {
    expect(parseStep(typedText)).toEqual([]);
  },
);

test.each([
  ['Will Turner', 'Will send the deck', 'send the deck'],
  ['May Chen', 'follow up in May', 'follow up in May'],
])('the name %s is not confused with a word', (fullName, typedText, text) => {
  expect(parseStep(typedText, { fullName })).toMatchObject([{ form: 'promise', text }]);
});

test.each([
  ['call her tomorrow at 3pm', '2027-03-03', 'call you today at 3pm'],
  ['call her tomorrow at 3pm', '2027-03-05', 'call you'],
  ['call her next week', '2027-03-08', 'call you this week'],
  ['send the deck by Friday', '2027-03-04', 'send the deck by Friday'],
  ['send the deck by Friday', '2027-03-06', 'send the deck'],
])('"%s" is updated on %s', (typedText, currentTime, text) => {
  expect(parseStep(typedText, { currentTime })).toMatchObject([{ text }]);
});
