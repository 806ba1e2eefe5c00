import type {PurchaseLine, PurchaseStatus} from '@wfs/domain';
import {
  PurchaseOrder,
  PurchaseOrderInput,
  PurchaseOrdersQuery,
} from '@wfs/domain/schemas';
import {sql} from 'kysely';
import {byColumn, holdsWords, readPage} from '../db/lists';
import {related} from '../db/related';
import type {Collection, Writable} from '../office/collection';
import {savePurchaseOrders} from './save';

const lines = sql<PurchaseLine[]>`array_to_json(array(select line from (
  select l.id, l.product_id, l.variant_id, l.ordered, l.received,
    ${related('l.product_id', 'products', 'name')} as name,
    ${related('l.product_id', 'products', 'sku')} as sku,
    ${related('l.variant_id', 'variants', 'attributes')} as attributes
  from purchase_lines l
  where l.company_id = po.company_id and l.purchase_order_id = po.id
  order by l.position) line))`;

export const purchaseOrders: Collection<
  PurchaseOrder,
  {status: PurchaseStatus}
> &
  Writable<PurchaseOrderInput> = {
  name: 'purchase-orders',
  item: PurchaseOrder,
  input: PurchaseOrderInput,
  filters: {status: PurchaseOrdersQuery.properties.status},
  save: savePurchaseOrders,

  list: (db, actor, {status, ...query}) =>
    readPage(
      db
        .selectFrom('purchase_orders as po')
        .selectAll()
        .select([
          related('po.received_by', 'users', 'display_name').as(
            'received_by_name',
          ),
          lines.as('lines'),
        ])
        .where(({and}) => and({company_id: actor.company_id, status}))
        .where(holdsWords('search_text', query.q)),
      query,
      byColumn('po', 'expected_date', status === 'awaited' ? 'asc' : 'desc'),
    ),
};
