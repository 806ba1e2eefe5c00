import moment from 'moment';

type Instant = string | number;

/** As short as is clear: "14:02" today, "3 Jan 14:02" this year, else "3 Jan 2025". */
export function formatRecent(at: Instant): string {
  const time = moment(at);
  if (time.isSame(Date.now(), 'day')) {
    return time.format('HH:mm');
  }
  return time.format(
    time.isSame(Date.now(), 'year') ? 'D MMM HH:mm' : 'D MMM YYYY',
  );
}

export function formatDateTime(at: Instant): string {
  return moment(at).format('D MMM YYYY, HH:mm');
}

export function formatDay(at: Instant): string {
  return moment(at).format('D MMM YYYY');
}
