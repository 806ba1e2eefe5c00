import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import {request} from 'node:http';
import {join} from 'node:path';
import {expect, test, vi} from 'vitest';
import {version} from '../../package.json';
import {
  apiClient,
  enterCompany,
  forEachKind,
  INIT,
  oneLine,
  runCommand,
  signIn,
  spawnServer,
  storageForTest,
} from './support';

test('--version and --help answer', async () => {
  expect((await runCommand(['--version'])).stdout).toBe(`${version}\n`);
  expect((await runCommand(['serve', '--help'])).stdout).toContain(
    'DATABASE_URL',
  );
});

test('a failing disk ends the server with one line, and it starts again with its data', async () => {
  const {env} = await storageForTest('embedded');
  await runCommand(INIT, env);
  const marker = join(env.DATA_DIR, 'disk-is-broken');
  const failingDisk = `import fs from 'node:fs';
    fs.fsyncSync = () => { if (fs.existsSync(${JSON.stringify(marker)})) throw new Error('EIO'); };`;
  const server = await spawnServer({
    ...env,
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(failingDisk)}`,
  });
  const company = await enterCompany(server.url, 'acme');
  const order = await company.addOrder();

  await writeFile(marker, '');
  await expect(company.addCustomer()).rejects.toThrow();
  expect(await server.stop()).toMatchObject(oneLine('DATA_DIR'));
  const owner = apiClient((await spawnServer(env)).url, company.owner.token);
  expect(await owner.read(`/orders/${order.id}`)).toEqual(order);
});

forEachKind('commands', kind => {
  async function startAcme() {
    const {env} = await storageForTest(kind);
    expect(await runCommand(INIT, env)).toMatchObject({code: 0, stderr: ''});
    const server = await spawnServer(env);
    return {env, server, company: await enterCompany(server.url, 'acme')};
  }

  test('what was acknowledged, and a lockout, survive kill -9', async () => {
    const {env, server, company} = await startAcme();
    const order = await company.addDispatchedOrder();
    const guess = {company_code: 'ACME', username: 'guess', password: 'wrong'};
    await Promise.all(
      [1, 2, 3, 4, 5].map(() => company.owner.post('/auth/login', guess)),
    );
    const second = await runCommand(['serve'], {
      ...env,
      PORT: new URL(server.url).port,
    });
    expect(second).toMatchObject(
      oneLine(kind === 'embedded' ? 'in use by another process' : 'Set PORT'),
    );
    await server.stop('SIGKILL');

    const owner = apiClient((await spawnServer(env)).url, company.owner.token);
    expect(await owner.read(`/orders/${order.id}`)).toEqual(order);
    expect(
      (await owner.read(`/office/products/${order.lines[0].product_id}`)).stock,
    ).toBe(94);
    expect((await owner.post('/auth/login', guess)).body.code).toBe('locked');
  });

  test('shutdown finishes a request in flight, and the owner can then reset the password', async () => {
    const {
      env,
      server,
      company: {owner},
    } = await startAcme();
    const socket = await owner.live();
    const slow = request(`${server.url}/office/customers/${randomUUID()}`, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${owner.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(slow, 'continue');
    const stopped = server.stop();
    await vi.waitUntil(
      () => server.output.stdout.includes('shutting down'),
      30_000,
    );
    expect(await socket.closed).toBe(1001);
    const [response] = await once(slow.end('{"name":"Last"}'), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await stopped).toMatchObject({code: 0, stderr: ''});

    expect(await runCommand(INIT, env)).toMatchObject(
      oneLine('already exists'),
    );
    const password = 'a new password';
    let {token} = owner;
    for (const change of ['a new password', 'the same again']) {
      const reset = await runCommand(
        ['reset-password', '--code', 'acme', '--user', 'Owner'],
        {...env, OWNER_PASSWORD: password},
      );
      expect(reset.code).toBe(0);
      const {url, stop} = await spawnServer(env);
      const {status} = await apiClient(url, token).get('/me');
      expect(status, change).toBe(401);
      ({token} = await signIn(url, {...owner.credentials, password}));
      await stop();
    }
  });
});
