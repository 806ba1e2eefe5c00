import {randomUUID} from 'node:crypto';
import {screen} from '@testing-library/react-native';
import {
  fake,
  openAppAs,
  pass,
  press,
  restartApp,
  setOnline,
  toasts,
  type,
} from '../support/app';

async function openPurchase() {
  const milk = fake.office.saveProduct({name: 'Milk', stock: 5});
  fake.office.savePurchase({
    supplier: 'Dairy',
    expected_date: '2027-01-05',
    lines: [{id: randomUUID(), product_id: milk.id, ordered: 10}],
  });
  await openAppAs(fake.office.saveUser({permissions: ['receiving']}));
  await press(/Dairy/);
  return {stock: () => fake.world.table('products').get(milk.id).stock};
}

it('adds a full receipt to stock, and takes it off the list', async () => {
  const {stock} = await openPurchase();
  await press('Received');
  await press('Confirm');
  expect(stock()).toBe(15);
  await restartApp();
  expect(screen.queryByText('Dairy')).toBeNull();
});

it('refuses more than was ordered', async () => {
  const {stock} = await openPurchase();
  await type('Received: Milk', '11');
  await press('Arrived Short');
  await press('Received');
  expect(screen.queryByRole('button', {name: 'Confirm'})).toBeNull();
  expect(stock()).toBe(5);
});

it('adds the goods once when it is sent again after a lost reply', async () => {
  const {stock} = await openPurchase();
  fake.trouble({route: 'receive', times: 1, lose: 'reply'});
  await press('Received');
  await press('Confirm');
  await pass(20_000);
  await press('Received');
  await press('Confirm');
  expect(toasts.map(toast => toast.title)).toEqual([
    'Receiving needs a connection',
    'Added to stock',
  ]);
  expect(stock()).toBe(15);
});

it('says that it needs a connection', async () => {
  await openPurchase();
  await setOnline(false);
  const received = screen.getByRole('button', {name: 'Received'});
  expect(received).toBeDisabled();
  expect(received.props.accessibilityHint).toBe('No connection');
});
