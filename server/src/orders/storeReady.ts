import {
  isInWarehouse,
  ORDER_STATUSES,
  type LineReadiness,
  type Order,
} from '@wfs/domain';
import {CHANNEL} from '../db/database';
import {prepared} from '../db/prepared';
import type {Db} from '../db/tables';
import type {Receipt} from '../writes/applyOnce';
import {selectOrders} from './read';

/** Without a receipt, the caller sees to it that the tap is applied once. */
export interface Tap extends Partial<Receipt> {
  orderId: string;
  /** As the tap leaves them. */
  lines: LineReadiness[];
  userId: string;
  at: string;
}

/** A notification holds 8,000 bytes. Longer lines are left out, and phones then fetch the order. */
const EVENT_LINES_BYTES = 7_500;

// A tap is the most frequent write, so this one statement does the work of `advanceOrder`,
// of `statusFromReadiness` and, given a receipt, of `applyOnce`. It waits for no lock,
// so one busy order holds up no other. Each `any` and `limit` keeps the planner on the key.
const store = prepared<Order>(`
  with taps as materialized (
    select tap.*, fresh.*
    from json_to_recordset($2) tap("orderId" uuid, lines jsonb, "userId" uuid, at timestamptz,
        "clientId" uuid, fingerprint text, "lockName" text),
      lateral (select sum(sent.ready::integer - stored.ready::integer) as gain,
          jsonb_agg(line order by stored.position) as sorted
        from jsonb_array_elements(lines) line,
          jsonb_to_record(line) sent(id uuid, rev bigint, ready boolean),
          lateral (select order_id, position, rev, ready from order_lines
            where company_id = $1 and id = sent.id limit 1) stored
        where stored.order_id = "orderId" and stored.rev = sent.rev - 1
        having count(*) = jsonb_array_length(lines)) fresh,
      lateral (select version, status from orders
        where company_id = $1 and id = "orderId" limit 1) seen,
      -- Unlike the reads above, the lock sees what has committed since the statement began.
      lateral (select from orders
        where company_id = $1 and id = "orderId" and version = seen.version
        for no key update skip locked) unchanged
    where gain is not null and seen.status = any('{${ORDER_STATUSES.filter(isInWarehouse)}}')
      and coalesce(pg_try_advisory_xact_lock(hashtextextended("lockName", 0)), true)
  ), changed as (
    update orders o set version = version + 1, ready_count = ready_count + gain,
      status = case when ready_count + gain = line_count then 'ready' else 'preparing' end
    from taps
    where company_id = $1 and id = any(array(select "orderId" from taps))
      and id::text = "orderId"::text
    returning o.*, pg_notify('${CHANNEL}', json_build_object(
      'company_id', company_id, 'kind', 'order', 'drivers', array[driver_id],
      'message', jsonb_build_object(
        'type', 'order', 'order_id', id, 'version', version, 'status', status, 'lines', sorted)
        - case when octet_length(lines::text) > ${EVENT_LINES_BYTES} then 'lines' else '' end
    )::text)
  ), sent as (
    select line.* from taps, jsonb_populate_recordset(null::order_lines, lines) line
  ), changed_lines as (
    update order_lines l set rev = sent.rev, ready = sent.ready,
      ready_by = sent.ready_by, ready_by_name = sent.ready_by_name, ready_at = sent.ready_at
    from sent
    where l.company_id = $1 and l.id = any(array(select id from sent))
      and l.id::text = sent.id::text
    returning l.*
  ), feed as (
    insert into changes (company_id, collection, id, action, user_id, at)
    select $1, 'orders', "orderId", 'ready', "userId", at from taps
  ), receipts as (
    insert into applied_writes (company_id, user_id, client_id, fingerprint, outcome, at)
    select $1, "userId", "clientId", fingerprint, 'null', at from taps where "clientId" is not null
  )
  ${selectOrders('changed', 'changed_lines')}`);

/**
 * Stores taps on different orders, and returns those orders with the lines concerned and
 * their costs. It leaves out a tap with a stale line, or whose order is locked or closed.
 */
export function storeReady(
  db: Db,
  companyId: string,
  taps: Tap[],
): Promise<Order[]> {
  return store(db, [companyId, JSON.stringify(taps)]);
}
