import {Typography} from '@mui/material';
import {orderTotal, parseCount, parseMoney, type OrderLine} from '@wfs/domain';
import {
  createContext,
  use,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useWatch} from 'react-hook-form';
import {Cell} from '../forms/Cell';
import {useAsMoney} from '../forms/useTypedText';
import type {LineDraft} from '../lines/draft';
import type {LineProps} from '../lines/LineRow';
import {LinesEditor} from '../lines/LinesEditor';
import {useProfile} from '../session/profile';
import {Pill} from '../ui/Pill';
import {Money} from '../ui/values';
import type {OrderValues} from './draft';
import {ReadyPill} from './pills';

type Typed = Pick<LineDraft, 'quantity' | 'unit_price'>;

const StoredLines = createContext(new Map<string, OrderLine>());

const EXTRA = {headings: ['Unit price', 'Amount', 'State'], Cells: PriceCells};

/** An order's lines with their prices, beside the warehouse's ticks as they come in. */
export function PricedLines({stored}: {stored?: OrderLine[]}): ReactElement {
  const byId = useMemo(
    () => new Map(stored?.map(line => [line.id, line])),
    [stored],
  );
  return (
    <StoredLines value={byId}>
      <LinesEditor extra={EXTRA} />
    </StoredLines>
  );
}

function PriceCells({line, index}: LineProps): ReactElement {
  const [quantity = '', unit_price = ''] = useWatch({
    name: [`lines.${index}.quantity`, `lines.${index}.unit_price`],
    exact: true,
  });
  return (
    <>
      <td align="right" width={170}>
        <Cell
          numeric
          name={`lines.${index}.unit_price`}
          label={`Unit price of ${line.name}`}
          {...useAsMoney()}
        />
      </td>
      <td align="right" width={130}>
        <Sum lines={[{quantity, unit_price}]} />
      </td>
      <td align="right" width={130}>
        <Readiness id={line.id} quantity={quantity} />
      </td>
    </>
  );
}

function Readiness({id, quantity}: {id: string; quantity: string}): ReactNode {
  const stored = use(StoredLines).get(id);
  return stored?.ready && stored.quantity !== parseCount(quantity).value ? (
    <Pill
      tone="amber"
      title="Saving a new quantity clears the warehouse's tick.">
      Pick again
    </Pill>
  ) : (
    <ReadyPill ready={stored?.ready ?? false} />
  );
}

export function DraftTotal(): ReactElement {
  const lines = useWatch<OrderValues, 'lines'>({name: 'lines'});
  return (
    <Typography
      sx={{
        ml: 'auto',
        fontSize: '1rem',
        fontWeight: 600,
        whiteSpace: 'nowrap',
      }}>
      Total <Sum lines={lines} />
    </Typography>
  );
}

/** A dash while any quantity or price cannot be read. */
function Sum({lines}: {lines: Typed[]}): ReactNode {
  const {currency} = useProfile().company;
  const read = lines.flatMap(line => {
    const quantity = parseCount(line.quantity).value;
    const unit_price = parseMoney(line.unit_price, currency).value;
    return quantity && unit_price ? {quantity, unit_price} : [];
  });
  return read.length === lines.length ? (
    <Money amount={orderTotal(read)} />
  ) : (
    '—'
  );
}
