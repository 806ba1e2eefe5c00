import {Fragment, useDeferredValue, useState, type ReactElement} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import type {Row} from '../../features/orders/rowOrder';
import {List} from '../ui/List';
import {NothingRemaining} from './LinesFrame';

/** About as many rows as a `List` keeps drawn anyway. */
const FEW_LINES = 15;
/** A change of scroller loses the user's place, so an open order may grow this far first. */
const TOO_MANY_LINES = 100;

/** The least height of a row, and of the bars and cards that share the first screenful. */
const ROW_HEIGHT = 79;
const OTHER_HEIGHT = 560;

const keyOf = (row: Row): string => row.line.id;

interface Props extends Pick<ScrollViewProps, 'onScroll'> {
  /** Of the whole order, whatever the filter. */
  lineCount: number;
  rows: Row[];
  drawRow(info: {item: Row}): ReactElement;
  above: ReactElement;
  below: ReactElement;
}

/**
 * A `List` measures several times before it first paints, so only a long order gets one.
 * Either way, what starts out of sight is drawn after the first paint.
 */
export function LineScroller({
  lineCount,
  rows,
  drawRow,
  above,
  below,
  onScroll,
}: Props): ReactElement {
  const [openedShort] = useState(lineCount <= FEW_LINES);
  const painted = useDeferredValue(true, false);
  const {height} = useWindowDimensions();
  const scrolling = {
    testID: 'order-lines',
    onScroll,
    contentContainerStyle: styles.inset,
  };

  if (!openedShort || lineCount > TOO_MANY_LINES) {
    return (
      <List
        {...scrolling}
        data={rows}
        renderItem={drawRow}
        keyExtractor={keyOf}
        ListHeaderComponent={above}
        ListEmptyComponent={NothingRemaining}
        ListFooterComponent={painted ? below : null}
      />
    );
  }
  const drawn = rows.filter(
    (_row, at) => painted || OTHER_HEIGHT + at * ROW_HEIGHT < height,
  );
  // Holds the place of the other rows, so that a swipe right after opening scrolls.
  const undrawn = {height: (rows.length - drawn.length) * ROW_HEIGHT};
  return (
    <ScrollView {...scrolling} scrollEventThrottle={16}>
      {above}
      {drawn.map(item => (
        <Fragment key={keyOf(item)}>{drawRow({item})}</Fragment>
      ))}
      {rows.length === 0 && <NothingRemaining />}
      {painted ? below : <View style={undrawn} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  inset: {padding: 10},
});
