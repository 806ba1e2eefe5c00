import {formatMoney, type TopProduct} from '@wfs/domain';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Trophy from 'lucide-react-native/icons/trophy';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {gutter, palette} from '../../constants/theme';
import {useSession} from '../../hooks/useSession';
import {formatCount} from '../../utils/numbers';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {Fact} from '../ui/Fact';
import {Spread} from '../ui/Spread';

export const TopProducts = memo(
  ({products}: {products: TopProduct[]}): ReactElement => {
    const {currency} = useSession().company;
    return (
      <Card
        title="Top 10 products this month"
        icon={Trophy}
        style={styles.card}>
        {products.length === 0 && (
          <Fact icon={ShoppingCart} value="Nothing has been delivered yet." />
        )}
        {products.map(({id, name, quantity, sales}, index) => (
          <View key={id} accessible style={styles.product}>
            <AppText
              centered
              weight="bold"
              color={palette.inkMuted}
              style={styles.rank}>
              {index + 1}
            </AppText>
            <View style={styles.words}>
              <AppText weight="medium">{name}</AppText>
              <Spread>
                <AppText size="caption" color={palette.inkMuted}>
                  {`${formatCount(quantity)} sold`}
                </AppText>
                <AppText weight="semibold" color={palette.accent}>
                  {formatMoney(sales, currency)}
                </AppText>
              </Spread>
            </View>
          </View>
        ))}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: {margin: gutter},
  product: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  rank: {minWidth: 22},
  words: {flex: 1},
});
