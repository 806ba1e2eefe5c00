import {randomUUID} from 'node:crypto';
import {createNetwork} from './network';
import {createOffice} from './office';
import {readRequest, respond} from './respond';
import {signIn} from './routes/auth';
import {createWorld} from './world';

/** The server in memory, on the same `domain` rules. e2e/contract holds it to the real one. */
export function createFakeServer() {
  const world = createWorld();

  /** Signs a user in on another phone, whose network never fails. */
  function as({credentials}) {
    const session = signIn({world, body: credentials});
    const headers = {Authorization: `Bearer ${session.token}`};
    const send = (method, path, body?) =>
      respond(
        world,
        readRequest(`http://localhost${path}`, {
          method,
          headers,
          body: JSON.stringify(body),
        }),
      );
    const write = (path, body = {}) =>
      send('POST', path, {client_id: randomUUID(), ...body});
    const linesOf = order => world.table('orders').get(order.id).lines;
    return {
      session,
      send,
      write,
      tap(order, name, ready = true) {
        const {id, rev} = linesOf(order).find(line => line.name === name);
        return write(`/orders/${order.id}/lines/${id}/ready`, {ready, rev});
      },
      prepareAll: order =>
        write(`/orders/${order.id}/ready`, {
          ready: true,
          lines: linesOf(order),
        }),
      dispatch: order => write(`/orders/${order.id}/dispatch`),
    };
  }

  return {world, office: createOffice(world), ...createNetwork(world), as};
}
