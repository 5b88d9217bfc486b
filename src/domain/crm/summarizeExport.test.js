import { summarizeExport } from './summarizeExport.js';

const summary = summarizeExport({
  provider: 'zoho',
  contactIds: ['sent', 'deleted', 'unsent', 'refused'],
  contactsById: { sent: { id: 'sent' }, unsent: { id: 'unsent' }, refused: { id: 'refused' } },
  exportsById: {
    zoho_sent: { state: 'done' },
    zoho_deleted: { state: 'pending' },
    zoho_refused: { state: 'failed' },
    hubspot_unsent: { state: 'done' },
  },
});

test('lists failures first and omits deleted contacts', () => {
  expect(summary.rows.map(({ contact }) => contact.id)).toEqual(['refused', 'sent', 'unsent']);
});

test('counts only the exports of listed contacts to the given provider', () => {
  expect(summary).toMatchObject({
    doneCount: 1,
    pendingCount: 0,
    failedExports: [{ state: 'failed' }],
  });
});
