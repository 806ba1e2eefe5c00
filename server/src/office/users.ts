import {
  foldText,
  normalizeUsername,
  PERMISSIONS,
  type Permission,
} from '@wfs/domain';
import {OfficeUserInput, OneOf, User} from '@wfs/domain/schemas';
import {sql} from 'kysely';
import {Type} from 'typebox';
import {clearLockout} from '../auth/lockout';
import {hashPassword, passwordMatches} from '../auth/passwords';
import {announceAccount, endAllSessions} from '../auth/sessions';
import type {Write} from '../context';
import {alphabetically, holdsWords, readPage} from '../db/lists';
import {byId} from '../db/rows';
import type {UserRow} from '../db/tables';
import {conflict} from '../errors';
import {refreshOpenOrders} from '../orders/update';
import type {Collection, WithId, Writable} from './collection';
import {eachItem, required} from './input';
import {saveRows, type Edit} from './saveRows';

type Input = WithId<OfficeUserInput>;

export const users: Collection<User, {can: Permission}> &
  Writable<OfficeUserInput> = {
  name: 'users',
  item: User,
  input: OfficeUserInput,
  writePermission: 'manage_users',
  filters: {can: Type.Optional(OneOf(PERMISSIONS))},

  list: (db, actor, {can, ...query}) =>
    readPage(
      db
        .selectFrom('users')
        .select(['id', 'company_id', 'username', 'display_name'])
        .select(['active', 'permissions', 'push_prefs'])
        .where('company_id', '=', actor.company_id)
        .where(holdsWords('search_text', query.q))
        .$if(can !== undefined, all =>
          all.where(sql<boolean>`active and ${can} = any(permissions)`),
        ),
      query,
      alphabetically('users'),
    ),

  save: async (write, items) => {
    const staff = await lockStaff(write);
    const hashes = await Promise.all(
      items.map(item => passwordHash(item, staff.get(item.id))),
    );
    const rows = eachItem(items, (item, index) =>
      buildUser(write, item, hashes[index], staff.get(item.id)),
    );
    checkStaff(staff, rows);
    await tellPhones(write, await saveRows(write, 'users', rows, row => row));
  },
};

/** Locked, because users change their own notification toggles. */
async function lockStaff({db, actor}: Write): Promise<Map<string, UserRow>> {
  return byId(
    await db
      .selectFrom('users')
      .selectAll()
      .where('company_id', '=', actor.company_id)
      .forNoKeyUpdate()
      .execute(),
  );
}

/** The same password sent again keeps its hash, and so signs nobody out. */
async function passwordHash(
  {password}: Input,
  stored?: UserRow,
): Promise<string | undefined> {
  const unchanged =
    password === undefined ||
    (stored && (await passwordMatches(stored.password_hash, password)));
  return unchanged ? stored?.password_hash : hashPassword(password);
}

function buildUser(
  {actor}: Write,
  input: Input,
  hash: string | undefined,
  stored?: UserRow,
): UserRow {
  const username = required(
    'username',
    input.username ?? stored?.username,
  ).trim();
  const name = (input.display_name ?? stored?.display_name ?? username).trim();
  const permissions = input.permissions ?? stored?.permissions ?? [];
  return {
    company_id: actor.company_id,
    id: input.id,
    username,
    login: normalizeUsername(username),
    display_name: name,
    password_hash: required('password', hash),
    active: input.active ?? stored?.active ?? true,
    permissions: PERMISSIONS.filter(known => permissions.includes(known)),
    push_prefs: {
      ...(stored?.push_prefs ?? {new_order: true, low_stock: true, due: true}),
      ...input.push_prefs,
    },
    search_text: foldText(`${name} ${username}`),
  };
}

function isAdministrator(user?: UserRow): boolean {
  return Boolean(
    user?.active &&
    user.permissions.includes('office') &&
    user.permissions.includes('manage_users'),
  );
}

/** Checks the staff as it will stand once `rows` are saved. */
function checkStaff(staff: Map<string, UserRow>, rows: UserRow[]): void {
  const sent = byId(rows);
  const others = [...staff.values()].filter(user => !sent.has(user.id));
  const logins = new Set(others.map(user => user.login));
  const administered = [...others, ...rows].some(isAdministrator);

  eachItem(rows, user => {
    if (logins.has(user.login)) {
      throw conflict({
        code: 'username_taken',
        message: 'username is already taken.',
        field: 'username',
      });
    }
    logins.add(user.login);
    if (!administered && isAdministrator(staff.get(user.id))) {
      throw conflict({
        code: 'last_administrator',
        message:
          'The company must keep one active user with Office and Manage users.',
      });
    }
  });
}

async function tellPhones(write: Write, edits: Edit<UserRow>[]): Promise<void> {
  const {db} = write;
  for (const {before, after} of edits) {
    if (!before) {
      continue;
    }
    // A disabled user's tokens stay until now so that their phone can be told why.
    const enabled = after.active && !before.active;
    if (enabled || after.password_hash !== before.password_hash) {
      await endAllSessions(db, after);
      await clearLockout(db, after);
    }
    if (after.display_name !== before.display_name) {
      await refreshOpenOrders(write, sql`driver_id = ${after.id}`);
    }
    await announceAccount(db, after);
  }
}
