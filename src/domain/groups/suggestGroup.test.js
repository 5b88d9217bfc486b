import { suggestGroup } from './suggestGroup.js';

const groupsById = { utilities: { id: 'utilities' }, funds: { id: 'funds' } };
const contacts = [
  { title: 'Buyer', company: 'Nordwind GmbH', groupId: 'utilities' },
  { title: 'Angel Investor', company: 'Fjord', groupId: 'funds' },
  { title: 'Journalist', company: 'Gridline', groupId: 'deleted-group' },
];

test("a colleague's group is suggested first", () => {
  expect(
    suggestGroup({ title: 'Investor', company: 'Nordwind' }, { contacts, groupsById }),
  ).toEqual({ groupId: 'utilities' });
});

test('the group of people in the same role is suggested next', () => {
  expect(suggestGroup({ title: 'Investor', company: 'Waha' }, { contacts, groupsById })).toEqual({
    groupId: 'funds',
  });
});

test.each([
  ['Journalist', 'press'],
  ['Senior Recruiter', 'recruiters'],
  ['', 'prospects'],
])('without a similar contact in a group, the title "%s" suggests %s', (title, roleGroupKey) => {
  expect(suggestGroup({ title, company: '' }, { contacts, groupsById })).toEqual({ roleGroupKey });
});
