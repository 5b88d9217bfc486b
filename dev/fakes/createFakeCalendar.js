/** Records the entries in `addedEvents`. Set `isPermissionDenied` to simulate a refusal. */
export function createFakeCalendar() {
  const calendar = {
    addedEvents: [],
    isPermissionDenied: false,
    async addEvent(entry) {
      if (!calendar.isPermissionDenied) calendar.addedEvents.push(entry);
      return { isPermissionDenied: calendar.isPermissionDenied };
    },
  };
  return calendar;
}
