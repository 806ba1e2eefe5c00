import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {cp, mkdir, mkdtemp, rename, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';
import pg from 'pg';
import manifest from '../../../package.json';
import type {DatabaseLocation} from '../../src/db/open';

export type DatabaseKind = 'embedded' | 'postgres';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export interface Storage {
  location: DatabaseLocation;
  /** The settings that point a command at it. */
  env: Record<string, string>;
  remove: () => Promise<void>;
}

const TEMPLATE = fileURLToPath(
  new URL(
    `../../../node_modules/.cache/pglite-${manifest.dependencies['@electric-sql/pglite']}`,
    import.meta.url,
  ),
);

/** Creating an embedded database takes seconds, so tests copy an empty one. */
async function emptyTemplate() {
  if (!existsSync(TEMPLATE)) {
    const {createEmptyDatabase} = await import('../../src/db/embedded/engine');
    await mkdir(dirname(TEMPLATE), {recursive: true});
    const draft = await mkdtemp(`${TEMPLATE}-`);
    await createEmptyDatabase(draft);
    // Another worker may have finished first.
    await rename(draft, TEMPLATE).catch(() => rm(draft, {recursive: true}));
  }
  return TEMPLATE;
}

export async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty, unmigrated database that nothing has open. */
export async function createStorage(kind: DatabaseKind): Promise<Storage> {
  if (kind === 'embedded') {
    const folder = await mkdtemp(join(tmpdir(), 'wfs-test-'));
    const directory = join(folder, 'database');
    await cp(await emptyTemplate(), directory, {recursive: true});
    return {
      location: {directory},
      env: {DATA_DIR: folder, DATABASE_URL: ''},
      remove: () => rm(folder, {recursive: true, force: true}),
    };
  }
  const name = `wfs_test_${randomUUID().replaceAll('-', '')}`;
  const url = Object.assign(new URL(POSTGRES_URL!), {pathname: name}).href;
  await administer(`create database ${name}`);
  return {
    location: {url},
    env: {DATABASE_URL: url},
    remove: () => administer(`drop database ${name} with (force)`),
  };
}
