/** The only fields of a user that another member receives. */
export function getMemberProfile({ name, title, company }) {
  return { name, title, company };
}

/** A new user has no `region`, and no public profile, until they answer the profile questions. */
export function isDiscoverableMember(user) {
  return Boolean(user?.isDiscoverable && user.region);
}
