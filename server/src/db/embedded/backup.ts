import {createWriteStream, existsSync} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {create, extract} from 'tar';
import {SetupError} from '../../errors';
import {openDatabase} from '../open';
import {holdsDatabase, moveIntoPlace, syncPath} from './disk';
import {lockFolder} from './folderLock';
import {makeDraft} from './open';

/** A backup is the database's folder as a .tar.gz, taken while nothing has it open. */
export async function backUp(directory: string, file: string): Promise<void> {
  if (!holdsDatabase(directory)) {
    throw new SetupError(`There is no database in ${directory}.`);
  }
  if (existsSync(file)) {
    throw new SetupError(`${file} already exists. Choose another name.`);
  }
  const release = await lockFolder(directory);
  const partial = `${file}.partial`;
  try {
    await pipeline(
      create({cwd: directory, gzip: {level: 1}, portable: true}, ['.']),
      createWriteStream(partial, {mode: 0o600}),
    );
    syncPath(partial);
    await rename(partial, file);
  } finally {
    await rm(partial, {force: true});
    await release();
  }
}

/** Returns the folder that now holds the replaced database, if there was one. */
export async function restore(
  directory: string,
  file: string,
  {replace}: {replace: boolean},
): Promise<string | null> {
  if (!existsSync(file)) {
    throw new SetupError(`${file} does not exist.`);
  }
  const release = await lockFolder(directory);
  const draft = await makeDraft(directory);
  try {
    const kept = holdsDatabase(directory)
      ? `${directory}.replaced-${Date.now()}`
      : null;
    if (kept && !replace) {
      throw new SetupError(
        `${directory} already holds a database. Restore into an empty DATA_DIR, or add --replace.`,
      );
    }
    await unpack(file, draft);
    if (kept) {
      await rename(directory, kept);
    }
    moveIntoPlace(draft, directory);
    return kept;
  } finally {
    await rm(draft, {recursive: true, force: true});
    await rm(`${draft}.lock`, {recursive: true, force: true});
    await release();
  }
}

/** Proves that the backup is whole, and that this release can open it. */
async function unpack(file: string, draft: string): Promise<void> {
  const refusal = (cause: string): SetupError =>
    new SetupError(`${file} is not a complete backup (${cause}).`);
  await extract({file, cwd: draft, strict: true, preserveOwner: false}).catch(
    (error: Error) => {
      throw refusal(error.message);
    },
  );
  if (!holdsDatabase(draft)) {
    throw refusal('it holds no database');
  }
  await (await openDatabase({directory: draft})).close();
}
