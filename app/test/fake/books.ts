import {
  foldText,
  isLowStock,
  isProductLow,
  localDay,
  localMonth,
  orderTotal,
} from '@wfs/domain';
import {presentProduct} from './routes/products';

// What Home and Finance count.

export const today = world => localDay(new Date(), world.company.time_zone);

export const inThisMonth = ({company: {time_zone}}, at) =>
  localMonth(new Date(at), time_zone) === localMonth(new Date(), time_zone);

export const sortedBy = (rows, key) =>
  [...rows].sort((a, b) => (key(a) < key(b) ? -1 : 1));

export const customerOf = (world, record) =>
  world.table('customers').get(record.customer_id).name;

export const sumOf = entries =>
  orderTotal(entries.map(({amount}) => ({quantity: 1, unit_price: amount})));

export const profitOf = lines =>
  orderTotal(
    lines.flatMap(line => [
      line,
      {quantity: -line.quantity, unit_price: line.unit_cost},
    ]),
  );

/** This month's delivered orders, each with only the lines that the customer took. */
export const soldOrders = world =>
  world
    .all('orders')
    .filter(order => ['delivered', 'partial'].includes(order.status))
    .filter(order => inThisMonth(world, order.delivered_at))
    .map(order => ({
      ...order,
      lines: order.lines.filter(line => line.delivery_result !== 'not_taken'),
    }));

export const openDues = (world, kind) =>
  world
    .all(`${kind}s`)
    .filter(({paid, status = 'pending'}) => !paid && status === 'pending');

export const lowStock = call =>
  sortedBy(call.world.all('products'), product => foldText(product.name))
    .map(product => presentProduct(call, product))
    .filter(isProductLow)
    .map(({id, name, sku, stock, min_stock, variants}) => ({
      id,
      name,
      sku,
      stock,
      min_stock,
      variants: variants
        .filter(variant => isLowStock(variant.stock, min_stock))
        .map(low => ({
          id: low.id,
          attributes: low.attributes,
          stock: low.stock,
        })),
    }));
