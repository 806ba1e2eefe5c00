import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {withDatabase} from '../../src/db/open';
import {deliveryBody, photoForm} from '../support/field';

const WORKERS = 6;
const OPENING_STOCK = 100;
const [DELIVERED, NOT_TAKEN, RECEIVED] = [3, 5, 7];

/** What one round of `workRound` adds to the change feed, besides stock. */
const CHANGES_PER_ROUND = {
  'orders created': 1,
  'orders ready': 2,
  'orders dispatched': 1,
  'orders partial': 1,
  'photos created': 1,
  'purchase-orders created': 1,
  'purchase-orders received': 1,
  'counts created': 1,
};

/** Every kind of write once. Each builds on the one before, so a lost one fails the next. */
async function workRound(send, {customer, traded, shelf}, round) {
  const write = (path, body = {}) =>
    send('POST', path, {client_id: randomUUID(), ...body});
  const line = fields => ({id: randomUUID(), product_id: traded.id, ...fields});

  const order = await send('PUT', `/office/orders/${randomUUID()}`, {
    number: `R-${round}`,
    customer_id: customer.id,
    lines: [DELIVERED, NOT_TAKEN].map(quantity =>
      line({quantity, unit_price: '1.00'}),
    ),
  });
  const path = `/orders/${order.id}`;
  await write(`${path}/lines/${order.lines[0].id}/ready`, {
    ready: true,
    rev: 0,
  });
  await write(`${path}/ready`, {ready: true, lines: [order.lines[1]]});
  await write(`${path}/dispatch`, {version: 3});
  await write(
    `${path}/delivery`,
    deliveryBody(order, ['delivered', 'not_taken']),
  );
  await send('POST', `${path}/photos`, photoForm());

  const purchase = await send(
    'PUT',
    `/office/purchase-orders/${randomUUID()}`,
    {
      supplier: 'Mühle Nord',
      expected_date: '2026-06-10',
      lines: [line({ordered: RECEIVED})],
    },
  );
  await write(`/purchase-orders/${purchase.id}/receive`, {status: 'received'});
  await write('/counts', {
    product_id: shelf.id,
    previous: round,
    counted: round + 1,
  });
}

/**
 * Several workers who write without a pause until the shift is ended. `send`
 * must repeat a request until it is acknowledged, and give the reply's body.
 */
export async function startShift(company, send) {
  const customer = await company.addCustomer();
  const traded = await company.addProduct({opening_stock: OPENING_STOCK});
  const shelves = await Promise.all(
    Array.from({length: WORKERS}, () => company.addProduct({opening_stock: 0})),
  );

  let working = true;
  const workers = Promise.all(
    shelves.map(async shelf => {
      let rounds = 0;
      while (working) {
        await workRound(send, {customer, traded, shelf}, rounds++);
      }
      return rounds;
    }),
  );

  return {
    /** Waits for something, unless a worker fails first. */
    until: event => Promise.race([event, workers]),
    /** Gives what the books must hold if each write was applied exactly once. */
    async end() {
      working = false;
      const rounds = await workers;
      const total = rounds.reduce((sum, count) => sum + count);
      const levels = {
        [traded.id]: OPENING_STOCK + total * (RECEIVED - DELIVERED),
        ...Object.fromEntries(shelves.map(({id}, at) => [id, rounds[at]])),
      };
      const changes = Object.fromEntries(
        Object.entries(CHANGES_PER_ROUND).map(([change, count]) => [
          change,
          count * total,
        ]),
      );
      return {levels, movements: levels, changes, orders: {'partial 5': total}};
    },
  };
}

export function readBooks(location) {
  return withDatabase(location, async ({db}) => {
    const tally = async query =>
      Object.fromEntries((await query.execute(db)).rows.map(Object.values));
    return {
      levels: await tally(sql`select product_id, quantity from stock_levels`),
      movements: await tally(
        sql`select product_id, sum(change)::bigint from stock_movements group by 1`,
      ),
      changes:
        await tally(sql`select collection || ' ' || action, count(*) from changes
        where collection not in ('users', 'customers', 'products') group by 1`),
      orders: await tally(
        sql`select status || ' ' || version, count(*) from orders group by 1`,
      ),
    };
  });
}
