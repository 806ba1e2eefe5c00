import {resolve} from 'node:path';
import {backUp, restore} from '../db/embedded/backup';
import {SetupError} from '../errors';
import {readSettings} from '../settings';

function embeddedDirectory(): string {
  const {database} = readSettings();
  if ('url' in database) {
    throw new SetupError(
      "With DATABASE_URL set, use PostgreSQL's pg_dump and pg_restore.",
    );
  }
  return database.directory;
}

export async function writeBackup(file: string): Promise<void> {
  await backUp(embeddedDirectory(), resolve(file));
  console.log(`Wrote ${file}.`);
}

export async function restoreBackup(
  file: string,
  options: {replace: boolean},
): Promise<void> {
  const kept = await restore(embeddedDirectory(), resolve(file), options);
  console.log(`Restored ${file}.`);
  if (kept) {
    console.log(`The database that it replaced is kept in ${kept}.`);
  }
}
