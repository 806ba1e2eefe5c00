import {beforeEach, expect, test} from 'vitest';
import {CLOSE} from '../../src/live/connection';
import {onDatabase, openSocket} from '../support';

const CUT_OFF = 1006;

function repeat(times, act) {
  Array.from({length: times}).forEach(act);
}

onDatabase('embedded', 'a misbehaving socket', server => {
  let company, calm;
  beforeEach(async () => {
    company = await server.newCompany();
    calm = await company.owner.live();
  });

  async function expectOthersServed() {
    const order = await company.addOrder();
    expect((await calm.next('order')).order_id).toBe(order.id);
  }

  test('that never signs in hears nothing and is closed, without the code that signs a phone out', async () => {
    const silent = await openSocket(server.url);
    await expectOthersServed();
    expect(await silent.closed).toBe(CLOSE.misbehaved);
    expect(silent.messages).toEqual([]);
    await expectOthersServed();
  });

  test('that stops reading is dropped, while a reader gets every message', async () => {
    const {clients} = server.app.websocketServer;
    const stalled = await company.owner.live();
    const serverSide = [...clients].at(-1);
    stalled.raw.pause();

    // The system's buffers take megabytes before the server holds anything back.
    const message = {type: 'order', filler: 'x'.repeat(100_000)};
    for (let sent = 0; sent < 1000 && clients.has(serverSide); sent++) {
      server.app.live.deliver({
        kind: 'order',
        company_id: company.id,
        drivers: [null],
        message,
      });
      await calm.next('order');
    }
    expect(clients.has(serverSide)).toBe(false);
    stalled.raw.terminate();
    await expectOthersServed();
  });

  test.each([
    [
      'floods with messages',
      CUT_OFF,
      raw => repeat(1000, () => raw.send('{"type":"ping"}')),
    ],
    ['floods with pings', CUT_OFF, raw => repeat(1000, () => raw.ping())],
    ['sends what is not JSON', CLOSE.misbehaved, raw => raw.send('hello')],
    ['sends null', CLOSE.misbehaved, raw => raw.send('null')],
    [
      'sends too much at once',
      expect.any(Number),
      raw => raw.send(JSON.stringify({type: 'x'.repeat(100_000)})),
    ],
  ])('that %s is dropped', async (_habit, code, misbehave) => {
    const socket = await company.owner.live();
    misbehave(socket.raw);
    expect(await socket.closed).toEqual(code);
    await expectOthersServed();
  });
});
