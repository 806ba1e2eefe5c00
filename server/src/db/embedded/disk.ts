import fs from 'node:fs';
import {dirname, join} from 'node:path';

/** Forces a file, or a folder's list of files, onto the disk. */
export function syncPath(path: string): void {
  const isFolder = fs.statSync(path).isDirectory();
  if (isFolder && process.platform === 'win32') {
    return; // Windows cannot sync a folder.
  }
  const descriptor = fs.openSync(path, isFolder ? 'r' : 'r+');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Gives a finished folder its name, so that a crash leaves all of it or none. */
export function moveIntoPlace(draft: string, directory: string): void {
  const entries = fs.readdirSync(draft, {recursive: true, encoding: 'utf8'});
  for (const entry of [...entries, '.']) {
    syncPath(join(draft, entry));
  }
  fs.renameSync(draft, directory);
  syncPath(dirname(directory));
}

export function holdsDatabase(directory: string): boolean {
  return fs.existsSync(join(directory, 'PG_VERSION'));
}
