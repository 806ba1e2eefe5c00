import {
  IdParams,
  Page,
  PurchaseOrder,
  PurchaseOrdersQuery,
  ReceiveBody,
  ReceiveConflict,
  ReceiveReply,
} from '@wfs/domain/schemas';
import type {Access, App} from '../http/types';
import {readRecord} from '../office/readRecord';
import {purchaseOrders} from './collection';
import {receiveGoods} from './receive';

const RECEIVES: Access = {anyOf: ['receiving']};

export function receivingRoutes(app: App): void {
  app.get(
    '/purchase-orders',
    {
      config: {access: RECEIVES},
      schema: {
        summary: 'List purchase orders',
        querystring: PurchaseOrdersQuery,
        response: {200: Page(PurchaseOrder)},
      },
    },
    ({actor, query}) => purchaseOrders.list(app.db, actor, query),
  );

  app.get(
    '/purchase-orders/:id',
    {
      config: {access: RECEIVES},
      schema: {
        summary: 'Read a purchase order',
        params: IdParams,
        response: {200: PurchaseOrder},
      },
    },
    ({actor, params}) => readRecord(app.db, actor, purchaseOrders, params.id),
  );

  app.post(
    '/purchase-orders/:id/receive',
    {
      config: {access: RECEIVES},
      schema: {
        summary: 'Book a purchase order in, whole or short',
        params: IdParams,
        body: ReceiveBody,
        response: {200: ReceiveReply, 409: ReceiveConflict},
      },
    },
    async ({actor, params, body}) => ({
      purchase_order: await receiveGoods(app, actor, params.id, body),
    }),
  );
}
