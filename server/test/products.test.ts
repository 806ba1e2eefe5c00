import {searchProducts} from '@wfs/domain';
import {beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {ok, onEachDatabase} from './support';
import {addApron, count} from './support/field';

const names = items => items.map(item => item.name);

onEachDatabase('products', server => {
  let company, user;
  async function startAfresh() {
    company = await server.newCompany();
    user = await company.addUser(['count']);
  }
  const find = async query =>
    (await user.read(`/products?${new URLSearchParams(query)}`)).items;

  describe('search', () => {
    let apron;
    beforeAll(async () => {
      await startAfresh();
      for (const name of [
        'Écran 24"',
        'İzmir Gıda',
        'Işık Ticaret',
        'Straßenbesen',
        'Cocoa 50%',
        'Cocoa 500 g',
        'Bolt A_1',
        'Bolt AB1',
      ]) {
        await company.addProduct({name});
      }
      await company.addProduct({
        name: 'Olive oil 5 L',
        sku: 'OL-5',
        barcode: '036000291452',
      });
      await company.addProduct({name: 'Pen', barcode: '4006381333931'});
      apron = await addApron(company);
    });

    test.each([
      ['ecran', 'Écran 24"'],
      ['izmir', 'İzmir Gıda'],
      ['isik', 'Işık Ticaret'],
      ['strasse', 'Straßenbesen'],
      ['  oil   OLIVE ', 'Olive oil 5 L'],
      ['50%', 'Cocoa 50%'],
      ['a_1', 'Bolt A_1'],
      ['ol-5', 'Olive oil 5 L'],
      ['red apron', 'Apron'],
      ['APR-L', 'Apron'],
    ])('%j finds only %j, as it does in the cache', async (q, name) => {
      const found = await find({q});
      expect(names(found)).toEqual([name]);
      expect(searchProducts(await find({}), q)).toEqual(found);
    });

    test.each([
      ['036000291452', 'Olive oil 5 L'],
      ['0036000291452', 'Olive oil 5 L'],
      [' 4006381333931\n', 'Pen'],
      ['4 006381 333931', 'Pen'],
      ['04006381333931', 'Pen'],
    ])('the barcode %j finds %j, scanned or typed', async (code, name) => {
      expect(names(await find({barcode: code}))).toEqual([name]);
      expect(names(await find({q: code}))).toEqual([name]);
    });

    test("a variant's barcode finds that variant", async () => {
      expect(await find({barcode: 'APR-L'})).toMatchObject([
        {id: apron.id, matched_variant_id: apron.variants[1].id},
      ]);
    });

    test.each(['4006381', '', '%'])(
      'the barcode %j finds nothing',
      async barcode => {
        expect(await find({barcode})).toEqual([]);
      },
    );

    test('a product tells how many units are picked but not dispatched', async () => {
      const [medium, large] = apron.variants.map(({id}) => ({
        product_id: apron.id,
        variant_id: id,
      }));
      await company.addDispatchedOrder({lines: [{...medium, quantity: 1}]});
      const order = await company.addOrder({
        lines: [{...medium, quantity: 3}, large],
      });
      await ok(company.owner.tap(order, order.lines[0]));

      expect(await user.read(`/products/${apron.id}`)).toMatchObject({
        picked: 3,
        variants: [
          {stock: 9, picked: 3},
          {stock: 10, picked: 0},
        ],
      });
    });
  });

  describe('the catalogue feed', () => {
    beforeEach(startAfresh);
    const changes = (cursor = '') =>
      user.get(`/products/changes?limit=2&cursor=${cursor}`);

    test('fills a cache in chunks, missing nothing that changes on the way', async () => {
      const products = await Promise.all(
        [...'BCDEF'].map(name => company.addProduct({name})),
      );
      let page = await ok(changes());
      const cache = new Map(page.items.map(item => [item.id, item]));
      await ok(count(user, products[0], 7));
      await company.save('products', {id: products[4].id, name: 'A'});
      await company.addProduct({name: 'AA'});
      while (page.more) {
        page = await ok(changes(page.next));
        page.items.forEach(item => cache.set(item.id, item));
      }

      expect(
        [...cache.values()].map(({name, stock}) => `${name} ${stock}`).sort(),
      ).toEqual(['A 100', 'AA 100', 'B 7', 'C 100', 'D 100', 'E 100']);
    });

    test('then sends only the products that changed', async () => {
      const [sold] = [await company.addProduct(), await company.addProduct()];
      const {next} = await ok(changes());
      expect(await ok(changes(next))).toEqual({
        items: [],
        removed: [],
        next,
        more: false,
      });

      await company.addDispatchedOrder({lines: [{product_id: sold.id}]});
      expect((await ok(changes(next))).items).toMatchObject([
        {id: sold.id, stock: 98},
      ]);
    });

    test('has the phone start again when the user loses view_cost', async () => {
      await company.save('users', {
        id: user.id,
        permissions: ['count', 'view_cost'],
      });
      const {next} = await ok(changes());
      await company.save('users', {id: user.id, permissions: ['count']});
      expect(await changes(next)).toMatchObject({
        status: 409,
        body: {code: 'cursor_expired'},
      });
    });
  });
});
