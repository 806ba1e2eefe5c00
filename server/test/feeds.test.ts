import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {beforeEach, describe, expect, test} from 'vitest';
import {advanceFeed} from '../src/changes/feed';
import {ok, onEachDatabase} from './support';

const ids = page => page.items.map(item => item.id);

onEachDatabase('feeds', server => {
  let company, owner;
  beforeEach(async () => {
    company = await server.newCompany();
    owner = company.owner;
  });

  describe('GET /orders/changes', () => {
    const poll = (page = {next: ''}, {user = owner, limit = 50} = {}) =>
      user.read(`/orders/changes?cursor=${page.next}&limit=${limit}`);

    test('gives every open order, and then each changed one once', async () => {
      const [quiet, tapped, cancelled] = [
        await company.addOrder(),
        await company.addOrder(),
        await company.addOrder(),
      ];
      const history = {
        status: 'delivered',
        delivered_at: '2026-01-05T12:00:00Z',
      };
      await company.addOrder(history);
      const fill = await poll();
      expect(fill).toMatchObject({
        items: [cancelled, tapped, quiet],
        removed: [],
        more: false,
      });

      await ok(owner.tap(tapped, tapped.lines[0]));
      await ok(owner.tap(tapped, tapped.lines[1]));
      await ok(owner.post(`/office/orders/${cancelled.id}/cancel`));
      await company.addOrder(history);
      const changed = await poll(fill);
      expect(changed.items).toMatchObject([
        {id: tapped.id, version: 3, lines: {length: 3}},
        {id: cancelled.id, status: 'cancelled'},
      ]);
      expect(await poll(changed)).toEqual({
        items: [],
        removed: [],
        next: changed.next,
        more: false,
      });
    });

    test('misses nothing that changes between the pages of a fill', async () => {
      for (let count = 0; count < 5; count++) {
        await company.addOrder();
      }
      let page = await poll(undefined, {limit: 2});
      const cache = new Map(page.items.map(order => [order.id, order]));
      await Promise.all(page.items.map(order => ok(owner.prepareAll(order))));
      await company.addOrder();
      while (page.more) {
        page = await poll(page, {limit: 2});
        expect(page.items.length).toBeLessThanOrEqual(2);
        page.items.forEach(order => cache.set(order.id, order));
      }
      expect(cache).toEqual(
        new Map((await poll()).items.map(order => [order.id, order])),
      );
    });

    test('bounds a page by its lines', async () => {
      const start = await poll();
      for (let count = 0; count < 3; count++) {
        await company.addOrder({lines: 1000});
      }
      for (const from of [undefined, start]) {
        const first = await poll(from);
        expect([first.items.length, first.more]).toEqual([2, true]);
        expect((await poll(first)).items).toHaveLength(1);
      }
    });

    test('tells a driver of an order they lost, and of no other', async () => {
      const user = await company.addUser(['delivery']);
      const own = await company.addOrder({driver_id: user.id});
      const other = await company.addOrder();
      const fill = await poll(undefined, {user});
      expect(ids(fill)).toEqual([own.id]);

      await company.save('orders', {id: own.id, driver_id: owner.id});
      await company.save('orders', {id: other.id, notes: 'Not yours'});
      expect(await poll(fill, {user})).toMatchObject({
        items: [],
        removed: [own.id],
      });
    });

    test('expires a cursor when the user sees other orders than before', async () => {
      const user = await company.addUser(['orders']);
      const {next} = await poll(undefined, {user});
      await company.save('users', {id: user.id, permissions: ['delivery']});
      expect(await user.get(`/orders/changes?cursor=${next}`)).toMatchObject({
        status: 409,
        body: {code: 'cursor_expired'},
      });
    });
  });

  describe('GET /office/changes', () => {
    test('reports field actions in order, with who did them', async () => {
      const order = await company.addOrder();
      const picker = await company.addUser(['orders', 'dispatch']);
      const {next} = await owner.read('/office/changes?cursor=latest');
      await ok(picker.prepareAll(order));
      await ok(picker.dispatch(order));

      const first = await owner.read(`/office/changes?cursor=${next}&limit=2`);
      const second = await owner.read(`/office/changes?cursor=${first.next}`);
      expect([first.more, second.more]).toEqual([true, false]);
      const by = {user_id: picker.id, at: expect.any(String)};
      expect([...first.items, ...second.items]).toEqual([
        {collection: 'orders', id: order.id, action: 'ready', ...by},
        {collection: 'orders', id: order.id, action: 'dispatched', ...by},
        {
          collection: 'products',
          id: order.lines[0].product_id,
          action: 'stock',
          ...by,
        },
      ]);
      expect(await owner.read(`/office/changes?cursor=${second.next}`)).toEqual(
        {items: [], next: second.next, more: false},
      );
    });

    test("starts at the company's own first change, and skips identical resends", async () => {
      const customer = {id: randomUUID(), name: 'Twice'};
      await company.addCustomer(customer);
      await company.addCustomer(customer);
      expect(ids(await owner.read('/office/changes'))).toEqual([
        owner.id,
        customer.id,
      ]);
    });
  });

  test('an idle poll reads only a few pages, also after a large import', async () => {
    const {company_id} = company.actor;
    await sql`
      insert into changes (company_id, collection, id, action, user_id, at)
      select ${company_id}, 'payments', gen_random_uuid(), 'created', ${owner.id}, now()
      from generate_series(1, 50000)`.execute(server.db);
    await owner.read('/office/changes?cursor=latest');

    const pagesRead = await server.db.transaction().execute(async db => {
      const soFar = async () => {
        const {rows} = await sql`
          select sum(pg_stat_get_xact_blocks_fetched(indexrelid))::int as pages
          from pg_index where indrelid = 'changes'::regclass`.execute(db);
        return rows[0].pages;
      };
      const before = await soFar();
      await advanceFeed(db, company_id);
      return (await soFar()) - before;
    });
    expect(pagesRead).toBeGreaterThan(0);
    expect(pagesRead).toBeLessThan(50);
  });

  test.each(['/orders/changes', '/office/changes'])(
    '%s refuses a cursor from before a restore',
    async path => {
      const lost = await company.addCustomer();
      const {next} = await owner.read(path);
      // As if from an older backup: the position is gone, and another change then takes it.
      await server.db.deleteFrom('changes').where('id', '=', lost.id).execute();
      await company.addCustomer();
      await owner.read(path);

      expect(await owner.get(`${path}?cursor=${next}`)).toMatchObject({
        status: 409,
        body: {code: 'cursor_expired'},
      });
      expect(await owner.get(`${path}?cursor=junk`)).toMatchObject({
        status: 400,
        body: {field: 'cursor'},
      });
    },
  );
});
