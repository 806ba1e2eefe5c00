import {randomUUID} from 'node:crypto';
import {normalizeCompanyCode, PERMISSIONS, type Company} from '@wfs/domain';
import {inTransaction, type Actor, type Context} from '../context';
import {SetupError} from '../errors';
import {users} from '../office/users';

export interface Owner {
  id?: string;
  username: string;
  display_name?: string;
  password: string;
}

/** Creates a company and its owner, who has every permission, and returns the owner. */
export async function createCompany(
  context: Context,
  details: Omit<Company, 'id'>,
  {id = randomUUID(), username, display_name = username, password}: Owner,
): Promise<Actor> {
  const company = {
    ...details,
    id: randomUUID(),
    code: normalizeCompanyCode(details.code),
  };
  const owner: Actor = {
    id,
    company_id: company.id,
    company,
    username,
    display_name,
    active: true,
    permissions: [...PERMISSIONS],
    push_prefs: {new_order: true, low_stock: true, due: true},
  };

  await inTransaction(context, owner, async write => {
    await write.db
      .insertInto('companies')
      .values(company)
      .onConflict(taken => taken.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () =>
          new SetupError(
            `A company with the code ${company.code} already exists.`,
          ),
      );
    await users.save(write, [{...owner, password}]);
  });
  return owner;
}
