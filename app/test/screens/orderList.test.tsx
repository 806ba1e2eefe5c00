import {fireEvent, screen} from '@testing-library/react-native';
import {CACHE_LIMITS} from '../../src/features/orders/cacheLimit';
import {services} from '../../src/store/services';
import {
  fake,
  meanwhile,
  openAppAs,
  pass,
  press,
  restartApp,
  setOnline,
  type,
} from '../support/app';
import {banner, tap} from '../support/orderDetail';

const numbers = () =>
  screen
    .queryAllByText(/^[AH]-\d+$/)
    .map(text => text.props.children)
    .sort();
const card = number => screen.getByRole('button', {name: new RegExp(number)});

let pia;
beforeEach(() => {
  pia = fake.office.saveUser({permissions: ['orders']});
});

function addOrders() {
  const müller = fake.office.saveCustomer({name: 'Café Müller'});
  fake.office.saveOrder({
    number: 'A-1',
    customer_id: müller.id,
    status: 'delivered',
  });
  fake.office.saveOrder({number: 'A-2', customer_id: müller.id});
  return fake.office.saveOrder({number: 'A-3'});
}

it('says "No orders" until the office enters one', async () => {
  await openAppAs(pia);
  expect(screen.getByText('No orders')).toBeOnTheScreen();
  await meanwhile(() => fake.office.saveOrder({number: 'A-1'}));
  expect(numbers()).toEqual(['A-1']);
});

it('searches by number or customer, and offline among the open orders', async () => {
  addOrders();
  await openAppAs(pia);
  await type('Search orders', 'MULLER cafe');
  expect(numbers()).toEqual(['A-1', 'A-2']);
  await setOnline(false);
  await type('Search orders', 'a-3');
  expect(numbers()).toEqual(['A-3']);
  await type('Search orders', 'a-1');
  expect(screen.getByText(/Older orders need a connection/)).toBeOnTheScreen();
});

it('filters by status, and an order moves between the chips live', async () => {
  const order = addOrders();
  await openAppAs(pia);
  await press('Delivered', 'radio');
  expect(numbers()).toEqual(['A-1']);
  await press('Preparing', 'radio');
  await meanwhile(() => fake.as(pia).prepareAll(order));
  expect(numbers()).toEqual(['A-2']);
});

it('counts taps that are still waiting on the card', async () => {
  addOrders();
  await openAppAs(pia);
  await setOnline(false);
  await press(/A-3/);
  await tap('Apples');
  await press('Back');
  expect(card('A-3')).toHaveTextContent(/1 of 3 ready/);
});

it('shows the cache at once when the server is slow, and "Last updated" after 10 seconds', async () => {
  addOrders();
  await openAppAs(pia);
  fake.trouble({delayMs: 60_000});
  await restartApp();
  expect(numbers()).toEqual(['A-2', 'A-3']);
  await pass(10_000);
  expect(banner()).toHaveTextContent(/Offline · Last updated/);
});

it('fetches the next page at the end of the list', async () => {
  for (let count = 0; count < 60; count++) {
    fake.office.saveOrder({number: `H-${count}`, status: 'delivered'});
  }
  await openAppAs(pia);
  fireEvent(card('H-59'), 'endReached');
  await pass(100);
  expect(fake.requests.map(({query}) => query)).toContainEqual({cursor: '50'});
});

it('keeps only so many finished orders on the phone', async () => {
  const limit = CACHE_LIMITS.finished.orders;
  const [open, ...others] = Array.from({length: limit + 11}, () =>
    fake.office.saveOrder({lines: ['Flour']}),
  );
  await openAppAs(pia, 'settings');
  await meanwhile(() =>
    others.forEach(order => fake.office.cancelOrder(order.id)),
  );
  await pass(1_000);
  const stored = (await services.cacheStorage.getAllKeys()).filter(key =>
    key.includes('/orders/'),
  );
  expect(stored).toHaveLength(limit + 1);
  expect(stored.join()).toContain(open.id);
});
