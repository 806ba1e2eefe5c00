import type {TypeBoxTypeProvider} from '@fastify/type-provider-typebox';
import {LIMITS, type SampleAccounts} from '@wfs/domain';
import Fastify from 'fastify';
import {Authenticator} from './auth/authenticator';
import type {Database} from './db/database';
import {notFound} from './errors';
import {enforceAccess} from './http/access';
import {replyWithError} from './http/errorReplies';
import {setSecurityHeaders} from './http/headers';
import {readBodiesAsJson} from './http/json';
import {loggingOptions, type LogSettings} from './http/logging';
import {publishOpenApi} from './http/openapi';
import {servePages} from './http/pages';
import type {App} from './http/types';
import {validateInput} from './http/validation';
import {setUpLive} from './live/setup';
import {MODULES} from './modules';
import {PAGES_DIRECTORY} from './package';

export interface AppOptions {
  /** Stays the caller's to close. */
  database: Database;
  now?: () => Date;
  log?: LogSettings;
  /** The accounts that Sign-in offers. Only the demo has any. */
  samples?: SampleAccounts;
  /** The addresses of proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  pagesDirectory?: string;
}

export async function buildApp({
  database,
  now = () => new Date(),
  log = {level: 'error'},
  samples,
  trustProxy,
  pagesDirectory = PAGES_DIRECTORY,
}: AppOptions): Promise<App> {
  const app: App = Fastify({
    ...loggingOptions(log),
    bodyLimit: LIMITS.bodyBytes,
    // Long enough for a photo on a poor connection.
    requestTimeout: 5 * 60_000,
    exposeHeadRoutes: false,
    frameworkErrors: replyWithError,
    trustProxy,
  }).withTypeProvider<TypeBoxTypeProvider>();

  app.decorate('db', database.db);
  app.decorate('now', now);
  app.decorate('samples', samples ?? null);
  app.decorate('authenticator', new Authenticator(app));

  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    throw notFound('Path');
  });
  await setSecurityHeaders(app);
  readBodiesAsJson(app);
  validateInput(app);
  enforceAccess(app);
  await publishOpenApi(app);
  await setUpLive(app, database);
  await servePages(app, pagesDirectory);
  for (const addModule of MODULES) {
    await app.register(async (scope: App) => addModule(scope));
  }
  return app;
}
