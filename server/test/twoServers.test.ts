import {randomUUID} from 'node:crypto';
import {CLOSE_UNAUTHORIZED} from '@wfs/domain';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {recordChanges} from '../src/changes/record';
import {inTransaction} from '../src/context';
import {
  apiClient,
  endProcesses,
  ok,
  POSTGRES_URL,
  spawnServer,
  startServer,
} from './support';

describe.skipIf(!POSTGRES_URL)('two server processes on one PostgreSQL', () => {
  let here, there, company, owner;
  const elsewhere = user => apiClient(there.url, user.token);

  beforeAll(async () => {
    here = await startServer('postgres', {log: {level: 'silent'}});
    there = await spawnServer(here.storage.env);
    company = await here.newCompany();
    owner = company.owner;
  });
  afterAll(() => endProcesses().then(here.close));

  test('a tap on one reaches a phone on the other, and so does disabling the account', async () => {
    const order = await company.addOrder();
    const picker = await company.addUser(['orders']);
    const socket = await elsewhere(picker).live();
    await ok(owner.tap(order, order.lines[0]));
    expect(await socket.next('order')).toMatchObject({
      version: 2,
      lines: [{ready: true}],
    });

    await company.save('users', {id: picker.id, active: false});
    expect(await socket.closed).toBe(CLOSE_UNAUTHORIZED);
    expect((await elsewhere(picker).get('/orders')).status).toBe(401);
  });

  test('a change that was written first and commits last is not missed', async () => {
    const slow = {collection: 'customers', id: randomUUID(), action: 'created'};
    const {next} = await inTransaction(here.app, company.actor, async write => {
      await recordChanges(write, [slow]);
      await company.addCustomer();
      return owner.read('/office/changes?cursor=latest');
    });
    expect(
      (await owner.read(`/office/changes?cursor=${next}`)).items,
    ).toMatchObject([slow]);
  });

  test('feed readers miss none of 1,000 concurrent writes, and agree on their order', async () => {
    const orders = await Promise.all(
      Array.from({length: 50}, () => company.addOrder({lines: 20})),
    );
    const taps = Array.from({length: 20}, (_, line) =>
      orders.map(order => [order, order.lines[line]]),
    ).flat();
    const clients = [owner, elsewhere(owner)];
    const start = await owner.read('/office/changes?cursor=latest');
    let writing = true;

    async function follow(client) {
      const seen = [];
      for (let page = start, finished = false; !finished || page.more;) {
        finished = !writing;
        page = await client.read(`/office/changes?cursor=${page.next}`);
        seen.push(...page.items.map(change => change.id));
      }
      return seen;
    }
    const readers = Promise.all(clients.map(follow));
    await Promise.all(
      Array.from({length: 32}, async (_, worker) => {
        while (taps.length > 0) {
          await ok(clients[worker % 2].tap(...taps.pop()));
        }
      }),
    );
    writing = false;

    const [first, second] = await readers;
    expect(first).toEqual(second);
    expect(first.toSorted()).toEqual(
      orders.flatMap(order => Array(20).fill(order.id)).sort(),
    );
  });
});
