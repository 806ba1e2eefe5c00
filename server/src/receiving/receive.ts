import {
  receiptProblem,
  receiptRefusal,
  receivedLines,
  type PurchaseOrder,
  type ReceiveBody,
  type Refusal,
} from '@wfs/domain';
import {recordChanges} from '../changes/record';
import type {Actor, Context, Write} from '../context';
import {upsertRows} from '../db/rows';
import {badInput, conflict, notFound} from '../errors';
import {readRecord} from '../office/readRecord';
import {moveStock} from '../stock/levels';
import {applyOnce, receiptFor} from '../writes/applyOnce';
import {purchaseOrders} from './collection';
import {lockPurchases} from './lock';

export async function receiveGoods(
  context: Context,
  actor: Actor,
  id: string,
  body: ReceiveBody,
): Promise<PurchaseOrder> {
  const receipt = receiptFor(actor, body.client_id, ['receive', id, body]);
  const {outcome} = await applyOnce(context, actor, receipt, write =>
    bookIn(write, id, body),
  );

  const order = await readRecord(context.db, actor, purchaseOrders, id);
  if (outcome) {
    throw conflict(outcome, {purchase_order: order});
  }
  return order;
}

async function bookIn(
  write: Write,
  id: string,
  body: ReceiveBody,
): Promise<Refusal | null> {
  const stored = await lockPurchases(write, [id]);
  const order = stored.orders.get(id);
  if (!order) {
    throw notFound('Purchase order');
  }
  const refusal = receiptRefusal(order, body.version);
  if (refusal) {
    return refusal;
  }
  const ordered = [...stored.lines.values()];
  const problem = receiptProblem(ordered, body);
  if (problem) {
    throw badInput(problem.field, `${problem.message}.`);
  }

  const lines = receivedLines(ordered, body);
  await upsertRows(write.db, 'purchase_lines', lines);
  await upsertRows(write.db, 'purchase_orders', [
    {
      ...order,
      status: body.status,
      version: order.version + 1,
      received_at: write.at,
      received_by: write.actor.id,
    },
  ]);
  await recordChanges(write, [
    {collection: 'purchase-orders', id, action: body.status},
  ]);
  const moves = lines.map(line => ({...line, change: line.received}));
  await moveStock(write, 'receipt', id, moves);
  return null;
}
