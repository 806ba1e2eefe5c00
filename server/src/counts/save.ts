import {randomUUID} from 'node:crypto';
import {
  countRefusal,
  type CountBody,
  type CountEntry,
  type Refusal,
} from '@wfs/domain';
import {recordChanges} from '../changes/record';
import type {Actor, Context, Write} from '../context';
import {insertRows} from '../db/rows';
import {conflict, notFound} from '../errors';
import {loadGoods, resolveGoods} from '../office/products/references';
import {readRecord} from '../office/readRecord';
import {readProduct} from '../products/read';
import {lockLevels, moveStock, stockKey} from '../stock/levels';
import {applyOnce, receiptFor} from '../writes/applyOnce';
import {counts} from './collection';

export async function saveCount(
  context: Context,
  actor: Actor,
  body: CountBody,
): Promise<CountEntry> {
  const receipt = receiptFor(actor, body.client_id, [
    'count',
    {variant_id: null, ...body},
  ]);
  const {outcome} = await applyOnce(context, actor, receipt, write =>
    applyCount(write, body),
  );
  if ('id' in outcome) {
    return readRecord(context.db, actor, counts, outcome.id);
  }

  const product = await readProduct(context.db, actor, body.product_id);
  const {stock} =
    product.variants.find(({id}) => id === body.variant_id) ?? product;
  throw conflict(outcome, {stock, product});
}

async function applyCount(
  write: Write,
  body: CountBody,
): Promise<{id: string} | Refusal> {
  const {client_id, counted, previous} = body;
  const levels = await lockLevels(write, [body.product_id]);
  if (levels.size === 0) {
    throw notFound('Product');
  }
  const {item} = resolveGoods(await loadGoods(write, [body]), body);
  const refusal = countRefusal(levels.get(stockKey(item)) ?? 0, previous);
  if (refusal) {
    return refusal;
  }

  const id = randomUUID();
  await insertRows(write.db, 'counts', [
    {
      company_id: write.actor.company_id,
      id,
      ...item,
      counted,
      previous,
      user_id: write.actor.id,
      created_at: write.at,
      client_id,
    },
  ]);
  await recordChanges(write, [{collection: 'counts', id, action: 'created'}]);
  await moveStock(write, 'count', id, [{...item, change: counted - previous}]);
  return {id};
}
