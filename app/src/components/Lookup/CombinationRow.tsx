import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette} from '../../constants/theme';
import type {StockItem} from '../../features/counts/stockItems';
import {StockPill} from '../Catalogue/StockPill';
import {AppText} from '../ui/AppText';
import {Spread} from '../ui/Spread';

export function CombinationRow({
  item,
  minStock,
}: {
  item: StockItem;
  minStock: number;
}): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Spread>
        <View style={styles.words}>
          <AppText weight="semibold">{item.combination}</AppText>
          {item.barcode ? (
            <AppText size="caption" color={palette.inkMuted}>
              {item.barcode}
            </AppText>
          ) : null}
        </View>
        <StockPill items={[item]} minStock={minStock} />
      </Spread>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  words: {flexShrink: 1},
});
