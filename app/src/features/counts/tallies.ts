import {LIMITS, parseCount} from '@wfs/domain';
import type {Tallies} from './countsSlice';
import type {StockItem} from './stockItems';

/** An emptied row is not counted, which is not the same as 0. */
export function withTyped(
  tallies: Tallies,
  item: StockItem,
  typed: string,
): Tallies {
  const {[item.key]: begun, ...others} = tallies;
  return typed.trim() === ''
    ? others
    : {...others, [item.key]: {typed, previous: begun?.previous ?? item.stock}};
}

/** A row that is not counted yet starts from 0. Text that is no number stays as typed. */
export function withStep(
  tallies: Tallies,
  item: StockItem,
  by: number,
): Tallies {
  const {value} = parseCount(tallies[item.key]?.typed ?? '0');
  return value === undefined
    ? tallies
    : withTyped(
        tallies,
        item,
        String(Math.min(LIMITS.quantity, Math.max(0, value + by))),
      );
}

/** Why Save cannot be used just now, or null. */
export function saveBlocker(
  tallies: Tallies,
  items: StockItem[],
): string | null {
  const counted = items.filter(item => tallies[item.key]);
  const unreadable = counted.find(
    item => parseCount(tallies[item.key]!.typed).error,
  );
  if (unreadable) {
    return `Correct ${unreadable.combination || 'the number'} first`;
  }
  return counted.length === 0 ? 'Nothing is counted yet' : null;
}
