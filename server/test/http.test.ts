import {randomUUID} from 'node:crypto';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {brotliCompressSync} from 'node:zlib';
import {sql} from 'kysely';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {SIGN_INS_PER_MINUTE} from '../src/auth/routes';
import {PASSWORD, startServer} from './support';

const pages = mkdtempSync(join(tmpdir(), 'wfs-pages-'));
const log = [];
let server, company;

beforeAll(async () => {
  mkdirSync(join(pages, 'app/assets'), {recursive: true});
  writeFileSync(join(pages, 'secret.txt'), 'secret');
  writeFileSync(join(pages, 'app/index.html'), '<p>App</p>');
  writeFileSync(join(pages, 'app/assets/main-1a2b.js'), 'run()');
  writeFileSync(
    join(pages, 'app/assets/main-1a2b.js.br'),
    brotliCompressSync('run()'),
  );
  server = await startServer('embedded', {
    pagesDirectory: pages,
    trustProxy: ['127.0.0.1'],
    log: {level: 'debug', stream: {write: line => log.push(JSON.parse(line))}},
  });
  company = await server.newCompany();
});
afterAll(async () => {
  await server.close();
  rmSync(pages, {recursive: true});
});

const get = (url, headers = {}) => server.app.inject({url, headers});
const sendRaw = (method, url, payload, type = 'application/json') =>
  server.app.inject({
    method,
    url,
    payload,
    headers: {
      authorization: `Bearer ${company.owner.token}`,
      'content-type': type,
    },
  });

describe('pages', () => {
  test('the root leads to the app, and any of its screens gets the page', async () => {
    expect((await get('/')).headers.location).toBe('/app/');
    for (const path of ['/app/', `/app/orders/${randomUUID()}`]) {
      const {body, headers} = await get(path, {'accept-encoding': 'br, gzip'});
      expect(body).toBe('<p>App</p>');
      expect(headers).toMatchObject({
        'cache-control': 'no-cache',
        'x-content-type-options': 'nosniff',
        'content-security-policy':
          expect.stringContaining("default-src 'self'"),
      });
    }
  });

  test('hashed assets are precompressed and cached for good, but a missing one is not', async () => {
    expect(
      (await get('/app/assets/main-1a2b.js', {'accept-encoding': 'br'}))
        .headers,
    ).toMatchObject({
      'content-encoding': 'br',
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
    });
    expect(await get('/app/assets/gone.js')).toMatchObject({
      statusCode: 404,
      headers: {'cache-control': 'no-store'},
    });
  });

  test('nothing outside a page is served', async () => {
    for (const path of [
      '/app/..%2fsecret.txt',
      '/app/%00.js',
      '/app/%E0%A4%A',
      `/app/${'x'.repeat(5000)}.js`,
    ]) {
      const reply = await get(path);
      expect([400, 403, 404]).toContain(reply.statusCode);
      expect(reply.json()).toHaveProperty('code');
    }
  });

  test('a page that is not built says so', async () => {
    expect((await get('/desk/')).json().code).toBe('not_built');
  });
});

