import {countRefusal} from '@wfs/domain';
import {randomUUID} from 'node:crypto';
import {notFound, refuse} from '../refuse';
import {presentProduct} from './products';

function saveCount(call) {
  const {world, user, body} = call;
  const {client_id, product_id, variant_id = null, counted, previous} = body;
  const product =
    world.table('products').get(product_id) ?? notFound('Product');
  const variant = product.variants.find(({id}) => id === variant_id);
  const {stock} = variant ?? product;

  function apply() {
    world.table('products').set(
      product_id,
      variant
        ? {
            ...product,
            variants: product.variants.map(each =>
              each === variant ? {...each, stock: counted} : each,
            ),
          }
        : {...product, stock: counted},
    );
    const entry = {
      id: randomUUID(),
      product_id,
      variant_id,
      name: product.name,
      sku: product.sku,
      attributes: variant?.attributes ?? null,
      counted,
      previous,
      user_id: user.id,
      user_name: user.display_name,
      created_at: new Date().toISOString(),
      client_id,
    };
    world.table('counts').set(entry.id, entry);
    return entry;
  }

  const outcome = world.once(
    user,
    client_id,
    () => countRefusal(stock, previous) ?? apply(),
  );
  return outcome.id
    ? outcome
    : refuse(409, {...outcome, stock, product: presentProduct(call, product)});
}

export const countRoutes = {
  'POST /counts': {needs: ['count', 'office'], answer: saveCount},
};
