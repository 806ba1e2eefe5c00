import Clipboard from '@react-native-clipboard/clipboard';
import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  fake,
  meanwhile,
  openAppAs,
  pass,
  press,
  restartApp,
  toasts,
} from '../support/app';
import {button, openOrder, row} from '../support/orderDetail';

const openOrderOf = customer =>
  openOrder({customer_id: fake.office.saveCustomer(customer).id});

describe('contacting the customer', () => {
  beforeEach(() => Linking.openURL.mockReset());

  it.each([
    ['Call', 'tel:+493023125001'],
    ['WhatsApp', 'https://wa.me/493023125001'],
    [
      'Directions',
      'https://maps.apple.com/?daddr=Hof%20%233%20%26%20Tor%202%2C%20K%C3%B6ln',
    ],
  ])('%s opens %s', async (action, url) => {
    await openOrderOf({
      phone: '(030) 23125-001',
      address: 'Hof #3 & Tor 2\nKöln',
    });
    await press(action);
    expect(Linking.openURL.mock.calls).toEqual([[url]]);
  });

  it("lets the user pick among several numbers, read in the customer's own country", async () => {
    await openOrderOf({phone: '020 7946 0018 / 020 7946 0019', country: 'GB'});
    await press('Call');
    await press(/0019/);
    expect(Linking.openURL.mock.calls).toEqual([['tel:+442079460019']]);
  });

  it.each([
    [{}, 'Call', 'No phone'],
    [{}, 'WhatsApp', 'No phone'],
    [{address: '  '}, 'Directions', 'No address'],
    [{phone: '(5) 555-4729', country: 'MX'}, 'WhatsApp', 'Invalid number'],
  ])(
    'with %j, %s is disabled and says "%s"',
    async (customer, action, reason) => {
      await openOrderOf(customer);
      expect(button(action)).toBeDisabled();
      expect(button(action)).toHaveProp('accessibilityHint', reason);
    },
  );

  it('offers to copy when no app takes the link', async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity found'));
    await openOrderOf({phone: '030 23125001'});
    await press('Call');
    await press('Copy');
    expect(Clipboard.setString).toHaveBeenLastCalledWith('+493023125001');
  });

  it.each(['030 23125001', 'Mühlenweg 4'])(
    'a long press copies %s',
    async text => {
      await openOrderOf({phone: '030 23125001', address: 'Mühlenweg 4'});
      fireEvent(screen.getByText(text), 'longPress');
      await pass();
      expect(Clipboard.setString).toHaveBeenLastCalledWith(text);
    },
  );
});

describe('notes', () => {
  it('are flagged when they change on screen', async () => {
    const {order} = await openOrder({notes: 'Gate 2'});
    expect(screen.queryByText('Changed')).toBeNull();
    await meanwhile(() =>
      fake.office.saveOrder({id: order.id, notes: 'Gate 5'}),
    );
    expect(screen.getByText('Changed')).toBeOnTheScreen();
    expect(toasts).toMatchObject([{detail: 'New notes'}]);
  });

  it('are flagged once when they changed since the last visit', async () => {
    const {order, link} = await openOrder({notes: 'Gate 2'});
    await press('Back');
    await meanwhile(() =>
      fake.office.saveOrder({id: order.id, notes: 'Gate 5'}),
    );
    await press(/A-100/);
    expect(screen.getByText('Changed')).toBeOnTheScreen();
    await restartApp(link);
    expect(screen.queryByText('Changed')).toBeNull();
  });
});

it("a finished order shows its timeline, its driver, and each line's result and reason", async () => {
  await openOrder({
    status: 'partial',
    dispatched_at: '2026-05-04T12:00:00.000Z',
    delivered_at: '2026-05-06T12:00:00.000Z',
    lines: [
      {name: 'Apples', ready: true, delivery_result: 'delivered'},
      {
        name: 'Beans',
        ready: true,
        delivery_result: 'not_taken',
        not_taken_reason: 'Dented',
      },
    ],
  });
  expect(row('Apples')).toHaveTextContent(/Delivered/);
  expect(row('Beans')).toHaveTextContent(/Not taken: Dented/);
  for (const text of [
    'Created',
    'Dan',
    'Dispatched on',
    'Delivered in part on',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('a driver', () => {
  it('sees an own order without toggles, until the office gives it to someone else', async () => {
    const dan = fake.office.saveUser({permissions: ['delivery']});
    const order = fake.office.saveOrder({driver_id: dan.id});
    await openAppAs(dan, `orders/${order.id}`);
    expect(row('Apples')).toBeDisabled();
    expect(button('Prepare all')).toBeNull();
    await meanwhile(() =>
      fake.office.saveOrder({id: order.id, driver_id: null}),
    );
    expect(screen.getByText('Order not found')).toBeOnTheScreen();
  });
});

describe('an order that cannot be shown', () => {
  const picker = () => fake.office.saveUser({permissions: ['orders']});

  it.each(['00000000-0000-4000-8000-000000000000', '__proto__', 'changes'])(
    'says that "%s" was not found, and Back leads to the tabs',
    async id => {
      await openAppAs(picker(), `orders/${id}`);
      expect(screen.getByText('Order not found')).toBeOnTheScreen();
      await press('Back');
      expect(screen.getByText('No orders')).toBeOnTheScreen();
    },
  );

  it('says that the user has no access', async () => {
    await openAppAs(
      fake.office.saveUser({permissions: []}),
      `orders/${fake.office.saveOrder().id}`,
    );
    expect(screen.getByText('No access')).toBeOnTheScreen();
  });

  it('shows loading, then the error, and Try again works', async () => {
    const order = fake.office.saveOrder({status: 'cancelled'});
    const mend = fake.trouble({route: /:id$/, delayMs: 2_000, status: 500});
    await openAppAs(picker(), `orders/${order.id}`);
    expect(screen.getByLabelText('Loading the order')).toBeOnTheScreen();
    await pass(2_000);
    expect(screen.getByText('Could not load')).toBeOnTheScreen();
    mend();
    await press('Try again');
    await pass(2_000);
    expect(row('Apples')).toBeOnTheScreen();
  });
});
