import {once} from 'node:events';
import {createServer} from 'node:net';
import {join} from 'node:path';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {
  createStorage,
  endProcesses,
  INIT,
  oneLine,
  runCommand,
} from './support';

let storage;
beforeAll(async () => {
  storage = await createStorage('embedded');
});
afterAll(() => endProcesses().then(storage.remove));

const run = (args, env) => runCommand(args, {...storage.env, ...env});

/** Reserved for documentation, so no machine can listen on it. */
const NOT_THIS_MACHINE = '192.0.2.1';

test.each([
  ['PORT', ['serve'], {PORT: 'eighty'}],
  ['HOST', ['serve'], {HOST: NOT_THIS_MACHINE}],
  ['LOG_LEVEL', ['serve'], {LOG_LEVEL: 'loud'}],
  ['TRUST_PROXY', ['serve'], {TRUST_PROXY: 'true'}],
  ['DEMO_PASSWORD', ['demo'], {HOST: NOT_THIS_MACHINE, DEMO_PASSWORD: ''}],
  ['OWNER_PASSWORD', INIT, {OWNER_PASSWORD: ''}],
  ['--code', [...INIT, '--code', 'A B'], {}],
  ['--time-zone', [...INIT, '--time-zone', 'Berlin'], {}],
])('a bad %s gets one clear line', async (name, args, env) => {
  expect(await run(args, env)).toMatchObject(oneLine(name));
});

test('a DATA_DIR that is a file gets one clear line', async () => {
  const DATA_DIR = join(storage.location.directory, 'PG_VERSION');
  expect(await run(['serve'], {DATA_DIR})).toMatchObject(oneLine('DATA_DIR'));
});

test.each([
  ['of another kind', 'mysql://wfs:secret@/wfs'],
  ['with a bare slash in its password', 'postgres://wfs:secret/1@/wfs'],
  ['where nothing listens', 'postgres://wfs:secret@/wfs'],
])(
  'a DATABASE_URL %s gets one clear line, without the password',
  async (_fault, url) => {
    const result = await run(['serve'], {
      DATABASE_URL: `${url}?host=${storage.env.DATA_DIR}`,
    });
    expect(result).toMatchObject(oneLine('DATABASE_URL'));
    expect(result.stdout + result.stderr).not.toContain('secret');
  },
);

test('a busy port gets one clear line', async () => {
  const occupant = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => occupant.close());
  await once(occupant, 'listening');
  const PORT = String(occupant.address().port);
  expect(await run(['serve'], {PORT})).toMatchObject(
    oneLine(`Port ${PORT} is in use`),
  );
});
