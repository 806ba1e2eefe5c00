import {buildApp, type AppOptions} from '../../src/app';
import {openDatabase} from '../../src/db/open';
import {apiClient} from './client';
import {newCompany} from './company';
import {createStorage, type DatabaseKind, type Storage} from './databases';

export type ServerOptions = Omit<AppOptions, 'database'>;
export type TestServer = Awaited<ReturnType<typeof startServer>>;

/**
 * The real server in this process, on a free port. Given a kind it gets a database
 * of its own, which `close` removes. It does not need Vitest.
 */
export async function startServer(
  source: DatabaseKind | Storage = 'embedded',
  options: ServerOptions = {},
) {
  const storage =
    typeof source === 'string' ? await createStorage(source) : source;
  const database = await openDatabase(storage.location);
  let fixedTime: Date | null = null;
  const app = await buildApp({
    now: () => fixedTime ?? new Date(),
    ...options,
    database,
  });
  const url = await app.listen({host: '127.0.0.1', port: 0});

  return {
    app,
    url,
    storage,
    db: database.db,
    anonymous: apiClient(url),
    newCompany: (details = {}) => newCompany(app, url, details),
    /** Stops the server's clock at a time. Null lets it run again. */
    setTime(time: string | number | Date | null) {
      fixedTime = time === null ? null : new Date(time);
    },
    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await database.close();
      if (storage !== source) {
        await storage.remove();
      }
    },
  };
}
