import type {Parsed} from './parsed';

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const YEAR = String.raw`(?<year>\d{4}|\d\d)`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th)?`;
const SPELLINGS = [
  String.raw`(?<year>\d{4})[-./] ?(?<month>\d\d?)[-./] ?${DAY}`,
  String.raw`${DAY}(?<mark>[-./ ]) ?(?<month>\d\d?)\k<mark> ?${YEAR}`,
  String.raw`${DAY}[-./ ]*(?<month>[a-z]{3,})[-.,/ ]*${YEAR}`,
  String.raw`(?<month>[a-z]{3,})[. ]*${DAY}[, ]+${YEAR}`,
];

/** Reads a date as typed, to YYYY-MM-DD. With dots the day comes first, as wherever dots are used. */
export function parseDay(typed: string): Parsed<string> {
  const text = typed.normalize('NFKC').trim().replace(/\s+/g, ' ');
  const {
    year,
    month,
    day,
    mark = '.',
  } = SPELLINGS.map(spelling =>
    new RegExp(`^${spelling}\\.?$`, 'i').exec(text),
  ).find(Boolean)?.groups ?? {};
  const monthNumber = /^\d/.test(month ?? '')
    ? Number(month)
    : monthNamed(month);
  if (!year || monthNumber === undefined) {
    return {
      error: 'Enter a day, month and year, such as 31.5.2026 or 31 May 2026.',
    };
  }

  const fullYear = year.padStart(4, '20');
  const dayFirst = existingDay(fullYear, monthNumber, Number(day));
  const monthFirst =
    mark === '.' ? undefined : existingDay(fullYear, Number(day), monthNumber);
  if (dayFirst && monthFirst && dayFirst !== monthFirst) {
    return {
      error: `${text} could be ${dayText(dayFirst)} or ${dayText(monthFirst)}. Name the month, or type day.month.year with dots.`,
    };
  }
  const value = dayFirst ?? monthFirst;
  return value ? {value} : {error: `The calendar has no ${text}.`};
}

/** "31 May 2026", which nobody can misread and `parseDay` reads back. */
export function dayText(day: string): string {
  const [year, month, date] = day.split('-');
  return `${Number(date)} ${MONTHS[Number(month) - 1]?.slice(0, 3)} ${year}`;
}

function monthNamed(start = ''): number | undefined {
  const index = MONTHS.findIndex(name =>
    name.toLowerCase().startsWith(start.toLowerCase()),
  );
  return index < 0 ? undefined : index + 1;
}

/** Undefined for 30 February, and for a year that the server does not take. */
function existingDay(
  year: string,
  month: number,
  date: number,
): string | undefined {
  const at = new Date(Date.UTC(Number(year), month - 1, date));
  return /^(19|2)/.test(year) && at.getUTCMonth() === month - 1
    ? at.toISOString().slice(0, 10)
    : undefined;
}
