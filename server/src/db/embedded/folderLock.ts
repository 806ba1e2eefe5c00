import {hash, randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdir, readdir, realpath, rm, symlink, unlink} from 'node:fs/promises';
import {connect, createServer, type Server} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {SetupError} from '../../errors';

type Release = () => Promise<void>;

/**
 * Keeps a second process out of the embedded database, which has no lock of its
 * own. The lock is a listening socket: it holds however long its process stalls,
 * and ends the moment that process dies.
 */
export async function lockFolder(directory: string): Promise<Release> {
  await mkdir(`${directory}.lock`, {recursive: true, mode: 0o700}).catch(
    ({code}: NodeJS.ErrnoException) => {
      throw new SetupError(
        `DATA_DIR must be a folder that this user may write to (${code}).`,
      );
    },
  );
  const folder = await realpath(`${directory}.lock`);
  const claim = process.platform === 'win32' ? claimPipe : claimSocket;
  const release = await claim(folder);
  if (!release) {
    throw new SetupError(
      `The database in ${directory} is in use by another process. Stop that one first.`,
    );
  }
  return release;
}

async function claimPipe(folder: string): Promise<Release | null> {
  const pipe = `\\\\.\\pipe\\wfs-${hash('sha256', folder)}`;
  const server = await listenOn(pipe).catch(() => null);
  return server && (() => server[Symbol.asyncDispose]());
}

/** Listens first and looks for others second, so two that start together cannot both win. */
async function claimSocket(folder: string): Promise<Release | null> {
  const name = randomBytes(6).toString('hex');
  // A socket's path may be only about 100 bytes long.
  const shortcut = join(tmpdir(), `wfs-${name}`);
  await symlink(folder, shortcut);
  try {
    const server = await listenOn(join(shortcut, name));
    const release = async (): Promise<void> => {
      server.close();
      await rm(join(folder, name), {force: true});
    };
    const others = (await readdir(folder)).filter(other => other !== name);
    for (const other of others) {
      if (await isAlive(join(shortcut, other))) {
        await release();
        return null;
      }
      await rm(join(folder, other), {force: true});
    }
    return release;
  } finally {
    await unlink(shortcut);
  }
}

async function listenOn(path: string): Promise<Server> {
  const server = createServer(socket => socket.destroy()).unref();
  await once(server.listen(path), 'listening');
  return server;
}

function isAlive(path: string): Promise<boolean> {
  const socket = connect(path);
  return once(socket, 'connect')
    .then(
      () => true,
      ({code = ''}: NodeJS.ErrnoException) =>
        !['ECONNREFUSED', 'ENOENT', 'ENOTSOCK'].includes(code),
    )
    .finally(() => socket.destroy());
}
