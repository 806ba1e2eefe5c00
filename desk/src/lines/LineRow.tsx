import {parseCount, variantLabel} from '@wfs/domain';
import {memo, type ComponentType, type ReactElement} from 'react';
import {Cell} from '../forms/Cell';
import {filledIn} from '../forms/checks';
import {RemoveCell} from '../forms/rows';
import {asCount} from '../forms/useTypedText';
import {RowNumber} from '../ui/Rows';
import {Goods} from '../ui/values';
import type {LineDraft} from './draft';

export interface LineProps {
  line: LineDraft;
  index: number;
}

interface Props extends LineProps {
  Extra?: ComponentType<LineProps>;
  onRemove: (index: number) => void;
}

function checkQuantity(typed: string): string | undefined {
  const {value, error} = parseCount(typed.trim() || '0');
  return value === 0 ? 'Enter 1 or more.' : error;
}

export const LineRow = memo(
  function Row({line, index, Extra, onRemove}: Props): ReactElement {
    return (
      <tr>
        <RowNumber>{index + 1}</RowNumber>
        <td>
          <Goods item={line} />
          {line.variants.length > 0 && (
            <Cell
              name={`lines.${index}.variant_id`}
              label={`Variant of ${line.name}`}
              check={filledIn('Choose a variant.')}>
              <option value="">Choose a variant…</option>
              {line.variants.map(({id, attributes, stock}) => (
                <option key={id} value={id}>
                  {variantLabel(attributes)} ({stock} in stock)
                </option>
              ))}
            </Cell>
          )}
        </td>
        <td align="right" width={150}>
          <Cell
            numeric
            name={`lines.${index}.quantity`}
            label={`Quantity of ${line.name}`}
            check={checkQuantity}
            tidy={asCount.tidy}
          />
        </td>
        {Extra && <Extra line={line} index={index} />}
        <RemoveCell
          label={`Remove ${line.name}`}
          onClick={() => onRemove(index)}
        />
      </tr>
    );
  },
  // The form copies every row when one is added, but a row's own text lives in its cells.
  (before, after) =>
    before.line.id === after.line.id && before.index === after.index,
);
