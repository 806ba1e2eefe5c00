import {
  can,
  findByBarcode,
  productSearchText,
  searchProducts,
  isInWarehouse,
} from '@wfs/domain';
import {notFound, refuse} from '../refuse';
import {pageOf} from '../world';

const sum = numbers => numbers.reduce((total, each) => total + each, 0);

const byName = world =>
  world
    .all('products')
    .map(product => ({product, text: productSearchText(product)}))
    .sort((a, b) => (a.text < b.text ? -1 : 1))
    .map(({product}) => product);

/** A product as the feed sends it to this user. */
function present({user}, product) {
  const variants = product.variants.map(variant => ({
    barcode: null,
    ...variant,
  }));
  return {
    ...product,
    purchase_price: can(user, 'view_cost') ? product.purchase_price : undefined,
    has_variants: variants.length > 0,
    stock:
      variants.length > 0
        ? sum(variants.map(({stock}) => stock))
        : product.stock,
    variants,
  };
}

/** A product as every other route sends it. */
export function presentProduct(call, stored) {
  const product = present(call, stored);
  const lines = call.world
    .all('orders')
    .filter(order => isInWarehouse(order.status))
    .flatMap(order => order.lines)
    .filter(line => line.ready && line.product_id === product.id);
  const units = some => sum(some.map(line => line.quantity));
  return {
    ...product,
    picked: units(lines),
    variants: product.variants.map(variant => ({
      ...variant,
      picked: units(lines.filter(line => line.variant_id === variant.id)),
    })),
  };
}

function list(call) {
  const {q = '', barcode} = call.query;
  const all = byName(call.world);
  const {items, next} = pageOf(
    barcode ? findByBarcode(all, barcode) : searchProducts(all, q),
    call.query,
  );
  return {items: items.map(product => presentProduct(call, product)), next};
}

/** A cursor stands for what its reader has been sent, so a change needs no log. */
function changes(call) {
  const {world, user, query} = call;
  const cursors = world.table('product cursors');
  const costs = can(user, 'view_cost');
  const known = query.cursor ? cursors.get(query.cursor) : {costs, sent: {}};
  if (known?.costs !== costs) {
    refuse(409, {
      code: 'cursor_expired',
      message: 'This cursor cannot be continued. Start again without one.',
    });
  }
  const unsent = byName(world)
    .map(product => present(call, product))
    .filter(product => known.sent[product.id] !== JSON.stringify(product));
  const items = unsent.slice(0, query.limit ?? 500);
  const next = `c${cursors.size}`;
  cursors.set(next, {
    costs,
    sent: {
      ...known.sent,
      ...Object.fromEntries(items.map(item => [item.id, JSON.stringify(item)])),
    },
  });
  return {items, removed: [], next, more: items.length < unsent.length};
}

const needs = ['lookup', 'count'];

export const productRoutes = {
  'GET /products': {needs, answer: list},
  'GET /products/changes': {needs, answer: changes},
  'GET /products/:id': {
    needs,
    answer: call =>
      presentProduct(
        call,
        call.world.table('products').get(call.params.id) ?? notFound('Product'),
      ),
  },
};
