import {
  readyRefusal,
  type BulkReadyBody,
  type Order,
  type Refusal,
} from '@wfs/domain';
import type {Actor, Context} from '../context';
import {applyOnce, receiptFor} from '../writes/applyOnce';
import {hideCosts, readOrder} from './read';
import {storeReady} from './storeReady';
import {judgeTaps, tryWithoutLock} from './tapBatches';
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
  {client_id, ready, lines}: BulkReadyBody,
): Promise<ReadyResult> {
  const receipt = receiptFor(actor, client_id, [
    'ready',
    orderId,
    {ready, lines},
  ]);
  const at = context.now().toISOString();
  const tap = {ready, lines, orderId, actor, at, receipt};
  let changed = await tryWithoutLock(context.db, tap);
  let refused: Refused | null = null;

  if (!changed) {
    const {outcome} = await applyOnce(context, actor, receipt, async write => {
      const {status} = await lockOrder(write, orderId);
      const judged = await judgeTaps(
        write.db,
        actor.company_id,
        new Map([[orderId, {...tap, receipt: undefined}]]),
      );
      [changed] = await storeReady(write.db, actor.company_id, judged);
      const lineIds = judged.flatMap(({verdict}) => verdict.refused);
      return lineIds.length > 0
        ? {lineIds, refusal: readyRefusal(status)}
        : null;
    });
    refused = outcome;
  }
  return {
    order:
      changed && !refused
        ? hideCosts(changed, actor)
        : await readOrder(context.db, actor, orderId),
    refused,
  };
}
