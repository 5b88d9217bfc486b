/** Complete records for tests. Pass only the fields that the test is about. */
import { createRecord } from '../../src/sync/changes';

const TIME = '2026-10-14T10:00:00.000Z';

export function buildRecord(collection, values) {
  const { id, fields } = createRecord(collection, { createdAt: TIME, ...values });
  return { ...fields, id };
}

export const buildContact = (values) =>
  buildRecord('contacts', {
    fullName: 'Amara Okafor',
    metAt: TIME,
    lastInteractionAt: TIME,
    ...values,
  });

export const buildInteraction = (values) => buildRecord('interactions', { at: TIME, ...values });
