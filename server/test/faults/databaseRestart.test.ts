import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {findPostgres, startPostgres} from '../../../scripts/lib/postgres';
import {CLOSE} from '../../src/live/connection';
import {
  endProcesses,
  enterCompany,
  INIT,
  ok,
  openSocket,
  runCommand,
  spawnServer,
} from '../support';
import {readBooks, startShift} from './shift';

const PATIENTLY = {timeout: 60_000, interval: 100};

describe.skipIf(!findPostgres())(
  'restarting PostgreSQL under a running server',
  () => {
    let postgres, server, company, owner;
    beforeEach(async () => {
      postgres = await startPostgres();
      const env = {DATABASE_URL: postgres.url};
      await runCommand(INIT, env);
      server = await spawnServer(env);
      company = await enterCompany(server.url, 'acme');
      owner = company.owner;
    });
    afterEach(() => endProcesses().then(postgres.remove));

    test('gives 503 and signs nobody out; then live updates resume and a phone catches up', async () => {
      const order = await company.addOrder();
      const phone = await company.addUser(['orders']);
      const {next} = await phone.read('/orders/changes');
      const socket = await phone.live();
      const client_id = randomUUID();
      const tap = () => owner.tap(order, order.lines[0], {client_id});

      await postgres.stop();
      expect(await socket.closed).toBe(CLOSE.tryLater);
      for (const reply of [
        await tap(),
        await phone.get('/health'),
        await phone.get('/orders'),
        await phone.post('/auth/login', phone.credentials),
      ]) {
        expect(reply).toMatchObject({status: 503, body: {code: 'unavailable'}});
      }
      const early = await openSocket(server.url);
      early.send({token: phone.token});
      expect(await early.closed).toBe(CLOSE.tryLater);

      await postgres.start();
      await ok(tap());
      const resumed = await vi.waitFor(phone.live, PATIENTLY);
      expect(
        (await phone.read(`/orders/changes?cursor=${next}`)).items,
      ).toMatchObject([{id: order.id, version: 2, ready_count: 1}]);
      await ok(owner.tap(order, order.lines[1]));
      await vi.waitFor(
        () =>
          expect(resumed.messages).toContainEqual(
            expect.objectContaining({order_id: order.id, version: 3}),
          ),
        PATIENTLY,
      );
    });

    test('in the middle of writes loses none of them and applies none twice', async () => {
      const statuses = [];
      async function send(...request) {
        const reply = await owner.send(...request);
        statuses.push(reply.status);
        return reply.status === 503
          ? setTimeout(50).then(() => send(...request))
          : ok(reply);
      }
      const shift = await startShift(company, send);
      function untilReplies(status) {
        statuses.length = 0;
        return shift.until(
          vi.waitUntil(
            () => statuses.filter(seen => seen === status).length >= 20,
            PATIENTLY,
          ),
        );
      }

      for (let restart = 0; restart < 3; restart++) {
        await untilReplies(200);
        await postgres.stop();
        await untilReplies(503);
        await postgres.start();
      }
      const expected = await shift.end();
      expect(await readBooks({url: postgres.url})).toEqual(expected);
    });
  },
);
