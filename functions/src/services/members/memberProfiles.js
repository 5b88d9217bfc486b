/** The only fields of a user that another member receives. */
export function getMemberProfile({ name, title, company }) {
  return { name, title, company };
}

/** A new user has no `name` until the profile questions or a sign-in provider supply it. */
export function isDiscoverableMember(user) {
  return Boolean(user?.isDiscoverable && user.name);
}
