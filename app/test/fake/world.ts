import {randomUUID} from 'node:crypto';

/** All that the fake server knows: one company. */
export function createWorld() {
  const tables = new Map();
  const outcomes = new Map();
  const world = {
    company: {
      id: randomUUID(),
      code: 'ACME',
      name: 'Test Wholesale',
      currency: 'EUR',
      country: 'DE',
      time_zone: 'Europe/Berlin',
    },
    /** Signed-in sockets, each `{userId, send, close}`. */
    sockets: new Set(),

    /** A map of records by id. It comes into being on first use. */
    table(name) {
      tables.set(name, tables.get(name) ?? new Map());
      return tables.get(name);
    },
    all: name => [...world.table(name).values()],

    /** Sends a message to the socket of every user for whom `concerns` holds. */
    emit(message, concerns = _user => true) {
      for (const socket of world.sockets) {
        if (concerns(world.table('users').get(socket.userId))) {
          socket.send(message);
        }
      }
    },

    /** Runs `apply` for a new `client_id`, and gives a repeat the first outcome. */
    once(user, clientId, apply) {
      const key = `${user.id} ${clientId}`;
      if (!outcomes.has(key)) {
        outcomes.set(key, apply());
      }
      return outcomes.get(key);
    },
  };
  return world;
}

/** One page of a list. */
export function pageOf(records, {cursor = 0, limit = 50}) {
  const end = Number(cursor) + Number(limit);
  return {
    items: records.slice(Number(cursor), end),
    next: end < records.length ? String(end) : null,
  };
}
