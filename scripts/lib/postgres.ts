import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {chownSync, existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';
import {freePort} from './ports';

interface ThrowawayPostgres {
  /** Connects as a superuser. It stays the same across restarts. */
  url: string;
  /** Drops every connection and keeps the data. */
  stop(): Promise<void>;
  start(): Promise<void>;
  restart(): Promise<void>;
  /** Stops it if it is running, and deletes its data. */
  remove(): Promise<void>;
}

/** Debian and Ubuntu keep the server's programs off the PATH. */
function debianFolders(): string[] {
  const versions = '/usr/lib/postgresql';
  return (existsSync(versions) ? readdirSync(versions) : [])
    .sort((a, b) => Number(b) - Number(a))
    .map(version => join(versions, version, 'bin'));
}

/** The folder that holds PostgreSQL's server programs, if they are installed. */
export function findPostgres(): string | undefined {
  const suffix = process.platform === 'win32' ? '.exe' : '';
  return [
    ...(process.env.PATH ?? '').split(delimiter),
    ...debianFolders(),
  ].find(folder =>
    ['initdb', 'pg_ctl', 'postgres'].every(name =>
      existsSync(join(folder, name + suffix)),
    ),
  );
}

/** PostgreSQL refuses to run as root. */
function accountInPlaceOfRoot(): {uid: number; gid: number} | undefined {
  const id = (flag: string): number =>
    Number(execFileSync('id', [flag, 'postgres'], {encoding: 'utf8'}));
  return process.getuid?.() === 0 ? {uid: id('-u'), gid: id('-g')} : undefined;
}

/** Starts an empty cluster in a temporary folder, on a free loopback port. */
export async function startPostgres(): Promise<ThrowawayPostgres> {
  const programs = findPostgres();
  if (!programs) {
    throw new Error("PostgreSQL's initdb and pg_ctl are not on the PATH");
  }
  const account = accountInPlaceOfRoot();
  const data = mkdtempSync(join(tmpdir(), 'wfs-postgres-'));
  if (account) {
    chownSync(data, account.uid, account.gid);
  }

  const run = async (program: string, ...args: string[]): Promise<void> => {
    const child = spawn(join(programs, program), ['-D', data, ...args], {
      ...account,
      cwd: data,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    const [code] = await once(child, 'exit');
    if (code !== 0) {
      throw new Error(`${program} failed in ${data}`);
    }
  };

  const port = await freePort();
  const settings = `-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c max_connections=300`;
  const start = (): Promise<void> =>
    run('pg_ctl', '-l', 'server.log', '-o', settings, 'start');
  const stop = (): Promise<void> => run('pg_ctl', '-m', 'fast', 'stop');

  await run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async restart(): Promise<void> {
      await stop();
      await start();
    },
    async remove(): Promise<void> {
      if (existsSync(join(data, 'postmaster.pid'))) {
        await run('pg_ctl', '-m', 'immediate', 'stop');
      }
      rmSync(data, {recursive: true, force: true});
    },
  };
}
