import websocket from '@fastify/websocket';
import type {Database} from '../db/database';
import type {App} from '../http/types';
import {CLOSE, Connection, SOCKET_LIMITS} from './connection';
import type {CompanyEvent} from './events';
import {Hub} from './hub';

/** Serves `GET /live`, and feeds it the events that any server process commits. */
export async function setUpLive(app: App, database: Database): Promise<void> {
  const hub = new Hub(app.authenticator, app.log);
  const subscription = await database.listen({
    onPayload(payload: string): void {
      const event = JSON.parse(payload) as CompanyEvent;
      if (event.kind === 'account') {
        app.authenticator.forget(event.user_id);
      }
      hub.deliver(event);
    },
    onListening(listening: boolean): void {
      if (!listening) {
        app.log.warn('live updates wait for the database');
      }
      app.authenticator.setListening(listening);
      hub.setListening(listening);
    },
  });
  app.decorate('live', hub);
  app.decorate('caughtUp', subscription.caughtUp);
  app.addHook('onClose', subscription.stop);

  const connections = new Set<Connection>();
  await app.register(websocket, {
    options: {maxPayload: SOCKET_LIMITS.messageBytes},
    errorHandler: (_error, socket) => socket.terminate(),
    preClose: async () =>
      connections.forEach(connection => connection.close(CLOSE.goingAway)),
  });
  app.get(
    '/live',
    {websocket: true, schema: {hide: true}, config: {access: 'public'}},
    socket => {
      const connection = new Connection(socket);
      connections.add(connection);
      connection.onClose(() => connections.delete(connection));
      hub.accept(connection);
    },
  );
}
