import {
  LOCKOUT,
  lockoutMessage,
  normalizeCompanyCode,
  normalizeUsername,
  SIGN_IN_MESSAGES,
} from '@wfs/domain';
import {randomUUID} from 'node:crypto';
import {refuse} from '../refuse';

const turnAway = code => refuse(401, {code, message: SIGN_IN_MESSAGES[code]});

export function identify(world, token) {
  const user = world.table('users').get(world.table('tokens').get(token));
  if (!user) {
    refuse(401, {code: 'unauthorized', message: 'Please sign in.'});
  }
  return user.active ? user : turnAway('account_disabled');
}

export function signIn({world, body}) {
  if (normalizeCompanyCode(body.company_code) !== world.company.code) {
    turnAway('company_not_found');
  }
  const login = normalizeUsername(body.username);
  const attempts = world.table('attempts');
  const {failures = 0, until} =
    attempts.get(login)?.until > Date.now() ? attempts.get(login) : {};
  if (failures >= LOCKOUT.failures) {
    const left = until - Date.now();
    refuse(429, {
      code: 'locked',
      message: lockoutMessage(left),
      retry_after: Math.ceil(left / 1000),
    });
  }
  const user = world
    .all('users')
    .find(({username}) => normalizeUsername(username) === login);
  if (!user || world.table('passwords').get(user.id) !== body.password) {
    attempts.set(login, {
      failures: failures + 1,
      until: Date.now() + LOCKOUT.durationMs,
    });
    turnAway('wrong_credentials');
  }
  attempts.delete(login);
  const token = randomUUID();
  world.table('tokens').set(token, user.id);
  return {token, user: identify(world, token), company: world.company};
}

export const authRoutes = {
  'POST /auth/login': {needs: null, answer: signIn},
  'GET /auth/samples': {needs: null, answer: () => ({samples: null})},
  'GET /me': {
    needs: [],
    answer: ({world, user}) => ({user, company: world.company}),
  },
  'POST /auth/logout': {
    needs: [],
    answer({world, token}) {
      world.table('tokens').delete(token);
      return {};
    },
  },
};
