import type {OfficeOrderLineInput} from '@wfs/domain';
import type {Actor} from '../../context';
import type {OrderLineRow} from '../../db/tables';
import {badInput, conflict, demand} from '../../errors';
import {idTaken, nullableText, required, tidyPrice} from '../input';
import {resolveGoods, type Goods} from '../products/references';

export interface LineSetting {
  actor: Actor;
  orderId: string;
  /**
   * The order's version before this edit. It is above any rev the order has seen,
   * so a line that was removed and is added again matches no old tap.
   */
  firstRev: number;
  isHistory: boolean;
  goods: Goods;
}

const UNMARKED = {ready_by: null, ready_by_name: null, ready_at: null};

export function buildLine(
  {actor, orderId, firstRev, isHistory, goods}: LineSetting,
  input: OfficeOrderLineInput,
  position: number,
  stored?: OrderLineRow,
): OrderLineRow {
  if (input.unit_cost !== undefined) {
    demand(actor, 'view_cost');
  }
  if (stored && stored.order_id !== orderId) {
    throw idTaken('order');
  }
  const {product, item} = resolveGoods(goods, input, stored);
  const sameProduct = stored?.product_id === product.id;
  const ordered = {
    ...item,
    position,
    quantity: required('quantity', input.quantity ?? stored?.quantity),
    unit_price: tidyPrice(
      required('unit_price', input.unit_price ?? stored?.unit_price),
    ),
    unit_cost: tidyPrice(
      input.unit_cost ??
        (sameProduct ? stored.unit_cost : product.purchase_price),
    ),
    ...deliveryOf(input, stored, isHistory),
  };

  if (!stored) {
    const key = {company_id: actor.company_id, id: input.id, order_id: orderId};
    return {...key, ...ordered, ...UNMARKED, ready: isHistory, rev: firstRev};
  }
  const samePick =
    sameProduct &&
    stored.variant_id === ordered.variant_id &&
    stored.quantity === ordered.quantity;
  return samePick
    ? {...stored, ...ordered}
    : {...stored, ...ordered, ...UNMARKED, ready: false, rev: stored.rev + 1};
}

/** The office states a line's result only when it loads history. */
function deliveryOf(
  {delivery_result: sent = 'pending', not_taken_reason}: OfficeOrderLineInput,
  stored: OrderLineRow | undefined,
  isHistory: boolean,
): Pick<OrderLineRow, 'delivery_result' | 'not_taken_reason'> {
  if (isHistory) {
    return sent === 'not_taken'
      ? {
          delivery_result: sent,
          not_taken_reason: nullableText(not_taken_reason, null),
        }
      : {delivery_result: 'delivered', not_taken_reason: null};
  }
  if (sent !== 'pending' && sent !== stored?.delivery_result) {
    const refusal = badInput(
      'delivery_result',
      'can be set only when an order is created as history.',
    );
    throw stored
      ? conflict({...refusal.body, code: 'status_not_settable'})
      : refusal;
  }
  return {
    delivery_result: stored?.delivery_result ?? 'pending',
    not_taken_reason: stored?.not_taken_reason ?? null,
  };
}
