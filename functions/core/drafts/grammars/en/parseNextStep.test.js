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
  ['check if 5k units possible', 'action', 'check if 5k units are possible'],
  ['ship samples once PO approved', 'promise', 'ship samples once the PO is approved'],
  ['send slides when ready', 'promise', 'send the slides when ready'],
  ['find out if Leeds plant has capacity', 'action', 'find out if the Leeds plant has capacity'],
  ['share our numbers under embargo', 'promise', 'share our numbers under embargo'],
  [
    'need their load profile first',
    'sentence',
    'I would be grateful for your load profile when you have a moment',
  ],
  ['sign NDA first', 'action', 'sign the NDA first'],
  ['send name of charter company', 'promise', 'send the name of the charter company'],
  ['read her paper', 'action', 'read your paper'],
  ['read her 2025 paper', 'action', 'read your 2025 paper'],
  ['run the numbers on their fleet', 'action', 'run the numbers on your fleet'],
  ['have support call him', 'action', 'ask support to call you'],
  ['Courier her the keys', 'action', 'courier you the keys'],
  ["I'd be happy to review her CV", 'action', 'review your CV'],
  ['fill in the online form', 'action', 'fill in the online form'],
  ['call with price', 'action', 'call you with a price'],
  ['she will send', 'recipientAction', 'send it'],
  ['we meet in May', 'sentence', "We'll meet in May"],
  ['ask our rep to visit', 'action', 'ask our rep to visit'],
  ['get our specialist to call her', 'action', 'ask our specialist to call you'],
  ['tell him who we used', 'action', 'tell you who we used'],
  ['Maybe send samples', 'idea', 'send samples'],
  ['Intro Felipe', 'action', 'introduce you to Felipe'],
  ['Co-write a blog post?', 'idea', 'co-write a blog post'],
  ['Teams call Friday', 'appointment', 'a Teams call on Friday'],
  ['visit the college and give a talk', 'proposal', 'visit the college and give a talk'],
  ['ask Tom for his slides', 'action', 'ask Tom for his slides'],
  ["I'll send the deck", 'promise', 'send the deck'],
  ["told him I'd send the deck", 'promise', 'send the deck'],
  ['email sizing chart', 'promise', 'email the sizing chart'],
  ['get back in touch in June', 'action', 'get back in touch in June'],
  [
    'intro to our CTO and review his deck',
    'action',
    'introduce you to our CTO and review your deck',
  ],
  ['sending the deck', 'promise', 'send the deck'],
  ['send contract for signature', 'promise', 'send the contract for signature'],
  ['will send cv', 'promise', 'send my CV'],
  ['let her try a bag', 'action', 'let you try a bag'],
  ['revise offer', 'action', 'revise the offer'],
  ['keep her posted', 'action', 'keep you posted'],
  ['invite her to our April webinar', 'action', 'invite you to our April webinar'],
  ['she said to email her my CV', 'promise', 'email you my CV'],
  ['send samples once they arrive', 'promise', 'send samples once they arrive'],
  ['SEND PRICING AND SAMPLES', 'promise', 'send pricing and samples'],
  ['review and sign NDA', 'action', 'review and sign the NDA'],
  ['Have Sarah call him', 'action', 'ask Sarah to call you'],
  ['send deck + call her', 'promise', 'send the deck and call you'],
  ['draft a plan together', 'proposal', 'draft a plan together'],
  ['Demo 3/18 @ 10am', 'appointment', 'a demo on 3/18 at 10am'],
  ['Amara sending specs', 'recipientAction', 'send the specs'],
  ['check if they sponsor', 'question', 'Could you let me know if you sponsor'],
  ["don't call before April", 'sentence', "As discussed, I won't call before April"],
  [
    'wants to visit our factory',
    'sentence',
    'I understand that you would like to visit our factory',
  ],
  ['follow up with resume', 'action', 'follow up with my resume'],
  ['applied already', 'sentence', 'I have already applied'],
  [
    'Wants to see cohort data',
    'sentence',
    'I understand that you would like to see cohort data, and I am happy to discuss how best to arrange that',
  ],
  ['She needs board approval', 'sentence', 'I understand that you need board approval'],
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

test.each([
  ['quote for 200 units', 'a quote for 200 units'],
  ['samples', 'samples'],
  ['intro to Martin', 'an introduction to Martin'],
  ['get deck', 'get deck'],
  ['order 5 units', 'order 5 units'],
])('"%s" does not say who acts, so it is not a promise', (typedText, text) => {
  expect(parseStep(typedText)).toMatchObject([{ form: 'note', text }]);
});

test.each([
  ['an unknown verb', 'exchange contracts'],
  ['a noun that is also a verb', 'line sheet and prices'],
  ['a leading time', 'Monday 11am call'],
  ['a missing article', 'bring rep to track'],
  ['an unknown second clause', 'submit form, mention referral code'],
  ['a sequence of fragments', 'NDA first then specs'],
])('a step with %s is quoted whole', (description, text) => {
  expect(parseStep(text)).toMatchObject([{ form: expect.stringMatching(/note|status/), text }]);
});

test("a verb after a comma does not continue the contact's request", () => {
  expect(parseStep('He wants 5 years, ask my boss')).toMatchObject([
    { text: 'I understand that you would like 5 years' },
    { form: 'action', text: 'ask my boss' },
  ]);
});

test('only a document is offered for review', () => {
  expect(parseStep('send technician')).toMatchObject([{ outcome: 'pending' }]);
});

test('a duration is quoted as of the meeting once a week has passed', () => {
  expect(parseStep('follow up in 6 months', { currentTime: '2027-09-20' })).toMatchObject([
    { form: 'datedNote', text: 'follow up in 6 months' },
  ]);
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
  expect(parseStep(typedText, { fullName })).toMatchObject([{ text }]);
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
