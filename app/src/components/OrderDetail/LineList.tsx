import {memo, useCallback, useMemo, useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Row} from '../../features/orders/rowOrder';
import {toggleLine} from '../../features/orders/taps';
import {useDispatcher} from '../../store/hooks';
import {CustomerCard} from './CustomerCard';
import {LineRow} from './LineRow';
import {LineScroller} from './LineScroller';
import {LinesFoot, LinesHead} from './LinesFrame';
import {NotesCard} from './NotesCard';
import {Timeline} from './Timeline';
import {useOrderFields} from './useOrderFields';
import {useSteadyRows, type FilterChoice} from './useSteadyRows';

/** A second touch of one row within this time is a bounce of the finger. */
const BOUNCE_MS = 300;

export const LineList = memo(
  ({
    orderId,
    choice,
  }: {
    orderId: string;
    choice: FilterChoice;
  }): ReactElement => {
    const dispatch = useDispatcher();
    const {rows, onScroll} = useSteadyRows(orderId, choice);
    const {line_count} = useOrderFields(orderId, 'line_count');
    const lastTap = useRef({lineId: '', at: 0});

    const onTap = useCallback(
      (lineId: string) => {
        const at = performance.now();
        if (
          lineId !== lastTap.current.lineId ||
          at - lastTap.current.at > BOUNCE_MS
        ) {
          lastTap.current = {lineId, at};
          dispatch(toggleLine(orderId, lineId));
        }
      },
      [dispatch, orderId],
    );
    const drawRow = useCallback(
      ({item}: {item: Row}) => (
        <LineRow orderId={orderId} row={item} onTap={onTap} />
      ),
      [orderId, onTap],
    );
    const [above, below] = useMemo(
      () => [
        <View style={styles.cards}>
          <CustomerCard orderId={orderId} />
          <NotesCard orderId={orderId} />
          <LinesHead orderId={orderId} />
        </View>,
        <View style={styles.cards}>
          <LinesFoot orderId={orderId} />
          <Timeline orderId={orderId} />
        </View>,
      ],
      [orderId],
    );

    return (
      <LineScroller
        lineCount={line_count}
        rows={rows}
        drawRow={drawRow}
        above={above}
        below={below}
        onScroll={onScroll}
      />
    );
  },
);

const styles = StyleSheet.create({
  cards: {gap: 10},
});
