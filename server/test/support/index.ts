import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  onTestFinished,
} from 'vitest';
import {createStorage, POSTGRES_URL, type DatabaseKind} from './databases';
import {endProcesses} from './process';
import {startServer, type ServerOptions, type TestServer} from './server';

export * from './client';
export * from './company';
export * from './databases';
export * from './process';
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

/** An empty database for the running test, removed afterwards along with the test's processes. */
export async function storageForTest(kind: DatabaseKind) {
  const storage = await createStorage(kind);
  onTestFinished(() => endProcesses().then(storage.remove));
  return storage;
}

/** Runs a suite once for each kind of database, without starting a server. */
export function forEachKind(
  title: string,
  suite: (kind: DatabaseKind) => void,
) {
  describe(`${title} (embedded)`, () => suite('embedded'));
  describe.skipIf(!POSTGRES_URL)(`${title} (postgres)`, () =>
    suite('postgres'),
  );
}

/** Matches a command that failed with a single line, which holds the text. */
export function oneLine(text: string) {
  return {
    code: 1,
    stderr: expect.stringMatching(new RegExp(`^.*${text}.*\n$`)),
  };
}
