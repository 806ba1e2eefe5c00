import {randomUUID} from 'node:crypto';
import {bothAgreeOn} from '../support';

bothAgreeOn('receiving', async ({office, signIn}) => {
  const rita = await signIn('rita', ['receiving', 'lookup']);
  const milk = await office.saveProduct({name: 'Milk'});
  const line = {id: randomUUID(), product_id: milk.id, ordered: 12};
  const {id} = await office.savePurchase({
    supplier: 'Dairy',
    expected_date: '2027-01-05',
    lines: [line],
  });
  const path = `/purchase-orders/${id}`;
  const receive = (received, rest) =>
    rita.write(`${path}/receive`, {
      status: 'short',
      lines: [{id: line.id, received}],
      ...rest,
    });

  await rita.get('/purchase-orders?status=awaited');
  await rita.get(`/purchase-orders/${randomUUID()}`);
  const {version} = await rita.get(path);
  await office.savePurchase({id, lines: [{...line, ordered: 10}]});
  await receive(7, {version});
  await receive(11);

  const once = {client_id: randomUUID(), version: version + 1};
  await receive(7, once);
  await receive(7, once);
  await rita.write(`${path}/receive`, {status: 'received'});
  await rita.get('/purchase-orders?status=awaited');
  await rita.get(`/products/${milk.id}`);
});
