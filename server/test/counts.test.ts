import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {ok, onEachDatabase} from './support';
import {addApron, count, watchFeed} from './support/field';

onEachDatabase('counts', server => {
  let company, counter, product;
  beforeEach(async () => {
    company = await server.newCompany();
    counter = await company.addUser(['count'], {display_name: 'Carl'});
    product = await company.addProduct();
  });
  const dispatch = quantity =>
    company.addDispatchedOrder({lines: [{product_id: product.id, quantity}]});

  test('a count sets the level, records the previous one, and reaches the office', async () => {
    const feed = await watchFeed(company.owner);
    const entry = await ok(count(counter, product, 0));

    expect(entry).toMatchObject({
      name: product.name,
      variant_id: null,
      counted: 0,
      previous: 100,
      user_name: 'Carl',
    });
    expect(await company.stockOf(product.id)).toBe(0);
    expect(
      (await company.owner.read(`/office/counts?q=${product.sku}`)).items,
    ).toEqual([entry]);
    expect(await feed()).toEqual(['counts created', 'products stock']);
  });

  test('only the counted combination changes', async () => {
    const apron = await addApron(company);
    const entry = await ok(count(counter, apron, 4, apron.variants[0]));

    expect(entry.attributes).toEqual({size: 'M', color: 'Red'});
    expect(await counter.read(`/products/${apron.id}`)).toMatchObject({
      stock: 14,
      variants: [{stock: 4}, {stock: 10}],
    });
  });

  test('a repeat that comes late does not undo what happened since', async () => {
    const body = {
      client_id: randomUUID(),
      product_id: product.id,
      counted: 50,
      previous: 100,
    };
    const entry = await ok(counter.post('/counts', body));
    await dispatch(5);

    expect(await ok(counter.post('/counts', body))).toEqual(entry);
    expect(await company.stockOf(product.id)).toBe(45);
  });

  test('a level that has moved gets a 409 with the new one, from which Save anyway works', async () => {
    await dispatch(103);
    const {status, body} = await count(counter, product, 8);
    expect([status, body.code, body.stock]).toEqual([409, 'stock_moved', -3]);

    await ok(count(counter, body.product, 8));
    expect(await company.stockOf(product.id)).toBe(8);
  });

  test('of simultaneous counts one wins, and the level equals its movements', async () => {
    const replies = await Promise.all(
      [1, 2, 3, 4, 5, 6].map(counted => count(counter, product, counted)),
    );
    const accepted = replies.filter(reply => reply.status === 200);
    const movements = await server.db
      .selectFrom('stock_movements')
      .select('change')
      .where('product_id', '=', product.id)
      .execute();

    expect(accepted).toHaveLength(1);
    expect(await company.stockOf(product.id)).toBe(accepted[0].body.counted);
    expect(movements.reduce((sum, {change}) => sum + change, 0)).toBe(
      accepted[0].body.counted,
    );
  });

  test('the office corrects stock the same way', async () => {
    await ok(count(await company.addUser(['office']), product, 999_999));
    expect(await company.stockOf(product.id)).toBe(999_999);
  });

  test('a bad number or combination gets a 400 that names the field', async () => {
    const apron = await addApron(company);
    for (const [reply, field] of [
      [await count(counter, product, -1), 'counted'],
      [await count(counter, product, 1.5), 'counted'],
      [await count(counter, product, 1_000_000), 'counted'],
      [await count(counter, product, ''), 'counted'],
      [await count(counter, apron, 4), 'variant_id'],
      [await count(counter, product, 4, apron.variants[0]), 'variant_id'],
    ]) {
      expect(reply).toMatchObject({status: 400, body: {field}});
    }
    expect((await company.owner.read('/office/counts')).items).toEqual([]);
  });
});
