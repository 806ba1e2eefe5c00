import {isDeepStrictEqual} from 'node:util';
import {foldText, receiptRefusal, type PurchaseOrderInput} from '@wfs/domain';
import type {Actor} from '../context';
import type {PurchaseLineRow, PurchaseOrderRow} from '../db/fieldTables';
import {badInput, conflict} from '../errors';
import type {WithId} from '../office/collection';
import {eachChild, idTaken, required} from '../office/input';
import {resolveGoods, type Goods} from '../office/products/references';
import type {Edit} from '../office/saveRows';
import type {Purchases} from './lock';

type Input = WithId<PurchaseOrderInput>;

/** What the database holds of the records that a request names. */
export interface PurchaseBooks extends Purchases {
  linesByOrder: Map<string, PurchaseLineRow[]>;
  goods: Goods;
  refuseRepeatedLine: (line: {id: string}) => void;
}

export interface PurchasePlan extends Edit<PurchaseOrderRow> {
  lines: PurchaseLineRow[];
}

const AWAITED = {
  status: 'awaited',
  version: 0,
  received_at: null,
  received_by: null,
} as const;

/** Works out what saving a purchase order stores. Null when it changes nothing. */
export function planPurchase(
  actor: Actor,
  input: Input,
  books: PurchaseBooks,
): PurchasePlan | null {
  const before = books.orders.get(input.id);
  checkSentStatus(input, before);
  const supplier = required(
    'supplier',
    input.supplier ?? before?.supplier,
  ).trim();
  const after = {
    ...(before ?? AWAITED),
    company_id: actor.company_id,
    id: input.id,
    supplier,
    expected_date: required(
      'expected_date',
      input.expected_date ?? before?.expected_date,
    ),
    search_text: foldText(supplier),
  };
  const storedLines = (books.linesByOrder.get(input.id) ?? []).toSorted(
    (a, b) => a.position - b.position,
  );
  const lines =
    before && !input.lines ? storedLines : buildLines(actor, input, books);

  if (isDeepStrictEqual([before, storedLines], [after, lines])) {
    return null;
  }
  const refusal = receiptRefusal(after);
  if (refusal) {
    throw conflict(refusal);
  }
  return {before, after: {...after, version: after.version + 1}, lines};
}

/** Ignoring it would leave goods that the office has booked in waiting to be received again. */
function checkSentStatus(
  {status = 'awaited'}: Input,
  stored?: PurchaseOrderRow,
): void {
  if (status !== 'awaited' && status !== stored?.status) {
    throw badInput('status', 'changes only when the goods are received.');
  }
}

function buildLines(
  actor: Actor,
  input: Input,
  books: PurchaseBooks,
): PurchaseLineRow[] {
  return eachChild(
    'lines',
    required('lines', input.lines),
    (line, position) => {
      books.refuseRepeatedLine(line);
      const stored = books.lines.get(line.id);
      if (stored && stored.purchase_order_id !== input.id) {
        throw idTaken('purchase order');
      }
      return {
        company_id: actor.company_id,
        id: line.id,
        purchase_order_id: input.id,
        position,
        ...resolveGoods(books.goods, line, stored).item,
        ordered: required('ordered', line.ordered ?? stored?.ordered),
        received: stored?.received ?? 0,
      };
    },
  );
}
