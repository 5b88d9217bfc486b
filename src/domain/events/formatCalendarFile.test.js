import { formatCalendarFile } from './formatCalendarFile.js';

const entry = {
  id: 'fair-2027',
  title: 'Fair',
  startDate: '2027-02-26',
  endDate: '2027-02-28',
  location: '',
  url: '',
};

test('an entry is all-day and ends on the day after its last day', () => {
  expect(formatCalendarFile(entry)).toContain(
    'DTSTART;VALUE=DATE:20270226\r\nDTEND;VALUE=DATE:20270301',
  );
});

test('line breaks and separators in a title stay text', () => {
  const text = formatCalendarFile({ ...entry, title: 'Oil, gas\nSTATUS:CANCELLED' });
  expect(text).toContain('SUMMARY:Oil\\, gas\\nSTATUS:CANCELLED');
});
