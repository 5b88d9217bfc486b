/** An error that a fake CRM answers with, in that CRM's own format. */
export class ApiError extends Error {
  constructor(status, body, headers = {}) {
    super(`HTTP ${status}`);
    Object.assign(this, { status, body, headers });
  }
}

export function equalsIgnoringCase(first = '', second = '') {
  return first.toLowerCase() === second.toLowerCase();
}

/**
 * One customer's data in a fake CRM: tables of records in that CRM's own field names.
 * `search` omits records younger than `searchIndexDelayMs`, as a real search index does.
 */
export function createFakeAccount({ formatId, searchIndexDelayMs, getCurrentMs }) {
  function createTable(tableName) {
    const rows = new Map();
    let sequence = 0;
    const list = () => [...rows.values()];
    return {
      list,
      get: (id) => rows.get(String(id)),
      delete: (id) => rows.delete(String(id)),
      search: () => list().filter((row) => getCurrentMs() - row.createdMs >= searchIndexDelayMs),
      insert(fields) {
        sequence += 1;
        const row = { id: formatId(tableName, sequence), fields, createdMs: getCurrentMs() };
        rows.set(String(row.id), row);
        return row;
      },
    };
  }

  return {
    people: createTable('people'),
    companies: createTable('companies'),
    notes: createTable('notes'),
    /** Tests replace it to return 'rateLimited', 'serverError', 'validation' or 'lostReply' for a request. */
    selectFault: () => null,
  };
}
