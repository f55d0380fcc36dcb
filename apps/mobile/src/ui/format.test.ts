import { createDateFormatter, getInitial } from './format.ts';

test.each([
  ['logsift', 'L'],
  ['👩🏽‍💻 Side project', '👩🏽‍💻'],
  ['🇨🇭 Invoices', '🇨🇭'],
  ['同步', '同'],
])('the initial of %s is %s', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});

test.each([
  [60, '14'],
  [-60, '15'],
])('a date formatter follows a change of the time zone to offset %d', (offsetMinutes, expectedDay) => {
  const formatDay = createDateFormatter({ day: 'numeric' });
  const date = new Date('2027-01-15T00:30:00Z');
  jest.spyOn(date, 'getTimezoneOffset').mockReturnValue(offsetMinutes);

  expect(formatDay(date)).toBe(expectedDay);
});
