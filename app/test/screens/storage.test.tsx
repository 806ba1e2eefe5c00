import {screen} from '@testing-library/react-native';
import {services} from '../../src/store/services';
import {
  fake,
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

const {queueStorage, cacheStorage} = services;

const keysOf = async (storage, shelf) =>
  (await storage.getAllKeys()).filter(key => key.includes(`/${shelf}/`));

const spies = [];
function spyOn(storage, method) {
  spies.push(jest.spyOn(storage, method));
  return spies.at(-1);
}
afterEach(() => spies.splice(0).forEach(spy => spy.mockRestore()));

describe('the queue', () => {
  it('stores a tap, one key each, before sending it', async () => {
    await openOrder();
    const {setMany} = queueStorage;
    spyOn(queueStorage, 'setMany').mockImplementation(entries =>
      new Promise(resolve => setTimeout(resolve, 2_000)).then(() =>
        setMany(entries),
      ),
    );
    fake.trouble({route: 'ready', delayMs: 9_000});
    await tap('Apples');
    await tap('Beans');
    expect(readyRequests()).toEqual([]);
    await pass(5_000);
    expect(readyRequests()).toHaveLength(1);
    expect(await keysOf(queueStorage, 'outbox')).toHaveLength(2);
  });

  it('says so when it cannot store, and stores once it can', async () => {
    const {order, link} = await openOrder();
    await setOnline(false);
    const full = spyOn(queueStorage, 'setMany').mockRejectedValue(
      new Error('Disk full'),
    );
    await tap('Apples');
    expect(toasts).toMatchObject([
      {level: 'error', title: 'Could not save on this phone'},
    ]);
    expect(banner()).toHaveTextContent(/1 waiting · Not saved/);

    full.mockRestore();
    await pass(20_000);
    fake.setOnline(true);
    await restartApp(link);
    expect(readyOnServer(order)).toEqual(['Apples']);
  });

  it('is not overwritten while it cannot be read, and replays once it can', async () => {
    const {order, link} = await openOrder();
    await setOnline(false);
    await tap('Apples');
    const locked = spyOn(queueStorage, 'getMany').mockRejectedValue(
      new Error('Database locked'),
    );
    fake.setOnline(true);
    await restartApp(link);
    await tap('Beans');
    expect(readyOnServer(order)).toEqual(['Beans']);
    expect(banner()).toHaveTextContent(/Some work was not sent/);

    locked.mockRestore();
    await pass(20_000);
    expect(readyOnServer(order)).toEqual(['Apples', 'Beans']);
  });

  it.each([
    ['damaged', '{"format":1,"val'],
    ['from a later release', '{"format":2,"value":{"kind":"ready"}}'],
    ['of an unknown kind', '{"format":1,"value":{"kind":"invoice"}}'],
  ])(
    'leaves an entry that is %s untouched, sends the rest, and tells the user',
    async (_what, text) => {
      const {order} = await openOrder();
      await setOnline(false);
      await tap('Apples');
      await tap('Beans');
      const [key] = await keysOf(queueStorage, 'outbox');
      await queueStorage.setItem(key, text);
      fake.setOnline(true);
      await restartApp('settings');
      expect(readyOnServer(order)).toEqual(['Beans']);
      expect(await queueStorage.getItem(key)).toBe(text);
      expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
    },
  );

  it('replays a tap as format 1 stores it', async () => {
    const {order, pia, link} = await openOrder();
    const client_id = '01900000-0000-7000-8000-000000000001';
    const value = {
      kind: 'ready',
      client_id,
      seq: 1,
      made_at: '2027-01-04T08:00:00.000Z',
      record: order.id,
      label: 'Order A-100, Coffee ready',
      set_aside: false,
      order_number: 'A-100',
      expected_version: 1,
      ready: true,
      lines: [{id: order.lines[2].id, rev: 0}],
    };
    const key = `http%3A%2F%2Flocalhost%3A3000/${pia.company_id}/${pia.id}/outbox/${client_id}`;
    await queueStorage.setItem(key, JSON.stringify({format: 1, value}));
    await restartApp(link);
    expect(readyOnServer(order)).toEqual(['Coffee']);
    expect(await queueStorage.getItem(key)).toBeNull();
  });

  it('survives a 401, and replays only for the same user', async () => {
    const {order, pia} = await openOrder();
    const mend = fake.trouble({status: 401});
    await tap('Apples');
    expect(screen.getByLabelText('Company code')).toBeOnTheScreen();
    mend();

    screen.unmount();
    await openAppAs(fake.office.saveUser({permissions: ['orders']}));
    expect(readyOnServer(order)).toEqual([]);
    screen.unmount();
    await openAppAs(pia);
    expect(readyOnServer(order)).toEqual(['Apples']);
  });

  it('makes signing out ask first', async () => {
    await openOrder();
    await setOnline(false);
    await tap('Apples');
    await restartApp('settings');
    await press('Sign out');
    expect(screen.getByText('1 change not sent yet')).toBeOnTheScreen();
    await press('Sign out anyway');
    expect(await keysOf(queueStorage, 'outbox')).toHaveLength(1);
  });
});

describe('the cache', () => {
  it.each([
    ['cut short', text => text.slice(0, 80)],
    ['not an order', () => '{"format":1,"value":{"lines":7}}'],
    ['in another format', text => text.replace(/"format":\d+/, '"format":0')],
  ])('fetches an order again that is %s', async (_what, damage) => {
    const {link} = await openOrder();
    const [key] = await keysOf(cacheStorage, 'orders');
    await cacheStorage.setItem(key, damage(await cacheStorage.getItem(key)));
    await restartApp('settings');
    fake.setOnline(false);
    await restartApp(link);
    expect(row('Apples')).toBeEnabled();
  });

  it('does not stop work when it can be neither read nor written', async () => {
    for (const method of ['getAllKeys', 'setMany']) {
      spyOn(cacheStorage, method).mockRejectedValue(new Error('Corrupt'));
    }
    const {order} = await openOrder();
    await tap('Apples');
    await wake();
    expect(readyOnServer(order)).toEqual(['Apples']);
    expect(toasts).toMatchObject([{title: 'Could not save for offline use'}]);
  });
});
