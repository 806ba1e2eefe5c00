import {Box, Stack} from '@mui/material';
import {LIMITS, type OfficeProduct} from '@wfs/domain';
import {
  use,
  useRef,
  type ComponentType,
  type KeyboardEvent,
  type ReactElement,
} from 'react';
import {useFormState} from 'react-hook-form';
import {Locked} from '../forms/locked';
import {Picker, type Source} from '../forms/Picker';
import {useEditableRows} from '../forms/rows';
import {Panel} from '../ui/Panel';
import {Sheet} from '../ui/Rows';
import {countText, Money} from '../ui/values';
import {newLine, type LineDraft} from './draft';
import {LineRow, type LineProps} from './LineRow';

const PRODUCTS: Source<OfficeProduct> = {
  collection: 'products',
  label: product => product.name,
  detail: ({sku, sale_price, stock}) => (
    <>
      {sku} · <Money amount={sale_price} /> · {countText(stock)} in stock
    </>
  ),
  codes: ({sku, barcode, variants}) => [
    sku,
    barcode,
    ...variants.map(variant => variant.barcode),
  ],
  none: 'No product matches.',
};

const RULES = {
  required: 'Add at least one product.',
  maxLength: {
    value: LIMITS.orderLines,
    message: `There can be at most ${countText(LIMITS.orderLines)} lines.`,
  },
};

interface Props {
  /** Columns after the quantity: their headings, and each line's cells. */
  extra?: {headings: string[]; Cells: ComponentType<LineProps>};
}

/** The form's `lines`. Enter leads from the picker to the new line and back, so an order needs no mouse. */
export function LinesEditor({extra}: Props): ReactElement {
  const disabled = use(Locked);
  const {rows, add, remove, undoButton} = useEditableRows<LineDraft>(
    'lines',
    disabled ? {required: false} : RULES,
  );
  const {errors} = useFormState<{lines: LineDraft[]}>({name: 'lines'});
  const picker = useRef<HTMLInputElement>(null);

  function moveOn(event: KeyboardEvent): void {
    const {key, target} = event;
    if (key === 'Enter' && target instanceof HTMLInputElement) {
      event.preventDefault();
      picker.current?.focus();
    }
  }

  return (
    <Panel title="Lines">
      <Box
        component="fieldset"
        disabled={disabled}
        sx={{m: 0, p: 0, border: 0}}>
        {rows.length > 0 && (
          <Sheet onKeyDown={moveOn}>
            <thead>
              <tr>
                <th>#</th>
                <th>Product</th>
                {['Quantity', ...(extra?.headings ?? [])].map(heading => (
                  <th key={heading} align="right">
                    {heading}
                  </th>
                ))}
                <td />
              </tr>
            </thead>
            <tbody>
              {rows.map((line, index) => (
                <LineRow
                  key={line.id}
                  line={line}
                  index={index}
                  Extra={extra?.Cells}
                  onRemove={remove}
                />
              ))}
            </tbody>
          </Sheet>
        )}
        {!disabled && (
          <Stack direction="row" sx={{p: 2, gap: 2, alignItems: 'flex-start'}}>
            <Picker
              source={PRODUCTS}
              label="Add a product"
              hint="Type a name, SKU or barcode."
              error={errors.lines?.root?.message}
              value={null}
              inputRef={picker}
              onPick={(product, typed) => {
                if (product) {
                  const line = newLine(product, typed);
                  add(
                    line,
                    product.has_variants && !line.variant_id
                      ? 'variant_id'
                      : 'quantity',
                  );
                }
              }}
            />
            {undoButton}
          </Stack>
        )}
      </Box>
    </Panel>
  );
}
