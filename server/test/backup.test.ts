import {readdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {
  apiClient,
  createStorage,
  endProcesses,
  ok,
  oneLine,
  runCommand,
  spawnServer,
  startServer,
} from './support';
import {jpegBytes, photoForm} from './support/field';

let storage, file, token, order, photo, whileRunning;
const jpeg = jpegBytes(300_000);

beforeAll(async () => {
  storage = await createStorage('embedded');
  file = join(storage.env.DATA_DIR, 'backup.tgz');
  const server = await startServer(storage);
  const company = await server.newCompany();
  token = company.owner.token;
  order = await company.addDispatchedOrder();
  photo = await ok(
    company.owner.post(`/orders/${order.id}/photos`, photoForm(jpeg)),
  );
  whileRunning = await runCommand(['backup', file], storage.env);
  await server.close();
  expect(await runCommand(['backup', file], storage.env)).toMatchObject({
    code: 0,
  });
});
afterAll(() => endProcesses().then(storage.remove));

test('a backup restored into an empty folder gives the same orders and photos', async () => {
  const env = {DATA_DIR: join(storage.env.DATA_DIR, 'elsewhere')};
  expect(await runCommand(['restore', file], env)).toMatchObject({code: 0});
  const owner = apiClient((await spawnServer(env)).url, token);
  expect(await owner.read(`/orders/${order.id}`)).toEqual(order);
  expect((await owner.read('/office/photos')).items).toEqual([photo]);
  expect(jpeg.equals(await owner.read(photo.storage_path))).toBe(true);
});

test('backup refuses a running database, an existing file and a PostgreSQL server', async () => {
  expect(whileRunning).toMatchObject(oneLine('in use by another process'));
  expect(await runCommand(['backup', file], storage.env)).toMatchObject(
    oneLine('already exists'),
  );
  expect(
    await runCommand(['backup', file], {
      DATABASE_URL: `postgres:///unused?host=${storage.env.DATA_DIR}`,
    }),
  ).toMatchObject(oneLine('pg_dump'));
});

test('restore replaces a database only when asked, only with a whole backup, and keeps the old one', async () => {
  const {env} = storage;
  const replaced = async () =>
    (await readdir(env.DATA_DIR)).filter(name => name.includes('replaced'));
  const cut = join(env.DATA_DIR, 'cut.tgz');
  await writeFile(cut, (await readFile(file)).subarray(0, -20_000));

  expect(await runCommand(['restore', file], env)).toMatchObject(
    oneLine('--replace'),
  );
  expect(await runCommand(['restore', cut, '--replace'], env)).toMatchObject(
    oneLine('not a complete backup'),
  );
  expect(await replaced()).toEqual([]);
  expect(await runCommand(['restore', file, '--replace'], env)).toMatchObject({
    code: 0,
  });
  expect(await replaced()).toHaveLength(1);
});
