import type {Product} from '@wfs/domain';
import {memo, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {palette} from '../../constants/theme';
import {countOf} from '../../utils/numbers';
import {AppText} from '../ui/AppText';
import {Spread} from '../ui/Spread';
import {StripedCard} from '../ui/StripedCard';
import {stockLook} from './stockLook';
import {StockPill} from './StockPill';
import {useStockItems} from './useStockItems';

interface Props {
  product: Product;
  onOpen(product: Product): void;
}

export const ProductRow = memo(({product, onOpen}: Props): ReactElement => {
  const all = useStockItems(product);
  const matched = all.find(
    item => item.variant_id === product.matched_variant_id,
  );
  const items = matched ? [matched] : all;
  const {tone} = stockLook(items, product.min_stock);
  const details = [
    product.sku,
    product.has_variants &&
      (matched?.combination ?? countOf(items.length, 'combination')),
    items.some(item => item.waiting) && 'Count waiting',
  ];
  return (
    <StripedCard
      tone={tone}
      onPress={() => {
        Keyboard.dismiss();
        onOpen(product);
      }}>
      <AppText size="body" weight="medium">
        {product.name}
      </AppText>
      <Spread>
        <AppText size="caption" color={palette.inkMuted}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
        <StockPill items={items} minStock={product.min_stock} />
      </Spread>
    </StripedCard>
  );
});
