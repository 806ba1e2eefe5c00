import {Button, Typography} from '@mui/material';
import {
  isLowStock,
  parseCount,
  variantLabel,
  type CountBody,
  type CountConflict,
  type OfficeProduct,
} from '@wfs/domain';
import {useState, type ReactElement} from 'react';
import {v4 as newId} from 'uuid';
import {replyOf} from '../api/http';
import {ActionDialog} from '../forms/ActionDialog';
import {accepted} from '../forms/checks';
import {Field} from '../forms/Field';
import {asCount} from '../forms/useTypedText';
import {callServer} from '../session/session';
import {Panel} from '../ui/Panel';
import {Pill} from '../ui/Pill';
import {Sheet} from '../ui/Rows';
import {countText} from '../ui/values';

interface Level {
  product_id: string;
  variant_id: string | null;
  name: string;
  stock: number;
}

function levelsOf({
  id: product_id,
  name,
  stock,
  variants,
}: OfficeProduct): Level[] {
  return variants.length > 0
    ? variants.map(variant => ({
        product_id,
        variant_id: variant.id,
        name: variantLabel(variant.attributes),
        stock: variant.stock,
      }))
    : [{product_id, variant_id: null, name, stock}];
}

export function StockPanel({product}: {product: OfficeProduct}): ReactElement {
  const [counting, setCounting] = useState<Level>();
  return (
    <Panel title="Stock">
      <Sheet>
        <tbody>
          {levelsOf(product).map(level => (
            <tr key={level.variant_id}>
              <td>{level.name}</td>
              <td align="right">
                {isLowStock(level.stock, product.min_stock) && (
                  <Pill tone="red">Low</Pill>
                )}{' '}
                {countText(level.stock)}
              </td>
              <td align="right" width={170}>
                <Button
                  size="small"
                  aria-label={`Correct stock of ${level.name}`}
                  onClick={() => setCounting(level)}>
                  Correct stock
                </Button>
              </td>
            </tr>
          ))}
        </tbody>
      </Sheet>
      {counting && (
        <CountDialog level={counting} onClose={() => setCounting(undefined)} />
      )}
    </Panel>
  );
}

function CountDialog({
  level: {name, stock, ...item},
  onClose,
}: {
  level: Level;
  onClose: () => void;
}): ReactElement {
  const [previous, setPrevious] = useState(stock);

  async function send({counted}: {counted: string}): Promise<void> {
    const body: CountBody = {
      ...item,
      client_id: newId(),
      counted: accepted(parseCount(counted)),
      previous,
    };
    try {
      await callServer('/counts', {method: 'POST', body});
    } catch (error) {
      const refusal: CountConflict = replyOf(error);
      setPrevious(refusal.stock ?? previous);
      throw error;
    }
  }

  return (
    <ActionDialog
      title={`Correct stock of ${name}`}
      action={previous === stock ? 'Save count' : 'Save anyway'}
      done="Count saved"
      initial={{counted: ''}}
      send={send}
      onClose={onClose}>
      <Typography>
        The books say {countText(previous)}. Include units that are picked but
        not yet dispatched.
      </Typography>
      <Field name="counted" label="Counted" {...asCount} autoFocus />
    </ActionDialog>
  );
}
