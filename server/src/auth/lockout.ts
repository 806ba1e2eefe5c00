import {LOCKOUT, lockoutMessage} from '@wfs/domain';
import type {Context} from '../context';
import {holdLock} from '../db/locks';
import type {Db, UserRow} from '../db/tables';
import {ApiError} from '../errors';

/** Failures count per company and username, whether or not such a user exists. */
type Login = Pick<UserRow, 'company_id' | 'login'>;

/** Throws a 429 while sign-in is locked. Otherwise returns the recent failures. */
export async function checkLockout(
  {db, now}: Context,
  {company_id, login}: Login,
): Promise<number> {
  const time = now();
  const recent = await db
    .selectFrom('sign_in_failures')
    .selectAll()
    .where('company_id', '=', company_id)
    .where('login', '=', login)
    .where('expires_at', '>', time.toISOString())
    .executeTakeFirst();
  if (recent && recent.failures >= LOCKOUT.failures) {
    const remainingMs = Date.parse(recent.expires_at) - time.getTime();
    throw new ApiError(429, {
      code: 'locked',
      message: lockoutMessage(remainingMs),
      retry_after: Math.ceil(remainingMs / 1000),
    });
  }
  return recent?.failures ?? 0;
}

/**
 * Attempts are settled one at a time, so of many guesses made at once only the
 * first few learn whether they were right. The rest get the 429.
 */
export function settleAttempt(
  {db: database, now}: Context,
  login: Login,
  correct: boolean,
): Promise<void> {
  return database.transaction().execute(async db => {
    await holdLock(db, `sign-in ${login.company_id} ${login.login}`);
    const failures = await checkLockout({db, now}, login);
    if (correct) {
      return clearLockout(db, login);
    }
    const tally = {
      failures: failures + 1,
      expires_at: new Date(now().getTime() + LOCKOUT.durationMs).toISOString(),
    };
    await db
      .insertInto('sign_in_failures')
      .values({...login, ...tally})
      .onConflict(key =>
        key.columns(['company_id', 'login']).doUpdateSet(tally),
      )
      .execute();
  });
}

export async function clearLockout(
  db: Db,
  {company_id, login}: Login,
): Promise<void> {
  await db
    .deleteFrom('sign_in_failures')
    .where('company_id', '=', company_id)
    .where('login', '=', login)
    .execute();
}
