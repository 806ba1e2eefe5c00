import {judgeReady, type Order, type ReadyWrite} from '@wfs/domain';
import DataLoader from 'dataloader';
import type {Actor} from '../context';
import {sqlState, UNIQUE_VIOLATION} from '../db/failures';
import type {Db} from '../db/tables';
import type {Receipt} from '../writes/applyOnce';
import {readSomeLines} from './read';
import {storeReady, type JudgedTap} from './storeReady';

export interface Tap extends ReadyWrite {
  orderId: string;
  actor: Actor;
  at: string;
  receipt?: Receipt;
}

/** Takes one tap for each order, by the order's id. An unknown order is left out. */
export async function judgeTaps(
  db: Db,
  companyId: string,
  taps: Map<string, Tap>,
): Promise<JudgedTap[]> {
  const orders = await readSomeLines(db, companyId, [...taps.values()]);
  return orders.map(order => {
    const tap = taps.get(order.id)!;
    const {actor, at, receipt} = tap;
    return {
      order,
      verdict: judgeReady(order, tap, actor, at),
      userId: actor.id,
      at,
      receipt,
    };
  });
}

async function tryTogether(
  db: Db,
  companyId: string,
  taps: readonly Tap[],
): Promise<(Order | undefined)[]> {
  const firsts = new Map(taps.toReversed().map(tap => [tap.orderId, tap]));
  const judged = await judgeTaps(db, companyId, firsts);
  const orders = await storeReady(
    db,
    companyId,
    judged.filter(({verdict}) => verdict.refused.length === 0),
  ).catch((error: unknown) => {
    if (sqlState(error) === UNIQUE_VIOLATION) {
      return []; // A client_id is already known.
    }
    throw error;
  });
  const stored = new Map(orders.map(order => [firsts.get(order.id), order]));
  return taps.map(tap => stored.get(tap));
}

type TapQueue = DataLoader<Tap, Order | undefined>;

function createQueue(db: Db, companyId: string): TapQueue {
  let running = 0;
  return new DataLoader(
    taps => {
      running++;
      return tryTogether(db, companyId, taps).finally(() => running--);
    },
    {
      cache: false,
      maxBatchSize: 100,
      // A lone tap goes at once. In a rush, a millisecond's wait gathers more.
      batchScheduleFn: start =>
        running > 0 ? setTimeout(start, 1) : setImmediate(start),
    },
  );
}

const queues = new WeakMap<Db, Map<string, TapQueue>>();

/**
 * Applies the usual tap: new, accepted, and with nobody else writing to the order. Any
 * other gives undefined. A company's taps that arrive together share two statements,
 * because PostgreSQL commits transactions that notify one at a time.
 */
export function tryWithoutLock(db: Db, tap: Tap): Promise<Order | undefined> {
  const companyId = tap.actor.company_id;
  const byCompany = queues.get(db) ?? new Map<string, TapQueue>();
  const queue = byCompany.get(companyId) ?? createQueue(db, companyId);
  queues.set(db, byCompany.set(companyId, queue));
  return queue.load(tap);
}
