import {useNavigation} from '@react-navigation/native';
import type {Product} from '@wfs/domain';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {gutter, palette} from '../../constants/theme';
import type {StockItem} from '../../features/counts/stockItems';
import {saveBlocker} from '../../features/counts/tallies';
import {useStockItems} from '../Catalogue/useStockItems';
import {AppText} from '../ui/AppText';
import {BottomBar} from '../ui/BottomBar';
import {Button} from '../ui/Button';
import {LeaveGuard} from '../ui/LeaveGuard';
import {List} from '../ui/List';
import {CounterRow} from './CounterRow';
import {usePicked} from './usePicked';
import {useTallies} from './useTallies';

const keyOf = (item: StockItem): string => item.key;

function Heading({product}: {product: Product}): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" aria-level={2} size="lead" weight="semibold">
        {product.name}
      </AppText>
      <AppText weight="medium">{product.sku}</AppText>
      <AppText size="caption" color={palette.inkMuted}>
        Include units that are picked but not dispatched yet. They still count
        as stock.
      </AppText>
    </View>
  );
}

export function Counter({
  product,
  variantId,
}: {
  product: Product;
  variantId?: string;
}): ReactElement {
  const {goBack} = useNavigation();
  const items = useStockItems(product, variantId);
  const picked = usePicked(product.id);
  const {tallies, change, saved, save, discard} = useTallies(product);
  const counted = Object.keys(tallies).length;
  const blocker = saveBlocker(tallies, items);

  useEffect(() => {
    if (saved) {
      goBack();
    }
  }, [saved, goBack]);

  return (
    <>
      <List
        data={items}
        keyExtractor={keyOf}
        renderItem={({item}) => (
          <CounterRow
            item={item}
            productName={product.name}
            tally={tallies[item.key]}
            picked={picked && (picked.get(item.variant_id) ?? 0)}
            onChange={change}
          />
        )}
        ListHeaderComponent={<Heading product={product} />}
        keyboardShouldPersistTaps="handled"
      />
      <BottomBar>
        <Button
          look="brand"
          label="Save"
          note={
            blocker ??
            (product.has_variants
              ? `${counted} of ${items.length} counted`
              : null)
          }
          disabled={blocker !== null || saved}
          onPress={() => save(items)}
          style={styles.save}
        />
      </BottomBar>
      <LeaveGuard
        active={counted > 0 && !saved}
        title="Discard this count?"
        message="You have not saved it, so the stock stays as it is."
        onDiscard={discard}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 2, paddingHorizontal: gutter, paddingVertical: 12},
  save: {flex: 1},
});
