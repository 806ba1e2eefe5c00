import {addDays} from '@wfs/domain';
import {ok} from '../support';
import {addPurchase, count, finish, photoForm} from '../support/field';

/** A purchase price that nothing else in a reply looks like. */
export const COST = '6.5432';

/**
 * Gives a company a record of every kind, with `word` in its texts. Since the
 * office chooses the ids, every company that is seeded gets the same ones.
 */
export async function seed(company, word) {
  const {owner, save} = company;
  let serial = 0;
  const id = () =>
    `${String(++serial).padStart(8, '0')}-0000-4000-8000-000000000000`;
  const now = new Date().toISOString();

  const user = await save('users', {
    id: id(),
    username: word,
    password: 'long enough',
  });
  const customer = await company.addCustomer({id: id(), name: word});
  const goods = {name: word, sku: word, barcode: word, purchase_price: COST};
  const product = await company.addProduct({
    id: id(),
    ...goods,
    min_stock: 99,
    variants: [{id: id(), attributes: {color: word}, opening_stock: 50}],
  });
  const item = {product_id: product.id, variant_id: product.variants[0].id};
  const order = () => ({
    id: id(),
    number: word,
    customer_id: customer.id,
    driver_id: user.id,
    lines: [
      {id: id(), ...item},
      {id: id(), ...item},
    ],
  });
  const entry = () => ({
    id: id(),
    customer_id: customer.id,
    amount: '5',
    due_date: addDays(now.slice(0, 10), 3),
  });

  const counted = await ok(count(owner, product, 40, product.variants[0]));
  await company.addOrder({...order(), status: 'delivered', delivered_at: now});
  const recalled = await company.addDispatchedOrder(order());
  await ok(owner.post(`/office/orders/${recalled.id}/cancel`));
  await finish(owner, recalled);

  return {
    users: user,
    customers: customer,
    products: product,
    'uncounted product': await company.addProduct({id: id(), ...goods}),
    orders: await company.addOrder(order()),
    'unwanted order': await company.addOrder(order()),
    'purchase-orders': await addPurchase(company, [{id: id(), ...item}], {
      id: id(),
      supplier: word,
    }),
    receivables: await save('receivables', entry()),
    cheques: await save('cheques', entry()),
    payments: await save('payments', entry()),
    counts: counted,
    photos: await ok(owner.post(`/orders/${recalled.id}/photos`, photoForm())),
    'refused-deliveries': (await owner.read('/office/refused-deliveries'))
      .items[0],
  };
}
