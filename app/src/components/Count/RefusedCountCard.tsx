import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {tones} from '../../constants/theme';
import {
  refusedCountDropped,
  type RefusedCount,
} from '../../features/counts/countsSlice';
import {saveCount} from '../../features/counts/saveCounts';
import {itemKey} from '../../features/counts/stockItems';
import {beginRecount, selectLevelNow} from '../../features/counts/unsaved';
import {useDispatcher, useSelect} from '../../store/hooks';
import {formatCount} from '../../utils/numbers';
import {Figure, Figures} from '../Catalogue/Figure';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {StripedCard} from '../ui/StripedCard';

interface Props {
  count: RefusedCount;
  /** Runs a choice that takes this card off the list. */
  onSettle(choice: () => void): void;
}

export function RefusedCountCard({count, onSettle}: Props): ReactElement {
  const dispatch = useDispatcher();
  const {navigate} = useNavigation();
  const now = useSelect(state => selectLevelNow(state, count));

  function recount(): void {
    dispatch(beginRecount(count));
    navigate('Counter', {
      id: count.product_id,
      variantId: count.variant_id ?? undefined,
    });
  }

  return (
    <StripedCard tone="red">
      <AppText size="body" weight="semibold">
        {count.name}
      </AppText>
      <AppText color={tones.red.ink}>{count.message}</AppText>
      <Figures>
        <Figure
          label="Stock then"
          tone="grey"
          value={formatCount(count.previous)}
        />
        <Figure label="Stock now" tone="amber" value={formatCount(now)} />
        <Figure
          label="Your count"
          tone="indigo"
          value={formatCount(count.counted)}
        />
      </Figures>
      <View style={styles.choices}>
        <Button small label="Recount" onPress={recount} style={styles.choice} />
        <Button
          small
          look="soft"
          label="Save anyway"
          onPress={() =>
            onSettle(() => dispatch(saveCount({...count, previous: now})))
          }
          style={styles.choice}
        />
      </View>
      <Button
        small
        look="link"
        label="Discard"
        onPress={() =>
          onSettle(() => dispatch(refusedCountDropped(itemKey(count))))
        }
      />
    </StripedCard>
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 6},
  choice: {flexGrow: 1, maxWidth: '100%'},
});
