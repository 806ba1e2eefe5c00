import {sql} from 'kysely';
import type {Db} from '../tables';

/**
 * What a PostgreSQL server's background processes do. Without it the embedded
 * database would plan queries blind, and its tables and log would only grow.
 */
export async function keepUp(db: Db): Promise<void> {
  await sql`select pg_stat_force_next_flush()`.execute(db);
  // The size test covers a restart, which may lose the counters.
  const {rows} = await sql<{name: string}>`
    select c.relname as name
    from pg_stat_user_tables s join pg_class c on c.oid = s.relid
    where s.n_mod_since_analyze > 200 + c.reltuples / 10
      or pg_relation_size(c.oid) / 8192 > 8 + c.relpages * 1.2`.execute(db);
  for (const {name} of rows) {
    await sql`vacuum (analyze) ${sql.table(name)}`.execute(db);
  }
  await sql`checkpoint`.execute(db);
}
