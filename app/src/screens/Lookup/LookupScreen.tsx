import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type {Product} from '@wfs/domain';
import {useCallback, type ReactElement} from 'react';
import {ProductFinder} from '../../components/Catalogue/ProductFinder';
import {WithProduct} from '../../components/Catalogue/WithProduct';
import {ProductCard} from '../../components/Lookup/ProductCard';
import {useBackButton} from '../../components/Lookup/useBackButton';
import {ScreenBody} from '../../components/ui/Screen';
import type {TabRoutes} from '../../navigation/routes';

export function LookupScreen(): ReactElement {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Lookup'>>();
  const {productId, variantId} =
    useRoute<RouteProp<TabRoutes, 'Lookup'>>().params ?? {};
  const show = useCallback(
    (product?: Product) =>
      navigation.setParams({
        productId: product?.id,
        variantId: product?.matched_variant_id,
      }),
    [navigation],
  );
  useBackButton(productId ? show : undefined);

  const card = productId && (
    <ScreenBody key={productId} tabIndex={0}>
      <WithProduct id={productId}>
        {product => <ProductCard product={product} variantId={variantId} />}
      </WithProduct>
    </ScreenBody>
  );
  return (
    <ProductFinder
      title="Lookup"
      onFind={show}
      cover={card ? {content: card, onClose: show} : undefined}
    />
  );
}
