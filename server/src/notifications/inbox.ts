import {NOTIFICATION_KINDS} from '@wfs/domain';
import {sql} from 'kysely';
import type {Actor, Context} from '../context';
import type {LiveClient} from '../live/hub';
import {offer, wants} from './audience';

const KEPT_MS = 7 * 24 * 3_600_000;

/** More could overrun a slow socket. The rest come with the next connection. */
const MOST_ON_HELLO = 500;

function oldestKept({now}: Context): string {
  return new Date(now().getTime() - KEPT_MS).toISOString();
}

/** Sends what the user's app has not had yet. */
export async function sendWaiting(
  context: Context,
  client: LiveClient,
): Promise<void> {
  const {actor} = client;
  const kinds = NOTIFICATION_KINDS.filter(kind => wants(actor, kind));
  const newest = await context.db
    .selectFrom('notifications')
    .selectAll()
    .where('company_id', '=', actor.company_id)
    .where('user_id', '=', actor.id)
    .where(sql<boolean>`kind = any(${kinds})`)
    .where('created_at', '>=', oldestKept(context))
    .orderBy('seq', 'desc')
    .limit(MOST_ON_HELLO)
    .execute();
  newest.reverse().forEach(row => offer(client, row));
}

/** The ids are as a socket sent them, so they are compared as text. */
export async function dropReceived(
  {db}: Context,
  actor: Actor,
  ids: unknown[],
): Promise<void> {
  const wellFormed = ids.filter(
    id => typeof id === 'string' && /^[\da-f-]+$/.test(id),
  );
  await db
    .deleteFrom('notifications')
    .where('company_id', '=', actor.company_id)
    .where('user_id', '=', actor.id)
    .where(sql<boolean>`id::text = any(${wellFormed})`)
    .execute();
}

export async function dropExpired(context: Context): Promise<void> {
  await context.db
    .deleteFrom('notifications')
    .where('created_at', '<', oldestKept(context))
    .execute();
}
