import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  fake,
  meanwhile,
  openAppAs,
  pass,
  press,
  restartApp,
  setOnline,
  toasts,
  wake,
} from '../support/app';
import {
  banner,
  openOrder,
  readyOnServer,
  readyRequests,
  row,
  tap,
} from '../support/orderDetail';

describe('in a dead spot', () => {
  it('an order that was never opened opens after a cold start', async () => {
    const order = fake.office.saveOrder();
    await openAppAs(fake.office.saveUser({permissions: ['orders']}));
    fake.setOnline(false);
    await restartApp(`orders/${order.id}`);
    expect(row('Coffee')).toBeEnabled();
    expect(banner()).toHaveTextContent(/Offline · Last updated \d\d:\d\d/);
  });

  it('taps wait, survive a restart, and replay in order', async () => {
    const {order, link} = await openOrder();
    await setOnline(false);
    for (const name of ['Apples', 'Beans', 'Apples', 'Coffee']) {
      await tap(name);
    }
    await restartApp(link);
    expect(banner()).toHaveTextContent(/Offline · 4 waiting/);
    expect(screen.getByText('2 of 3 ready')).toBeOnTheScreen();

    fake.requests.length = 0;
    await setOnline(true);
    expect(readyRequests().map(({body}) => [body.ready, body.rev])).toEqual([
      [true, 0],
      [true, 0],
      [false, 1],
      [true, 0],
    ]);
    expect(readyOnServer(order)).toEqual(['Beans', 'Coffee']);
    expect(banner()).toHaveTextContent('Live');
    expect(toasts).toEqual([]);
  });

  it('taps keep going out in a pocket, where Android stops timers', async () => {
    const {order} = await openOrder();
    ['Apples', 'Beans', 'Coffee'].forEach(name => fireEvent.press(row(name)));
    await act(async () => jest.advanceTimersByTime(0));
    expect(readyOnServer(order)).toEqual(['Apples', 'Beans', 'Coffee']);
  });

  it('taps go out once the server answers, though the phone never said that the network is back', async () => {
    const {order} = await openOrder();
    await setOnline(false);
    await tap('Apples');
    await pass(600_000);
    fake.setOnline(true);
    await pass(5_000);
    expect(readyOnServer(order)).toEqual(['Apples']);
  });
});

it.each([
  {status: 429},
  {status: 500},
  {status: 503},
  {portal: true},
  {lose: 'reply'},
  {delayMs: 11_000},
])(
  'a tap that meets %j waits, backs off, and is applied once',
  async trouble => {
    const {order} = await openOrder();
    fake.trouble({...trouble, route: 'ready', times: 3});
    await tap('Apples');
    await pass(1_000);
    expect(row('Apples')).toHaveTextContent(/Ready · Waiting to send/);
    expect(readyRequests().length).toBeLessThan(3);

    await pass(60_000);
    expect(readyRequests()).toHaveLength(4);
    expect(fake.office.order(order.id).lines[0]).toMatchObject({
      ready: true,
      rev: 1,
    });
    expect(row('Apples')).toHaveTextContent(/Pia/);
    expect(toasts).toEqual([]);
  },
);

describe('when the order changed elsewhere while taps waited', () => {
  it('both people keep their work on different lines, and one toast says so', async () => {
    const {order, max} = await openOrder();
    await setOnline(false);
    await tap('Apples');
    await tap('Beans');
    max.tap(order, 'Coffee');
    await setOnline(true);
    expect(readyOnServer(order)).toHaveLength(3);
    expect(toasts).toMatchObject([{title: 'Order A-100 changed elsewhere'}]);
  });

  it('a refused line loses its later taps, is explained, and blocks nothing', async () => {
    const {order, max} = await openOrder();
    await setOnline(false);
    for (const name of ['Apples', 'Apples', 'Beans']) {
      await tap(name);
    }
    max.tap(order, 'Apples');
    await setOnline(true);
    expect(readyOnServer(order)).toEqual(['Apples', 'Beans']);
    expect(row('Apples')).toHaveTextContent(/Refused: Max was first/);
    expect(toasts).toMatchObject([
      {level: 'error', title: 'Order A-100: 1 line not saved'},
    ]);
  });

  it('Prepare all does not vouch for a quantity that the user never saw', async () => {
    const {order} = await openOrder();
    await setOnline(false);
    await press('Prepare all');
    fake.office.saveOrder({
      id: order.id,
      lines: order.lines.map(({id, name}) => ({
        id,
        quantity: name === 'Beans' ? 20 : 2,
      })),
    });
    await setOnline(true);
    expect(readyOnServer(order)).toEqual(['Apples', 'Coffee']);
    expect(row('20 × Beans')).toHaveTextContent(
      /Refused · Quantity changed, was 2/,
    );
  });

  it('a cancellation refuses every tap in one toast', async () => {
    const {order} = await openOrder();
    await setOnline(false);
    await tap('Apples');
    await tap('Beans');
    fake.office.cancelOrder(order.id);
    await setOnline(true);
    expect(row('Beans')).not.toBeChecked();
    expect(toasts).toMatchObject([
      {
        title: 'Order A-100: 2 lines not saved',
        detail: 'The office cancelled this order.',
      },
    ]);
  });
});

describe('a tap that the server keeps failing on', () => {
  let order;
  let mend;
  beforeEach(async () => {
    ({order} = await openOrder());
    mend = fake.trouble({route: 'ready', status: 500});
    await tap('Apples');
    await tap('Beans');
    await pass(60_000);
    mend();
  });

  it('holds back its own order and no other', async () => {
    const other = fake.office.saveOrder({lines: ['Flour']});
    await restartApp(`orders/${other.id}`);
    await tap('Flour');
    expect(readyOnServer(other)).toEqual(['Flour']);
    expect(readyOnServer(order)).toEqual([]);
    expect(banner()).toHaveTextContent(/Some work was not sent/);
  });

  it.each([
    ['Retry', ['Apples', 'Beans']],
    ['Discard', ['Beans']],
  ])('offers %s', async (choice, ready) => {
    expect(row('Apples')).toHaveTextContent(/Not sent/);
    await press('Not sent');
    await press(choice);
    expect(readyOnServer(order)).toEqual(ready);
  });
});

describe('the connection', () => {
  const polls = () =>
    fake.requests.filter(({route}) => route === 'GET /orders/changes').length;

  it('polls every 5 seconds while the socket is down, and stops once it is back', async () => {
    const {order, max} = await openOrder();
    await meanwhile(() => fake.setSocketsWork(false));
    max.tap(order, 'Apples');
    await pass(5_000);
    expect(row('Apples')).toBeChecked();

    fake.setSocketsWork(true);
    await pass(20_000);
    fake.requests.length = 0;
    await pass(60_000);
    expect(banner()).toHaveTextContent('Live');
    expect(polls()).toBe(0);
  });

  it('notices by its heartbeat that the Wi-Fi has gone', async () => {
    await openOrder();
    fake.setOnline(false);
    await pass(13_000);
    expect(banner()).toHaveTextContent(/Offline/);
  });

  it('refreshes on returning to the foreground', async () => {
    await openOrder();
    fake.requests.length = 0;
    await wake();
    expect(polls()).toBe(1);
  });
});
