import rateLimit from '@fastify/rate-limit';
import {
  Credentials,
  Profile,
  ProfilePatch,
  SamplesReply,
  SignInReply,
} from '@wfs/domain/schemas';
import {sql} from 'kysely';
import {Type} from 'typebox';
import {inTransaction} from '../context';
import {ApiError} from '../errors';
import {bearerToken} from '../http/access';
import {runRegularly} from '../http/schedule';
import type {App} from '../http/types';
import {announceAccount, endSession} from './sessions';
import {deleteExpired, signIn} from './signIn';

/** A whole shift signs in from the warehouse's one address within minutes. */
export const SIGN_INS_PER_MINUTE = 600;

export async function authRoutes(app: App): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, {ttl}) =>
      new ApiError(429, {
        code: 'rate_limited',
        message: 'Too many sign-ins from this network. Try again in a minute.',
        retry_after: Math.ceil(ttl / 1000),
      }),
  });
  runRegularly(app, 60 * 60_000, () => deleteExpired(app));

  app.post(
    '/auth/login',
    {
      config: {
        access: 'public',
        rateLimit: {max: SIGN_INS_PER_MINUTE, timeWindow: 60_000},
      },
      schema: {
        summary: 'Sign in',
        body: Credentials,
        response: {200: SignInReply},
      },
    },
    request => signIn(app, request.body),
  );

  app.get(
    '/auth/samples',
    {
      config: {access: 'public'},
      schema: {summary: "The demo's accounts", response: {200: SamplesReply}},
    },
    async () => ({samples: app.samples}),
  );

  app.post(
    '/auth/logout',
    {
      config: {access: 'signed-in'},
      schema: {summary: 'Revoke this token', response: {200: Type.Object({})}},
    },
    async request => {
      await inTransaction(app, request.actor, async ({db, actor}) => {
        await endSession(db, bearerToken(request));
        await announceAccount(db, actor);
      });
      await app.caughtUp();
      return {};
    },
  );

  app.get(
    '/me',
    {
      config: {access: 'signed-in'},
      schema: {summary: 'The user and company', response: {200: Profile}},
    },
    async ({actor}) => ({user: actor, company: actor.company}),
  );

  app.patch(
    '/me',
    {
      config: {access: 'signed-in'},
      schema: {
        summary: 'Set notification toggles',
        body: ProfilePatch,
        response: {200: Profile},
      },
    },
    async ({actor, body}) => {
      const saved = await inTransaction(app, actor, async ({db}) => {
        await announceAccount(db, actor);
        return db
          .updateTable('users')
          .set({
            push_prefs: sql`push_prefs || ${JSON.stringify(body.push_prefs)}`,
          })
          .where('company_id', '=', actor.company_id)
          .where('id', '=', actor.id)
          .returning('push_prefs')
          .executeTakeFirstOrThrow();
      });
      await app.caughtUp();
      return {user: {...actor, ...saved}, company: actor.company};
    },
  );
}
