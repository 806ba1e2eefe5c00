import {
  memo,
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Row} from '../../features/orders/rowOrder';
import {toggleLine} from '../../features/orders/taps';
import {useDispatcher} from '../../store/hooks';
import {List} from '../ui/List';
import {CustomerCard} from './CustomerCard';
import {LineRow} from './LineRow';
import {LinesFoot, LinesHead, NothingRemaining} from './LinesFrame';
import {NotesCard} from './NotesCard';
import {Timeline} from './Timeline';
import {useSteadyRows, type FilterChoice} from './useSteadyRows';

/** A second touch of one row within this time is a bounce of the finger. */
const BOUNCE_MS = 300;

const keyOf = (row: Row): string => row.line.id;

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

    // It starts out of sight, so the first paint need not wait for it.
    const footer = useDeferredValue<ReactElement | null>(below, null);

    return (
      <List
        testID="order-lines"
        data={rows}
        renderItem={drawRow}
        keyExtractor={keyOf}
        onScroll={onScroll}
        ListHeaderComponent={above}
        ListEmptyComponent={NothingRemaining}
        ListFooterComponent={footer}
        contentContainerStyle={styles.inset}
      />
    );
  },
);

const styles = StyleSheet.create({
  inset: {padding: 10},
  cards: {gap: 10},
});
