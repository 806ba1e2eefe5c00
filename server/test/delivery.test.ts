import {beforeEach, expect, test} from 'vitest';
import {ok, onEachDatabase} from './support';
import {deliveryBody, finish, watchFeed} from './support/field';

onEachDatabase('delivery', server => {
  let company, owner, driver, order, productId;
  beforeEach(async () => {
    company = await server.newCompany();
    owner = company.owner;
    driver = await company.addUser(['delivery'], {display_name: 'Dana'});
    order = await company.addDispatchedOrder({
      driver_id: driver.id,
      lines: [{quantity: 3}, {quantity: 5}],
    });
    productId = order.lines[0].product_id;
  });
  const send = body => driver.post(`/orders/${order.id}/delivery`, body);
  const kept = async () =>
    (await owner.read(`/office/refused-deliveries?order_id=${order.id}`)).items;

  test.each([
    [['delivered', 'delivered'], 'delivered', 92],
    [['delivered', 'not_taken'], 'partial', 97],
    [['not_taken', 'not_taken'], 'returned', 100],
  ])(
    '%j makes the order %s and leaves %i in stock',
    async (results, status, stock) => {
      const feed = await watchFeed(owner);
      const reply = await ok(finish(driver, order, results));

      expect(reply.order).toMatchObject({
        status,
        version: order.version + 1,
        lines: results.map(delivery_result => ({delivery_result})),
      });
      expect(await company.stockOf(productId)).toBe(stock);
      expect(await feed()).toContain(`orders ${status}`);
    },
  );

  test('keeps the reason for a line not taken, and tells the phones', async () => {
    const socket = await owner.live();
    const body = deliveryBody(order, ['not_taken']);
    body.lines[0].not_taken_reason = ' Tins were "dented" ';
    await ok(send(body));

    expect(await socket.next('order')).toMatchObject({
      order_id: order.id,
      status: 'partial',
    });
    const {lines} = await owner.read(`/orders/${order.id}`);
    expect(lines.map(line => line.not_taken_reason)).toEqual([
      'Tins were "dented"',
      null,
    ]);
  });

  test('simultaneous copies of one Finish put the goods back once', async () => {
    const body = deliveryBody(order, ['not_taken']);
    await Promise.all([1, 2, 3, 4, 5].map(() => ok(send(body))));
    expect(await company.stockOf(productId)).toBe(95);
    expect(await kept()).toEqual([]);
  });

  test.each([
    [-5, 0],
    [1, 1],
    [9, 2],
  ])(
    'a Finish tapped %i hours after Dispatch, and sent after 2, counts after %i',
    async (tapped, stored) => {
      const after = hours =>
        new Date(
          Date.parse(order.dispatched_at) + hours * 3_600_000,
        ).toISOString();
      server.setTime(after(2));
      const reply = await ok(
        finish(driver, order, [], {finished_at: after(tapped)}),
      );
      expect(reply.order.delivered_at).toBe(after(stored));
    },
  );

  test('needs every line exactly once', async () => {
    const [line] = deliveryBody(order).lines;
    expect(await finish(driver, order, [], {lines: [line]})).toMatchObject({
      status: 400,
      body: {field: 'lines'},
    });
    expect(
      await finish(driver, order, [], {lines: [line, line]}),
    ).toMatchObject({status: 400, body: {field: 'lines.1.id'}});
    expect(await owner.read(`/orders/${order.id}`)).toEqual(order);
  });

  test('the office may record a pick-up, and another driver may not', async () => {
    expect(
      (await finish(await company.addUser(['delivery']), order)).status,
    ).toBe(404);
    expect(
      (await ok(finish(await company.addUser(['office']), order))).order.status,
    ).toBe('delivered');
  });

  test('refuses an order that is still in the warehouse', async () => {
    order = await company.addOrder({driver_id: driver.id});
    expect(await finish(driver, order)).toMatchObject({
      status: 409,
      body: {code: 'not_dispatched', order: {status: 'preparing'}},
    });
    expect(await kept()).toEqual([]);
  });

  test('a result for an order cancelled meanwhile is refused, and kept once for the office', async () => {
    await ok(owner.post(`/office/orders/${order.id}/cancel`));
    const feed = await watchFeed(owner);
    const body = deliveryBody(order, ['delivered', 'not_taken']);
    for (const reply of [await send(body), await send(body)]) {
      expect(reply).toMatchObject({
        status: 409,
        body: {code: 'cancelled', order: {status: 'cancelled'}},
      });
    }

    expect(await kept()).toMatchObject([
      {
        reason: 'cancelled',
        order_number: order.number,
        customer_name: order.customer.name,
        user_name: 'Dana',
        lines: [
          {quantity: 3, delivery_result: 'delivered'},
          {quantity: 5, delivery_result: 'not_taken'},
        ],
      },
    ]);
    expect(await feed()).toEqual(['refused-deliveries created']);
    expect(await company.stockOf(productId)).toBe(100);
  });

  test("a former driver's result is kept even when the new driver has delivered too", async () => {
    const other = await company.addUser(['delivery']);
    await company.save('orders', {id: order.id, driver_id: other.id});
    await ok(finish(other, order));

    const {status, body} = await finish(driver, order);
    expect([status, body.code, body.order]).toEqual([
      409,
      'reassigned',
      undefined,
    ]);
    expect(await kept()).toMatchObject([
      {reason: 'reassigned', user_id: driver.id},
    ]);
  });

  test('after the office has recorded the delivery, only a different result is kept', async () => {
    await ok(finish(owner, order));
    expect((await finish(driver, order)).body.code).toBe('finished');
    expect(await kept()).toEqual([]);

    await finish(driver, order, ['not_taken']);
    expect(await kept()).toMatchObject([{reason: 'finished'}]);
    expect(await company.stockOf(productId)).toBe(92);
  });
});
