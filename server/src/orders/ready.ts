import {
  judgeReady,
  readyRefusal,
  type BulkReadyBody,
  type LineReadiness,
  type Order,
  type ReadyVerdict,
  type ReadyWrite,
  type Refusal,
} from '@wfs/domain';
import type {Actor, Context, Write} from '../context';
import {loadRows} from '../db/rows';
import {applyOnce, receiptFor} from '../writes/applyOnce';
import {hideCosts, readOrder} from './read';
import {storeReady} from './storeReady';
import {tryWithoutLock} from './tapBatches';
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
  const sent = {ready, lines};
  const userId = actor.id;
  let changed = await tryWithoutLock(context.db, actor.company_id, {
    orderId,
    lines: ifAccepted(sent, actor, at),
    userId,
    at,
    ...receipt,
  });
  let refused: Refused | null = null;

  if (!changed) {
    const {outcome} = await applyOnce(context, actor, receipt, async write => {
      const verdict = await lockAndJudge(write, orderId, sent);
      [changed] = await storeReady(write.db, actor.company_id, [
        {orderId, lines: verdict.accepted, userId, at: write.at},
      ]);
      return verdict.refused.length > 0
        ? {lineIds: verdict.refused, refusal: readyRefusal(verdict.status)}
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

/** What a write makes of its lines, if they still are as its sender knew them. */
function ifAccepted(
  sent: ReadyWrite,
  actor: Actor,
  at: string,
): LineReadiness[] {
  const lines = sent.lines.map(({id, rev}) => ({id, rev, ready: false}));
  const supposed = {
    status: 'preparing',
    line_count: lines.length,
    ready_count: 0,
    lines,
  } as const;
  return judgeReady(supposed, sent, actor, at).accepted;
}

async function lockAndJudge(
  write: Write,
  orderId: string,
  sent: ReadyWrite,
): Promise<ReadyVerdict> {
  const order = await lockOrder(write, orderId);
  const ids = sent.lines.map(line => line.id);
  const named = await loadRows(write, 'order_lines', ids);
  const lines = [...named.values()].filter(line => line.order_id === orderId);
  return judgeReady({...order, lines}, sent, write.actor, write.at);
}
