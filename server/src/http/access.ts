import type {FastifyRequest} from 'fastify';
import {demand} from '../errors';
import type {App} from './types';

export function bearerToken(request: FastifyRequest): string {
  return (
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
  );
}

/** Enforces each route's `config.access`, before the request's body is read. */
export function enforceAccess(app: App): void {
  app.decorateRequest('actor');
  app.decorate('routeTable', []);

  app.addHook('onRoute', ({method, url, schema, config}) => {
    if (!config?.access) {
      throw new Error(`${method} ${url} must declare config.access.`);
    }
    app.routeTable.push({method, url, schema, access: config.access});
  });

  app.addHook('onRequest', async request => {
    const {access} = request.routeOptions.config;
    // Only the not-found handler declares none.
    if (access === undefined || access === 'public') {
      return;
    }
    const actor = await app.authenticator.identify(bearerToken(request));
    request.actor = actor;
    if (access === 'signed-in') {
      return;
    }
    if ('anyOf' in access) {
      demand(actor, ...access.anyOf);
    } else {
      access.allOf.forEach(permission => demand(actor, permission));
    }
  });
}
