import fc from 'fast-check';
import {sql} from 'kysely';
import {beforeAll, expect, it} from 'vitest';
import {onDatabase} from '../../server/test/support';
import {startShift} from './shift';
import {STEPS} from './steps';

// SYNC_SEED and SYNC_RUNS search further than the usual run.
const SEARCH = {
  seed: Number(process.env.SYNC_SEED ?? 1),
  numRuns: Number(process.env.SYNC_RUNS ?? 25),
};

const scripts = fc.array(
  fc.tuple(
    fc.oneof(
      ...Object.entries(STEPS).map(([name, [weight]]) => ({
        weight,
        arbitrary: fc.constant(name),
      })),
    ),
    fc.nat(2),
    fc.nat(1),
    fc.nat(59),
  ),
  {maxLength: 250, size: 'max'},
);

onDatabase(
  'embedded',
  'three phones and the office on a bad network',
  server => {
    let staff;
    beforeAll(async () => {
      const company = await server.newCompany();
      const pickers = await Promise.all(
        [1, 2, 3].map(() => company.addUser(['orders', 'dispatch'])),
      );
      staff = {server, company, pickers};
    });

    async function play(script) {
      const shift = await startShift(staff);
      try {
        for (const phone of shift.phones) {
          await shift.catchUp(phone);
        }
        for (const [name, phone, order, pick] of script) {
          await STEPS[name][1]({
            shift,
            phone: shift.phones[phone],
            id: shift.orders[order].id,
            pick,
          });
          await shift.afterStep();
        }
        await shift.finish();
        return shift.ledger.taps;
      } finally {
        await shift.clearUp();
      }
    }

    it(
      'apply each tap once or report it as refused, and end equal to the server',
      {timeout: SEARCH.numRuns * 10_000},
      async () => {
        const taps = [];
        await fc.assert(
          fc.asyncProperty(scripts, async script => {
            taps.push(...(await play(script)));
          }),
          {...SEARCH, unbiased: true},
        );
        const applied = taps.filter(tap => tap.applied.length > 0).length;
        expect(applied).toBeGreaterThan(100);
        expect(taps.length - applied).toBeGreaterThan(100);
      },
    );

    it('do not, once the server forgets each client_id', async () => {
      await sql`create function forget() returns trigger language plpgsql as 'begin return null; end'`.execute(
        server.db,
      );
      await sql`create trigger forget before insert on applied_writes for each row execute function forget()`.execute(
        server.db,
      );
      const {errorInstance} = await fc.check(
        fc.asyncProperty(scripts, script => play(script).then(() => true)),
        {seed: 1, unbiased: true, endOnFailure: true},
      );
      expect(errorInstance?.actual).toMatch(/applied, yet reported as refused/);
    });
  },
);
