import Big from 'big.js';
import {addDays} from './calendar';
import {roundMoney} from './money';

export const CHEQUE_STATUSES = ['pending', 'cleared', 'bounced'] as const;
export type ChequeStatus = (typeof CHEQUE_STATUSES)[number];

export const UPCOMING_DAYS = 7;
export const AGING_DAYS = 60;

/** The due dates that count as upcoming, both ends included. */
export function upcomingDays(today: string): {first: string; last: string} {
  return {first: today, last: addDays(today, UPCOMING_DAYS)};
}

/** An unpaid receivable is aging when it fell due on this day or earlier. */
export function lastAgingDay(today: string): string {
  return addDays(today, -AGING_DAYS - 1);
}

/** Takes the unrounded sums. Null when nothing was sold. */
export function marginPercent(profit: string, sales: string): string | null {
  return new Big(sales).eq(0)
    ? null
    : roundMoney(new Big(profit).times(100).div(sales));
}
