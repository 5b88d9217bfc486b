/** The only fields of a user that another member receives. */
export function getMemberProfile({ name, title, company }) {
  return { name, title, company };
}

/** A user has no name until onboarding is finished. */
export function isDiscoverableMember(user) {
  return Boolean(user?.isDiscoverable && user.name);
}
