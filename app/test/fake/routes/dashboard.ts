import {can, isOpen, orderTotal, roundMoney, upcomingDays} from '@wfs/domain';
import {
  customerOf,
  inThisMonth,
  lowStock,
  openDues,
  profitOf,
  soldOrders,
  sortedBy,
  sumOf,
  today,
} from '../books';
import {forbidden, refuse} from '../refuse';
import {pageOf} from '../world';

const given = (user, permission, amount) =>
  can(user, permission) ? roundMoney(amount) : undefined;

const orderRow = (world, order) => ({
  id: order.id,
  number: order.number,
  status: order.status,
  customer_name: customerOf(world, order),
});

const sales = ({world, user}) =>
  sortedBy(soldOrders(world), order => order.delivered_at)
    .reverse()
    .map(order => ({
      ...orderRow(world, order),
      delivered_at: order.delivered_at,
      sales: orderTotal(order.lines),
      profit: given(user, 'view_cost', profitOf(order.lines)),
    }));

const collections = ({world}) =>
  sortedBy(world.all('payments'), payment => payment.paid_at)
    .reverse()
    .filter(payment => inThisMonth(world, payment.paid_at))
    .map(payment => ({...payment, customer_name: customerOf(world, payment)}));

const pendingOrders = ({world, user}) =>
  sortedBy(world.all('orders'), order => order.created_at)
    .reverse()
    .filter(order => isOpen(order.status))
    .map(order => ({
      ...orderRow(world, order),
      created_at: order.created_at,
      line_count: order.line_count,
      ready_count: order.ready_count,
      total: given(user, 'view_finance', order.total),
    }));

function upcomingDues({world, user}) {
  const {first, last} = upcomingDays(today(world));
  const dues = ['receivable', 'cheque'].flatMap(kind =>
    openDues(world, kind)
      .filter(({due_date}) => due_date >= first && due_date <= last)
      .map(due => ({
        id: due.id,
        kind,
        customer_name: customerOf(world, due),
        due_date: due.due_date,
        amount: given(user, 'view_finance', due.amount),
      })),
  );
  return sortedBy(dues, due => due.due_date);
}

function figures(call) {
  const sold = soldOrders(call.world).flatMap(order => order.lines);
  return {
    net_profit: given(call.user, 'view_finance', profitOf(sold)),
    sales: given(call.user, 'view_finance', orderTotal(sold)),
    collections: given(call.user, 'view_finance', sumOf(collections(call))),
    pending_orders: pendingOrders(call).length,
    low_stock: lowStock(call).length,
    upcoming_dues: upcomingDues(call).length,
  };
}

const list = (rows, also = 'dashboard') => ({
  needs: ['dashboard'],
  answer: call =>
    can(call.user, also)
      ? pageOf(rows(call), call.query)
      : refuse(403, forbidden(also)),
});

export const dashboardRoutes = {
  'GET /dashboard': {needs: ['dashboard'], answer: figures},
  'GET /dashboard/net_profit': list(sales, 'view_finance'),
  'GET /dashboard/sales': list(sales, 'view_finance'),
  'GET /dashboard/collections': list(collections, 'view_finance'),
  'GET /dashboard/pending_orders': list(pendingOrders),
  'GET /dashboard/low_stock': list(lowStock),
  'GET /dashboard/upcoming_dues': list(upcomingDues),
};
