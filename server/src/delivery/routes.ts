import {
  DeliveryBody,
  IdParams,
  OrderConflict,
  OrderReply,
} from '@wfs/domain/schemas';
import type {App} from '../http/types';
import {finishDelivery} from './finish';

export function deliveryRoutes(app: App): void {
  app.post(
    '/orders/:id/delivery',
    {
      config: {access: {anyOf: ['delivery', 'office']}},
      schema: {
        summary: "Record a Dispatched order's delivery",
        params: IdParams,
        body: DeliveryBody,
        response: {200: OrderReply, 409: OrderConflict},
      },
    },
    async ({actor, params, body}) => ({
      order: await finishDelivery(app, actor, params.id, body),
    }),
  );
}
