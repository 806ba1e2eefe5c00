import {
  BulkReadyBody,
  BulkReadyReply,
  DispatchBody,
  Id,
  IdParams,
  LineReadyBody,
  Order,
  OrderChanges,
  OrderConflict,
  OrderReply,
  OrdersQuery,
  OrderSummary,
  Page,
  PageQuery,
} from '@wfs/domain/schemas';
import {Type} from 'typebox';
import {conflict} from '../errors';
import type {Access, App} from '../http/types';
import {readOrderChanges} from './changes';
import {dispatchOrder} from './dispatch';
import {listOrders, visibleTo} from './list';
import {ifVisible, readOrder} from './read';
import {setReady} from './ready';

const SEES_ORDERS: Access = {anyOf: ['orders', 'delivery']};
const PREPARES_ORDERS: Access = {anyOf: ['orders']};

export function orderRoutes(app: App): void {
  app.get(
    '/orders',
    {
      config: {access: SEES_ORDERS},
      schema: {
        summary: 'List orders, newest first',
        querystring: OrdersQuery,
        response: {200: Page(OrderSummary)},
      },
    },
    ({actor, query}) =>
      listOrders(app.db, actor, {
        ...query,
        ...visibleTo(actor),
        statuses: query.status && [query.status],
      }),
  );

  app.get(
    '/orders/changes',
    {
      config: {access: SEES_ORDERS},
      schema: {
        summary: 'Orders changed since the cursor, or every open order',
        querystring: PageQuery,
        response: {200: OrderChanges},
      },
    },
    ({actor, query}) => readOrderChanges(app.db, actor, query),
  );

  app.get(
    '/orders/:id',
    {
      config: {access: SEES_ORDERS},
      schema: {
        summary: 'Read an order',
        params: IdParams,
        response: {200: Order},
      },
    },
    async ({actor, params}) =>
      ifVisible(actor, await readOrder(app.db, actor, params.id)),
  );

  app.post(
    '/orders/:id/lines/:lineId/ready',
    {
      config: {access: PREPARES_ORDERS},
      schema: {
        summary: "Set a line's readiness",
        params: Type.Object({id: Id, lineId: Id}),
        body: LineReadyBody,
        response: {200: OrderReply, 409: OrderConflict},
      },
    },
    async ({actor, params, body: {client_id, ready, rev}}) => {
      const tap = {client_id, ready, lines: [{id: params.lineId, rev}]};
      const {order, refused} = await setReady(app, actor, params.id, tap);
      if (refused) {
        throw conflict(refused.refusal, {order});
      }
      return {order};
    },
  );

  app.post(
    '/orders/:id/ready',
    {
      config: {access: PREPARES_ORDERS},
      schema: {
        summary: 'Set the readiness of several lines',
        params: IdParams,
        body: BulkReadyBody,
        response: {200: BulkReadyReply, 409: OrderConflict},
      },
    },
    async ({actor, params, body}) => {
      const {order, refused} = await setReady(app, actor, params.id, body);
      if (refused?.refusal.code === 'order_closed') {
        throw conflict(refused.refusal, {order});
      }
      return {order, refused: refused?.lineIds ?? []};
    },
  );

  app.post(
    '/orders/:id/dispatch',
    {
      config: {access: {anyOf: ['dispatch']}},
      schema: {
        summary: 'Dispatch a Ready order',
        params: IdParams,
        body: DispatchBody,
        response: {200: OrderReply, 409: OrderConflict},
      },
    },
    async ({actor, params, body}) => ({
      order: await dispatchOrder(app, actor, params.id, body),
    }),
  );
}
