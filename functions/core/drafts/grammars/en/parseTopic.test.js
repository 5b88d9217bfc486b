import { parsePersonName } from '../../wording/parsePersonName.js';
import { parseTopic } from './parseTopic.js';

const context = { name: parsePersonName('Amara Okafor') };

test.each([
  ['Battery storage for the Essen site', 'phrase', 'battery storage for the Essen site'],
  ['Fryer warranty claim', 'label', 'Fryer warranty claim'],
  ['Tight deadline for audit', 'label', 'Tight deadline for audit'],
  ['high turnover in call centre', 'label', 'high turnover in call centre'],
  ['Using AI in claims', 'phrase', 'using AI in claims'],
  ['Keen on robotics', 'recipientStatement', 'you are keen on robotics'],
  ['needs new roof', 'recipientStatement', 'you need a new roof'],
  ['shift scheduling on paper', 'phrase', 'shift scheduling on paper'],
  ['opening second location in June', 'phrase', 'opening a second location in June'],
  ['40 vans, half go electric', 'note', '40 vans, half go electric'],
  ['builds take 40 min', 'note', 'builds take 40 min'],
  ['rebrand launching in autumn', 'note', 'rebrand launching in autumn'],
  ['two week trial', 'phrase', 'a two week trial'],
  ['solar carport', 'label', 'solar carport'],
  ['price increase', 'phrase', 'the price increase'],
  ['Ransomware attack last year', 'phrase', 'the ransomware attack last year'],
  ['Green hydrogen', 'phrase', 'green hydrogen'],
  ['spare parts contract', 'phrase', 'the spare parts contract'],
  ['Green Hydrogen Alliance in Chile', 'phrase', 'Green Hydrogen Alliance in Chile'],
  ['SOLAR PANEL RECYCLING', 'phrase', 'solar panel recycling'],
  ['We talked about pricing, onboarding, SSO', 'phrase', 'pricing, onboarding and SSO'],
  ['1:1 device rollout', 'label', 'the 1:1 device rollout'],
  ['LAPTOP REFRESH IN POLAND', 'phrase', 'the laptop refresh in Poland'],
  ['moving from academia to industry', 'phrase', 'moving from academia to industry'],
  ['HULL COATINGS AND GDPR', 'phrase', 'hull coatings and GDPR'],
  ['New route to Rotterdam', 'phrase', 'the new route to Rotterdam'],
  ['contract vs perm', 'label', 'contract vs perm'],
  ['docs as code', 'phrase', 'docs as code'],
  ['Q3 roadmap', 'phrase', 'the Q3 roadmap'],
  ['fraud detection w/ ai', 'phrase', 'fraud detection with AI'],
  ['reduce packaging waste', 'phrase', 'how to reduce packaging waste'],
  ['heat pumps and their maintenance', 'phrase', 'heat pumps and their maintenance'],
  ['how banks manage their risk', 'phrase', 'how banks manage their risk'],
  ['I showed him the new dashboard', 'phrase', 'the new dashboard'],
  ['their expansion into Poland', 'recipientPhrase', 'your expansion into Poland'],
  ["Amara's move to Berlin", 'recipientPhrase', 'your move to Berlin'],
  ['delays at their plant', 'phrase', 'delays at your plant'],
  ["She's looking for a supplier", 'recipientStatement', "you're looking for a supplier"],
  ['needs new supplier', 'recipientStatement', 'you need a new supplier'],
  ['might need 200 units', 'recipientStatement', 'you might need 200 units'],
  ['He runs a lab, wants to hire', 'recipientStatement', 'you run a lab and want to hire'],
  [
    'looking for summer internship',
    'recipientStatement',
    'you are looking for a summer internship',
  ],
  [
    'graduates in May, wants ML roles',
    'recipientStatement',
    'you graduate in May and want ML roles',
  ],
  [
    'wants SSO but worried about cost',
    'recipientStatement',
    'you want SSO but are worried about cost',
  ],
  ['he said prices are frozen', 'recipientStatement', 'prices are frozen'],
  ['Can AI replace manual QA?', 'question', 'can AI replace manual QA'],
])('%s', (typedText, form, text) => {
  expect(parseTopic(typedText, context)).toMatchObject([{ form, text }]);
});

test.each([
  'battery prices are falling',
  'tender opens April',
  'methane sensors cut leaks 30%',
  'irrigation pumps broke last summer',
  'budget approved',
  'lead time 8 weeks',
  'costs out of control',
  'price too high vs competitor',
  'NLP dissertation, available from September',
  'POS upgrade, 14 locations',
])('the clause "%s" is quoted as a note', (text) => {
  expect(parseTopic(text, context)).toMatchObject([{ form: 'note', text }]);
});

test.each([
  ['interested in classroom licences', 'classroom licences'],
  ['cocoa prices have doubled', 'cocoa prices'],
  ['members keep cancelling', 'members keep cancelling'],
  ['too early for them', undefined],
  ['kids, running, a bit about badges', undefined],
])('the headline of "%s" is %s', (typedText, expectedHeadline) => {
  expect(parseTopic(typedText, context)[0].headline).toBe(expectedHeadline);
});

test('each sentence is parsed by itself', () => {
  expect(parseTopic('Cold storage. They lose 5% of shipments', context)).toMatchObject([
    { form: 'phrase', text: 'cold storage' },
    { form: 'recipientStatement', text: 'you lose 5% of shipments' },
  ]);
});
