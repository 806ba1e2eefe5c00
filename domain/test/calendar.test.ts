import {expect, it} from 'vitest';
import {
  daysBetween,
  lastAgingDay,
  localMonth,
  marginPercent,
  monthRange,
  startOfDay,
  upcomingDays,
} from '../src';

it.each([
  ['2026-05-31T22:30:00Z', 'Europe/Berlin', '2026-06'],
  ['2026-05-31T22:30:00Z', 'Europe/Lisbon', '2026-05'],
])('%s in %s falls in %s', (at, zone, month) => {
  expect(localMonth(new Date(at), zone)).toBe(month);
});

it.each([
  ['2026-03-15T00:00Z', '2026-02-28T23:00Z', '2026-03-31T22:00Z'],
  ['2026-12-31T22:59Z', '2026-11-30T23:00Z', '2026-12-31T23:00Z'],
  ['2028-01-31T23:00Z', '2028-01-31T23:00Z', '2028-02-29T23:00Z'],
])('the Berlin month around %s runs from %s until %s', (at, from, until) => {
  expect(monthRange(new Date(at), 'Europe/Berlin')).toEqual({
    from: new Date(from),
    until: new Date(until),
  });
});

it.each([
  ['Pacific/Kiritimati', '2026-03-28T10:00Z'],
  ['Asia/Kathmandu', '2026-03-28T18:15Z'],
  ['Atlantic/Azores', '2026-03-29T01:00Z'],
])('29 March 2026 starts in %s at %s', (zone, at) => {
  expect(startOfDay('2026-03-29', zone)).toEqual(new Date(at));
});

it('counts dues from today to day 7 as upcoming', () => {
  expect(upcomingDays('2026-12-28')).toEqual({
    first: '2026-12-28',
    last: '2027-01-04',
  });
});

it('starts aging on day 61', () => {
  expect(daysBetween(lastAgingDay('2026-04-10'), '2026-04-10')).toBe(61);
});

it.each([
  ['1', '3', '33.33'],
  ['-1', '8', '-12.50'],
  ['0', '0.00', null],
])(
  'a profit of %s on sales of %s is a margin of %s',
  (profit, sales, margin) => {
    expect(marginPercent(profit, sales)).toBe(margin);
  },
);
