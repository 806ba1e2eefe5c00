import pg from 'pg';
import {connect} from './connect';
import {
  CHANNEL,
  type Database,
  type Listener,
  type Subscription,
} from './database';

const TIMEOUT_MS = 8_000;
const CHECK_EVERY_MS = 1_000;

export function openPostgres(url: string): Database {
  const config: pg.ClientConfig = {
    connectionString: url,
    application_name: 'warehouse-field-sales',
    options: '-c jit=off -c TimeZone=UTC -c DateStyle=ISO',
    connectionTimeoutMillis: TIMEOUT_MS,
    // A server that vanishes in mid-transaction must not keep its locks.
    idle_in_transaction_session_timeout: 120_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: TIMEOUT_MS,
  };
  const db = connect({...config, max: 16, idleTimeoutMillis: 300_000});
  return {
    db,
    listen: listener => listen(config, listener),
    close: () => db.destroy(),
  };
}

/** Keeps one connection listening, and replaces it when it fails or goes silent. */
async function listen(
  config: pg.ClientConfig,
  listener: Listener,
): Promise<Subscription> {
  let current: pg.Client | undefined;
  let check: Promise<void> | undefined;

  async function drop(client: pg.Client): Promise<void> {
    if (client === current) {
      current = undefined;
      listener.onListening(false);
    }
    await client.end();
  }

  async function start(): Promise<void> {
    const client = new pg.Client({...config, query_timeout: TIMEOUT_MS});
    client.on('error', () => drop(client));
    client.on('notification', ({payload = ''}) => listener.onPayload(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      current = client;
      listener.onListening(true);
    } catch {
      await drop(client);
    }
  }

  // PostgreSQL hands over waiting notifications before it finishes an answer.
  async function roundTrip(): Promise<void> {
    const client = current;
    await client?.query(`listen ${CHANNEL}`).catch(() => drop(client));
  }

  let lastTrip = Promise.resolve();
  const caughtUp = (): Promise<void> => (lastTrip = lastTrip.then(roundTrip));

  await start();
  const timer = setInterval(() => {
    check ??= (current ? caughtUp() : start()).finally(() => {
      check = undefined;
    });
  }, CHECK_EVERY_MS);

  return {
    caughtUp,
    async stop(): Promise<void> {
      clearInterval(timer);
      await check;
      await current?.end();
    },
  };
}
