import { classifyRole } from '@metwell/core/drafts/planning/classifyRole';
import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import memoize from 'lodash/memoize.js';

import { getCompanyKey } from '../companies/getCompanyKey.js';

const GROUP_KEYS_BY_ROLE = {
  recruiter: 'recruiters',
  investor: 'investors',
  press: 'press',
  partnerships: 'partners',
  sales: 'partners',
  academic: 'peers',
  student: 'peers',
  technical: 'peers',
};

const getTitleRole = memoize((title) => classifyRole({ title }));

function findCommonestGroupId(contacts) {
  const counts = countBy(contacts, 'groupId');
  return maxBy(Object.keys(counts), (groupId) => counts[groupId]);
}

/**
 * The group that holds the contact's colleagues, else people in the same role, else a group by role.
 * @returns {{ groupId: string } | { roleGroupKey: string }} `roleGroupKey` is a key of `ROLE_GROUPS`.
 */
export function suggestGroup({ title, company }, { contacts, groupsById }) {
  const groupedContacts = contacts.filter(({ groupId }) => groupsById[groupId]);
  const companyKey = getCompanyKey(company);
  const role = classifyRole({ title, company });

  const groupId =
    findCommonestGroupId(
      groupedContacts.filter(
        (contact) => companyKey && getCompanyKey(contact.company) === companyKey,
      ),
    ) ??
    findCommonestGroupId(
      groupedContacts.filter((contact) => role && getTitleRole(contact.title) === role),
    );
  return groupId ? { groupId } : { roleGroupKey: GROUP_KEYS_BY_ROLE[role] ?? 'prospects' };
}
