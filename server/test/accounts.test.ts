import {randomUUID} from 'node:crypto';
import {PERMISSIONS} from '@wfs/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {apiClient, ok, onEachDatabase, PASSWORD} from './support';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

onEachDatabase('accounts', server => {
  let company, owner;
  beforeEach(async () => {
    company = await server.newCompany();
    owner = company.owner;
  });
  const attempt = (typed = {}) =>
    server.anonymous.post('/auth/login', {...owner.credentials, ...typed});
  const codeOf = async typed => (await attempt(typed)).body.code;

  describe('sign-in', () => {
    test('ignores case and outer spaces, except in the password', async () => {
      const session = await ok(
        attempt({
          company_code: ` ${company.code.toLowerCase()} `,
          username: ' OWNER ',
        }),
      );
      expect(session).toEqual({
        token: expect.any(String),
        company: company.actor.company,
        user: {
          id: owner.id,
          company_id: company.id,
          username: 'owner',
          display_name: 'Olga Owner',
          active: true,
          permissions: PERMISSIONS,
          push_prefs: {new_order: true, low_stock: true, due: true},
        },
      });
      expect(await codeOf({password: `${PASSWORD} `})).toBe(
        'wrong_credentials',
      );
    });

    test('tells an unknown company, and a disabled account only after its password', async () => {
      const {id, credentials} = await company.addUser([]);
      await company.save('users', {id, active: false});
      expect(await codeOf({company_code: 'NOBODY'})).toBe('company_not_found');
      expect(await codeOf({username: 'nobody'})).toBe('wrong_credentials');
      expect(await codeOf({...credentials, password: 'wrong'})).toBe(
        'wrong_credentials',
      );
      expect(await codeOf(credentials)).toBe('account_disabled');
    });

    test.each(['owner', 'nobody'])(
      'locks %s for five minutes after five failures',
      async username => {
        const start = Date.now();
        server.setTime(start);
        for (let failure = 0; failure < 5; failure++) {
          expect(await codeOf({username, password: 'wrong'})).toBe(
            'wrong_credentials',
          );
        }
        server.setTime(start + MINUTE);
        expect(await attempt({username: username.toUpperCase()})).toMatchObject(
          {
            status: 429,
            body: {
              code: 'locked',
              retry_after: 240,
              message: expect.stringContaining('4 minutes'),
            },
          },
        );
        server.setTime(start + 5 * MINUTE);
        expect(await codeOf({username, password: 'wrong'})).toBe(
          'wrong_credentials',
        );
        await ok(attempt());
      },
    );

    test('a success resets the count', async () => {
      for (const password of [...'abcd', PASSWORD, ...'abcd', PASSWORD]) {
        expect((await attempt({password})).status).toBe(
          password === PASSWORD ? 200 : 401,
        );
      }
    });

    test('simultaneous guesses get five answers, and simultaneous right passwords all pass', async () => {
      await Promise.all(Array.from({length: 10}, () => ok(attempt())));
      const codes = await Promise.all(
        Array.from({length: 20}, () => codeOf({password: 'wrong'})),
      );
      expect(codes.sort()).toEqual([
        ...Array(15).fill('locked'),
        ...Array(5).fill('wrong_credentials'),
      ]);
    });

    test('offers no sample accounts', async () => {
      expect(await server.anonymous.read('/auth/samples')).toEqual({
        samples: null,
      });
    });
  });

  describe('a token', () => {
    test('is stored hashed, as the password is', async () => {
      const stored = table =>
        server.db
          .selectFrom(table)
          .selectAll()
          .where('company_id', '=', company.id)
          .executeTakeFirstOrThrow();
      expect(JSON.stringify(await stored('sessions'))).not.toContain(
        owner.token,
      );
      expect((await stored('users')).password_hash).toMatch(/^\$argon2id\$/);
    });

    test('ends at sign-out, while the same user stays signed in elsewhere', async () => {
      const other = await ok(attempt());
      await owner.read('/me');
      await ok(owner.post('/auth/logout'));
      expect((await owner.get('/me')).status).toBe(401);
      expect((await apiClient(server.url, other.token).get('/me')).status).toBe(
        200,
      );
    });

    test('lasts while it is used, and expires after 30 idle days', async () => {
      const start = Date.now();
      for (const [day, status] of [
        [20, 200],
        [40, 200],
        [71, 401],
      ]) {
        server.setTime(start + day * DAY);
        expect((await owner.get('/me')).status).toBe(status);
      }
    });
  });

  test('PATCH /me sets one toggle and nothing else', async () => {
    const user = await company.addUser([]);
    await ok(
      user.patch('/me', {
        push_prefs: {due: false, extra: 1},
        permissions: ['office'],
      }),
    );
    expect((await user.read('/me')).user).toEqual({
      ...user.user,
      push_prefs: {new_order: true, low_stock: true, due: false},
    });
  });

  describe('managing users', () => {
    test('a permission change applies to the very next request', async () => {
      const user = await company.addUser(['orders']);
      await user.read('/orders');
      await company.save('users', {id: user.id, permissions: ['count']});
      expect(await user.get('/orders')).toMatchObject({
        status: 403,
        body: {permission: 'orders'},
      });
    });

    test('disabling says so, and enabling again does not revive old tokens', async () => {
      const user = await company.addUser([]);
      await user.read('/me');
      await company.save('users', {id: user.id, active: false});
      expect(await user.get('/me')).toMatchObject({
        status: 401,
        body: {code: 'account_disabled'},
      });
      await company.save('users', {id: user.id, active: true});
      expect((await user.get('/me')).status).toBe(401);
    });

    test('a new password signs the user out, but the same one sent again does not', async () => {
      const user = await company.addUser([]);
      expect(
        await company.save('users', {...user.user, password: PASSWORD}),
      ).toEqual(user.user);
      await user.read('/me');
      await company.save('users', {id: user.id, password: 'another one'});
      expect((await user.get('/me')).status).toBe(401);
      await ok(attempt({...user.credentials, password: 'another one'}));
    });

    test('needs manage_users, while office alone may read them', async () => {
      const clerk = await company.addUser(['office']);
      expect((await clerk.read('/office/users')).items).toEqual([
        owner.user,
        clerk.user,
      ]);
      expect(
        await clerk.put(`/office/users/${clerk.id}`, {
          permissions: PERMISSIONS,
        }),
      ).toMatchObject({
        status: 403,
        body: {permission: 'manage_users'},
      });
    });

    test('a username is taken in any letter case', async () => {
      expect(
        await owner.put(`/office/users/${randomUUID()}`, {
          username: ' Owner',
          password: PASSWORD,
        }),
      ).toMatchObject({
        status: 409,
        body: {code: 'username_taken', field: 'username'},
      });
    });

    test('one administrator remains, even when two step down at once', async () => {
      const second = await company.addUser(['office', 'manage_users']);
      const replies = await Promise.all([
        owner.put(`/office/users/${owner.id}`, {permissions: ['office']}),
        second.put(`/office/users/${second.id}`, {active: false}),
      ]);
      expect(replies.map(reply => reply.body.code).sort()).toEqual([
        'last_administrator',
        undefined,
      ]);
    });
  });
});
