import {hash, randomBytes} from 'node:crypto';
import type {User} from '@wfs/domain';
import type {Actor, Context} from '../context';
import {prepared} from '../db/prepared';
import type {Db} from '../db/tables';
import {publish} from '../live/events';

const DAY_MS = 24 * 60 * 60_000;
/** A token expires after this long without use. */
const LIFETIME_MS = 30 * DAY_MS;

type Account = Pick<User, 'id' | 'company_id'>;

export interface Session {
  actor: Actor;
  expiresAt: number;
}

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the token. Only its hash is stored. */
export async function startSession(
  {db, now}: Context,
  user: Account,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      company_id: user.company_id,
      user_id: user.id,
      expires_at: new Date(now().getTime() + LIFETIME_MS).toISOString(),
    })
    .execute();
  return token;
}

const selectSession = prepared<Actor & {expires_at: string}>(`
  select u.id, u.company_id, u.username, u.display_name, u.active, u.permissions,
    u.push_prefs, to_json(c) as company, s.expires_at
  from sessions s
  join users u on u.company_id = s.company_id and u.id = s.user_id
  join companies c on c.id = s.company_id
  where s.token_hash = $1 and s.expires_at > $2`);

/** Finds a token's session, and renews it at most once a day. */
export async function resumeSession(
  {db, now}: Context,
  token: string,
): Promise<Session | undefined> {
  const tokenHash = hashToken(token);
  const [row] = await selectSession(db, [tokenHash, now().toISOString()]);
  if (!row) {
    return undefined;
  }
  const {expires_at, ...actor} = row;
  const renewed = now().getTime() + LIFETIME_MS;
  if (renewed - Date.parse(expires_at) < DAY_MS) {
    return {actor, expiresAt: Date.parse(expires_at)};
  }
  await db
    .updateTable('sessions')
    .set({expires_at: new Date(renewed).toISOString()})
    .where('token_hash', '=', tokenHash)
    .execute();
  return {actor, expiresAt: renewed};
}

/** Makes every server process look at this user afresh. Call it with any change to them. */
export function announceAccount(db: Db, user: Account): Promise<void> {
  return publish(db, user.company_id, [{kind: 'account', user_id: user.id}]);
}

export async function endSession(db: Db, token: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('token_hash', '=', hashToken(token))
    .execute();
}

export async function endAllSessions(db: Db, user: Account): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('company_id', '=', user.company_id)
    .where('user_id', '=', user.id)
    .execute();
}
