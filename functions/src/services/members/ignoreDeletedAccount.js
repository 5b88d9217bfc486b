/** A `catch` handler for writes to another member's records, whose account may be gone by now. */
export function ignoreDeletedAccount(error) {
  if (error.reason !== 'accountDeleted') throw error;
}
