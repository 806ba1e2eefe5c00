import {randomUUID} from 'node:crypto';
import {PERMISSIONS} from '@wfs/domain';
import {beforeEach, expect, onTestFinished, test, vi} from 'vitest';
import {notifyDues} from '../src/notifications/dues';
import {
  forEachKind,
  ok,
  onEachDatabase,
  signIn,
  startServer,
  storageForTest,
} from './support';
import {addApron, count} from './support/field';

const NOW = Date.parse('2026-06-15T10:00:00Z');
const HOUR_MS = 3_600_000;

/** What a phone gets when it connects. Unless `keep` is set, it then says that it has had them. */
async function collect(user, {keep = false} = {}) {
  const socket = await user.live();
  const roundTrip = () => {
    socket.send({type: 'ping'});
    return socket.next('pong');
  };
  await roundTrip();
  // One raised just now may come both live and from the store.
  const byId = new Map(
    socket.messages
      .filter(({type}) => type === 'notification')
      .map(message => [message.id, message]),
  );
  if (!keep) {
    socket.send({type: 'received', ids: [...byId.keys()]});
    await roundTrip();
  }
  socket.close();
  return [...byId.values()];
}

async function addDue(company, due_date) {
  const customer = await company.addCustomer({name: 'Café Nord'});
  return company.save('receivables', {
    customer_id: customer.id,
    amount: '1234.5',
    due_date,
  });
}

const targets = notifications => notifications.map(({target_id}) => target_id);

