// A day is written YYYY-MM-DD, so days compare as text.
import {oncePer} from './oncePer';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const dayFormat = oncePer(
  timeZone =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

/** The day that calendars in the zone show at that moment. */
export function localDay(at: Date, timeZone: string): string {
  const [month, day, year] = dayFormat(timeZone).format(at).split('/');
  return `${year}-${month}-${day}`;
}

/** As YYYY-MM. */
export function localMonth(at: Date, timeZone: string): string {
  return localDay(at, timeZone).slice(0, 7);
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/**
 * The day's first moment in the zone. It is searched for, because a clock
 * change can skip midnight. Zones lie on quarter hours, 14 hours ahead at most.
 */
export function startOfDay(day: string, timeZone: string): Date {
  let at = Date.parse(day) - 14 * HOUR_MS;
  while (localDay(new Date(at), timeZone) < day) {
    at += HOUR_MS / 4;
  }
  return new Date(at);
}

/** "This month" in the zone: `from` is in it, and `until` is not. */
export function monthRange(
  at: Date,
  timeZone: string,
): {from: Date; until: Date} {
  const first = `${localMonth(at, timeZone)}-01`;
  const firstOfNext = `${addDays(first, 31).slice(0, 7)}-01`;
  return {
    from: startOfDay(first, timeZone),
    until: startOfDay(firstOfNext, timeZone),
  };
}
