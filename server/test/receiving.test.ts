import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {ok, onEachDatabase} from './support';
import {addApron, addPurchase, watchFeed} from './support/field';

onEachDatabase('receiving', server => {
  let company, owner, clerk, product, purchase;
  beforeEach(async () => {
    company = await server.newCompany();
    owner = company.owner;
    clerk = await company.addUser(['receiving'], {display_name: 'Rita'});
    product = await company.addProduct({opening_stock: 0});
    purchase = await addPurchase(company, [{product_id: product.id}]);
  });
  const receive = (body = {}) =>
    clerk.write(`/purchase-orders/${purchase.id}/receive`, {
      status: 'received',
      ...body,
    });
  const short = (...units) => ({
    status: 'short',
    lines: units.map((received, at) => ({id: purchase.lines[at].id, received})),
  });
  const edit = fields =>
    owner.put(`/office/purchase-orders/${purchase.id}`, fields);
  const listed = async query =>
    (await clerk.read(`/purchase-orders?${query}`)).items.map(item => item.id);

  test('Received adds what was ordered, and the office hears of it', async () => {
    const feed = await watchFeed(owner);
    const {purchase_order} = await ok(receive());

    expect(purchase_order).toMatchObject({
      status: 'received',
      received_by_name: 'Rita',
      lines: [{name: product.name, ordered: 10, received: 10}],
    });
    expect(await company.stockOf(product.id)).toBe(10);
    expect(await feed()).toEqual([
      'purchase-orders received',
      'products stock',
    ]);
  });

  test('Arrived Short adds only what came, to each variant', async () => {
    const apron = await addApron(company);
    purchase = await addPurchase(
      company,
      apron.variants.map(({id}) => ({product_id: apron.id, variant_id: id})),
    );

    expect((await ok(receive(short(7, 0)))).purchase_order.status).toBe(
      'short',
    );
    expect((await owner.read(`/products/${apron.id}`)).variants).toMatchObject([
      {stock: 17},
      {stock: 10},
    ]);
  });

  test('stock rises once, whether one phone repeats itself or two phones race', async () => {
    const [one, other] = [randomUUID(), randomUUID()];
    const replies = await Promise.all(
      [one, other, one, other].map(client_id => receive({client_id})),
    );

    expect(replies.map(reply => reply.status).sort()).toEqual([
      200, 200, 409, 409,
    ]);
    expect(replies.find(reply => reply.status === 409).body).toMatchObject({
      code: 'already_received',
      purchase_order: {status: 'received'},
    });
    expect(await company.stockOf(product.id)).toBe(10);
  });

  test('quantities that do not fit get a 400 and change nothing', async () => {
    for (const [body, field] of [
      [short(11), 'lines.0.received'],
      [short(-1), 'lines.0.received'],
      [short(10), 'lines'],
      [short(), 'lines'],
    ]) {
      expect(await receive(body)).toMatchObject({status: 400, body: {field}});
    }
    expect(await clerk.read(`/purchase-orders/${purchase.id}`)).toEqual(
      purchase,
    );
  });

  test('is refused when the office has changed the order on screen', async () => {
    await ok(edit({lines: [{id: purchase.lines[0].id, ordered: 40}]}));
    expect(await receive({version: purchase.version})).toMatchObject({
      status: 409,
      body: {
        code: 'stale_purchase_order',
        purchase_order: {lines: [{ordered: 40}]},
      },
    });
    expect(await company.stockOf(product.id)).toBe(0);
  });

  test('lists awaited orders with the earliest first, and finds a supplier', async () => {
    const earlier = await addPurchase(company, [{product_id: product.id}], {
      supplier: 'Dairy',
      expected_date: '2026-06-01',
    });
    expect(await listed('status=awaited')).toEqual([earlier.id, purchase.id]);
    expect(await listed('q=nord muhle')).toEqual([purchase.id]);

    await ok(receive());
    expect(await listed('status=awaited')).toEqual([earlier.id]);
  });

  test('once received, the office may only send it again unchanged', async () => {
    const {purchase_order} = await ok(receive(short(7)));
    const feed = await watchFeed(owner);

    expect(await ok(edit(purchase))).toEqual(purchase_order);
    expect(await ok(edit(purchase_order))).toEqual(purchase_order);
    expect(await edit({supplier: 'Another'})).toMatchObject({
      status: 409,
      body: {purchase_order},
    });
    expect(await feed()).toEqual([]);
  });

  test("the office can neither set the status nor take another order's line", async () => {
    expect(await edit({status: 'received'})).toMatchObject({
      status: 400,
      body: {field: 'status'},
    });
    expect(
      await owner.put(`/office/purchase-orders/${randomUUID()}`, purchase),
    ).toMatchObject({
      status: 409,
      body: {code: 'id_taken', field: 'lines.0.id'},
    });
  });

  test('a product on order cannot gain variants, and afterwards its old order can still be resent', async () => {
    const split = () =>
      owner.put(`/office/products/${product.id}`, {
        variants: [{id: randomUUID(), attributes: {size: 'M'}}],
      });
    expect((await split()).body.code).toBe('product_in_use');

    await ok(receive(short(0)));
    await ok(split());
    await ok(edit(purchase));
  });
});
