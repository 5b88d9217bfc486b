/** With a `position` the user has granted the permission; without one they refuse it. */
export function createFakeLocation(position = null) {
  return {
    hasPermission: async () => position !== null,
    requestPermission: async () => position !== null,
    getPosition: async () => position,
  };
}
