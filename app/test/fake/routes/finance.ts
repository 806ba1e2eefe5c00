import {
  daysBetween,
  lastAgingDay,
  LIMITS,
  marginPercent,
  orderTotal,
} from '@wfs/domain';
import {
  customerOf,
  lowStock,
  openDues,
  profitOf,
  soldOrders,
  sortedBy,
  sumOf,
  today,
} from '../books';
import {presentProduct} from './products';

function topProducts(world, sold) {
  const totals = world.all('products').map(({id, name, sku}) => {
    const lines = sold.filter(line => line.product_id === id);
    const quantity = lines.reduce((sum, line) => sum + line.quantity, 0);
    return {id, name, sku, quantity, sales: orderTotal(lines)};
  });
  return sortedBy(totals, total => -total.quantity)
    .filter(total => total.quantity > 0)
    .slice(0, 10);
}

const agingReceivables = world =>
  sortedBy(openDues(world, 'receivable'), due => due.due_date)
    .filter(due => due.due_date <= lastAgingDay(today(world)))
    .map(due => ({
      kind: 'aging_receivable',
      id: due.id,
      customer_name: customerOf(world, due),
      amount: due.amount,
      due_date: due.due_date,
      days_overdue: daysBetween(due.due_date, today(world)),
    }));

function summary(call) {
  const {world} = call;
  const sold = soldOrders(world).flatMap(order => order.lines);
  const cheques = openDues(world, 'cheque');
  const aging = agingReceivables(world);
  const low = lowStock(call).map(row => ({kind: 'low_stock', ...row}));
  return {
    margin: marginPercent(profitOf(sold), orderTotal(sold)),
    receivables: sumOf(openDues(world, 'receivable')),
    pending_cheques: {count: cheques.length, sum: sumOf(cheques)},
    stock_value: orderTotal(
      world.all('products').map(product => ({
        quantity: presentProduct(call, product).stock,
        unit_price: product.purchase_price,
      })),
    ),
    top_products: topProducts(world, sold),
    warnings: [aging, low].flatMap(rows => rows.slice(0, LIMITS.pageMax)),
    warning_counts: {aging_receivable: aging.length, low_stock: low.length},
  };
}

export const financeRoutes = {
  'GET /finance': {needs: ['finance'], answer: summary},
};
