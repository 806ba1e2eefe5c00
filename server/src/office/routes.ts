import {
  IdParams,
  OfficeChanges,
  Order,
  OrderConflict,
  PageQuery,
} from '@wfs/domain/schemas';
import type {App} from '../http/types';
import {readOfficeChanges} from './changes';
import {addReadRoutes, addWriteRoutes, officeAccess} from './collectionRoutes';
import {COLLECTIONS} from './collections';
import {cancelOrder} from './orders/cancel';

export function officeRoutes(app: App): void {
  for (const collection of COLLECTIONS) {
    addReadRoutes(app, collection);
    if ('save' in collection) {
      addWriteRoutes(app, collection);
    }
  }

  app.post(
    '/office/orders/:id/cancel',
    {
      config: {access: officeAccess()},
      schema: {
        summary: 'Cancel an open order',
        params: IdParams,
        response: {200: Order, 409: OrderConflict},
      },
    },
    ({actor, params}) => cancelOrder(app, actor, params.id),
  );

  app.get(
    '/office/changes',
    {
      config: {access: officeAccess()},
      schema: {
        summary: 'Every change since the cursor',
        description:
          'With no cursor it starts at the first change, and with `latest` at the present.',
        querystring: PageQuery,
        response: {200: OfficeChanges},
      },
    },
    ({actor, query}) => readOfficeChanges(app.db, actor, query),
  );
}
