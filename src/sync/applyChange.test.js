import { buildContact, buildRecord } from '../../tests/support/records';
import { applyChangeWithConflicts } from './applyChange';
import { createRecord, updateRecord } from './changes';

/** Applies `localEdit`, made on `base`, to the record that `remoteEdit` has changed meanwhile. */
function mergeEdits(collection, base, remoteEdit, localEdit) {
  return applyChangeWithConflicts(
    { ...base, ...remoteEdit },
    updateRecord(collection, base, localEdit),
  );
}

test('edits to different fields are both applied', () => {
  const merged = mergeEdits('contacts', buildContact(), { title: 'CTO' }, { company: 'Solvia' });

  expect(merged).toMatchObject({ title: 'CTO', company: 'Solvia' });
  expect(merged.conflicts).toBeUndefined();
});

test('two edits to one field keep the overwritten value as a conflict', () => {
  const merged = mergeEdits('contacts', buildContact(), { title: 'CTO' }, { title: 'CEO' });

  expect(merged).toMatchObject({ title: 'CEO', conflicts: [{ field: 'title', value: 'CTO' }] });
});

test('equal edits do not conflict', () => {
  expect(
    mergeEdits('contacts', buildContact(), { title: 'CTO' }, { title: 'CTO' }).conflicts,
  ).toBeUndefined();
});

test('lists keep the additions and removals of both devices', () => {
  const base = buildContact({ phones: ['1', '2'] });

  expect(
    mergeEdits('contacts', base, { phones: ['1', '3'] }, { phones: ['2', '4'] }).phones,
  ).toEqual(['4', '3']);
});

describe('lastInteractionAt', () => {
  const base = buildContact({ lastInteractionAt: '2026-10-14T10:00:00.000Z' });
  const earlier = { lastInteractionAt: '2025-01-01T00:00:00.000Z' };
  const later = { lastInteractionAt: '2026-10-15T10:00:00.000Z' };

  test('can be lowered', () => {
    expect(mergeEdits('contacts', base, {}, earlier)).toMatchObject(earlier);
  });

  test("keeps another device's later time", () => {
    expect(mergeEdits('contacts', base, later, earlier)).toMatchObject(later);
  });
});

test('a sent follow-up stays sent', () => {
  expect(
    mergeEdits('followUps', buildRecord('followUps'), { status: 'sent' }, { status: 'skipped' })
      .status,
  ).toBe('sent');
});

test('creating an existing group keeps its edited name', () => {
  const renamed = buildRecord('groups', { id: 'role-press', name: 'Journalists' });

  const merged = applyChangeWithConflicts(
    renamed,
    createRecord('groups', { id: 'role-press', name: 'Press' }),
  );

  expect(merged.name).toBe('Journalists');
});

test('a scan turns a planned event into an attended one and keeps its contacts', () => {
  const planned = buildRecord('attendance', {
    id: 'expo',
    status: 'planned',
    contactIds: ['amara'],
  });

  const merged = applyChangeWithConflicts(
    planned,
    createRecord('attendance', { id: 'expo', status: 'attended' }),
  );

  expect(merged).toMatchObject({ status: 'attended', contactIds: ['amara'] });
});

test('a conflict ends when its author edits that value again', () => {
  const remoteEdit = { title: 'CEO', conflicts: [{ field: 'title', value: 'CTO' }] };

  const merged = mergeEdits('contacts', buildContact({ title: 'CTO' }), remoteEdit, {
    title: 'CEO',
  });

  expect(merged.conflicts).toBeUndefined();
});
