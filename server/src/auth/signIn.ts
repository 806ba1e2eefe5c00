import {
  normalizeCompanyCode,
  normalizeUsername,
  type Company,
  type Credentials,
  type SignInReply,
} from '@wfs/domain';
import type {Context} from '../context';
import type {Db, UserRow} from '../db/tables';
import {signInRefusal} from './authenticator';
import {checkLockout, settleAttempt} from './lockout';
import {passwordMatches} from './passwords';
import {startSession} from './sessions';

/** Finds a company and its user by their names as typed. */
export async function findAccount(
  db: Db,
  companyCode: string,
  username: string,
): Promise<{company?: Company; user?: UserRow}> {
  const company = await db
    .selectFrom('companies')
    .selectAll()
    .where('code', '=', normalizeCompanyCode(companyCode))
    .executeTakeFirst();
  const user =
    company &&
    (await db
      .selectFrom('users')
      .selectAll()
      .where('company_id', '=', company.id)
      .where('login', '=', normalizeUsername(username))
      .executeTakeFirst());
  return {company, user};
}

export async function signIn(
  context: Context,
  {company_code, username, password}: Credentials,
): Promise<SignInReply> {
  const {company, user} = await findAccount(context.db, company_code, username);
  if (!company) {
    throw signInRefusal('company_not_found');
  }
  const login = {company_id: company.id, login: normalizeUsername(username)};
  await checkLockout(context, login);
  const correct = await passwordMatches(user?.password_hash, password);
  await settleAttempt(context, login, correct);

  if (!user || !correct) {
    throw signInRefusal('wrong_credentials');
  }
  if (!user.active) {
    throw signInRefusal('account_disabled');
  }
  return {token: await issueToken(context, user), user, company};
}

/** A password reset that lands during the check must not leave the old password a session. */
function issueToken(context: Context, user: UserRow): Promise<string> {
  return context.db.transaction().execute(async db => {
    await db
      .selectFrom('users')
      .select('id')
      .where('company_id', '=', user.company_id)
      .where('id', '=', user.id)
      .where('password_hash', '=', user.password_hash)
      .forShare()
      .executeTakeFirstOrThrow(() => signInRefusal('wrong_credentials'));
    return startSession({db, now: context.now}, user);
  });
}

export async function deleteExpired({db, now}: Context): Promise<void> {
  for (const table of ['sessions', 'sign_in_failures'] as const) {
    await db
      .deleteFrom(table)
      .where('expires_at', '<', now().toISOString())
      .execute();
  }
}
