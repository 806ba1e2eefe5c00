import {isDeepStrictEqual} from 'node:util';
import {
  foldText,
  isInWarehouse,
  orderTotal,
  statusFromDelivery,
  statusFromReadiness,
  type OfficeOrderInput,
} from '@wfs/domain';
import type {Write} from '../../context';
import {byId} from '../../db/rows';
import type {
  CustomerRow,
  OrderLineRow,
  OrderRow,
  UserRow,
} from '../../db/tables';
import {conflict} from '../../errors';
import type {WithId} from '../collection';
import {eachChild, nullable, referenced, required} from '../input';
import type {Goods} from '../products/references';
import type {Edit} from '../saveRows';
import {checkNewStatus, checkSentStatus, closedRefusal} from './guards';
import {buildLine} from './lines';

type Input = WithId<OfficeOrderInput>;

/** What the database holds of the records that a request names. */
export interface Books {
  orders: Map<string, OrderRow>;
  lines: Map<string, OrderLineRow>;
  linesByOrder: Map<string, OrderLineRow[]>;
  customers: Map<string, CustomerRow>;
  users: Map<string, UserRow>;
  goods: Goods;
  refuseRepeatedLine: (line: {id: string}) => void;
}

export interface OrderPlan extends Edit<OrderRow> {
  changedLines: OrderLineRow[];
  removedLines: OrderLineRow[];
}

/** Works out what saving an order changes. Null when it changes nothing. */
export function planOrder(
  write: Write,
  input: Input,
  books: Books,
): OrderPlan | null {
  const before = books.orders.get(input.id);
  if (before) {
    checkSentStatus(input, before);
  } else {
    checkNewStatus(input);
  }
  const storedLines = books.linesByOrder.get(input.id) ?? [];
  const lines =
    before && !input.lines
      ? storedLines
      : buildLines(write, input, books, before);
  const after = buildOrder(write, input, lines, books, before);

  const kept = byId(lines);
  const removedLines = storedLines.filter(line => !kept.has(line.id));
  const changedLines = lines.filter(
    line => !isDeepStrictEqual(line, books.lines.get(line.id)),
  );
  const sameLines = removedLines.length + changedLines.length === 0;
  if (sameLines && isDeepStrictEqual(before, after)) {
    return null;
  }
  if (
    before &&
    !isInWarehouse(before.status) &&
    !(sameLines && isEditOnTheRoad(before, after))
  ) {
    throw conflict(closedRefusal(before.status));
  }
  return {
    before,
    after: {...after, version: after.version + 1},
    changedLines,
    removedLines,
  };
}

function isEditOnTheRoad(before: OrderRow, after: OrderRow): boolean {
  const {notes, driver_id} = after;
  return (
    before.status === 'dispatched' &&
    isDeepStrictEqual({...before, notes, driver_id}, after)
  );
}

function buildLines(
  {actor}: Write,
  input: Input,
  books: Books,
  before?: OrderRow,
): OrderLineRow[] {
  const setting = {
    actor,
    orderId: input.id,
    firstRev: before?.version ?? 0,
    isHistory: !before && Boolean(input.delivered_at),
    goods: books.goods,
  };
  return eachChild(
    'lines',
    required('lines', input.lines),
    (line, position) => {
      books.refuseRepeatedLine(line);
      return buildLine(setting, line, position, books.lines.get(line.id));
    },
  );
}

function buildOrder(
  write: Write,
  input: Input,
  lines: OrderLineRow[],
  books: Books,
  before?: OrderRow,
): OrderRow {
  const number = required('number', input.number ?? before?.number).trim();
  const customer = referenced(
    'customer_id',
    books.customers,
    input.customer_id ?? before?.customer_id,
  );
  if (input.driver_id) {
    referenced('driver_id', books.users, input.driver_id);
  }
  const progress = before ?? startingPoint(write, input, lines);
  const readyCount = lines.filter(line => line.ready).length;
  return {
    ...progress,
    company_id: write.actor.company_id,
    id: input.id,
    number,
    customer_id: customer.id,
    status: isInWarehouse(progress.status)
      ? statusFromReadiness(readyCount, lines.length)
      : progress.status,
    notes: nullable(input.notes, before?.notes) ?? '',
    driver_id: nullable(input.driver_id, before?.driver_id),
    total: orderTotal(lines),
    line_count: lines.length,
    ready_count: readyCount,
    search_text: `${foldText(number)}\n${customer.search_text}`,
  };
}

function startingPoint(
  {at}: Write,
  {created_at, delivered_at}: Input,
  lines: OrderLineRow[],
): Pick<
  OrderRow,
  'status' | 'version' | 'created_at' | 'dispatched_at' | 'delivered_at'
> {
  return {
    status: delivered_at ? statusFromDelivery(lines) : 'preparing',
    version: 0,
    created_at: new Date(created_at ?? delivered_at ?? at).toISOString(),
    dispatched_at: null,
    delivered_at: delivered_at ? new Date(delivered_at).toISOString() : null,
  };
}
