import {isOpen} from '@wfs/domain';
import {setImmediate as settle} from 'node:timers/promises';
import {expect} from 'vitest';
import {selectShownOrder} from '../../app/src/features/orders/shownOrder';
import {createLedger} from './ledger';
import {createPhone} from './phone';

/** Three phones and the office at work on two new orders. Nothing travels until a step moves it. */
export async function startShift({server, company, pickers}) {
  const ledger = createLedger();
  /** Copies of requests that are still wandering the network. */
  const strays = [];
  const orders = [
    await company.addOrder({lines: 3}),
    await company.addOrder({lines: 2}),
  ];
  const onServer = id => pickers[0].read(`/orders/${id}`);
  const live = await pickers[0].live();
  const announced = new Map(orders.map(order => [order.id, order.version]));
  const phones = pickers.map(({token, user, company: profile}) => {
    const phone = createPhone(
      {token, user, company: profile, server: server.url},
      (...states) => ledger.watch(phone, ...states),
    );
    return phone;
  });
  await Promise.all(phones.map(phone => phone.start()));

  /** Passes the server's own socket messages on to the phones that are connected. */
  async function announce(id) {
    const order = await onServer(id);
    while (announced.get(id) < order.version) {
      const message = await live.next('order');
      announced.set(message.order_id, message.version);
      phones.forEach(phone => phone.post(message));
    }
    return order;
  }

  async function serve({url, init: {method, headers, body}}) {
    const order = method === 'POST' && orders.find(({id}) => url.includes(id));
    const before = order && (await onServer(order.id));
    const reply = await server.app.inject({url, method, headers, body});
    if (order) {
      ledger.noteServed(
        JSON.parse(body).client_id,
        before,
        await announce(order.id),
      );
    }
    return {status: reply.statusCode, text: async () => reply.body};
  }

  /** Gives a phone the answer to one of its calls: the one that was held back, or else a fresh one. */
  async function answer(phone, index) {
    for (const call of phone.calls.splice(index, 1)) {
      call.resolve(call.reply ?? (await serve(call)));
    }
    await afterStep();
  }

  async function afterStep() {
    await settle();
    ledger.noteWaiting();
  }

  async function catchUp(phone) {
    do {
      phone.hear(Infinity);
      await answer(phone, 0);
    } while (phone.calls.length > 0);
  }

  /** The network heals. No phone is restarted or asked to refresh: each must get there by itself. */
  async function finish() {
    for (const call of strays) {
      await serve(call);
    }
    for (let round = 0; round < 3; round++) {
      for (const phone of phones) {
        await catchUp(phone);
        phone.fireTimers(Infinity);
        await afterStep();
        await catchUp(phone);
      }
    }

    expect(ledger.faults().join('\n')).toBe('');
    for (const {id} of orders) {
      const truth = await onServer(id);
      for (const phone of phones) {
        expect(phone.state().outbox.writes).toEqual({});
        // A phone that never held an order before it closed has no need to.
        expect(
          selectShownOrder(phone.state(), id) ??
            (isOpen(truth.status) || truth),
        ).toEqual(truth);
      }
    }
  }

  async function clearUp() {
    phones.forEach(phone => phone.stop());
    live.close();
    await Promise.all(
      orders.map(({id}) => company.owner.post(`/office/orders/${id}/cancel`)),
    );
  }

  return {
    company,
    phones,
    orders,
    ledger,
    strays,
    onServer,
    announce,
    serve,
    answer,
    catchUp,
    afterStep,
    finish,
    clearUp,
  };
}
