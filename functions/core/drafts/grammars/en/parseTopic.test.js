import { parsePersonName } from '../../wording/parsePersonName.js';
import { parseTopic } from './parseTopic.js';

const context = { name: parsePersonName('Amara Okafor') };

test.each([
  ['Battery storage for the Essen site', 'phrase', 'battery storage for the Essen site'],
  ['Kubernetes migration', 'phrase', 'Kubernetes migration'],
  ['Green Hydrogen Alliance in Chile', 'phrase', 'Green Hydrogen Alliance in Chile'],
  ['SOLAR PANEL RECYCLING', 'phrase', 'solar panel recycling'],
  ['We talked about pricing, onboarding, SSO', 'phrase', 'pricing, onboarding and SSO'],
  ['1:1 device rollout', 'phrase', 'the 1:1 device rollout'],
  ['Q3 roadmap', 'phrase', 'the Q3 roadmap'],
  ['fraud detection w/ ai', 'phrase', 'fraud detection with AI'],
  ['reduce packaging waste', 'phrase', 'how to reduce packaging waste'],
  ['battery prices are falling', 'phrase', 'how battery prices are falling'],
  ['heat pumps and their maintenance', 'phrase', 'heat pumps and their maintenance'],
  ['how banks manage their risk', 'phrase', 'how banks manage their risk'],
  ['I showed him the new dashboard', 'phrase', 'the new dashboard'],
  ['their expansion into Poland', 'recipientPhrase', 'your expansion into Poland'],
  ["Amara's move to Berlin", 'recipientPhrase', 'your move to Berlin'],
  ['delays at their plant', 'concern', 'delays at your plant'],
  ["She's looking for a supplier", 'recipientStatement', "you're looking for a supplier"],
  ['needs new supplier', 'recipientStatement', 'you need a new supplier'],
  ['might need 200 units', 'recipientStatement', 'you might need 200 units'],
  ['He runs a lab, wants to hire', 'recipientStatement', 'you run a lab and want to hire'],
  ['Their customers want refunds', 'recipientStatement', 'your customers want refunds'],
  ['he said prices are frozen', 'recipientStatement', 'prices are frozen'],
  ['Can AI replace manual QA?', 'question', 'can AI replace manual QA'],
])('%s', (typedText, form, text) => {
  expect(parseTopic(typedText, context)).toMatchObject([{ form, text }]);
});

test('each sentence is parsed by itself', () => {
  expect(parseTopic('Cold storage. They lose 5% of shipments', context)).toMatchObject([
    { form: 'phrase', text: 'cold storage' },
    { form: 'recipientStatement', text: 'you lose 5% of shipments' },
  ]);
});
