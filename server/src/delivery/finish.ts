import {
  coverageProblem,
  deliveryRefusal,
  withDelivery,
  type DeliveryBody,
  type Order,
  type Refusal,
} from '@wfs/domain';
import {sql} from 'kysely';
import type {Actor, Context, Write} from '../context';
import {badInput, conflict} from '../errors';
import {readOrder} from '../orders/read';
import {advanceOrder} from '../orders/update';
import {moveStock} from '../stock/levels';
import {applyOnce, receiptFor} from '../writes/applyOnce';
import {lockDelivery, seesDelivery} from './access';
import {keepRefusedDelivery} from './refused';

export async function finishDelivery(
  context: Context,
  actor: Actor,
  id: string,
  body: DeliveryBody,
): Promise<Order> {
  const receipt = receiptFor(actor, body.client_id, [
    'delivery',
    id,
    body.lines,
  ]);
  const {outcome} = await applyOnce(context, actor, receipt, write =>
    applyDelivery(write, id, body),
  );

  const order = await readOrder(context.db, actor, id);
  if (outcome) {
    throw conflict(outcome, seesDelivery(actor, order) ? {order} : {});
  }
  return order;
}

async function applyDelivery(
  write: Write,
  id: string,
  body: DeliveryBody,
): Promise<Refusal | null> {
  const row = await lockDelivery(write, id);
  const refusal = deliveryRefusal(row, write.actor);
  if (refusal && !row.dispatched_at) {
    return refusal;
  }
  const order = await readOrder(write.db, write.actor, id);
  const problem = coverageProblem(order.lines, body.lines);
  if (problem) {
    throw badInput(problem.field, `${problem.message}.`);
  }

  const reported = withDelivery<Order>(
    {...order, status: 'dispatched'},
    body,
    write.at,
  );
  if (refusal) {
    return keepRefusedDelivery(write, order, reported, refusal);
  }
  await storeResults(write, reported);
  await advanceOrder(write, row, {
    status: reported.status,
    delivered_at: reported.delivered_at,
  });
  const returns = reported.lines
    .filter(line => line.delivery_result === 'not_taken')
    .map(line => ({...line, change: line.quantity}));
  await moveStock(write, 'not_taken', id, returns);
  return null;
}

async function storeResults({db, actor}: Write, order: Order): Promise<void> {
  await sql`
    update order_lines l
    set delivery_result = r.delivery_result, not_taken_reason = r.not_taken_reason
    from json_to_recordset(${JSON.stringify(order.lines)})
      as r(id uuid, delivery_result text, not_taken_reason text)
    where l.company_id = ${actor.company_id} and l.id = r.id`.execute(db);
}
