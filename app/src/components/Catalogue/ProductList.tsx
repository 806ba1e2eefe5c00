import type {Product} from '@wfs/domain';
import {memo, useCallback, useLayoutEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {gutter, palette} from '../../constants/theme';
import type {ProductFilter} from '../../features/catalogue/search';
import {useListAnchoring} from '../../hooks/useListAnchoring';
import {AppText} from '../ui/AppText';
import {List} from '../ui/List';
import {NoProducts} from './NoProducts';
import {ProductRow} from './ProductRow';
import {ProductsUnavailable} from './ProductsUnavailable';
import {useProductList} from './useProductList';

type Props = ProductFilter & {onOpen(product: Product): void};

const keyOf = (product: Product): string => product.id;

/** A scan that finds one product opens it. When products share the code, the user chooses. */
export const ProductList = memo(({onOpen, ...filter}: Props): ReactElement => {
  const {products, partial, error, showMore} = useProductList(filter);
  const anchoring = useListAnchoring<Product>(`${filter.barcode} ${filter.q}`);

  const scanned =
    filter.barcode !== undefined && products.length === 1
      ? products[0]
      : undefined;
  useLayoutEffect(() => {
    if (scanned) {
      onOpen(scanned);
    }
  }, [scanned, onOpen]);

  const drawProduct = useCallback(
    ({item}: {item: Product}) => <ProductRow product={item} onOpen={onOpen} />,
    [onOpen],
  );

  return (
    <List
      {...anchoring}
      data={products}
      renderItem={drawProduct}
      keyExtractor={keyOf}
      ListEmptyComponent={
        partial ? (
          <ProductsUnavailable error={error} />
        ) : (
          <NoProducts {...filter} />
        )
      }
      ListFooterComponent={
        partial && error && products.length > 0 ? (
          <AppText centered color={palette.inkMuted} style={styles.note}>
            Some products have not reached this phone yet.
          </AppText>
        ) : null
      }
      onEndReached={showMore}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.inset}
    />
  );
});

const styles = StyleSheet.create({
  inset: {paddingTop: 12},
  note: {padding: gutter},
});
