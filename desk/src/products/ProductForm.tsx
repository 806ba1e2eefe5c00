import type {OfficeProduct} from '@wfs/domain';
import type {ReactElement, ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {filledIn} from '../forms/checks';
import {Field, MoneyField} from '../forms/Field';
import {formPage, RecordForm} from '../forms/RecordForm';
import {asCount} from '../forms/useTypedText';
import {useCan} from '../session/profile';
import {Columns, Panel} from '../ui/Panel';
import {PRODUCT_DRAFT, type ProductValues} from './draft';
import {StockPanel} from './StockPanel';
import {ignoreEnter, VariantsEditor} from './VariantsEditor';

function ProductEditor({record}: {record?: OfficeProduct}): ReactElement {
  const seesCost = useCan('view_cost');
  return (
    <RecordForm draft={PRODUCT_DRAFT} record={record}>
      <Panel title="Details">
        <Columns count={4}>
          <Field
            name="name"
            label="Name"
            check={filledIn('Enter a name.')}
            autoFocus={!record}
            sx={{gridColumn: {md: 'span 2'}}}
          />
          <Field name="sku" label="SKU" check={filledIn('Enter a SKU.')} />
          <Field name="barcode" label="Barcode" onKeyDown={ignoreEnter} />
          <MoneyField name="sale_price" label="Sale price" />
          {seesCost && (
            <MoneyField name="purchase_price" label="Purchase price" />
          )}
          <Field
            name="min_stock"
            label="Minimum stock"
            {...asCount}
            helperText="At or under this, stock is low."
          />
          {!record && <OpeningStock />}
        </Columns>
      </Panel>
      <VariantsEditor />
      {record && <StockPanel product={record} />}
    </RecordForm>
  );
}

function OpeningStock(): ReactNode {
  const variants = useWatch<ProductValues, 'variants'>({name: 'variants'});
  return (
    variants.length === 0 && (
      <Field name="opening_stock" label="Opening stock" {...asCount} />
    )
  );
}

export const ProductForm = formPage(ProductEditor);
