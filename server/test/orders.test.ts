import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {ok, onEachDatabase} from './support';

onEachDatabase('orders in the field', server => {
  let company, owner;
  beforeEach(async () => {
    company = await server.newCompany();
    owner = company.owner;
  });
  const numbers = async (query, user = owner) =>
    (await user.read(`/orders?${new URLSearchParams(query)}`)).items.map(
      order => order.number,
    );

  describe('the list', () => {
    test('pages newest first, without loss among orders of the same moment', async () => {
      for (const [index, day] of ['01', '02', '02', '02', '03'].entries()) {
        await company.addOrder({
          number: `N${index}`,
          created_at: `2026-03-${day}T08:00:00.123Z`,
        });
      }
      const seen = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await owner.read(`/orders?limit=2&cursor=${cursor}`);
        seen.push(...page.items.map(order => order.number));
        cursor = page.next;
      }
      expect([seen[0], seen.slice(1, 4).sort(), ...seen.slice(4)]).toEqual([
        'N4',
        ['N1', 'N2', 'N3'],
        'N0',
      ]);
    });

    test('searches number and customer as people type them, and filters by status', async () => {
      const names = {
        'K-1': 'Işık Ticaret',
        'K-2': 'Cocoa 50%',
        'K-3': 'Cocoa 500 g',
        A_1: 'Straße \\ 1',
        AB1: 'Écran',
      };
      for (const [number, name] of Object.entries(names)) {
        await company.addOrder({
          number,
          customer_id: (await company.addCustomer({name})).id,
        });
      }
      await company.addDispatchedOrder({number: 'GONE'});

      expect(await numbers({q: ' TICARET  isik k-1'})).toEqual(['K-1']);
      expect(await numbers({q: '50%'})).toEqual(['K-2']);
      expect(await numbers({q: 'a_1'})).toEqual(['A_1']);
      expect(await numbers({q: 'strasse \\'})).toEqual(['A_1']);
      expect(await numbers({q: 'ecran', status: 'ready'})).toEqual([]);
      expect(await numbers({status: 'dispatched'})).toEqual(['GONE']);
    });

    test('finds a number by the whole word, and not by its digits alone', async () => {
      for (const number of ['SO-1234', 'RE-1234', '123/2026', '2026/123']) {
        await company.addOrder({number});
      }
      expect(await numbers({q: 'so-123'})).toEqual(['SO-1234']);
      expect(await numbers({q: '123/2026'})).toEqual(['123/2026']);
      expect((await numbers({q: '1234'})).sort()).toEqual([
        'RE-1234',
        'SO-1234',
      ]);
    });

    test('shows an order as its detail does', async () => {
      const order = await company.addOrder({
        created_at: '2026-03-01T08:00:00.100Z',
      });
      const [summary] = (await owner.read('/orders')).items;
      expect(summary).toMatchObject({
        created_at: '2026-03-01T08:00:00.100Z',
        total: '60.00',
      });
      expect(order).toMatchObject(summary);
    });

    test('names the parameter that is wrong', async () => {
      for (const query of [
        'limit=0',
        'limit=201',
        'limit=x',
        'status=Open',
        'cursor=junk',
        'cursor=AAAA',
        'q=%00',
        'q=a&q=b',
      ]) {
        expect(await owner.get(`/orders?${query}`)).toMatchObject({
          status: 400,
          body: {field: query.split('=')[0]},
        });
      }
    });
  });

  test('a batch of more lines than one statement takes arrives whole', async () => {
    const model = await company.addOrder({lines: 1});
    const items = [1, 2, 3].map(() => ({
      ...model,
      id: randomUUID(),
      lines: Array.from({length: 700}, () => ({
        ...model.lines[0],
        id: randomUUID(),
      })),
    }));
    await ok(owner.put('/office/orders', {items}));
    for (const order of items) {
      expect((await owner.read(`/orders/${order.id}`)).lines).toEqual(
        order.lines,
      );
    }
  });

  describe('who sees what', () => {
    test('a driver sees only their own orders, and cannot mark lines', async () => {
      const driver = await company.addUser(['delivery']);
      const own = await company.addOrder({driver_id: driver.id});
      const other = await company.addOrder();

      expect(await numbers({}, driver)).toEqual([own.number]);
      expect((await driver.get(`/orders/${own.id}`)).status).toBe(200);
      expect((await driver.get(`/orders/${other.id}`)).status).toBe(404);
      expect(await driver.tap(own, own.lines[0])).toMatchObject({
        status: 403,
        body: {permission: 'orders'},
      });
    });

    test("another company's order does not exist", async () => {
      const order = await company.addOrder();
      const stranger = (await server.newCompany()).owner;
      const replies = await Promise.all([
        stranger.get(`/orders/${order.id}`),
        stranger.get(`/office/orders/${order.id}`),
        stranger.tap(order, order.lines[0]),
        stranger.prepareAll(order),
        stranger.dispatch(order),
        stranger.post(`/office/orders/${order.id}/cancel`),
      ]);
      expect(replies.map(reply => reply.status)).toEqual(Array(6).fill(404));
      expect(await numbers({}, stranger)).toEqual([]);
    });

    test('no cost reaches a user without view_cost, not even in a 409', async () => {
      const order = await company.addOrder();
      const picker = await company.addUser(['orders', 'dispatch', 'office']);
      const replies = [
        await picker.get(`/orders/${order.id}`),
        await picker.get('/orders/changes'),
        await picker.get('/office/orders'),
        await picker.tap(order, order.lines[0]),
        await picker.tap(order, order.lines[0]),
        await picker.dispatch(order),
        await picker.post(`/office/orders/${order.id}/cancel`),
        await picker.put(`/office/orders/${order.id}`, {notes: 'late'}),
      ];
      expect(order.lines[0].unit_cost).toBe('6.00');
      for (const {body} of replies) {
        expect(JSON.stringify(body)).toContain('unit_price');
        expect(JSON.stringify(body)).not.toContain('unit_cost');
      }
    });
  });

  describe('Dispatch', () => {
    test('takes the goods out of stock once, however often it is sent', async () => {
      const product = await company.addProduct({opening_stock: 5});
      const order = await company.addOrder({
        lines: [4, 3].map(quantity => ({product_id: product.id, quantity})),
      });
      await ok(owner.prepareAll(order));
      const request = {client_id: randomUUID(), version: 2};
      const replies = await Promise.all(
        [1, 2, 3].map(() => ok(owner.dispatch(order, request))),
      );

      for (const reply of replies) {
        expect(reply.order).toMatchObject({
          status: 'dispatched',
          version: 3,
          dispatched_at: expect.any(String),
        });
      }
      expect((await owner.dispatch(order)).body.code).toBe('order_closed');
      expect(await company.stockOf(product.id)).toBe(-2);
    });

    test('is refused for an unready order, a stale version, or without the permission', async () => {
      const order = await company.addOrder();
      expect(await owner.dispatch(order)).toMatchObject({
        status: 409,
        body: {code: 'not_ready', order},
      });
      await ok(owner.prepareAll(order));
      expect((await owner.dispatch(order, {version: 1})).body.code).toBe(
        'stale_order',
      );
      const picker = await company.addUser(['orders']);
      expect(await picker.dispatch(order)).toMatchObject({
        status: 403,
        body: {permission: 'dispatch'},
      });
      expect(await company.stockOf(order.lines[0].product_id)).toBe(100);
    });

    test('of many orders at once, with cancellations, leaves stock equal to its movements', async () => {
      const products = [await company.addProduct(), await company.addProduct()];
      const orders = [];
      for (let index = 0; index < 12; index++) {
        const order = await company.addOrder({
          lines: products.reverse().map(({id}) => ({product_id: id})),
        });
        await ok(owner.prepareAll(order));
        orders.push(order);
      }
      await Promise.all(
        orders.map(async (order, index) => {
          await ok(owner.dispatch(order));
          if (index < 4) {
            await Promise.all(
              [1, 2].map(() =>
                ok(owner.post(`/office/orders/${order.id}/cancel`)),
              ),
            );
          }
        }),
      );

      for (const {id} of products) {
        const movements = await server.db
          .selectFrom('stock_movements')
          .select('change')
          .where('product_id', '=', id)
          .execute();
        expect(await company.stockOf(id)).toBe(84);
        expect(movements.reduce((sum, {change}) => sum + change, 0)).toBe(84);
      }
    });
  });
});
