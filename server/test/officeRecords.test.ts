import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {ok, onEachDatabase} from './support';

const variant = (size, fields = {}) => ({
  id: randomUUID(),
  attributes: {size},
  ...fields,
});
const names = page => page.items.map(item => item.name);

onEachDatabase('the Office API', server => {
  let company, owner;
  beforeEach(async () => {
    company = await server.newCompany();
    owner = company.owner;
  });

  test.each(['customers', 'products', 'orders', 'users'])(
    'a search of %s works as people type it',
    async collection => {
      const searches = {
        ecran: 'Écran 24"',
        izmir: 'İzmir Gıda',
        isik: 'Işık Ticaret',
        strasse: 'Straßenbesen',
        '  oil   OLIVE ': 'Olive oil 5 L',
        '50%': 'Cocoa 50%',
        'g 500': 'Cocoa 500 g',
        a_1: 'Bolt A_1',
        ab1: 'Bolt AB1',
      };
      const add = {
        customers: name => company.addCustomer({name}),
        products: name => company.addProduct({name}),
        orders: async name =>
          company.addOrder({
            customer_id: (await company.addCustomer({name})).id,
          }),
        users: display_name => company.addUser([], {display_name}),
      }[collection];
      const records = await Promise.all(
        Object.values(searches).map(name => add(name)),
      );
      for (const [index, q] of Object.keys(searches).entries()) {
        const {items} = await owner.read(
          `/office/${collection}?${new URLSearchParams({q})}`,
        );
        expect(items).toMatchObject([{id: records[index].id}]);
      }
    },
  );

  describe('customers', () => {
    test('an omitted field keeps its value, and null or blank clears it', async () => {
      const {id} = await company.addCustomer({
        name: ' Café Sol ',
        phone: '030 1',
        address: 'Weg 1',
        country: 'de',
        lat: 52.5,
        lng: 13.4,
      });
      expect(
        await company.save('customers', {id, phone: ' ', lat: null}),
      ).toEqual({
        id,
        name: 'Café Sol',
        phone: null,
        address: 'Weg 1',
        country: 'DE',
        lat: null,
        lng: 13.4,
      });
    });

    test('lists go by name, and take q, ids and a cursor', async () => {
      const items = ['zeta', 'Écran', 'Alpha', 'beta'].map(name => ({
        id: randomUUID(),
        name,
      }));
      expect(names(await ok(owner.put('/office/customers', {items})))).toEqual(
        names({items}),
      );
      const list = query => owner.read(`/office/customers?${query}`);

      const first = await list('limit=3');
      expect(names(first)).toEqual(['Alpha', 'beta', 'Écran']);
      expect(await list(`cursor=${first.next}`)).toMatchObject({
        items: [{name: 'zeta'}],
        next: null,
      });
      expect(names(await list('q=ETA'))).toEqual(['beta', 'zeta']);
      expect(
        names(await list(`ids=${items[0].id},${items[2].id.toUpperCase()}`)),
      ).toEqual(['Alpha', 'zeta']);
    });

    test('two companies may choose the same id', async () => {
      const mine = await company.addCustomer({name: 'Mine'});
      await (
        await server.newCompany()
      ).addCustomer({id: mine.id, name: 'Theirs'});
      expect(await owner.read(`/office/customers/${mine.id}`)).toEqual(mine);
    });

    test('a batch takes up to 1,000 records, all or nothing', async () => {
      const items = Array.from({length: 1000}, (_, index) => ({
        id: randomUUID(),
        name: `C${index}`,
      }));
      const faults = [
        ['items', [...items, {id: randomUUID(), name: 'One more'}]],
        ['items.7.name', items.with(7, {id: randomUUID()})],
        ['items.8.lat', items.with(8, {...items[8], lat: 91})],
        ['items.9.country', items.with(9, {...items[9], country: 'UK'})],
        ['items.999.id', items.with(999, items[0])],
      ];
      for (const [field, faulty] of faults) {
        expect(
          await owner.put('/office/customers', {items: faulty}),
        ).toMatchObject({status: 400, body: {field}});
      }
      expect((await owner.read('/office/customers')).items).toEqual([]);
      expect(
        (await ok(owner.put('/office/customers', {items: []}))).items,
      ).toEqual([]);
      expect(
        (await ok(owner.put('/office/customers', {items}))).items,
      ).toHaveLength(1000);
    });
  });

  describe('products', () => {
    const put = (product, fields) =>
      owner.put(`/office/products/${product.id}`, fields);

    test('opening stock applies only at creation', async () => {
      const plain = await company.addProduct({opening_stock: 5});
      expect((await ok(put(plain, {opening_stock: 50}))).stock).toBe(5);

      const medium = variant('M', {opening_stock: 4});
      const sized = await company.addProduct({variants: [medium]});
      expect(
        await ok(
          put(sized, {
            variants: [
              variant('S', {opening_stock: 2}),
              {...medium, opening_stock: 40},
            ],
          }),
        ),
      ).toMatchObject({
        has_variants: true,
        stock: 6,
        variants: [{attributes: {size: 'S'}, stock: 2}, {stock: 4}],
      });
    });

    test('opening stock that no variant would hold is refused, not dropped', async () => {
      await expect(
        company.addProduct({opening_stock: 5, variants: [variant('M')]}),
      ).rejects.toThrow('opening_stock must be given for each variant');
    });

    test('sending back what was read is no change', async () => {
      const product = await company.addProduct({
        barcode: ' 036000291452',
        sale_price: '1.5',
        variants: [variant('M'), variant('L')],
      });
      const {next} = await owner.read('/office/changes?cursor=latest');
      expect(await ok(put(product, product))).toEqual(product);
      expect(
        (await owner.read(`/office/changes?cursor=${next}`)).items,
      ).toEqual([]);
    });

    test('a variant can be removed only without stock or history', async () => {
      const [stocked, ordered, unused] = [
        variant('S', {opening_stock: 1}),
        variant('M'),
        variant('L'),
      ];
      const product = await company.addProduct({
        variants: [stocked, ordered, unused],
      });
      await company.addOrder({
        lines: [{product_id: product.id, variant_id: ordered.id}],
      });

      for (const variants of [
        [ordered, unused],
        [stocked, unused],
      ]) {
        expect(await put(product, {variants})).toMatchObject({
          status: 409,
          body: {code: 'variant_in_use', product},
        });
      }
      expect(
        (await ok(put(product, {variants: [stocked, ordered]}))).variants,
      ).toHaveLength(2);
    });

    test("another product's variant gets 409, with the product as a GET gives it", async () => {
      const {variants} = await company.addProduct({variants: [variant('M')]});
      const product = await company.addProduct();
      const {status, body} = await put(product, {variants});
      expect([status, body.field, body.product]).toEqual([
        409,
        'variants.0.id',
        product,
      ]);
    });

    test('a product gains variants only without stock or open orders, and can lose them again', async () => {
      const [stocked, ordered, free] = await Promise.all(
        [1, 0, 0].map(opening_stock => company.addProduct({opening_stock})),
      );
      await company.addOrder({lines: [{product_id: ordered.id}]});
      for (const product of [stocked, ordered]) {
        expect((await put(product, {variants: [variant('M')]})).body.code).toBe(
          'product_in_use',
        );
      }
      expect(
        (await ok(put(free, {variants: [variant('M')]}))).has_variants,
      ).toBe(true);
      await ok(put(free, {variants: []}));
      await company.addDispatchedOrder({lines: [{product_id: free.id}]});
      expect(await company.stockOf(free.id)).toBe(-2);
    });

    test('the purchase price needs view_cost, to read and to write', async () => {
      const product = await company.addProduct();
      const clerk = await company.addUser(['office']);
      const path = `/office/products/${product.id}`;
      expect(await ok(clerk.put(path, {name: 'Renamed'}))).not.toHaveProperty(
        'purchase_price',
      );
      expect(await clerk.put(path, {purchase_price: '1'})).toMatchObject({
        status: 403,
        body: {permission: 'view_cost'},
      });
      expect((await owner.read(path)).purchase_price).toBe('6.00');
    });
  });
});
