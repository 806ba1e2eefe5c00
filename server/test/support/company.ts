import {randomBytes, randomUUID} from 'node:crypto';
import {createCompany} from '../../src/companies/create';
import type {Context} from '../../src/context';
import {ok, signIn} from './client';

export const PASSWORD = 'correct horse';

/** A fresh company with its owner signed in. `details` may set its country or time zone. */
export async function newCompany(context: Context, url: string, details = {}) {
  const actor = await createCompany(
    context,
    {
      code: randomBytes(6).toString('hex'),
      name: 'Test Wholesale',
      currency: 'EUR',
      country: 'DE',
      time_zone: 'Europe/Berlin',
      ...details,
    },
    {username: 'owner', display_name: 'Olga Owner', password: PASSWORD},
  );
  return {...(await enterCompany(url, actor.company.code)), actor};
}

/** Signs in as `owner`. Every record is then made through the Office API. */
export async function enterCompany(url: string, code: string) {
  const enter = (username: string) =>
    signIn(url, {company_code: code, username, password: PASSWORD});
  const owner = await enter('owner');
  let serial = 0;

  const save = (collection: string, {id = randomUUID(), ...fields}) =>
    ok(owner.put(`/office/${collection}/${id}`, fields));
  const addCustomer = (fields = {}) =>
    save('customers', {name: `Customer ${++serial}`, ...fields});
  const addProduct = (fields = {}) =>
    save('products', {
      name: `Product ${++serial}`,
      sku: `SKU-${serial}`,
      sale_price: '10.00',
      purchase_price: '6.00',
      ...(!('variants' in fields) && {opening_stock: 100}),
      ...fields,
    });

  /** `lines` is a number of lines, or their fields. What is left out is made up. */
  async function addOrder({lines = 3, ...fields} = {}) {
    const given = Array.isArray(lines) ? lines : Array(lines).fill({});
    const product = given.every(line => line.product_id)
      ? null
      : await addProduct();
    return save('orders', {
      number: `A-${++serial}`,
      customer_id: fields.customer_id ?? (await addCustomer()).id,
      lines: given.map(line => ({
        id: randomUUID(),
        product_id: product?.id,
        quantity: 2,
        unit_price: '10.00',
        ...line,
      })),
      ...fields,
    });
  }

  return {
    id: owner.company.id,
    code,
    owner,
    save,
    addCustomer,
    addProduct,
    addOrder,
    async addDispatchedOrder(fields = {}) {
      const order = await addOrder(fields);
      await ok(owner.prepareAll(order));
      return (await ok(owner.dispatch(order))).order;
    },
    /** Returns the new user's client, signed in. */
    async addUser(permissions: string[], fields = {}) {
      const user = await save('users', {
        username: `user${++serial}`,
        password: PASSWORD,
        permissions,
        ...fields,
      });
      return enter(user.username);
    },
    stockOf: async (productId: string) =>
      (await owner.read(`/office/products/${productId}`)).stock,
  };
}
