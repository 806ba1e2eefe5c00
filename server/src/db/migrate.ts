import {sql} from 'kysely';
import {SetupError} from '../errors';
import {holdLock} from './locks';
import {MIGRATIONS} from './migrations';
import type {Db} from './tables';

/** Brings the database up to date, all or nothing, one process at a time. */
export function migrate(database: Db): Promise<void> {
  return database.transaction().execute(async db => {
    await checkServer(db);
    await holdLock(db, 'migrations');
    await sql`create table if not exists migrations (
      version integer primary key,
      applied_at timestamptz not null default now()
    )`.execute(db);
    const {rows} = await sql<{version: number | null}>`
      select max(version) as version from migrations`.execute(db);
    let version = rows[0]?.version ?? 0;

    if (version > MIGRATIONS.length) {
      throw new SetupError(
        `This database is from a newer release (format ${version}; this one reads up to ${MIGRATIONS.length}). Upgrade the server.`,
      );
    }
    for (const script of MIGRATIONS.slice(version)) {
      await sql.raw(script).execute(db);
      await sql`insert into migrations values (${++version})`.execute(db);
    }
  });
}

async function checkServer(db: Db): Promise<void> {
  const {rows} = await sql`
    select where current_setting('server_version_num')::integer >= 150000
      and current_setting('server_encoding') = 'UTF8'`.execute(db);
  if (rows.length === 0) {
    throw new SetupError(
      'DATABASE_URL must name a UTF8 database on PostgreSQL 15 or later.',
    );
  }
}
