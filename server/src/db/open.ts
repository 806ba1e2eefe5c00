import type {Database} from './database';
import {migrate} from './migrate';
import {openPostgres} from './postgres';

/** A PostgreSQL server, or the embedded database's folder. */
export type DatabaseLocation = {url: string} | {directory: string};

/** Opens the database and migrates it. The embedded one is created if it is missing. */
export async function openDatabase(
  location: DatabaseLocation,
): Promise<Database> {
  const database =
    'url' in location
      ? openPostgres(location.url)
      : await (
          await import('./embedded/open')
        ).openEmbedded(location.directory);
  try {
    await migrate(database.db);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function withDatabase<Result>(
  location: DatabaseLocation,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(location);
  return work(database).finally(database.close);
}
