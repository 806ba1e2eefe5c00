import {EventEmitter, once} from 'node:events';
import {setTimeout} from 'node:timers/promises';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  apiClient,
  enterCompany,
  forEachKind,
  INIT,
  ok,
  runCommand,
  spawnServer,
  storageForTest,
} from '../support';
import {readBooks, startShift} from './shift';

/** When each kill comes: after so many replies, and so many milliseconds more. */
const KILLS = fc.sample(
  fc.noBias(fc.tuple(fc.integer({min: 1, max: 30}), fc.nat(20))),
  {seed: 9, numRuns: 20},
);

forEachKind('kill -9', kind => {
  test(
    '20 times during writes loses nothing acknowledged and applies nothing twice',
    {timeout: 600_000},
    async () => {
      const {env, location} = await storageForTest(kind);
      await runCommand(INIT, env);
      let serving = spawnServer(env);
      const company = await enterCompany((await serving).url, 'acme');
      const replies = new EventEmitter();
      const killedInMidRequest = new Set();

      async function send(...request) {
        const server = await serving;
        const reply = await apiClient(server.url, company.owner.token)
          .send(...request)
          .catch(() => null);
        if (!reply && server !== (await serving)) {
          killedInMidRequest.add(server);
          return send(...request);
        }
        replies.emit('reply');
        return ok(reply);
      }

      const shift = await startShift(company, send);
      for (const [count, delay] of KILLS) {
        const server = await serving;
        for (let seen = 0; seen < count; seen++) {
          await shift.until(once(replies, 'reply'));
        }
        await setTimeout(delay);
        serving = server.stop('SIGKILL').then(() => spawnServer(env));
      }
      const expected = await shift.end();
      await (await serving).stop();

      expect(await readBooks(location)).toEqual(expected);
      expect(killedInMidRequest.size).toBeGreaterThan(KILLS.length / 2);
    },
  );
});
