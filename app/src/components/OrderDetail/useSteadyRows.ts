import {useRef, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import {
  holdRows,
  sameRows,
  selectRows,
  type LineFilter,
  type Row,
} from '../../features/orders/rowOrder';
import {useAppStore, useSelect} from '../../store/hooks';

/** A new object for each press of a filter, so that pressing Remaining again tidies the list. */
export interface FilterChoice {
  filter: LineFilter;
}

/** A wobble of the hand is not a scroll. */
const SCROLL_DISTANCE = 24;
const PAUSE_BETWEEN_SCROLLS_MS = 250;

interface SteadyRows {
  rows: Row[];
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Rows leave the list only when the user filters, or starts to scroll under Remaining. */
export function useSteadyRows(
  orderId: string,
  choice: FilterChoice,
): SteadyRows {
  const store = useAppStore();
  const rowsNow = (): Row[] =>
    selectRows(store.getState(), orderId, choice.filter);
  const [held, setHeld] = useState(() => ({choice, rows: rowsNow()}));

  const base = held.choice === choice ? held.rows : rowsNow();
  const rows = useSelect(
    state => holdRows(base, selectRows(state, orderId, choice.filter)),
    sameRows,
  );
  if (held.choice !== choice || rows.length !== held.rows.length) {
    setHeld({choice, rows});
  }

  const scroll = useRef({offset: 0, at: 0, from: 0, tidied: false});
  function onScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const gesture = scroll.current;
    if (Date.now() - gesture.at > PAUSE_BETWEEN_SCROLLS_MS) {
      gesture.from = gesture.offset;
      gesture.tidied = false;
    }
    gesture.at = Date.now();
    gesture.offset = nativeEvent.contentOffset.y;
    if (
      choice.filter === 'remaining' &&
      !gesture.tidied &&
      Math.abs(gesture.offset - gesture.from) > SCROLL_DISTANCE
    ) {
      gesture.tidied = true;
      setHeld({choice, rows: rowsNow()});
    }
  }

  return {rows, onScroll};
}
