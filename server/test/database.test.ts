import fs from 'node:fs';
import {join} from 'node:path';
import {sql} from 'kysely';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {lockFolder} from '../src/db/embedded/folderLock';
import {keepUp} from '../src/db/embedded/upkeep';
import {MIGRATIONS} from '../src/db/migrations';
import {openDatabase, withDatabase} from '../src/db/open';
import {administer, forEachKind, POSTGRES_URL, storageForTest} from './support';

describe('the embedded database', () => {
  test('syncs its log to disk before a commit is acknowledged', async () => {
    const {location} = await storageForTest('embedded');
    await withDatabase(location, async ({db}) => {
      const synced = [];
      const spy = vi
        .spyOn(fs, 'fsyncSync')
        .mockImplementation(file => synced.push(fs.fstatSync(file).ino));
      onTestFinished(() => spy.mockRestore());
      await sql`insert into companies values (gen_random_uuid(), 'SYNC', '', '', '', '')`.execute(
        db,
      );

      const wal = join(location.directory, 'pg_wal');
      expect(
        fs.readdirSync(wal).map(name => fs.statSync(join(wal, name)).ino),
      ).toContain(synced[0]);
    });
  });

  test('has one holder at a time, however long its path', async () => {
    const {env} = await storageForTest('embedded');
    const directory = join(env.DATA_DIR, 'long'.repeat(40), 'database');
    const claims = await Promise.allSettled(
      [1, 2, 3].map(() => lockFolder(directory)),
    );
    const held = claims.filter(claim => claim.status === 'fulfilled');
    expect(held.length).toBeLessThanOrEqual(1);
    await held[0]?.value();

    const release = await lockFolder(directory);
    await expect(openDatabase({directory})).rejects.toThrow(
      'in use by another process',
    );
    await release();
  });

  test('analyses a table that has grown', async () => {
    const {location} = await storageForTest('embedded');
    await withDatabase(location, async ({db}) => {
      await sql`create table grown as select generate_series(1, 500)`.execute(
        db,
      );
      await keepUp(db);
      const {rows} =
        await sql`select reltuples from pg_class where relname = 'grown'`.execute(
          db,
        );
      expect(rows).toEqual([{reltuples: 500}]);
    });
  });
});

forEachKind('values', kind => {
  test('a time is read as ISO 8601 in UTC, to the millisecond', async () => {
    const {location} = await storageForTest(kind);
    const {rows} = await withDatabase(location, ({db}) =>
      sql`select ('2026-06-01 00:30:00' || fraction || '+02')::timestamptz as at
        from unnest(array['', '.5', '.05', '.123', '.123456']) fraction`.execute(
        db,
      ),
    );
    expect(rows).toEqual(
      ['000', '500', '050', '123', '123'].map(ms => ({
        at: `2026-05-31T22:30:00.${ms}Z`,
      })),
    );
  });
});

forEachKind('migrations', kind => {
  test('a database from a newer release is refused', async () => {
    const {location} = await storageForTest(kind);
    await withDatabase(location, ({db}) =>
      sql`insert into migrations values (${MIGRATIONS.length + 1})`.execute(db),
    );
    await expect(openDatabase(location)).rejects.toThrow(
      'from a newer release',
    );
  });
});

test.skipIf(!POSTGRES_URL)(
  'servers that start together migrate once',
  async () => {
    const {location} = await storageForTest('postgres');
    const applied = await Promise.all(
      [1, 2, 3, 4].map(() =>
        withDatabase(location, ({db}) =>
          sql`select from migrations`.execute(db),
        ),
      ),
    );
    expect(applied.map(({rows}) => rows.length)).toEqual(
      Array(4).fill(MIGRATIONS.length),
    );
  },
);

test.skipIf(!POSTGRES_URL)(
  'a database that cannot hold every alphabet is refused',
  async () => {
    const {location} = await storageForTest('postgres');
    const name = new URL(location.url).pathname.slice(1);
    await administer(`drop database ${name}`);
    await administer(
      `create database ${name} template template0 encoding 'LATIN1' locale 'C'`,
    );
    await expect(openDatabase(location)).rejects.toThrow('a UTF8 database');
  },
);
