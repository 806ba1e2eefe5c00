import {randomUUID} from 'node:crypto';
import {bothAgreeOn} from '../support';

async function addOrder(office, number, fields = {}) {
  const customer = await office.saveCustomer({
    name: `Café ${number}`,
    phone: '030 23125 001',
  });
  return office.saveOrder({
    number,
    customer_id: customer.id,
    lines: ['Apples', 'Beans', 'Coffee'],
    ...fields,
  });
}

const tap = (user, order, index, body = {}) =>
  user.write(`/orders/${order.id}/lines/${order.lines[index].id}/ready`, {
    ready: true,
    rev: 0,
    ...body,
  });

const prepareAll = (user, order) =>
  user.write(`/orders/${order.id}/ready`, {
    ready: true,
    lines: order.lines.map(({id, rev}) => ({id, rev})),
  });

bothAgreeOn('lists, search and paging', async ({office, signIn}) => {
  const pia = await signIn('pia', ['orders']);
  for (const day of [1, 2, 3]) {
    await addOrder(office, `A-${day}`, {
      created_at: `2026-05-0${day}T10:00:00.000Z`,
    });
  }
  const {items, next} = await pia.get('/orders?limit=2');
  await pia.get(`/orders?limit=2&cursor=${next}`);
  await office.cancelOrder(items[0].id);
  await pia.get('/orders?status=cancelled');
  await pia.get('/orders?q=2+CAFE');
  await pia.get('/orders/changes');
  await pia.get(`/orders/${randomUUID()}`);
});

bothAgreeOn(
  'Ready writes: accepted, repeated, stale and in bulk',
  async ({office, signIn}) => {
    const pia = await signIn('pia', ['orders']);
    const max = await signIn('max', ['orders', 'view_cost']);
    const order = await addOrder(office, 'A-1');
    const {next} = await max.get('/orders/changes');
    const hear = await max.listen();
    const client_id = randomUUID();

    await tap(pia, order, 0, {client_id});
    await hear('order');
    await tap(max, order, 0);
    await tap(max, order, 0, {ready: false, rev: 1});
    await hear('order');
    await tap(pia, order, 0, {client_id});
    await prepareAll(pia, order);
    await hear('order');
    await max.get(`/orders/changes?cursor=${next}`);
  },
);

bothAgreeOn('office edits of a prepared order', async ({office, signIn}) => {
  const pia = await signIn('pia', ['orders']);
  const order = await addOrder(office, 'A-1');
  const [apples, beans] = order.lines;
  await prepareAll(pia, order);
  const hear = await pia.listen();
  await office.saveOrder({
    id: order.id,
    notes: 'Ring twice',
    lines: [{id: apples.id}, {id: beans.id, quantity: 9}, 'Dates'],
  });
  await hear('order');
  await pia.get(`/orders/${order.id}`);
  await tap(pia, order, 2, {ready: false, rev: 1});
  await office.cancelOrder(order.id);
  await hear('order');
  await tap(pia, order, 0, {ready: false, rev: 1});
  await prepareAll(pia, order);
});

bothAgreeOn('Dispatch', async ({office, signIn}) => {
  const pia = await signIn('pia', ['orders']);
  const max = await signIn('max', ['orders', 'dispatch']);
  const order = await addOrder(office, 'A-1');
  const path = `/orders/${order.id}/dispatch`;
  await max.write(path);
  await prepareAll(pia, order);
  await pia.write(path);
  await max.write(path, {version: 1});
  const body = {client_id: randomUUID(), version: 2};
  await max.write(path, body);
  await max.write(path, body);
  await max.write(path);
  await tap(pia, order, 0, {ready: false, rev: 1});
});

bothAgreeOn("a driver's own orders", async ({office, signIn}) => {
  const dan = await signIn('dan', ['delivery']);
  const own = await addOrder(office, 'A-1', {driver_id: dan.id});
  const other = await addOrder(office, 'A-2');
  await dan.get('/orders');
  await dan.get(`/orders/${other.id}`);
  await tap(dan, own, 0);
  const {next} = await dan.get('/orders/changes');
  const hear = await dan.listen();
  await office.saveOrder({id: own.id, driver_id: null});
  await hear('order');
  await dan.get(`/orders/changes?cursor=${next}`);
});
