import {CLOSE_UNAUTHORIZED} from '@wfs/domain';
import {beforeEach, expect, test} from 'vitest';
import {ok, onEachDatabase, openSocket} from './support';

onEachDatabase('the live socket', server => {
  let company, owner;
  beforeEach(async () => {
    company = await server.newCompany();
    owner = company.owner;
  });

  test('announces a new order, a tap with its line, and Dispatch', async () => {
    const socket = await (await company.addUser(['orders'])).live();
    const order = await company.addOrder({lines: 1});
    const about = {type: 'order', order_id: order.id};
    expect(await socket.next('order')).toEqual({
      ...about,
      version: 1,
      status: 'preparing',
    });

    const [{id, ready_at}] = (await ok(owner.tap(order, order.lines[0]))).order
      .lines;
    expect(await socket.next('order')).toEqual({
      ...about,
      version: 2,
      status: 'ready',
      lines: [
        {
          id,
          rev: 1,
          ready: true,
          ready_by: owner.id,
          ready_by_name: 'Olga Owner',
          ready_at,
        },
      ],
    });
    await ok(owner.dispatch(order));
    expect(await socket.next('order')).toEqual({
      ...about,
      version: 3,
      status: 'dispatched',
    });
  });

  test('leaves out lines that do not fit in one message', async () => {
    const order = await company.addOrder({lines: 200});
    const socket = await owner.live();
    await ok(owner.prepareAll(order));
    expect(await socket.next('order')).toEqual({
      type: 'order',
      order_id: order.id,
      version: 2,
      status: 'ready',
    });
  });

  test('tells a driver only of their own orders, and of losing one', async () => {
    const driver = await company.addUser(['delivery']);
    const socket = await driver.live();
    await company.addOrder();
    const own = await company.addOrder({driver_id: driver.id});
    await company.save('orders', {id: own.id, driver_id: null});
    await ok(owner.tap(own, own.lines[0]));
    const later = await company.addOrder({driver_id: driver.id});

    expect(await socket.next('order')).toMatchObject({
      order_id: own.id,
      version: 1,
    });
    expect(await socket.next('order')).toMatchObject({
      order_id: own.id,
      version: 2,
    });
    expect(await socket.next('order')).toMatchObject({order_id: later.id});
  });

  test('hints the office, and tells other companies and other staff nothing', async () => {
    const bystanders = [
      await (await server.newCompany()).addUser(['orders']),
      await company.addUser(['count']),
    ];
    const sockets = await Promise.all(bystanders.map(user => user.live()));
    const desk = await (await company.addUser(['office'])).live();
    await company.addOrder();
    await desk.next('changes');

    for (const socket of sockets) {
      socket.send({type: 'ping'});
      await socket.next('pong');
      expect(socket.messages).toEqual([]);
    }
  });

  test('reports a change of permissions, and obeys it', async () => {
    const user = await company.addUser(['orders']);
    const socket = await user.live();
    await company.save('users', {id: user.id, permissions: ['delivery']});
    await socket.next('profile');

    await company.addOrder();
    const own = await company.addOrder({driver_id: user.id});
    expect((await socket.next('order')).order_id).toBe(own.id);
  });

  test('closes with 4401 for a bad token, at sign-out, and when the account is disabled', async () => {
    const user = await company.addUser(['orders']);
    const sockets = [
      await openSocket(server.url),
      await user.live(),
      await owner.live(),
    ];
    sockets[0].send({token: 'made up'});
    await company.save('users', {id: user.id, active: false});
    await ok(owner.post('/auth/logout'));

    expect(await Promise.all(sockets.map(socket => socket.closed))).toEqual(
      Array(3).fill(CLOSE_UNAUTHORIZED),
    );
  });
});
