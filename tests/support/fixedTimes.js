/** The clocks of the emulated functions whose results would otherwise depend on today's date. */
export const FIXED_TIMES = {
  searchEvents: '2027-01-08T09:00:00Z',
  // Before every catalogue event, so that no scan has one preselected.
  listCurrentEvents: '2020-01-01T00:00:00Z',
};
