import {randomUUID} from 'node:crypto';
import {deliveryBody, photoForm} from '../support/field';

// Written from the product's rules, and not from what the routes declare.

export const PUBLIC_ROUTES = [
  'GET /',
  'GET /app',
  'GET /app/*',
  'GET /desk',
  'GET /desk/*',
  'GET /openapi.json',
  'GET /health',
  'GET /live',
  'GET /auth/samples',
  'POST /auth/login',
];

const write = fields => ({client_id: randomUUID(), ...fields});

/** Each collection takes the fields that it knows. */
function edited() {
  const text = randomUUID();
  return {
    display_name: text,
    sku: text,
    phone: text,
    notes: text,
    supplier: text,
    amount: '1',
  };
}

function collection(name, needs = [], writeNeeds = []) {
  const read = {needs: ['office', ...needs], on: name};
  const edit = {...read, needs: [...read.needs, ...(writeNeeds ?? [])]};
  return {
    [`GET /office/${name}`]: {needs: read.needs},
    [`GET /office/${name}/:id`]: read,
    ...(writeNeeds && {
      [`PUT /office/${name}/:id`]: {...edit, body: edited},
      [`PUT /office/${name}`]: {
        ...edit,
        body: ({id}) => ({items: [{id, ...edited()}]}),
      },
    }),
  };
}

const READ_ONLY = null;

/**
 * Every other route, in an order in which each call succeeds. It `needs` all that are
 * listed, where "a|b" is either. It works `on` one of the seeded records, if it names any.
 */
export const ROUTES = {
  'GET /me': {needs: []},
  'PATCH /me': {needs: [], body: () => ({push_prefs: {due: true}})},
  'POST /devices': {needs: [], body: () => ({token: 'token', platform: 'web'})},

  ...collection('users', [], ['manage_users']),
  ...collection('customers'),
  ...collection('products'),
  ...collection('orders'),
  ...collection('purchase-orders'),
  ...collection('receivables', ['finance']),
  ...collection('cheques', ['finance']),
  ...collection('payments', ['finance']),
  ...collection('counts', [], READ_ONLY),
  ...collection('photos', [], READ_ONLY),
  ...collection('refused-deliveries', [], READ_ONLY),
  'GET /office/changes': {needs: ['office']},
  'POST /office/orders/:id/cancel': {needs: ['office'], on: 'unwanted order'},

  'GET /orders': {needs: ['orders|delivery']},
  'GET /orders/changes': {needs: ['orders|delivery']},
  'GET /orders/:id': {needs: ['orders|delivery'], on: 'orders'},
  'POST /orders/:id/lines/:lineId/ready': {
    needs: ['orders'],
    on: 'orders',
    body: () => write({ready: true, rev: 0}),
  },
  'POST /orders/:id/ready': {
    needs: ['orders'],
    on: 'orders',
    body: ({lines}) => write({ready: true, lines}),
  },
  'POST /orders/:id/dispatch': {
    needs: ['dispatch'],
    on: 'orders',
    body: () => write({}),
  },
  'POST /orders/:id/delivery': {
    needs: ['delivery|office'],
    on: 'orders',
    body: deliveryBody,
  },
  'POST /orders/:id/photos': {
    needs: ['delivery|office'],
    on: 'orders',
    body: () => photoForm(),
  },
  'GET /orders/:id/photos': {needs: ['orders|delivery|office'], on: 'orders'},
  'GET /photos/:id': {needs: ['orders|delivery|office'], on: 'photos'},

  'GET /products': {needs: ['lookup|count']},
  'GET /products/changes': {needs: ['lookup|count']},
  'GET /products/:id': {needs: ['lookup|count'], on: 'products'},
  'POST /counts': {
    needs: ['count|office'],
    on: 'uncounted product',
    body: ({id, stock}) => write({product_id: id, previous: stock, counted: 0}),
  },

  'GET /purchase-orders': {needs: ['receiving']},
  'GET /purchase-orders/:id': {needs: ['receiving'], on: 'purchase-orders'},
  'POST /purchase-orders/:id/receive': {
    needs: ['receiving'],
    on: 'purchase-orders',
    body: () => write({status: 'received'}),
  },

  'GET /dashboard': {needs: ['dashboard']},
  'GET /dashboard/net_profit': {needs: ['dashboard', 'view_finance']},
  'GET /dashboard/sales': {needs: ['dashboard', 'view_finance']},
  'GET /dashboard/collections': {needs: ['dashboard', 'view_finance']},
  'GET /dashboard/pending_orders': {needs: ['dashboard']},
  'GET /dashboard/low_stock': {needs: ['dashboard']},
  'GET /dashboard/upcoming_dues': {needs: ['dashboard']},
  'GET /finance': {needs: ['finance']},

  'POST /auth/logout': {needs: []},
};

export function call(user, route, records) {
  const [method, url] = route.split(' ');
  const {on, body} = ROUTES[route];
  const record = records[on];
  const path = url
    .replace(':id', record?.id)
    .replace(':lineId', record?.lines?.[0].id);
  return user.send(method, path, body?.(record));
}
