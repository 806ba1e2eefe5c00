import swagger from '@fastify/swagger';
import {ErrorReply} from '@wfs/domain/schemas';
import {VERSION} from '../package';
import type {Access, App} from './types';

function describeAccess(access: Access): string {
  if (typeof access === 'string') {
    return access === 'public' ? 'Needs no token.' : 'Needs a token.';
  }
  return `Needs ${'anyOf' in access ? access.anyOf.join(' or ') : access.allOf.join(' and ')}.`;
}

/** Serves `/openapi.json`, made from the schemas of the routes added after this. */
export async function publishOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Warehouse Field Sales', version: VERSION},
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
    transform: ({schema = {}, url, route}) => {
      const access = route.config?.access ?? 'public';
      return {
        url,
        schema: {
          ...schema,
          tags: [url.startsWith('/office/') ? 'Office' : 'Field'],
          description:
            `${schema.description ?? ''} ${describeAccess(access)}`.trim(),
          security: access === 'public' ? [] : [{token: []}],
          response: {default: ErrorReply, ...(schema.response as object)},
        },
      };
    },
  });
  app.get(
    '/openapi.json',
    {config: {access: 'public'}, schema: {hide: true}},
    async () => app.swagger(),
  );
}
