import {isProductLow, type OfficeProduct} from '@wfs/domain';
import type {ReactElement} from 'react';
import type {Column} from '../ui/columns';
import {Pill} from '../ui/Pill';
import {RecordList} from '../ui/RecordList';
import {countText, Money} from '../ui/values';

const COLUMNS: Column<OfficeProduct>[] = [
  {label: 'Name', render: product => product.name},
  {label: 'SKU', render: product => product.sku},
  {label: 'Barcode', render: product => product.barcode},
  {
    label: 'Variants',
    align: 'right',
    render: product => product.variants.length || '',
  },
  {
    label: 'Sale price',
    align: 'right',
    render: product => <Money amount={product.sale_price} />,
  },
  {
    label: 'Purchase price',
    align: 'right',
    needs: 'view_cost',
    render: ({purchase_price}) =>
      purchase_price && <Money amount={purchase_price} />,
  },
  {
    label: 'Stock',
    align: 'right',
    render: product => (
      <>
        {isProductLow(product) && <Pill tone="red">Low</Pill>}{' '}
        {countText(product.stock)}
      </>
    ),
  },
];

export function ProductList(): ReactElement {
  return (
    <RecordList
      columns={COLUMNS}
      searches="name, SKU or barcode"
      add="New product"
    />
  );
}
