import { isExportReminderDue } from '@/lib/domain/export-reminder';

test.each([
  ['2027-02-06', false],
  ['2027-02-07', true],
])('on %s, the reminder for a change on 2027-01-08 is due: %p', (today, expected) => {
  expect(isExportReminderDue(new Date(2027, 0, 8, 10).toISOString(), today)).toBe(expected);
});
