import {useNavigation} from '@react-navigation/native';
import type {Product} from '@wfs/domain';
import {useCallback, type ReactElement} from 'react';
import {ProductFinder} from '../../components/Catalogue/ProductFinder';
import {UnsavedCountsButton} from '../../components/Count/UnsavedCountsButton';

export function CountScreen(): ReactElement {
  const {navigate} = useNavigation();
  const openCounter = useCallback(
    ({id, matched_variant_id}: Product) =>
      navigate('Counter', {id, variantId: matched_variant_id}),
    [navigate],
  );
  return (
    <ProductFinder title="Count" onFind={openCounter}>
      <UnsavedCountsButton />
    </ProductFinder>
  );
}
