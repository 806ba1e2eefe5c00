import {fireEvent, screen} from '@testing-library/react-native';
import {scriptedChannel} from '../../src/features/notifications/scriptedChannel';
import {services} from '../../src/store/services';
import {fake, openAppAs, pass, press, setOnline, toasts} from '../support/app';

async function openWith(permissions, ...events) {
  services.pushChannel = scriptedChannel(
    events.map((event, id) => ({
      id: String(id),
      afterMs: 1_000,
      title: 'News',
      body: 'Look',
      ...event,
    })),
  );
  await openAppAs(fake.office.saveUser({permissions}), 'settings');
  await pass(1_000);
  await pass(500);
}

const heading = name => screen.getByRole('heading', {name});

it("registers the channel's token", async () => {
  await openWith([]);
  expect(fake.world.all('devices')).toMatchObject([{token: 'scripted'}]);
});

it('opens Order detail for a new order', async () => {
  const order = fake.office.saveOrder();
  await openWith(['orders'], {kind: 'new_order', target_id: order.id});
  await press(/News/);
  expect(screen.getByRole('button', {name: 'Prepare all'})).toBeOnTheScreen();
});

it('makes one banner of several new orders, which opens Orders', async () => {
  await openWith(
    ['orders'],
    ...[1, 2, 3].map(() => ({
      kind: 'new_order',
      target_id: fake.office.saveOrder().id,
    })),
  );
  await press(/3 new orders/);
  expect(heading('Orders')).toBeOnTheScreen();
});

it('opens the product in Lookup for low stock', async () => {
  const {id} = fake.office.saveProduct();
  await openWith(['lookup'], {kind: 'low_stock', target_id: id, opened: true});
  expect(screen.getByText('Sale price')).toBeOnTheScreen();
});

it.each([
  ['Finance', ['dashboard', 'finance']],
  ['Home', ['dashboard']],
])('opens %s for a due date, with %j', async (tab, permissions) => {
  await openWith(permissions, {kind: 'due', target_id: 'any', opened: true});
  expect(heading(tab)).toBeOnTheScreen();
});

it('saves a toggle, and puts it back with a message when it cannot', async () => {
  await openWith(['orders']);
  const toggle = () => screen.getByRole('switch', {name: 'New orders'});
  fireEvent(toggle(), 'valueChange', false);
  await pass(500);
  expect(fake.world.all('users')[0].push_prefs.new_order).toBe(false);

  await setOnline(false);
  fireEvent(toggle(), 'valueChange', true);
  await pass(500);
  expect(toggle()).not.toBeChecked();
  expect(toasts).toMatchObject([{level: 'error'}]);
});

it("takes a new order's banner off that order's own screen", async () => {
  const order = fake.office.saveOrder({number: 'A-100'});
  await openWith(['orders'], {kind: 'new_order', target_id: order.id});
  await press('Orders', 'tab');
  expect(screen.getByText('News')).toBeOnTheScreen();
  await press(/A-100/);
  expect(screen.queryByText('News')).toBeNull();
});
