import type {Order} from '@wfs/domain';
import DataLoader from 'dataloader';
import {sqlState, UNIQUE_VIOLATION} from '../db/failures';
import type {Db} from '../db/tables';
import {storeReady, type Tap} from './storeReady';

async function tryTogether(
  db: Db,
  companyId: string,
  taps: readonly Tap[],
): Promise<(Order | undefined)[]> {
  const firsts = new Map(taps.toReversed().map(tap => [tap.orderId, tap]));
  const orders = await storeReady(db, companyId, [...firsts.values()]).catch(
    (error: unknown) => {
      if (sqlState(error) === UNIQUE_VIOLATION) {
        return []; // A client_id is already known.
      }
      throw error;
    },
  );
  const stored = new Map(orders.map(order => [firsts.get(order.id), order]));
  return taps.map(tap => stored.get(tap));
}

type TapQueue = (tap: Tap) => Promise<Order | undefined>;

/** A statement and its commit cost about as much as this many taps within it. */
const WORTH_A_STATEMENT = 8;
/** So that a statement that hangs holds up no later tap. */
const LONGEST_WAIT_MS = 20;

/** A lone tap goes at once. The more statements are running, the more taps the next one waits for. */
function createQueue(db: Db, companyId: string): TapQueue {
  let running = 0;
  let waiting = 0;
  let sendBatch: () => void;
  let deadline: NodeJS.Timeout;

  function send(): void {
    clearTimeout(deadline);
    waiting = 0;
    running++;
    sendBatch();
  }

  function sendIfEnough(): void {
    if (waiting > 0 && waiting >= running * WORTH_A_STATEMENT) {
      send();
    }
  }

  function openBatch(dispatch: () => void): void {
    sendBatch = dispatch;
    deadline = setTimeout(send, LONGEST_WAIT_MS);
    setImmediate(sendIfEnough);
  }

  const loader = new DataLoader<Tap, Order | undefined>(
    taps =>
      tryTogether(db, companyId, taps).finally(() => {
        running--;
        sendIfEnough();
      }),
    {cache: false, batchScheduleFn: openBatch},
  );

  return tap => {
    const outcome = loader.load(tap);
    if (++waiting >= WORTH_A_STATEMENT) {
      sendIfEnough();
    }
    return outcome;
  };
}

const queues = new WeakMap<Db, Map<string, TapQueue>>();

/**
 * Applies the usual tap: new, accepted, and with nobody else writing to the order. Any
 * other gives undefined. A company's taps that arrive together share one statement,
 * because PostgreSQL commits transactions that notify one at a time.
 */
export function tryWithoutLock(
  db: Db,
  companyId: string,
  tap: Tap,
): Promise<Order | undefined> {
  const byCompany = queues.get(db) ?? new Map<string, TapQueue>();
  const queue = byCompany.get(companyId) ?? createQueue(db, companyId);
  queues.set(db, byCompany.set(companyId, queue));
  return queue(tap);
}
