import {
  parseCount,
  type ParsedCount,
  type PurchaseLine,
  type PurchaseOrder,
  type ReceiveBody,
} from '@wfs/domain';
import {lazy, object, string, type Lazy} from 'yup';
import {formatCount} from '../../utils/numbers';

/** What the user typed, by line. A line left alone came in full. */
export type TypedQuantities = Record<string, string>;

export type Receipt = Omit<ReceiveBody, 'client_id'>;

function readQuantity(
  {ordered}: PurchaseLine,
  typed = String(ordered),
): ParsedCount {
  const parsed = parseCount(typed);
  return (parsed.value ?? 0) > ordered
    ? {error: `That is more than the ${formatCount(ordered)} ordered.`}
    : parsed;
}

/** A quantity that cannot be read is not counted as short. */
export function shortfallOf(line: PurchaseLine, typed?: string): number {
  return line.ordered - (readQuantity(line, typed).value ?? line.ordered);
}

export function totalShortfall(
  {lines}: PurchaseOrder,
  typed: TypedQuantities,
): number {
  return lines.reduce(
    (sum, line) => sum + shortfallOf(line, typed[line.id]),
    0,
  );
}

export function totalOrdered({lines}: PurchaseOrder): number {
  return lines.reduce((sum, line) => sum + line.ordered, 0);
}

/** Checks only the lines that were typed in, so a keystroke stays cheap on a long order. */
export function receiptForm({lines}: PurchaseOrder): Lazy<object> {
  const rule = (line: PurchaseLine) =>
    string().test('quantity', (text, {createError}) => {
      const {error} = readQuantity(line, text ?? '');
      return !error || createError({message: error});
    });
  return lazy((typed: TypedQuantities) =>
    object(
      Object.fromEntries(
        lines
          .filter(line => line.id in typed)
          .map(line => [line.id, rule(line)]),
      ),
    ),
  );
}

export function receiptOf(
  order: PurchaseOrder,
  typed: TypedQuantities,
): Receipt {
  const {version} = order;
  if (totalShortfall(order, typed) === 0) {
    return {status: 'received', version};
  }
  const lines = order.lines.map(line => ({
    id: line.id,
    received: line.ordered - shortfallOf(line, typed[line.id]),
  }));
  return {status: 'short', version, lines};
}
