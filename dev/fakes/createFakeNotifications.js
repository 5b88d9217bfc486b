/** In-memory `notifications` adapter. `permission` is 'granted', 'denied' or 'undetermined'. */
export function createFakeNotifications({ permission = 'granted' } = {}) {
  const requestsById = new Map();
  const pressListeners = new Set();
  let currentPermission = permission;

  return {
    listScheduled: () => [...requestsById.values()],

    setPermission(nextPermission) {
      currentPermission = nextPermission;
    },

    pressNotification(id) {
      pressListeners.forEach((listener) => listener(requestsById.get(id).data));
    },

    async hasPermission() {
      return currentPermission === 'granted';
    },

    async requestPermission() {
      if (currentPermission === 'undetermined') currentPermission = 'granted';
      return currentPermission === 'granted';
    },

    async listScheduledIds() {
      return [...requestsById.keys()];
    },

    async scheduleNotification(request) {
      requestsById.set(request.id, request);
    },

    async cancelNotification(id) {
      requestsById.delete(id);
    },

    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
