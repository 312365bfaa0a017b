import { execFileSync } from 'node:child_process';

describe.each([
  ['Asia/Tokyo', '2027-01-08'],
  ['America/Los_Angeles', '2027-01-07'],
])('in %s', (timeZone, expectedToday) => {
  let results;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      ['--import', 'tsx', require.resolve('./time-zone-probe.ts')],
      { env: { ...process.env, TZ: timeZone } },
    );
    results = JSON.parse(output.toString());
  });

  test('a date is unchanged after three edits', () => expect(results.dateAfterThreeEdits).toBe('2026-04-01'));

  test('an event on the first of a month is grouped under that month', () =>
    expect(results.monthHeading).toBe('April 2026'));

  test(`today is ${expectedToday} at 02:00 Tokyo time`, () => expect(results.today).toBe(expectedToday));

  test('a 23-hour day counts as one day', () => expect(results.dayCountAcrossDstStart).toBe(2));

  test('adding a day to a 25-hour day gives the next date', () =>
    expect(results.dateAfterDstEnd).toBe('2026-11-02'));

  test('month ends include a leap day', () =>
    expect(results.monthEnds).toEqual(['2028-01-31', '2028-02-29', '2028-03-31']));
});
