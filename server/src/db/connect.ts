import {Kysely, PostgresDialect, type PostgresPoolClient} from 'kysely';
import pg from 'pg';
import {DatabaseUnavailable, isPassing} from './failures';
import {statementName} from './prepared';
import type {Db} from './tables';

/** Takes a time such as "2026-05-31 22:30:00.5+00". Going through Date is several times slower. */
function toIsoTime(text: string): string {
  const [, day, time, fraction = ''] =
    /^(.{10}) (.{8})(?:\.(\d{1,3}))?\+00$/.exec(text) ?? [];
  return day
    ? `${day}T${time}.${fraction.padEnd(3, '0')}Z`
    : new Date(text).toISOString();
}

const {builtins} = pg.types;
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.TIMESTAMPTZ, toIsoTime);

/** A broken connection also fails its next query, which is where it is reported. */
function ignoreError(): void {}

/**
 * Under load, V8 allocates the driver's array of rows among long-lived objects. Rows
 * left in it would stay in memory until the next full collection.
 */
function takeRows(result: pg.QueryResult): pg.QueryResult {
  // A script of several statements gives a list of results instead.
  result.rows &&= result.rows.splice(0);
  return result;
}

async function borrow(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: Error) => {
    throw new DatabaseUnavailable(error);
  });
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    client
      .query({text, values, name: statementName(text)})
      .then(takeRows, (error: Error) => {
        throw isPassing(error) ? new DatabaseUnavailable(error) : error;
      });
  // Kysely's type also has an overload for cursors, which are not used here.
  return {query, release: client.release} as unknown as PostgresPoolClient;
}

/** Both databases go through node-postgres, so both give the same values and errors. */
export function connect(config: pg.PoolConfig): Db {
  const pool = new pg.Pool({...config, types});
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));
  return new Kysely({
    dialect: new PostgresDialect({
      pool: {connect: () => borrow(pool), end: () => pool.end()},
    }),
  });
}
