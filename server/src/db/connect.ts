import {Kysely, PostgresDialect, type PostgresPoolClient} from 'kysely';
import pg from 'pg';
import {DatabaseUnavailable, isPassing} from './failures';
import {statementName} from './prepared';
import type {Db} from './tables';

const {builtins} = pg.types;
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.TIMESTAMPTZ, text => new Date(text).toISOString());

/** A broken connection also fails its next query, which is where it is reported. */
function ignoreError(): void {}

async function borrow(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: Error) => {
    throw new DatabaseUnavailable(error);
  });
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    client
      .query({text, values, name: statementName(text)})
      .catch((error: Error) => {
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
