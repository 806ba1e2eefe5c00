import {
  judgeReady,
  readyRefusal,
  type BulkReadyBody,
  type Order,
  type ReadyVerdict,
  type ReadyWrite,
  type Refusal,
} from '@wfs/domain';
import type {Actor, Context, Write} from '../context';
import {sqlState, UNIQUE_VIOLATION} from '../db/failures';
import {applyOnce, receiptFor, type Receipt} from '../writes/applyOnce';
import {ifVisible, readOrder} from './read';
import {storeReady} from './storeReady';
import {lockOrder} from './update';

interface Refused {
  lineIds: string[];
  refusal: Refusal;
}

export interface ReadyResult {
  /** With only the lines concerned when all were accepted just now; otherwise whole. */
  order: Order;
  refused: Refused | null;
}

export async function setReady(
  context: Context,
  actor: Actor,
  orderId: string,
  {client_id, ...tap}: BulkReadyBody,
): Promise<ReadyResult> {
  const receipt = receiptFor(actor, client_id, ['ready', orderId, tap]);
  let changed = await tryWithoutLock(context, actor, orderId, tap, receipt);
  if (changed) {
    return {order: changed, refused: null};
  }

  const {outcome} = await applyOnce(context, actor, receipt, async write => {
    await lockOrder(write, orderId);
    const {order, verdict} = await judge(write, orderId, tap);
    changed = await storeReady(write, order, verdict);
    return verdict.refused.length > 0
      ? {lineIds: verdict.refused, refusal: readyRefusal(order.status)}
      : null;
  });
  return changed && !outcome
    ? {order: changed, refused: null}
    : {order: await readOrder(context.db, actor, orderId), refused: outcome};
}

/** Two round trips for the usual tap: new, accepted, and with nobody else writing to the order. */
async function tryWithoutLock(
  {db, now}: Context,
  actor: Actor,
  orderId: string,
  tap: ReadyWrite,
  receipt: Receipt,
): Promise<Order | undefined> {
  const write = {db, actor, at: now().toISOString()};
  const {order, verdict} = await judge(write, orderId, tap);
  if (verdict.refused.length > 0) {
    return undefined;
  }
  return storeReady(write, order, verdict, receipt).catch((error: unknown) => {
    if (sqlState(error) === UNIQUE_VIOLATION) {
      return undefined; // The client_id is already known.
    }
    throw error;
  });
}

async function judge(
  {db, actor, at}: Write,
  orderId: string,
  tap: ReadyWrite,
): Promise<{order: Order; verdict: ReadyVerdict}> {
  const lineIds = tap.lines.map(line => line.id);
  const order = ifVisible(actor, await readOrder(db, actor, orderId, lineIds));
  return {order, verdict: judgeReady(order, tap, actor, at)};
}