describe('requests', () => {
  test('a body that is not a JSON object gets 400, and one past the limit 413', async () => {
    const path = `/office/customers/${randomUUID()}`;
    for (const payload of ['{"name":', '', 'null', '[]', '{"__proto__":{}}']) {
      expect((await sendRaw('PUT', path, payload)).json().code).toBe(
        'bad_input',
      );
    }
    const padded = megabytes =>
      `{"items":[]}${' '.repeat(megabytes * 2 ** 20)}`;
    expect((await sendRaw('PUT', path, padded(1))).json().message).toContain(
      '1 MB',
    );
    expect(
      (await sendRaw('PUT', '/office/customers', padded(9))).statusCode,
    ).toBe(200);
    expect(
      (await sendRaw('PUT', '/office/customers', padded(10))).statusCode,
    ).toBe(413);
  });

  test('JSON is read under any label, and after a byte-order mark', async () => {
    for (const type of [
      'application/json; charset=utf-8',
      'text/plain',
      'application/x-www-form-urlencoded',
    ]) {
      const reply = await sendRaw(
        'PUT',
        `/office/customers/${randomUUID()}`,
        '\ufeff{"name":"Müller"}',
        type,
      );
      expect(reply.json().name).toBe('Müller');
    }
  });

  test('text in a Windows code page is refused, not stored garbled', async () => {
    const reply = await sendRaw(
      'PUT',
      `/office/customers/${randomUUID()}`,
      Buffer.from('{"name":"Müller"}', 'latin1'),
    );
    expect([reply.statusCode, reply.json().message]).toEqual([
      400,
      'body must be encoded as UTF-8.',
    ]);
  });

  test('an empty POST may be labelled as JSON', async () => {
    const {id} = await company.addOrder();
    expect(
      (await sendRaw('POST', `/office/orders/${id}/cancel`, '')).json().status,
    ).toBe('cancelled');
  });

  test('replies and refusals alike are never cached, sniffed or framed', async () => {
    for (const path of ['/health', '/orders', '/nowhere']) {
      expect((await get(path)).headers).toMatchObject({
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
        'content-security-policy': expect.stringContaining(
          "frame-ancestors 'none'",
        ),
        'strict-transport-security': expect.stringContaining('max-age'),
      });
    }
  });

  test('a page on another origin may call the API with its token', async () => {
    const {headers} = await server.app.inject({
      method: 'OPTIONS',
      url: '/me',
      headers: {
        origin: 'https://other.example',
        'access-control-request-method': 'PATCH',
        'access-control-request-headers': 'authorization',
      },
    });
    expect(headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'authorization',
    });
    expect(headers).not.toHaveProperty('access-control-allow-credentials');
  });

  test('sign-in is limited per address, which only a trusted proxy may state', async () => {
    const attempt = async (remoteAddress, stated) => {
      const reply = await server.app.inject({
        method: 'POST',
        url: '/auth/login',
        payload: {},
        remoteAddress,
        headers: {'x-forwarded-for': stated},
      });
      return reply.json().code;
    };
    for (let count = 0; count < SIGN_INS_PER_MINUTE; count++) {
      expect(await attempt('127.0.0.1', '192.0.2.1')).toBe('bad_input');
    }
    expect(await attempt('127.0.0.1', '192.0.2.1')).toBe('rate_limited');
    expect(await attempt('192.0.2.1', '192.0.2.2')).toBe('rate_limited');
    expect(await attempt('127.0.0.1', '192.0.2.2')).toBe('bad_input');
  });
});

test('the OpenAPI document has every API route, with its permission', async () => {
  const {paths} = (await get('/openapi.json')).json();
  for (const {method, url} of server.app.routeTable.filter(
    route => route.method !== 'HEAD' && !route.schema?.hide,
  )) {
    expect(paths[url.replace(/:(\w+)/g, '{$1}')]).toHaveProperty(
      method.toLowerCase(),
    );
  }
  expect(paths['/office/users/{id}'].put).toMatchObject({
    description: 'Needs office and manage_users.',
    requestBody: {
      content: {
        'application/json': {schema: {properties: {password: {minLength: 8}}}},
      },
    },
  });
});

test('the log holds no token, password or customer detail, even when a query fails', async () => {
  await company.owner.read('/orders?q=Hofmann');
  await company.owner.get('/nowhere/Hofmann');
  await sql`alter table customers add constraint broken check (name::int > 0) not valid`.execute(
    server.db,
  );
  const reply = await company.owner.put(`/office/customers/${randomUUID()}`, {
    name: 'Hofmann',
  });
  await sql`alter table customers drop constraint broken`.execute(server.db);

  expect(reply).toMatchObject({status: 500, body: {code: 'server_error'}});
  expect(log).toContainEqual(
    expect.objectContaining({route: '/orders', status: 200}),
  );
  expect(log).toContainEqual(expect.objectContaining({msg: 'request failed'}));
  for (const secret of ['Hofmann', PASSWORD, company.owner.token]) {
    expect(JSON.stringify([log, reply.body])).not.toContain(secret);
  }
});
