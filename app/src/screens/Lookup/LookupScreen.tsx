import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type {Product} from '@wfs/domain';
import {useCallback, type ReactElement} from 'react';
import {ProductFinder} from '../../components/Catalogue/ProductFinder';
import {FoundProduct} from '../../components/Lookup/FoundProduct';
import {useBackButton} from '../../components/Lookup/useBackButton';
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

  return (
    <ProductFinder
      title="Lookup"
      onFind={show}
      cover={
        productId
          ? {
              content: (
                <FoundProduct
                  key={productId}
                  productId={productId}
                  variantId={variantId}
                />
              ),
              onClose: show,
            }
          : undefined
      }
    />
  );
}
