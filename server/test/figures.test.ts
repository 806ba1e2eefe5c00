import {randomUUID} from 'node:crypto';
import {addDays} from '@wfs/domain';
import {sql} from 'kysely';
import {beforeEach, expect, test} from 'vitest';
import {readTiles} from '../src/dashboard/tiles';
import {booksOf} from '../src/finance/sources';
import {readFinance} from '../src/finance/summary';
import {ok, onEachDatabase} from './support';
import {addApron, count} from './support/field';

// In Berlin it is already the 15th.
const NOW = '2026-06-14T22:30:00Z';
const day = offset => addDays('2026-06-15', offset);

onEachDatabase('Home and Finance', server => {
  let company, owner, customer_id;
  beforeEach(async () => {
    server.setTime(NOW);
    company = await server.newCompany();
    owner = company.owner;
    customer_id = (await company.addCustomer({name: 'Café Nord'})).id;
  });
  const sell = (lines, delivered_at = NOW) =>
    company.addOrder({customer_id, status: 'delivered', delivered_at, lines});
  const enter = (ledger, amount, fields) =>
    company.save(ledger, {customer_id, amount, ...fields});
  const behind = async (tile, user = owner) =>
    (await user.read(`/dashboard/${tile}`)).items;

  test('a new company has zeroes, and no margin', async () => {
    expect(await owner.read('/dashboard')).toEqual({
      net_profit: '0.00',
      sales: '0.00',
      collections: '0.00',
      pending_orders: 0,
      low_stock: 0,
      upcoming_dues: 0,
    });
    expect(await owner.read('/finance')).toMatchObject({
      margin: null,
      receivables: '0.00',
      pending_cheques: {count: 0, sum: '0.00'},
      stock_value: '0.00',
      top_products: [],
      warnings: [],
    });
  });

  test('sales and profit count delivered lines, and are rounded once', async () => {
    const notTaken = {delivery_result: 'not_taken'};
    await sell([{quantity: 3, unit_price: '23.375', unit_cost: '20'}]);
    await sell(
      [{quantity: 1, unit_price: '1.005', unit_cost: '2'}, notTaken],
      '2026-06-02T10:00:00Z',
    );
    await sell([notTaken]);
    await company.addDispatchedOrder();

    expect(await owner.read('/dashboard')).toMatchObject({
      sales: '71.13',
      net_profit: '9.13',
    });
    expect((await owner.read('/finance')).margin).toBe('12.84');
    const rows = [
      {
        status: 'delivered',
        sales: '70.13',
        profit: '10.13',
        customer_name: 'Café Nord',
      },
      {status: 'partial', sales: '1.01', profit: '-1.00'},
    ];
    expect(await behind('sales')).toMatchObject(rows);
    expect(await behind('net_profit')).toMatchObject(rows);
  });

  test("the month begins and ends in the company's time zone", async () => {
    for (const [amount, at] of [
      ['1', '2026-05-31T21:59:59Z'],
      ['20', '2026-05-31T22:00:00Z'],
      ['300', '2026-06-30T21:59:59Z'],
      ['4000', '2026-06-30T22:00:00Z'],
    ]) {
      await sell([{quantity: 1, unit_price: amount}], at);
      await enter('payments', amount, {paid_at: at});
    }
    expect(await owner.read('/dashboard')).toMatchObject({
      sales: '320.00',
      collections: '320.00',
    });
    expect(await behind('collections')).toMatchObject([
      {amount: '300.00'},
      {amount: '20.00'},
    ]);
  });

  test('pending orders are Preparing, Ready and Dispatched', async () => {
    await company.addOrder();
    await ok(owner.prepareAll(await company.addOrder()));
    await company.addDispatchedOrder();
    await ok(
      owner.post(`/office/orders/${(await company.addOrder()).id}/cancel`),
    );
    await sell([{}]);

    expect((await owner.read('/dashboard')).pending_orders).toBe(3);
    expect(
      (await behind('pending_orders')).map(row => row.status).sort(),
    ).toEqual(['dispatched', 'preparing', 'ready']);
  });

  test('stock is low at the minimum or in any one combination, and valued at cost', async () => {
    await company.addProduct({
      name: 'Salt',
      opening_stock: 5,
      min_stock: 5,
      purchase_price: '0.125',
    });
    await company.addProduct({
      opening_stock: 6,
      min_stock: 5,
      purchase_price: '1',
    });
    const apron = await addApron(company, {min_stock: 3, purchase_price: '10'});
    await ok(count(owner, apron, 2, apron.variants[1]));

    const low = [
      {
        name: 'Apron',
        stock: 12,
        variants: [{attributes: {size: 'L'}, stock: 2}],
      },
      {name: 'Salt', stock: 5, variants: []},
    ];
    expect((await owner.read('/dashboard')).low_stock).toBe(2);
    expect(await behind('low_stock')).toMatchObject(low);
    expect(await owner.read('/finance')).toMatchObject({
      stock_value: '126.63',
      warnings: low.map(row => ({...row, kind: 'low_stock'})),
      warning_counts: {low_stock: 2},
    });
  });

  test('upcoming dues are open and due from today to day 7', async () => {
    for (const offset of [-1, 0, 7, 8]) {
      await enter('receivables', '5', {due_date: day(offset)});
    }
    await enter('receivables', '5', {due_date: day(1), paid: true});
    for (const status of ['pending', 'cleared', 'bounced']) {
      await enter('cheques', '9', {due_date: day(3), status});
    }

    expect((await owner.read('/dashboard')).upcoming_dues).toBe(3);
    const first = await owner.read('/dashboard/upcoming_dues?limit=2');
    expect([
      ...first.items,
      ...(await behind(`upcoming_dues?cursor=${first.next}`)),
    ]).toMatchObject([
      {kind: 'receivable', due_date: day(0), amount: '5.00'},
      {kind: 'cheque', due_date: day(3), amount: '9.00'},
      {kind: 'receivable', due_date: day(7)},
    ]);
    expect(await owner.read('/finance')).toMatchObject({
      receivables: '20.00',
      pending_cheques: {count: 1, sum: '9.00'},
    });
  });

  test('an unpaid receivable is aging from day 61', async () => {
    await enter('receivables', '1', {due_date: day(-60)});
    await enter('receivables', '2', {due_date: day(-61)});
    await enter('receivables', '3', {due_date: day(-90), paid: true});
    expect(await owner.read('/finance')).toMatchObject({
      warnings: [
        {
          kind: 'aging_receivable',
          customer_name: 'Café Nord',
          amount: '2.00',
          days_overdue: 61,
        },
      ],
      warning_counts: {aging_receivable: 1},
    });
  });

  test('the top 10 go by quantity, and the margin covers the rest too', async () => {
    const lines = [];
    for (let quantity = 1; quantity <= 11; quantity++) {
      const {id} = await company.addProduct({name: `Sold ${quantity}`});
      lines.push({
        product_id: id,
        quantity,
        unit_price: quantity === 1 ? '35' : '1',
        unit_cost: '1',
      });
    }
    await sell(lines);

    const {top_products, margin} = await owner.read('/finance');
    expect(top_products.map(row => row.quantity)).toEqual([
      11, 10, 9, 8, 7, 6, 5, 4, 3, 2,
    ]);
    expect(top_products[0]).toMatchObject({name: 'Sold 11', sales: '11.00'});
    expect(margin).toBe('34.00');
  });

  test('without view_finance no money is sent, and without view_cost no profit per order', async () => {
    await sell([{}]);
    await company.addOrder();
    await enter('receivables', '5', {due_date: day(1)});

    const plain = await company.addUser(['dashboard']);
    expect(await plain.read('/dashboard')).toEqual({
      pending_orders: 1,
      low_stock: 0,
      upcoming_dues: 1,
    });
    expect((await behind('pending_orders', plain))[0]).not.toHaveProperty(
      'total',
    );
    expect((await behind('upcoming_dues', plain))[0]).not.toHaveProperty(
      'amount',
    );

    const manager = await company.addUser(['dashboard', 'view_finance']);
    expect((await manager.read('/dashboard')).net_profit).toBe('8.00');
    expect((await behind('net_profit', manager))[0]).not.toHaveProperty(
      'profit',
    );
  });

  test('years of history are not read', async () => {
    const [line] = (await sell([{}])).lines;
    const history = fields => ({
      items: Array.from({length: 1000}, (_, nth) => ({
        id: randomUUID(),
        customer_id,
        amount: '5',
        ...fields(day(-30 - nth)),
      })),
    });
    for (const [collection, fields] of Object.entries({
      orders: past => ({
        number: past,
        status: 'delivered',
        delivered_at: `${past}T12:00:00Z`,
        lines: Array.from({length: 10}, () => ({...line, id: randomUUID()})),
      }),
      payments: past => ({paid_at: `${past}T12:00:00Z`}),
      receivables: due_date => ({due_date, paid: true}),
      cheques: due_date => ({due_date, status: 'cleared'}),
    })) {
      await ok(owner.put(`/office/${collection}`, history(fields)));
    }
    await sql`analyze`.execute(server.db);

    const rowsRead = await server.db.transaction().execute(async db => {
      const soFar = async () => {
        const {rows} =
          await sql`select sum(seq_tup_read + idx_tup_fetch)::int as total from pg_stat_xact_user_tables`.execute(
            db,
          );
        return rows[0].total;
      };
      const books = booksOf({db, now: server.app.now}, company.actor);
      const before = await soFar();
      await readTiles(books, company.actor);
      await readFinance(books);
      return (await soFar()) - before;
    });
    expect(rowsRead).toBeGreaterThan(0);
    expect(rowsRead).toBeLessThan(1000);
  });

  test('Finance warns of the first 200 low products by name, and counts them all', async () => {
    const items = Array.from({length: 205}, (_, nth) => ({
      id: randomUUID(),
      name: `Spice ${100 + nth}`,
      sku: `S-${nth}`,
      sale_price: '2',
      purchase_price: '1',
    }));
    await ok(owner.put('/office/products', {items: items.toReversed()}));

    const {warnings, warning_counts} = await owner.read('/finance');
    expect(warning_counts.low_stock).toBe(205);
    expect(warnings.map(({id}) => id)).toEqual(
      items.slice(0, 200).map(({id}) => id),
    );
  });
});
