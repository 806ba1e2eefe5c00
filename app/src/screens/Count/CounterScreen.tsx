import type {ReactElement} from 'react';
import {WithProduct} from '../../components/Catalogue/WithProduct';
import {Counter} from '../../components/Count/Counter';
import {CountPage} from '../../components/Count/CountPage';
import type {ScreenProps} from '../../navigation/routes';

export function CounterScreen({route}: ScreenProps<'Counter'>): ReactElement {
  const {id, variantId} = route.params;
  return (
    <CountPage title="Count stock">
      <WithProduct id={id}>
        {product => <Counter product={product} variantId={variantId} />}
      </WithProduct>
    </CountPage>
  );
}
