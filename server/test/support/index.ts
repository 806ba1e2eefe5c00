import {afterAll, afterEach, beforeAll, describe} from 'vitest';
import {POSTGRES_URL, type DatabaseKind} from './databases';
import {startServer, type ServerOptions, type TestServer} from './server';

export * from './client';
export * from './company';
export * from './databases';
export * from './server';

/** Runs a suite against one server, which is ready once the suite's hooks and tests run. */
export function onDatabase(
  kind: DatabaseKind,
  title: string,
  suite: (server: TestServer) => void,
  options?: ServerOptions,
) {
  describe.skipIf(kind === 'postgres' && !POSTGRES_URL)(
    `${title} (${kind})`,
    () => {
      const server = {} as TestServer;
      beforeAll(async () => {
        Object.assign(server, await startServer(kind, options));
      });
      afterEach(() => server.setTime(null));
      afterAll(() => server.close());
      suite(server);
    },
  );
}

/** Runs a suite on the embedded database, and on PostgreSQL if TEST_DATABASE_URL is set. */
export function onEachDatabase(
  title: string,
  suite: (server: TestServer) => void,
  options?: ServerOptions,
) {
  onDatabase('embedded', title, suite, options);
  onDatabase('postgres', title, suite, options);
}
