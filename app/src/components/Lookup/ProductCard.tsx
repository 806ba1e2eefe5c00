import {formatMoney, type Product} from '@wfs/domain';
import Barcode from 'lucide-react-native/icons/barcode';
import Coins from 'lucide-react-native/icons/coins';
import Hash from 'lucide-react-native/icons/hash';
import Package from 'lucide-react-native/icons/package';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette} from '../../constants/theme';
import {totalStock} from '../../features/counts/stockItems';
import {useCan, useSession} from '../../hooks/useSession';
import {formatCount} from '../../utils/numbers';
import {Figure, Figures} from '../Catalogue/Figure';
import {stockLook} from '../Catalogue/stockLook';
import {useStockItems} from '../Catalogue/useStockItems';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {Fact} from '../ui/Fact';
import {Pill} from '../ui/Pill';
import {CombinationRow} from './CombinationRow';

interface Props {
  product: Product;
  /** The combination whose barcode was scanned. The card is then about that one. */
  variantId: string | undefined;
}

export function ProductCard({product, variantId}: Props): ReactElement {
  const {currency} = useSession().company;
  const cost = useCan('view_cost') ? product.purchase_price : undefined;
  const all = useStockItems(product);
  const scanned = all.find(item => item.variant_id === variantId);
  const items = scanned ? [scanned] : all;
  const combinations = product.has_variants
    ? all.filter(item => item !== scanned)
    : [];

  return (
    <Card
      title="Product"
      icon={Package}
      aside={
        items.some(item => item.waiting) && (
          <Pill label="Count waiting" tone="amber" />
        )
      }>
      <View style={styles.summary}>
        <AppText size="title" weight="semibold">
          {product.name}
        </AppText>
        {scanned && (
          <AppText size="lead" weight="semibold" color={palette.accent}>
            {scanned.combination}
          </AppText>
        )}
        <Figures>
          <Figure
            label="Sale price"
            tone="indigo"
            value={formatMoney(product.sale_price, currency)}
          />
          <Figure
            {...stockLook(items, product.min_stock)}
            value={formatCount(totalStock(items))}
          />
        </Figures>
      </View>
      <Fact icon={Hash} label="SKU" value={product.sku} />
      <Fact
        icon={Barcode}
        label="Barcode"
        value={(scanned ?? product).barcode || 'None'}
      />
      {cost !== undefined && (
        <Fact
          icon={Coins}
          label="Purchase price"
          value={formatMoney(cost, currency)}
        />
      )}
      {combinations.map(item => (
        <CombinationRow
          key={item.key}
          item={item}
          minStock={product.min_stock}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {padding: 12},
});
