import type {Order, ReadyVerdict} from '@wfs/domain';
import {CHANNEL} from '../db/database';
import {prepared} from '../db/prepared';
import {byId} from '../db/rows';
import type {Db} from '../db/tables';
import {encodeEvent} from '../live/events';
import type {Receipt} from '../writes/applyOnce';
import {orderEvent} from './update';

export interface JudgedTap {
  /** As it was read, with the lines concerned. */
  order: Order;
  verdict: ReadyVerdict;
  userId: string;
  at: string;
  receipt?: Receipt;
}

// A tap is the most frequent write, so this one statement does the work of
// `advanceOrder` and, given a receipt, of `applyOnce` too. It waits for no lock,
// so one busy order holds up no other. Each `any` keeps the planner on the key.
const store = prepared<{id: string}>(`
  with taps as materialized (
    select tap.* from json_to_recordset($2) tap(
      id uuid, version integer, status text, ready_count integer, line_ids uuid[],
      ready boolean, ready_by uuid, ready_by_name text, ready_at timestamptz,
      user_id uuid, at timestamptz, event text, client_id uuid, fingerprint text, lock_name text),
    lateral (select from orders
      where company_id = $1 and id = tap.id and version = tap.version - 1
      for no key update skip locked) unchanged
    where coalesce(pg_try_advisory_xact_lock(hashtextextended(lock_name, 0)), true)
  ), changed as (
    update orders o set version = t.version, status = t.status, ready_count = t.ready_count
    from taps t
    where company_id = $1 and o.id = any(array(select id from taps)) and o.id::text = t.id::text
  ), lines as (
    update order_lines l set rev = rev + 1, ready = t.ready,
      ready_by = t.ready_by, ready_by_name = t.ready_by_name, ready_at = t.ready_at
    from taps t
    where company_id = $1 and l.id = any(array(select unnest(line_ids) from taps))
      and l.order_id::text = t.id::text
  ), feed as (
    insert into changes (company_id, collection, id, action, user_id, at)
    select $1, 'orders', id, 'ready', user_id, at from taps
  ), receipts as (
    insert into applied_writes (company_id, user_id, client_id, fingerprint, outcome, at)
    select $1, user_id, client_id, fingerprint, 'null', at from taps where client_id is not null
  )
  select id, pg_notify('${CHANNEL}', event) from taps`);

function applied({
  order,
  verdict: {accepted, status, ready_count},
}: JudgedTap): Order {
  const states = byId(accepted);
  return {
    ...order,
    status,
    ready_count,
    version: order.version + 1,
    lines: order.lines.map(line => ({...line, ...states.get(line.id)})),
  };
}

/**
 * Stores the accepted lines of taps on different orders, and returns those orders with
 * them applied. It leaves out an order that is locked, or has changed since it was read.
 */
export async function storeReady(
  db: Db,
  companyId: string,
  taps: JudgedTap[],
): Promise<Order[]> {
  const orders = new Map<string, Order>();
  const rows = taps
    .filter(({verdict}) => verdict.accepted.length > 0)
    .map(tap => {
      const {accepted, status, ready_count} = tap.verdict;
      const {ready, ready_by, ready_by_name, ready_at} = accepted[0]!;
      const order = applied(tap);
      orders.set(order.id, order);
      return {
        id: order.id,
        version: order.version,
        status,
        ready_count,
        line_ids: accepted.map(line => line.id),
        ready,
        ready_by,
        ready_by_name,
        ready_at,
        client_id: tap.receipt?.clientId,
        fingerprint: tap.receipt?.fingerprint,
        lock_name: tap.receipt?.lockName,
        user_id: tap.userId,
        at: tap.at,
        event: encodeEvent(companyId, orderEvent(order, accepted)),
      };
    });
  const stored =
    rows.length > 0 ? await store(db, [companyId, JSON.stringify(rows)]) : [];
  return stored.map(({id}) => orders.get(id)!);
}
