import {
  IdParams,
  Page,
  Product,
  ProductChanges,
  ProductChangesQuery,
  ProductsQuery,
} from '@wfs/domain/schemas';
import type {Access, App} from '../http/types';
import {readProductChanges} from './changes';
import {findProducts, readProduct} from './read';

const SEES_PRODUCTS: Access = {anyOf: ['lookup', 'count']};

export function productRoutes(app: App): void {
  app.get(
    '/products',
    {
      config: {access: SEES_PRODUCTS},
      schema: {
        summary: 'Find products by words or barcode',
        querystring: ProductsQuery,
        response: {200: Page(Product)},
      },
    },
    ({actor, query}) => findProducts(app.db, actor, query),
  );

  app.get(
    '/products/changes',
    {
      config: {access: SEES_PRODUCTS},
      schema: {
        summary: 'Products changed since the cursor, or the whole catalogue',
        querystring: ProductChangesQuery,
        response: {200: ProductChanges},
      },
    },
    ({actor, query}) => readProductChanges(app.db, actor, query),
  );

  app.get(
    '/products/:id',
    {
      config: {access: SEES_PRODUCTS},
      schema: {
        summary: 'Read a product',
        params: IdParams,
        response: {200: Product},
      },
    },
    ({actor, params}) => readProduct(app.db, actor, params.id),
  );
}
