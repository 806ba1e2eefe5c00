import {addDays, localDay} from '@wfs/domain';
import {randomUUID} from 'node:crypto';
import {bothAgreeOn} from '../support';

const TILES = [
  'net_profit',
  'sales',
  'collections',
  'pending_orders',
  'low_stock',
  'upcoming_dues',
];

bothAgreeOn('Home and Finance', async ({office, signIn}) => {
  const owner = await signIn('olga', [
    'dashboard',
    'finance',
    'view_finance',
    'view_cost',
  ]);
  await owner.get('/finance');

  const now = new Date();
  const day = offset => addDays(localDay(now, 'Europe/Berlin'), offset);
  const customer_id = (await office.saveCustomer({name: 'Bistro'})).id;
  const oil = await office.saveProduct({name: 'Oil', stock: 5, min_stock: 5});
  await office.saveProduct({
    name: 'Apron',
    min_stock: 2,
    variants: [
      {id: randomUUID(), attributes: {size: 'M'}, stock: 1},
      {id: randomUUID(), attributes: {size: 'L'}, stock: 9},
    ],
  });
  await office.saveOrder({number: 'A-1', customer_id, lines: ['Salt']});
  await office.saveOrder({
    number: 'A-2',
    customer_id,
    status: 'delivered',
    created_at: now.toISOString(),
    delivered_at: now.toISOString(),
    lines: [{product_id: oil.id, quantity: 3, unit_price: '12.50'}, 'Tea'],
  });
  for (const [ledger, fields] of [
    ['payments', {amount: '40.00', paid_at: now.toISOString()}],
    ['receivables', {amount: '70.00', due_date: day(3)}],
    ['receivables', {amount: '80.00', due_date: day(-90)}],
    ['receivables', {amount: '90.00', due_date: day(-90), paid: true}],
    ['cheques', {amount: '25.00', due_date: day(5)}],
    ['cheques', {amount: '35.00', due_date: day(30)}],
  ]) {
    await office.saveEntry(ledger, {customer_id, ...fields});
  }

  await owner.get('/finance');
  const manager = await signIn('max', ['dashboard', 'view_finance']);
  const clerk = await signIn('cleo', ['dashboard']);
  await clerk.get('/finance');
  for (const user of [owner, manager, clerk]) {
    await user.get('/dashboard');
    for (const tile of TILES) {
      await user.get(`/dashboard/${tile}`);
    }
  }
});
