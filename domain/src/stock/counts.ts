import type {Refusal} from '../orders/refusals';

/** Null when the level is still the one that the counter saw. */
export function countRefusal(stock: number, previous: number): Refusal | null {
  return stock === previous
    ? null
    : {
        code: 'stock_moved',
        message: `Stock went from ${previous} to ${stock} while you were counting.`,
      };
}
