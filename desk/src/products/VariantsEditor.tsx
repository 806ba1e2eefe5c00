import {Button, Stack, Typography} from '@mui/material';
import {Plus} from 'lucide-react';
import type {KeyboardEvent, ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {v4 as newId} from 'uuid';
import {Cell} from '../forms/Cell';
import {RemoveCell, useEditableRows} from '../forms/rows';
import {asCount} from '../forms/useTypedText';
import {Panel} from '../ui/Panel';
import {Sheet} from '../ui/Rows';
import type {ProductValues, VariantDraft} from './draft';

function checkOption(
  {options, variants}: ProductValues,
  column: number,
): string | undefined {
  const name = options[column]?.trim();
  if (!name) {
    return variants.some(({values}) => values[column]?.trim())
      ? 'Name this option.'
      : undefined;
  }
  return options.slice(0, column).some(other => other.trim() === name)
    ? 'Another option has this name.'
    : undefined;
}

function checkVariant(
  {options, variants}: ProductValues,
  index: number,
): string | undefined {
  const combinations = variants.map(({values}) =>
    options.map((_option, column) => values[column]?.trim()).join('\n'),
  );
  const own = combinations[index] ?? '';
  if (!own.trim()) {
    return 'Fill in at least one option.';
  }
  return combinations.indexOf(own) < index
    ? 'This combination is already listed.'
    : undefined;
}

/** A scanner ends its barcode with Enter, which would save the form half filled in. */
export function ignoreEnter(event: KeyboardEvent): void {
  if (event.key === 'Enter' && event.target instanceof HTMLInputElement) {
    event.preventDefault();
  }
}

/** A row for each variant, and a column for each option that they differ in. */
export function VariantsEditor(): ReactElement {
  const {getValues, setValue} = useFormContext<ProductValues>();
  const options = useWatch<ProductValues, 'options'>({name: 'options'});
  const {rows, add, remove, undoButton} =
    useEditableRows<VariantDraft>('variants');

  const addVariant = (): void =>
    add(
      {
        id: newId(),
        values: options.map(() => ''),
        barcode: '',
        opening_stock: '0',
        isNew: true,
      },
      'values.0',
    );

  return (
    <Panel title="Variants">
      {rows.length > 0 && (
        <Sheet onKeyDown={ignoreEnter}>
          <thead>
            <tr>
              {options.map((_option, column) => (
                <th key={column}>
                  <Cell
                    name={`options.${column}`}
                    label={`Name of option ${column + 1}`}
                    placeholder="Such as Colour"
                    check={() => checkOption(getValues(), column)}
                  />
                </th>
              ))}
              <th>Barcode</th>
              <th align="right">Opening stock</th>
              <td />
            </tr>
          </thead>
          <tbody>
            {rows.map(({id, isNew}, index) => (
              <tr key={id}>
                {options.map((option, column) => (
                  <td key={column}>
                    <Cell
                      name={`variants.${index}.values.${column}`}
                      label={`${option || 'Option'} of variant ${index + 1}`}
                      check={
                        column === 0
                          ? () => checkVariant(getValues(), index)
                          : undefined
                      }
                    />
                  </td>
                ))}
                <td>
                  <Cell
                    name={`variants.${index}.barcode`}
                    label={`Barcode of variant ${index + 1}`}
                  />
                </td>
                <td align="right" width={150}>
                  {isNew && (
                    <Cell
                      numeric
                      name={`variants.${index}.opening_stock`}
                      label={`Opening stock of variant ${index + 1}`}
                      {...asCount}
                    />
                  )}
                </td>
                <RemoveCell
                  label={`Remove variant ${index + 1}`}
                  onClick={() => remove(index)}
                />
              </tr>
            ))}
          </tbody>
        </Sheet>
      )}
      <Stack direction="row" sx={{p: 2, gap: 2, alignItems: 'center'}}>
        <Button
          variant="outlined"
          startIcon={<Plus size={16} />}
          onClick={addVariant}>
          Add a variant
        </Button>
        {rows.length > 0 ? (
          <Button onClick={() => setValue('options', [...options, ''])}>
            Add an option
          </Button>
        ) : (
          <Typography color="textSecondary">
            For a product that comes in sizes or colours, each with its own
            stock.
          </Typography>
        )}
        {undoButton}
      </Stack>
    </Panel>
  );
}
