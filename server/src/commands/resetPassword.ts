import {clearLockout} from '../auth/lockout';
import {announceAccount, endAllSessions} from '../auth/sessions';
import {findAccount} from '../auth/signIn';
import {withDatabase} from '../db/open';
import {SetupError} from '../errors';
import {saveRecords} from '../office/collection';
import {users} from '../office/users';
import {readSettings} from '../settings';
import {askNewPassword} from './password';

export interface ResetOptions {
  code: string;
  user: string;
}

export function resetPassword(options: ResetOptions): Promise<void> {
  return withDatabase(readSettings().database, async ({db}) => {
    const {company, user} = await findAccount(db, options.code, options.user);
    if (!company) {
      throw new SetupError(
        `There is no company with the code ${options.code}.`,
      );
    }
    if (!user) {
      throw new SetupError(`${company.code} has no user ${options.user}.`);
    }
    const password = await askNewPassword(user.username);
    await saveRecords({db, now: () => new Date()}, {...user, company}, users, [
      {id: user.id, password},
    ]);
    // Saving does neither when the password is the same as before.
    await clearLockout(db, user);
    await endAllSessions(db, user);
    await announceAccount(db, user);
    console.log(
      `Set the password of ${user.username}.${user.active ? '' : ' The account is still disabled.'}`,
    );
  });
}
