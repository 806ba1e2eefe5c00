import {PERMISSIONS} from '@wfs/domain';
import {beforeEach, expect, test} from 'vitest';
import {onEachDatabase, signIn} from '../support';
import {call, PUBLIC_ROUTES, ROUTES} from './routes';
import {COST, seed} from './seed';

const ALL = Object.keys(ROUTES);
const LISTS = ALL.filter(route => route.startsWith('GET') && !ROUTES[route].on);
const COST_FIELD = new RegExp(`purchase_price|unit_cost|"profit"|"${COST}"`);

const allBut = (...lacking) =>
  PERMISSIONS.filter(permission => !lacking.includes(permission));

/** Each route's `{status, body}`, with a token of its own, since the last route revokes it. */
async function walk(server, user, routes, records = {}) {
  const client = await signIn(server.url, user.credentials);
  const replies = {};
  for (const route of routes) {
    const {status, body} = await call(client, route, records);
    replies[route] = {status, body};
  }
  return replies;
}

const routesWhere = (replies, isFound) =>
  Object.keys(replies).filter(route => isFound(replies[route]));
const failures = replies => routesWhere(replies, reply => reply.status !== 200);
const mentions = (replies, pattern) =>
  routesWhere(replies, reply => pattern.test(JSON.stringify(reply)));

onEachDatabase('every route', server => {
  let company;
  beforeEach(async () => {
    // Stopped, so that no figure moves at midnight.
    server.setTime(Date.now());
    company = await server.newCompany();
  });
  async function heardBy(socket) {
    await server.app.caughtUp();
    socket.send({type: 'ping'});
    await socket.next('pong');
    return socket.messages;
  }

  test('is known to this walk', () => {
    const registered = server.app.routeTable.map(({method, url}) =>
      `${method} ${url}`.replace('HEAD', 'GET'),
    );
    expect(new Set(registered)).toEqual(new Set([...PUBLIC_ROUTES, ...ALL]));
  });

  test('refuses a call with no token, and one without its permission, which it names', async () => {
    const records = await seed(company, 'Ours');
    const user = await company.addUser([]);
    for (const route of ALL) {
      expect((await call(server.anonymous, route, records)).status, route).toBe(
        401,
      );

      for (const either of ROUTES[route].needs.map(need => need.split('|'))) {
        await company.save('users', {
          id: user.id,
          permissions: allBut(...either),
        });
        expect(await call(user, route, records), route).toMatchObject({
          status: 403,
          body: {permission: either[0]},
        });
      }
    }
  });

  test('asks for no permission beyond its own', async () => {
    const records = await seed(company, 'Ours');
    const user = await company.addUser([]);
    for (const route of ALL) {
      const [first, ...others] = ROUTES[route].needs;
      for (const permission of first?.split('|') ?? [[]]) {
        await company.save('users', {
          id: user.id,
          permissions: others.concat(permission),
        });
        expect([200, 404, 409], route).toContain(
          (await call(user, route, records)).status,
        );
      }
    }
  });

  test('shows another company nothing, and lets it change nothing', async () => {
    const stranger = (await server.newCompany()).owner;
    const emptyLists = await walk(server, stranger, LISTS);
    const socket = await stranger.live();
    const records = await seed(company, 'Ours');
    const ourLists = await walk(server, company.owner, LISTS);

    for (const route of ALL.filter(name => ROUTES[name].on)) {
      // To a PUT an unknown id is a new record, whose fields are missing.
      const {status, body} = await call(stranger, route, records);
      expect(status, route).toBe(route.startsWith('PUT') ? 400 : 404);
      expect(JSON.stringify(body), route).not.toContain('Ours');
    }
    expect(await walk(server, stranger, LISTS)).toEqual(emptyLists);
    expect((await stranger.read('/products?barcode=Ours')).items).toEqual([]);
    expect(
      (await heardBy(socket)).filter(({type}) => type !== 'changes'),
    ).toEqual([]);
    expect(await walk(server, company.owner, LISTS)).toEqual(ourLists);
  });

  test('keeps apart two companies whose records have the same ids', async () => {
    await seed(company, 'Ours');
    const ourLists = await walk(server, company.owner, LISTS);
    const twin = await server.newCompany();
    const replies = await walk(
      server,
      twin.owner,
      ALL,
      await seed(twin, 'Theirs'),
    );

    expect(failures(replies)).toEqual([]);
    expect(mentions(replies, /Ours/)).toEqual([]);
    expect(await walk(server, company.owner, LISTS)).toEqual(ourLists);
  });

  test('keeps costs from a user without view_cost, in replies, refusals and the socket', async () => {
    const user = await company.addUser(allBut('view_cost'));
    const socket = await user.live();
    const records = await seed(company, 'Ours');
    expect(
      mentions(await walk(server, company.owner, LISTS), COST_FIELD),
    ).toEqual(
      expect.arrayContaining([
        'GET /products',
        'GET /orders/changes',
        'GET /dashboard/sales',
      ]),
    );

    const accepted = await walk(server, user, ALL, records);
    expect(failures(accepted)).toEqual([]);
    expect(mentions(accepted, COST_FIELD)).toEqual([]);

    // By now the order is delivered, the goods are received and the level has moved.
    const again = await walk(server, user, ALL, {
      ...records,
      'unwanted order': records.orders,
    });
    expect(routesWhere(again, reply => reply.status === 409)).toEqual(
      expect.arrayContaining([
        'PUT /office/orders',
        'POST /office/orders/:id/cancel',
        'POST /orders/:id/ready',
        'POST /orders/:id/delivery',
        'POST /counts',
      ]),
    );
    expect(mentions(again, COST_FIELD)).toEqual([]);

    const messages = await heardBy(socket);
    expect(messages.map(({type}) => type)).toEqual(
      expect.arrayContaining(['order', 'notification']),
    );
    expect(JSON.stringify(messages)).not.toMatch(COST_FIELD);
  });
});
