import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {itemKey} from '../../features/counts/stockItems';
import {
  selectUnsavedCounts,
  type UnsavedCount,
} from '../../features/counts/unsaved';
import {useSelect} from '../../store/hooks';
import {List} from '../ui/List';
import {DraftCard} from './DraftCard';
import {RefusedCountCard} from './RefusedCountCard';

/** The next card moves up under the finger, and must not take the rest of a double tap. */
const SETTLE_PAUSE_MS = 350;

const keyOf = (count: UnsavedCount): string =>
  'tallies' in count ? `draft ${count.product_id}` : itemKey(count);

/** Closes its screen once nothing is left to decide. */
export function UnsavedCountList(): ReactElement {
  const {goBack} = useNavigation();
  const counts = useSelect(selectUnsavedCounts);
  const lastSettledAt = useRef(-Infinity);

  const done = counts.length === 0;
  useFocusEffect(
    useCallback(() => {
      if (done) {
        goBack();
      }
    }, [done, goBack]),
  );

  function settle(choice: () => void): void {
    if (performance.now() - lastSettledAt.current > SETTLE_PAUSE_MS) {
      lastSettledAt.current = performance.now();
      choice();
    }
  }

  return (
    <List
      data={counts}
      keyExtractor={keyOf}
      renderItem={({item}) =>
        'tallies' in item ? (
          <DraftCard draft={item} />
        ) : (
          <RefusedCountCard count={item} onSettle={settle} />
        )
      }
      contentContainerStyle={styles.inset}
    />
  );
}

const styles = StyleSheet.create({
  inset: {paddingTop: 12, paddingBottom: 40},
});
