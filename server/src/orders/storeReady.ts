import type {Order, ReadyVerdict} from '@wfs/domain';
import type {Write} from '../context';
import {CHANNEL} from '../db/database';
import {prepared} from '../db/prepared';
import {byId} from '../db/rows';
import {encodeEvent} from '../live/events';
import type {Receipt} from '../writes/applyOnce';
import {orderEvent} from './update';

// A tap is the most frequent write, so this one statement does the work of
// `advanceOrder` and, given a receipt, of `applyOnce` too.
const store = prepared(`
  with changed as (
    update orders set version = version + 1, status = $4, ready_count = $5
    where company_id = $1 and id = $2 and version = $3
      and coalesce(pg_try_advisory_xact_lock(hashtextextended($16, 0)), true)
    returning id
  ), lines as (
    update order_lines
    set rev = rev + 1, ready = $7, ready_by = $8, ready_by_name = $9, ready_at = $10
    where company_id = $1 and id = any((select $6::uuid[] from changed)::uuid[])
  ), feed as (
    insert into changes (company_id, collection, id, action, user_id, at)
    select $1, 'orders', id, 'ready', $11::uuid, $12::timestamptz from changed
  ), receipt as (
    insert into applied_writes (company_id, user_id, client_id, fingerprint, outcome, at)
    select $1, $11, $14::uuid, $15, 'null', $12 from changed where $14 is not null
  )
  select pg_notify('${CHANNEL}', $13) from changed`);

/**
 * Stores a verdict's accepted lines and returns the order with them applied.
 * Does nothing if there are none, or if the order has changed since it was read.
 */
export async function storeReady(
  {db, actor, at}: Write,
  order: Order,
  {accepted, status, ready_count}: ReadyVerdict,
  receipt?: Receipt,
): Promise<Order | undefined> {
  const [state] = accepted;
  if (!state) {
    return undefined;
  }
  const states = byId(accepted);
  const changed: Order = {
    ...order,
    status,
    ready_count,
    version: order.version + 1,
    lines: order.lines.map(line => ({...line, ...states.get(line.id)})),
  };
  const stored = await store(db, [
    ...[actor.company_id, order.id, order.version, status, ready_count],
    [...states.keys()],
    ...[state.ready, state.ready_by, state.ready_by_name, state.ready_at],
    ...[actor.id, at],
    encodeEvent(actor.company_id, orderEvent(changed, accepted)),
    ...[receipt?.clientId, receipt?.fingerprint, receipt?.lockName],
  ]);
  return stored.length > 0 ? changed : undefined;
}
