import {randomUUID} from 'node:crypto';
import {judgeReady} from '@wfs/domain';
import fc from 'fast-check';
import {beforeEach, expect, test, vi} from 'vitest';
import {setReady} from '../src/orders/ready';
import {ok, onEachDatabase} from './support';

onEachDatabase('Ready writes', server => {
  let company, owner, order;
  beforeEach(async () => {
    company = await server.newCompany();
    owner = company.owner;
    order = await company.addOrder({lines: 3});
  });
  const current = () => owner.read(`/orders/${order.id}`);

  test('a tap marks one line, says who and when, and returns only that line', async () => {
    const at = new Date().toISOString();
    server.setTime(at);
    const reply = await ok(owner.tap(order, order.lines[1]));

    const line = {
      ...order.lines[1],
      ready: true,
      rev: 1,
      ready_by: owner.id,
      ready_by_name: 'Olga Owner',
      ready_at: at,
    };
    expect(reply.order).toEqual({
      ...order,
      version: 2,
      ready_count: 1,
      lines: [line],
    });
    expect(await current()).toEqual({
      ...reply.order,
      lines: order.lines.with(1, line),
    });
  });

  test('the last line makes the order Ready, and unmarking one moves it back', async () => {
    const all = await ok(owner.prepareAll(order));
    expect(all).toMatchObject({
      refused: [],
      order: {status: 'ready', version: 2, ready_count: 3},
    });

    await ok(owner.tap(order, all.order.lines[0], {ready: false}));
    expect(await current()).toMatchObject({
      status: 'preparing',
      version: 3,
      lines: [
        {ready: false, rev: 2, ready_by: null, ready_at: null},
        {ready: true},
        {ready: true},
      ],
    });
  });

  test('a write sets a value and never flips one', async () => {
    await ok(owner.tap(order, order.lines[0]));
    const again = await ok(owner.tap(order, order.lines[0], {rev: 1}));
    expect(again.order).toMatchObject({
      ready_count: 1,
      lines: [{ready: true, rev: 2}],
    });
  });

  test('a stale rev, or a line that is gone or in another order, gets 409 with the whole order', async () => {
    await ok(owner.tap(order, order.lines[0]));
    const other = await company.addOrder();
    const before = await current();

    for (const line of [
      order.lines[0],
      {...order.lines[1], rev: 2 ** 31 - 1},
      {id: randomUUID(), rev: 0},
      other.lines[0],
    ]) {
      const reply = await owner.tap(order, line, {ready: false});
      expect(reply).toMatchObject({
        status: 409,
        body: {code: 'stale_line', order: before},
      });
    }
    expect(await current()).toEqual(before);
  });

  test('a bulk write keeps the fresh lines and lists the others', async () => {
    await ok(owner.tap(order, order.lines[0], {ready: false}));
    const gone = {id: randomUUID(), rev: 0};
    const reply = await ok(
      owner.prepareAll({
        ...order,
        lines: [order.lines[0], order.lines[1], gone],
      }),
    );

    expect(reply.refused).toEqual([order.lines[0].id, gone.id]);
    expect(reply.order.lines.map(line => line.ready)).toEqual([
      false,
      true,
      false,
    ]);
    expect(reply.order.version).toBe(3);
  });

  test('any write ends as `judgeReady` tells the phone that it will', async () => {
    const picks = fc.array(
      fc.record({place: fc.nat(2), ahead: fc.constantFrom(0, 0, 0, 0, 1)}),
      {minLength: 1, maxLength: 4},
    );
    const at = new Date().toISOString();
    server.setTime(at);
    await fc.assert(
      fc.asyncProperty(fc.boolean(), picks, async (ready, picked) => {
        const before = await current();
        const lines = picked.map(({place, ahead}) => ({
          id: before.lines[place].id,
          rev: before.lines[place].rev + ahead,
        }));
        const {accepted, refused, ...totals} = judgeReady(
          before,
          {ready, lines},
          company.actor,
          at,
        );

        const reply = await ok(owner.prepareAll(order, {ready, lines}));
        expect(reply).toMatchObject({refused, order: totals});
        expect(await current()).toEqual({
          ...before,
          ...totals,
          version: before.version + Math.sign(accepted.length),
          lines: before.lines.map(line => ({
            ...line,
            ...accepted.find(({id}) => id === line.id),
          })),
        });
      }),
    );
  });

  test('a cancelled order refuses single and bulk writes', async () => {
    await ok(owner.post(`/office/orders/${order.id}/cancel`));
    const refusal = {
      status: 409,
      body: {
        code: 'order_closed',
        order: {status: 'cancelled', ready_count: 0},
      },
    };
    expect(await owner.tap(order, order.lines[0])).toMatchObject(refusal);
    expect(await owner.prepareAll(order)).toMatchObject(refusal);
  });

  test('a repeat gets the first outcome with the whole current order', async () => {
    const first = {client_id: randomUUID()};
    await ok(owner.tap(order, order.lines[0], first));
    await ok(owner.tap(order, order.lines[0], {ready: false, rev: 1}));
    const before = await current();

    expect(await ok(owner.tap(order, order.lines[0], first))).toEqual({
      order: before,
    });
  });

  test('a refusal stays a refusal when its rev later comes true', async () => {
    const early = {client_id: randomUUID(), ready: false, rev: 1};
    expect((await owner.tap(order, order.lines[0], early)).status).toBe(409);
    await ok(owner.tap(order, order.lines[0]));

    expect((await owner.tap(order, order.lines[0], early)).body.code).toBe(
      'stale_line',
    );
    expect(await current()).toMatchObject({version: 2, ready_count: 1});
  });

  test('a client_id belongs to one request of one user', async () => {
    const same = {client_id: randomUUID()};
    await ok(owner.tap(order, order.lines[0], same));
    expect(await owner.tap(order, order.lines[1], same)).toMatchObject({
      status: 409,
      body: {code: 'client_id_reused'},
    });

    const colleague = await company.addUser(['orders']);
    await ok(colleague.tap(order, order.lines[1], same));
    expect((await current()).ready_count).toBe(2);
  });

  test('upper-case ids behave as lower-case ones', async () => {
    const shout = record => ({...record, id: record.id.toUpperCase()});
    const client_id = randomUUID();
    const loud = {...shout(order), lines: order.lines.map(shout)};

    expect(
      (await ok(owner.prepareAll(loud, {client_id: client_id.toUpperCase()})))
        .refused,
    ).toEqual([]);
    expect(await ok(owner.prepareAll(order, {client_id}))).toMatchObject({
      refused: [],
      order: {version: 2},
    });
  });

  test('a value of the wrong type gets a 400 that names the field', async () => {
    const wrong = [
      {ready: null},
      {ready: 'false'},
      {ready: undefined},
      {rev: '0'},
      {rev: 1e30},
      {rev: -1},
      {client_id: 'x'},
    ];
    for (const body of wrong) {
      const [field] = Object.keys(body);
      expect(await owner.tap(order, order.lines[0], body)).toMatchObject({
        status: 400,
        body: {
          code: 'bad_input',
          field,
          message: expect.stringContaining(field),
        },
      });
    }
    expect(await current()).toEqual(order);
  });

  test('40 simultaneous writes to different lines leave the order Ready', async () => {
    order = await company.addOrder({lines: 40});
    const replies = await Promise.all(
      order.lines.map(line => ok(owner.tap(order, line))),
    );

    expect(new Set(replies.map(reply => reply.order.version)).size).toBe(40);
    expect(await current()).toMatchObject({
      status: 'ready',
      ready_count: 40,
      version: 41,
    });
  });

  test('simultaneous copies of one client_id apply once, and all succeed', async () => {
    for (const line of order.lines) {
      const copy = {client_id: randomUUID()};
      await Promise.all(
        Array.from({length: 20}, () => ok(owner.tap(order, line, copy))),
      );
    }
    expect(await current()).toMatchObject({
      version: 4,
      lines: [{rev: 1}, {rev: 1}, {rev: 1}],
    });
  });

  test('of simultaneous writes to one line exactly one wins', async () => {
    const replies = await Promise.all(
      Array.from({length: 20}, () => owner.tap(order, order.lines[0])),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([
      200,
      ...Array(19).fill(409),
    ]);
  });

  test('taps that arrive together each get their own outcome, name and costs', async () => {
    const picker = await company.addUser(['orders'], {display_name: 'Pia'});
    const [second, third] = [
      await company.addOrder(),
      await company.addOrder(),
    ];
    const tap = async (user, {id, lines: [line]}, rev = 0) =>
      setReady(
        server.app,
        await server.app.authenticator.identify(user.token),
        id,
        {
          client_id: randomUUID(),
          ready: true,
          lines: [{id: line.id, rev}],
        },
      );
    await picker.read('/me');
    const [mine, hers, stale] = await Promise.all([
      tap(owner, order),
      tap(picker, second),
      tap(picker, third, 9),
    ]);

    expect([mine, hers].map(result => result.order.lines[0].unit_cost)).toEqual(
      ['6.00', undefined],
    );
    expect(stale.refused.refusal.code).toBe('stale_line');
    const stored = await Promise.all(
      [order, second, third].map(({id}) => owner.read(`/orders/${id}`)),
    );
    expect(
      stored.map(({ready_count, lines}) => [
        ready_count,
        lines[0].ready_by_name,
      ]),
    ).toEqual([
      [1, 'Olga Owner'],
      [1, 'Pia'],
      [0, null],
    ]);
  });

  test('a rush of taps on many orders answers each with its own order', async () => {
    const orders = [];
    while (orders.length < 30) {
      orders.push(await company.addOrder({lines: 1}));
    }
    const results = await Promise.all(
      orders.map(({id, lines}) =>
        setReady(server.app, company.actor, id, {
          client_id: randomUUID(),
          ready: true,
          lines,
        }),
      ),
    );
    expect(results).toMatchObject(
      orders.map(({id, lines}) => ({
        refused: null,
        order: {id, status: 'ready', lines: [{id: lines[0].id, rev: 1}]},
      })),
    );
  });

  test('a statement that hangs holds up no later tap', async () => {
    const executeQuery = vi
      .fn(query => server.db.executeQuery(query))
      .mockReturnValueOnce(new Promise(() => {}));
    const context = {db: {executeQuery}, now: server.app.now};
    const tap = line =>
      setReady(context, company.actor, order.id, {
        client_id: randomUUID(),
        ready: true,
        lines: [line],
      });

    tap(order.lines[0]);
    await vi.waitFor(() => expect(executeQuery).toHaveBeenCalled());
    expect((await tap(order.lines[1])).order.ready_count).toBe(1);
  });

  test('one client_id sent to two orders at once applies to one', async () => {
    const client_id = randomUUID();
    const replies = await Promise.all(
      [order, await company.addOrder()].map(each =>
        owner.tap(each, each.lines[0], {client_id}),
      ),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  });

  test('office saves made between taps lose none of them', async () => {
    order = await company.addOrder({lines: 20});
    await Promise.all(
      order.lines.flatMap((line, index) => [
        ok(owner.tap(order, line)),
        company.save('orders', {
          id: order.id,
          lines: order.lines.map(({id}) => ({id, unit_price: `${20 + index}`})),
        }),
      ]),
    );
    const after = await current();
    expect(after).toMatchObject({status: 'ready', version: 41});
    expect(after.lines.every(line => line.ready && line.rev === 1)).toBe(true);
  });
});
