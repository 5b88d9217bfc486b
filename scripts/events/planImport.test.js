import { toEventDocument } from '../../functions/src/services/events/catalogue.js';
import { planImport } from './planImport.mjs';

const row = {
  name: 'Dev Days',
  startDate: '2027-05-03',
  endDate: '2027-05-04',
  city: 'München',
  country: 'DE',
  timeZone: 'Europe/Berlin',
  isApproximate: true,
};

const toStoredEvent = (event) => ({ ...toEventDocument(event), id: event.id });
const importRows = (rows) => planImport(rows, []).created.map(toStoredEvent);

test('importing the same rows again changes nothing', () => {
  expect(planImport([row], importRows([row]))).toMatchObject({ created: [], updated: [] });
});

test('a conference listed under two topics is created once', () => {
  expect(planImport([row, row], [])).toMatchObject({ created: [row], duplicateCount: 1 });
});

test('a rescheduled event keeps its id', () => {
  const storedEvents = importRows([row]);
  const { updated } = planImport(
    [{ ...row, startDate: '2027-05-10', endDate: '2027-05-11' }],
    storedEvents,
  );
  expect(updated).toMatchObject([{ id: storedEvents[0].id, startDate: '2027-05-10' }]);
});

test('a second edition that is listed beside the first is a new event', () => {
  const secondEdition = { ...row, startDate: '2027-05-10', endDate: '2027-05-11' };
  expect(planImport([secondEdition, row], importRows([row]))).toMatchObject({
    created: [secondEdition],
    updated: [],
  });
});

test('a row without a venue does not replace the same event with one', () => {
  const storedEvent = toStoredEvent({
    ...row,
    id: 'devdays-2027',
    name: 'DevDays 2027',
    city: 'Munich',
    isApproximate: false,
  });
  expect(planImport([row], [storedEvent])).toMatchObject({ created: [], updated: [] });
});

test('names without Latin letters get distinct ids', () => {
  expect(
    importRows([
      { ...row, name: '電池展' },
      { ...row, name: '風力展' },
    ]),
  ).toHaveLength(2);
});
