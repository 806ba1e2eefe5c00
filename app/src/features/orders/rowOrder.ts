import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {OrderLine} from '@wfs/domain';
import type {AppState} from '../state';
import {indexOf} from './lineIndex';
import {selectShownOrder} from './shownOrder';

export type LineFilter = 'all' | 'remaining';

export interface Row {
  /** The line when its row appeared, which is what the row shows once the line is removed. */
  line: OrderLine;
  /** Its place in the order, from 1; null for a removed line. */
  position: number | null;
}

const NO_LINES: OrderLine[] = [];

/** What was ordered. It stays the same array through taps, so its readiness is out of date. */
export function selectOrderedLines(
  state: AppState,
  orderId: string,
): readonly OrderLine[] {
  const order = state.orders.byId[orderId];
  return order ? indexOf(order).lines : NO_LINES;
}

const selectAllRows = createSelector(
  selectOrderedLines,
  (state: AppState, orderId: string) => state.memos[orderId]?.putBack,
  (lines, putBack = {}): Row[] => [
    ...Object.values(putBack).map(line => ({line, position: null})),
    ...lines.map((line, index) => ({line, position: index + 1})),
  ],
);

const selectRemainingRows = createSelector(
  selectAllRows,
  selectShownOrder,
  (rows, order): Row[] =>
    rows.filter(
      ({position}) => !position || !order?.lines[position - 1]?.ready,
    ),
);

/** The rows that belong under the filter right now: goods to put back, then the lines. */
export function selectRows(
  state: AppState,
  orderId: string,
  filter: LineFilter,
): Row[] {
  return (filter === 'all' ? selectAllRows : selectRemainingRows)(
    state,
    orderId,
  );
}

const idsOf = weakMapMemoize(
  (rows: Row[]) => new Set(rows.map(row => row.line.id)),
);

/** Keeps every row where it is and adds new ones at the end, so nothing moves under a finger. */
export const holdRows = weakMapMemoize(
  (shown: Row[], current: Row[]): Row[] => {
    if (shown === current) {
      return shown;
    }
    const ids = idsOf(shown);
    const added = current.filter(row => !ids.has(row.line.id));
    return added.length > 0 ? [...shown, ...added] : shown;
  },
);

export function sameRows(a: Row[], b: Row[]): boolean {
  return (
    a === b ||
    (a.length === b.length &&
      a.every((row, index) => row.line.id === b[index]?.line.id))
  );
}