onEachDatabase('notifications', server => {
  let company, owner;
  beforeEach(async () => {
    server.setTime(NOW);
    company = await server.newCompany();
    owner = company.owner;
  });
  async function raiseEveryKind() {
    await company.addOrder();
    await ok(count(owner, await company.addProduct(), 0));
    await addDue(company, '2026-06-16');
    await notifyDues(server.app);
    await server.app.caughtUp();
  }

  test('a new order is announced at once, but an edit and history are not', async () => {
    const socket = await owner.live();
    const customer = await company.addCustomer({name: 'Café Nord'});
    const order = await company.addOrder({
      number: 'SO-7',
      customer_id: customer.id,
    });
    const message = await socket.next('notification');
    expect(message).toMatchObject({
      kind: 'new_order',
      target_id: order.id,
      title: 'New order SO-7',
      body: 'Café Nord, 3 lines',
    });

    await company.save('orders', {id: order.id, notes: 'Ring twice'});
    await company.addOrder({
      status: 'delivered',
      delivered_at: '2026-06-01T10:00:00Z',
    });
    expect(await collect(owner)).toEqual([message]);
  });

  test.each([
    [['orders'], {}, ['new_order']],
    [['lookup'], {}, ['low_stock']],
    [['finance'], {}, ['due']],
    [['dashboard'], {}, ['due']],
    [['delivery', 'count', 'office'], {}, []],
    [PERMISSIONS, {low_stock: false}, ['new_order', 'due']],
    [PERMISSIONS, {new_order: false, due: false}, ['low_stock']],
  ])(
    'a user with %j and the toggles %j gets %j, live or later',
    async (permissions, push_prefs, kinds) => {
      const user = await company.addUser(permissions);
      await ok(user.patch('/me', {push_prefs}));
      const socket = await user.live();
      await raiseEveryKind();
      socket.send({type: 'ping'});
      await socket.next('pong');

      expect(socket.messages.flatMap(message => message.kind ?? [])).toEqual(
        kinds,
      );
      expect((await collect(user)).map(message => message.kind)).toEqual(kinds);
    },
  );

  test('one that is waiting is withheld from a user who has lost the permission', async () => {
    const user = await company.addUser(['orders', 'lookup']);
    await raiseEveryKind();
    await company.save('users', {id: user.id, permissions: ['lookup']});
    expect(await collect(user)).toMatchObject([{kind: 'low_stock'}]);
  });

  test('low stock is announced each time a level crosses its minimum', async () => {
    const salt = await company.addProduct({
      name: 'Salt',
      opening_stock: 7,
      min_stock: 5,
    });
    for (let order = 0; order < 3; order++) {
      await company.addDispatchedOrder({
        lines: [{product_id: salt.id, quantity: 1}],
      });
    }
    await ok(count(owner, {...salt, stock: 4}, 9));
    await ok(count(owner, {...salt, stock: 9}, 1));
    const apron = await addApron(company, {min_stock: 3});
    await ok(count(owner, apron, 3, apron.variants[0]));
    await server.app.caughtUp();

    expect(
      (await collect(owner)).filter(({kind}) => kind === 'low_stock'),
    ).toMatchObject([
      {target_id: salt.id, body: 'Salt: 5 left'},
      {target_id: salt.id, body: 'Salt: 1 left'},
      {target_id: apron.id, body: 'Apron M / Red: 3 left'},
    ]);
  });

  test('a due is announced once, with its amount only under view_finance', async () => {
    const plain = await company.addUser(['dashboard']);
    await addDue(company, '2026-06-22');
    await addDue(company, '2026-06-23');
    await Promise.all([1, 2, 3].map(() => notifyDues(server.app)));

    expect(await collect(owner)).toMatchObject([
      {title: 'Payment due 22 June', body: 'Café Nord: €1,234.50'},
    ]);
    const [message] = await collect(plain);
    expect(message.body).toBe('Café Nord');
    expect(message).not.toHaveProperty('amount');
  });

  test('each user has it kept until their app has had it, for a week at most', async () => {
    const absent = await company.addUser(['orders']);
    const {id} = await company.addOrder();
    expect(targets(await collect(owner))).toEqual([id]);
    expect(await collect(owner)).toEqual([]);

    server.setTime(NOW + 7 * 24 * HOUR_MS);
    expect(targets(await collect(absent, {keep: true}))).toEqual([id]);
    server.setTime(NOW + 7 * 24 * HOUR_MS + 1);
    expect(await collect(absent)).toEqual([]);
  });

  test('a receipt with ids that make no sense is ignored', async () => {
    const socket = await owner.live();
    socket.send({type: 'received', ids: ['\0', 'abc', 7, null, {}]});
    socket.send({type: 'received', ids: 'all'});
    socket.send({type: 'ping'});
    expect(await socket.next('pong')).toEqual({type: 'pong'});
  });

  test('a large import ends in one notification for the rest', async () => {
    const {
      customer_id,
      lines: [line],
    } = await company.addOrder();
    await collect(owner);
    const items = Array.from({length: 80}, (_, nth) => ({
      id: randomUUID(),
      number: `B-${nth}`,
      customer_id,
      lines: [{...line, id: randomUUID()}],
    }));
    await ok(owner.put('/office/orders', {items}));

    const notifications = await collect(owner);
    expect(notifications).toHaveLength(50);
    expect(notifications.at(-1).title).toBe('31 more new orders');
  });

  test("a device's token is stored once, for whoever registered it last", async () => {
    const device = {token: 'ü'.repeat(1000), platform: 'Android 15'};
    const colleague = await company.addUser([]);
    await ok(owner.post('/devices', device));
    await ok(colleague.post('/devices', device));

    const stored = await server.db
      .selectFrom('device_tokens')
      .selectAll()
      .where('company_id', '=', company.id)
      .execute();
    expect(stored).toMatchObject([{...device, user_id: colleague.id}]);
  });
});

forEachKind('dues', kind => {
  test('are checked at start and then hourly', async () => {
    const storage = await storageForTest(kind);
    let time = NOW;
    const start = () => startServer(storage, {now: () => new Date(time)});
    const first = await start();
    const company = await first.newCompany();
    const soon = await addDue(company, '2026-06-22');
    const later = await addDue(company, '2026-06-23');
    await first.close();

    const intervals = vi.spyOn(globalThis, 'setInterval');
    const second = await start();
    onTestFinished(second.close);
    const hourly = intervals.mock.calls.filter(([, ms]) => ms === HOUR_MS);
    intervals.mockRestore();
    const owner = await signIn(second.url, company.owner.credentials);
    await second.app.caughtUp();
    expect(targets(await collect(owner))).toEqual([soon.id]);

    time += 24 * HOUR_MS;
    await Promise.all(hourly.map(([task]) => task()));
    expect(targets(await collect(owner))).toEqual([later.id]);
  });
});
