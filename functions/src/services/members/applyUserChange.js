import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';

import { updateMemberProfiles } from '../communities/updateMemberProfiles.js';
import { ignoreDeletedAccount } from '../records.js';
import { readUser } from '../users.js';
import { createEmailLinks } from './emailLinks.js';
import { findHeldContacts } from './findMutualContacts.js';
import { updateMemberIdentifiers } from './memberIdentifiers.js';
import { isDiscoverableMember } from './memberProfiles.js';
import { publishRoleUpdate } from './publishUpdates.js';

const IDENTITY_FIELDS = ['email', 'name', 'region', 'isDiscoverable', 'card.phone'];
const ROLE_FIELDS = ['title', 'company'];

function getDiscoverableEmail(user) {
  return isDiscoverableMember(user) ? user.email : null;
}

async function linkHeldCards(dependencies, member) {
  const cards = await findHeldContacts(dependencies, 'emails', 'array-contains', member.email);
  for (const { holderId, contactId } of cards) {
    if (holderId === member.id) continue;
    await createEmailLinks(dependencies, holderId, [{ contactId, member }]).catch(
      ignoreDeletedAccount,
    );
  }
}

/**
 * Reacts to a write of `users/{userId}`. Events can arrive twice or out of order, so `before` and
 * `after` only decide what to do; the values come from the current document.
 */
export async function applyUserChange(dependencies, { userId, before, after }) {
  const hasChanged = (fields) => !isEqual(pick(before, fields), pick(after, fields));
  if (!hasChanged([...IDENTITY_FIELDS, ...ROLE_FIELDS])) return;

  if (hasChanged(IDENTITY_FIELDS)) await updateMemberIdentifiers(dependencies, userId);
  const user = await readUser(dependencies, userId);
  if (isDiscoverableMember(user) && getDiscoverableEmail(before) !== getDiscoverableEmail(after)) {
    await linkHeldCards(dependencies, user);
  }
  if (user && hasChanged(['name', ...ROLE_FIELDS])) await updateMemberProfiles(dependencies, user);
  // The profile questions set `region` with the first title and company, which are no new role.
  if (user && before?.region && hasChanged(ROLE_FIELDS)) {
    await publishRoleUpdate(dependencies, user);
  }
}
