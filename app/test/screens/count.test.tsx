import {randomUUID} from 'node:crypto';
import {fireEvent, screen} from '@testing-library/react-native';
import {
  cachedText,
  fake,
  meanwhile,
  openAppAs,
  pass,
  press,
  restartApp,
  setOnline,
  type,
} from '../support/app';

async function openCount() {
  const variants = [
    ['M', '036000291452'],
    ['L', '4006381333931'],
  ].map(([size, barcode]) => ({
    id: randomUUID(),
    attributes: {size},
    barcode,
    stock: 10,
  }));
  fake.office.saveProduct({name: 'Apron', variants});
  const {id} = fake.office.saveProduct({name: 'Crème fraîche', stock: 10});
  const carl = fake.office.saveUser({permissions: ['count']});
  await openAppAs(carl);
  await pass(2_000);
  return {
    link: `count/${id}`,
    stock: () => fake.world.table('products').get(id).stock,
    countElsewhere: counted =>
      meanwhile(() =>
        fake.as(carl).write('/counts', {product_id: id, counted, previous: 10}),
      ),
  };
}

async function count(typed) {
  await press(/Crème fraîche/);
  await type('Counted: Crème fraîche', typed);
  await press('Save');
}

it('drops none of 30 quick taps on Plus', async () => {
  const {stock} = await openCount();
  await press(/Crème fraîche/);
  const plus = screen.getByRole('button', {name: /^Plus/});
  for (let tap = 0; tap < 30; tap++) {
    fireEvent.press(plus);
  }
  await press('Save');
  expect(stock()).toBe(30);
});

it.each(['-1', '2.5', '1000000', 'ten'])(
  'does not save a count of %s',
  async typed => {
    const {stock} = await openCount();
    await count(typed);
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
    expect(stock()).toBe(10);
  },
);

it('keeps an unsaved number through a restart', async () => {
  const {link} = await openCount();
  await press(/Crème fraîche/);
  await type('Counted: Crème fraîche', '41');
  await pass(1_000);
  await restartApp(link);
  expect(screen.getByLabelText('Counted: Crème fraîche')).toHaveDisplayValue(
    '41',
  );
});

it('applies two counts of one product made offline, in order', async () => {
  const {stock} = await openCount();
  await setOnline(false);
  await count('4');
  await count('6');
  await setOnline(true);
  expect(stock()).toBe(6);
  expect(screen.queryByText(/unsaved count/)).toBeNull();
});

it('keeps the number when the stock has moved, and saves it anyway on request', async () => {
  const {stock, countElsewhere} = await openCount();
  await setOnline(false);
  await count('4');
  await countElsewhere(7);
  await setOnline(true);
  expect(stock()).toBe(7);

  await restartApp();
  await press('Review 1 unsaved count');
  await press('Save anyway');
  expect(stock()).toBe(4);
});

it('searches, and finds a variant by its barcode, after a cold start offline', async () => {
  await openCount();
  await setOnline(false);
  await restartApp();
  await type('Search products', 'FRAICHE creme');
  expect(screen.getByRole('button', {name: /Crème fraîche/})).toBeOnTheScreen();
  expect(screen.queryByText('Apron')).toBeNull();

  fireEvent(screen.getByLabelText('Search products'), 'submitEditing', {
    nativeEvent: {text: '4006381333931'},
  });
  await pass(500);
  await pass(500);
  expect(screen.getAllByLabelText(/^Counted: /)[0]).toHaveAccessibleName(
    'Counted: L',
  );
});

it('takes purchase prices off the screen and out of the cache when view_cost is removed', async () => {
  fake.office.saveProduct({name: 'Tahini', purchase_price: '6.54'});
  const {id, ...user} = fake.office.saveUser({
    permissions: ['lookup', 'view_cost'],
  });
  await openAppAs(user);
  await press(/Tahini/);
  await pass(2_000);
  expect(await cachedText()).toContain('6.54');

  await meanwhile(() => fake.office.saveUser({id, permissions: ['lookup']}));
  await pass(2_000);
  expect(screen.queryByText(/6\.54/)).toBeNull();
  expect(await cachedText()).not.toContain('purchase_price');
});
