import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {ok, onEachDatabase} from './support';

onEachDatabase('orders in the Office API', server => {
  let company, owner, product, customer, input;
  const newLine = (fields = {}) => ({
    id: randomUUID(),
    product_id: product.id,
    quantity: 3,
    unit_price: '23.375',
    ...fields,
  });
  const put = fields => owner.put(`/office/orders/${input.id}`, fields);
  const current = () => owner.read(`/office/orders/${input.id}`);
  const createReady = async () =>
    (await ok(owner.prepareAll(await ok(put(input))))).order;

  beforeEach(async () => {
    company = await server.newCompany();
    owner = company.owner;
    product = await company.addProduct();
    customer = await company.addCustomer();
    input = {
      id: randomUUID(),
      number: '1001',
      customer_id: customer.id,
      notes: 'Ring twice\r\nDock 2 \ud83d',
      lines: [newLine(), newLine({unit_price: '01.5'})],
    };
  });

  test('a new order is Preparing, with its total and the cost of the moment', async () => {
    const order = await ok(put(input));
    await company.save('products', {id: product.id, purchase_price: '9.00'});
    expect(await current()).toEqual(order);
    expect(order).toMatchObject({
      status: 'preparing',
      version: 1,
      customer,
      total: '74.63',
      lines: [
        {name: product.name, unit_price: '23.375', unit_cost: '6.00', rev: 0},
        {unit_price: '1.50'},
      ],
    });
  });

  test('sending it again, or sending back what was read, changes nothing', async () => {
    const ready = await createReady();
    for (const again of [input, {...input, status: 'preparing'}, ready, {}]) {
      expect(await ok(put(again))).toEqual(ready);
    }
  });

  test('a new quantity or product clears a line, and a new price or place does not', async () => {
    await createReady();
    const [first, second] = input.lines;
    const edited = await ok(
      put({
        lines: [
          {id: second.id, unit_price: '2'},
          {id: first.id, quantity: 4},
        ],
      }),
    );
    expect(edited).toMatchObject({
      status: 'preparing',
      version: 3,
      ready_count: 1,
      total: '99.50',
      lines: [
        {id: second.id, ready: true, rev: 1},
        {id: first.id, ready: false, rev: 2, ready_by: null},
      ],
    });

    const other = await company.addProduct({purchase_price: '1.25'});
    const swapped = await ok(
      put({lines: [{id: second.id, product_id: other.id}]}),
    );
    expect(swapped.lines).toMatchObject([
      {ready: false, rev: 2, unit_cost: '1.25'},
    ]);
  });

  test('adding a line reopens a Ready order, and removing it makes it Ready again', async () => {
    await createReady();
    expect((await ok(put({lines: [...input.lines, newLine()]}))).status).toBe(
      'preparing',
    );
    expect(await ok(put(input))).toMatchObject({
      status: 'ready',
      line_count: 2,
      version: 4,
    });
  });

  test('a line that is removed and added again refuses a tap from before', async () => {
    const order = await ok(put(input));
    await ok(put({lines: [input.lines[1]]}));
    expect((await ok(put(input))).lines[0].rev).toBe(2);
    expect((await owner.tap(order, order.lines[0])).status).toBe(409);
  });

  test('after Dispatch only the notes and the driver change', async () => {
    await ok(owner.dispatch(await createReady()));
    const order = await ok(
      put({...input, notes: 'Gate 4', driver_id: owner.id}),
    );
    expect(order).toMatchObject({
      status: 'dispatched',
      notes: 'Gate 4',
      driver_name: 'Olga Owner',
      version: 4,
    });

    for (const edit of [
      {number: '2'},
      {lines: [input.lines[0]]},
      {lines: input.lines.toReversed()},
    ]) {
      expect(await put(edit)).toMatchObject({
        status: 409,
        body: {code: 'order_closed', order},
      });
    }
  });

  test('a cancelled order takes only an identical resend, and moved no stock', async () => {
    await ok(put(input));
    const order = await ok(owner.post(`/office/orders/${input.id}/cancel`));
    expect(await ok(put(input))).toEqual(order);
    expect((await put({notes: 'Too late'})).status).toBe(409);
    expect(await company.stockOf(product.id)).toBe(100);
  });

  test('history takes its status from its lines, moves no stock and is final', async () => {
    const history = {
      ...input,
      status: 'delivered',
      delivered_at: '1998-04-02T12:00:00+02:00',
      lines: [newLine(), newLine({delivery_result: 'not_taken'})],
    };
    const order = await ok(put(history));
    expect(order).toMatchObject({
      status: 'partial',
      delivered_at: '1998-04-02T10:00:00.000Z',
      created_at: order.delivered_at,
    });
    expect(await company.stockOf(product.id)).toBe(100);
    expect(await ok(put(history))).toEqual(order);
    expect(await ok(put(order))).toEqual(order);
    expect((await put({delivered_at: '1998-04-03T12:00:00Z'})).status).toBe(
      409,
    );
    expect((await owner.post(`/office/orders/${input.id}/cancel`)).status).toBe(
      409,
    );
  });

  test.each([
    '2026-05-31T22:30:00Z',
    '2026-05-31 22:30:00z',
    '2026-06-01T00:30:00+0200',
    '2026-06-01T00:30:00.0000000+02:00',
  ])('%s is read as one and the same moment', async created_at => {
    expect((await ok(put({...input, created_at}))).created_at).toBe(
      '2026-05-31T22:30:00.000Z',
    );
  });

  test.each([
    ['Europe/Berlin', {'2026-05-31': '0.00', '2026-06-01': '60.00'}],
    ['Europe/Lisbon', {'2026-05-31': '60.00', '2026-06-01': '0.00'}],
  ])(
    'in %s, history from 22:30 UTC on 31 May gives the sales %j',
    async (time_zone, salesByDay) => {
      server.setTime('2026-05-20');
      const local = await server.newCompany({time_zone});
      await local.addOrder({
        status: 'delivered',
        delivered_at: '2026-05-31T22:30:00Z',
      });
      for (const [day, sales] of Object.entries(salesByDay)) {
        server.setTime(`${day}T12:00Z`);
        expect((await local.owner.read('/dashboard')).sales).toBe(sales);
      }
    },
  );

  test('an update that tries to set the status is refused, not ignored', async () => {
    await ok(put(input));
    for (const status of ['dispatched', 'delivered', 'cancelled']) {
      expect((await put({status})).body.code).toBe('status_not_settable');
    }
  });

  test('bad input names its field and creates nothing', async () => {
    const foreign = await (await server.newCompany()).addOrder();
    const sized = await company.addProduct({
      variants: [{id: randomUUID(), attributes: {size: 'M'}}],
    });
    const cases = [
      ['number', {number: undefined}],
      ['number', {number: ' '}],
      ['customer_id', {customer_id: foreign.customer_id}],
      ['driver_id', {driver_id: randomUUID()}],
      ['notes', {notes: 'x'.repeat(10_001)}],
      ['notes', {notes: 'a\u0000'}],
      ['created_at', {created_at: '2026-05-31T22:30:00'}],
      ['created_at', {created_at: '2026-02-30T10:00:00Z'}],
      ['created_at', {created_at: '2016-12-31T23:59:60Z'}],
      ['created_at', {created_at: '0000-01-01T10:00:00Z'}],
      ['status', {status: 'ready'}],
      ['delivered_at', {status: 'delivered'}],
      ['lines', {lines: []}],
      ['lines', {lines: Array.from({length: 1001}, () => newLine())}],
      ['lines.1.id', {lines: [input.lines[0], input.lines[0]]}],
      ['lines.0.quantity', {lines: [newLine({quantity: 0})]}],
      ['lines.0.quantity', {lines: [newLine({quantity: undefined})]}],
      ['lines.0.unit_price', {lines: [newLine({unit_price: '12,50'})]}],
      ['lines.0.unit_price', {lines: [newLine({unit_price: 12.5})]}],
      [
        'lines.0.product_id',
        {lines: [newLine({product_id: foreign.lines[0].product_id})]},
      ],
      ['lines.0.variant_id', {lines: [newLine({product_id: sized.id})]}],
      [
        'lines.0.variant_id',
        {lines: [newLine({variant_id: sized.variants[0].id})]},
      ],
    ];
    for (const [field, fault] of cases) {
      expect(await put({...input, ...fault})).toMatchObject({
        status: 400,
        body: {field, message: expect.stringContaining(field)},
      });
    }
    expect((await owner.read('/office/orders')).items).toEqual([]);
  });

  test('a batch is all or nothing, and its error names the item', async () => {
    const existing = await company.addOrder();
    const thief = {
      ...input,
      id: randomUUID(),
      lines: [newLine({id: existing.lines[0].id})],
    };
    expect(
      await owner.put('/office/orders', {items: [input, thief]}),
    ).toMatchObject({
      status: 409,
      body: {
        code: 'id_taken',
        item: 1,
        field: 'items.1.lines.0.id',
        message: 'items.1.lines.0.id belongs to another order.',
      },
    });
    expect((await owner.read('/office/orders')).items).toEqual([existing]);
  });

  test('setting a cost needs view_cost, and an edit without it keeps the cost', async () => {
    await ok(put({...input, lines: [{...input.lines[0], unit_cost: '4.4'}]}));
    const clerk = await company.addUser(['office']);
    const path = `/office/orders/${input.id}`;
    expect(
      (await clerk.put(path, {lines: [newLine({unit_cost: '1'})]})).body
        .permission,
    ).toBe('view_cost');
    await ok(clerk.put(path, input));
    expect((await current()).lines.map(line => line.unit_cost)).toEqual([
      '4.40',
      '6.00',
    ]);
  });

  test('editing what an open order shows raises its version, and other edits do not', async () => {
    const variant = {id: randomUUID(), attributes: {size: 'M', colour: 'Red'}};
    product = await company.addProduct({variants: [variant]});
    await ok(
      put({
        ...input,
        driver_id: owner.id,
        lines: [newLine({variant_id: variant.id})],
      }),
    );
    const edits = [
      [2, 'customers', {id: customer.id, name: 'Café Neu'}],
      [3, 'products', {id: product.id, sku: 'NEW'}],
      [
        4,
        'products',
        {
          id: product.id,
          variants: [{...variant, attributes: {colour: 'Red', size: 'M'}}],
        },
      ],
      [5, 'users', {id: owner.id, display_name: 'Olga Neu'}],
      [5, 'products', {id: product.id, sale_price: '99'}],
    ];
    for (const [version, collection, edit] of edits) {
      await company.save(collection, edit);
      expect((await current()).version).toBe(version);
    }
    expect(Object.keys((await current()).lines[0].attributes)).toEqual([
      'colour',
      'size',
    ]);
    expect(
      (await owner.read('/office/orders?q=cafe+1001&status=preparing')).items,
    ).toHaveLength(1);
  });
});
