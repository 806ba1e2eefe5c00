import {ORDER_STATUSES} from '@wfs/domain';
import {beforeAll, expect, onTestFinished, test} from 'vitest';
import {loadDemo} from '../src/demo';
import {
  apiClient,
  ok,
  onDatabase,
  signIn,
  spawnServer,
  startServer,
  storageForTest,
} from './support';

const USERNAMES = ['owner', 'warehouse', 'driver', 'sales', 'counter'];

const enter = (url, username, password = 'demo-password') =>
  signIn(url, {company_code: 'DEMO', username, password});

onDatabase('embedded', 'the sample company', server => {
  let owner;
  beforeAll(async () => {
    await loadDemo(server.app);
    owner = await enter(server.url, 'owner');
  });
  const all = async collection =>
    (await owner.read(`/office/${collection}?limit=200`)).items;

  test('is labelled as sample data', () => {
    expect(owner.company.name).toContain('sample data');
  });

  test('has orders in every status, with long notes, variants and 300 lines', async () => {
    const orders = await all('orders');
    expect(new Set(orders.map(order => order.status))).toEqual(
      new Set(ORDER_STATUSES),
    );
    expect(orders.map(order => order.lines.length)).toContain(300);
    expect(orders.some(order => order.notes.length > 400)).toBe(true);
    expect(
      orders.some(order => order.lines.some(line => line.attributes)),
    ).toBe(true);
  });

  test('has customers with two numbers, no phone and no address', async () => {
    expect(await all('customers')).toEqual(
      expect.arrayContaining(
        [
          {phone: expect.stringContaining(' / ')},
          {phone: null},
          {address: null, lat: null},
        ].map(fields => expect.objectContaining(fields)),
      ),
    );
  });

  test.each([
    ['warehouse', '/purchase-orders?status=awaited'],
    ['driver', '/orders?status=dispatched'],
    ['sales', '/orders?status=preparing'],
    ['counter', '/products?q=apron'],
    ['owner', '/office/counts'],
  ])('gives %s something in %s', async (username, path) => {
    const user = await enter(server.url, username);
    expect((await user.read(path)).items).not.toEqual([]);
  });
});

test.each(['2031-02-28T23:01:00Z', '2031-10-31T22:59:00Z'])(
  'loaded at %s, it fills Home and Finance with nothing from the future',
  async time => {
    const server = await startServer('embedded', {now: () => new Date(time)});
    onTestFinished(server.close);
    await loadDemo(server.app);
    const owner = await enter(server.url, 'owner');

    const finance = await owner.read('/finance');
    const figures = {
      ...(await owner.read('/dashboard')),
      ...finance.warning_counts,
      ...finance.pending_cheques,
      margin: finance.margin,
    };
    expect(
      Object.keys(figures).filter(name => !(Number(figures[name]) > 0)),
    ).toEqual([]);
    expect(finance.top_products).toHaveLength(10);
    const [latest] = (await owner.read('/dashboard/sales')).items;
    expect(Date.parse(latest.delivered_at)).toBeLessThan(Date.parse(time));
  },
);

test('the demo command prints its accounts, and a restart keeps the work done', async () => {
  const {env} = await storageForTest('embedded');
  const first = await spawnServer(env, 'demo');
  const picker = await enter(first.url, 'warehouse');
  const [{id}] = (await picker.read('/orders?status=preparing')).items;
  await ok(picker.prepareAll(await picker.read(`/orders/${id}`)));
  const {stdout} = await first.stop();
  for (const text of ['DEMO', USERNAMES.join(', '), 'demo-password']) {
    expect(stdout).toContain(text);
  }

  const password = 'our own password';
  const second = await spawnServer({...env, DEMO_PASSWORD: password}, 'demo');
  const owner = await enter(second.url, 'owner', password);
  expect((await owner.read(`/orders/${id}`)).status).toBe('ready');

  await expect(enter(second.url, 'sales')).rejects.toThrow('wrong_credentials');
  expect((await apiClient(second.url, picker.token).get('/me')).status).toBe(
    401,
  );
  expect((await owner.read('/auth/samples')).samples.password).toBeNull();
  expect((await second.stop()).stdout).not.toContain(password);
});
