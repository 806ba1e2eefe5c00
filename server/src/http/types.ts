import type {TypeBoxTypeProvider} from '@fastify/type-provider-typebox';
import type {Permission, SampleAccounts} from '@wfs/domain';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
  RouteOptions,
} from 'fastify';
import type {Authenticator} from '../auth/authenticator';
import type {Actor} from '../context';
import type {Db} from '../db/tables';
import type {Hub} from '../live/hub';

/** Who may call a route. A route that does not say stops the server from starting. */
export type Access =
  | 'public'
  | 'signed-in'
  | {anyOf: readonly [Permission, ...Permission[]]}
  | {allOf: readonly Permission[]};

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  TypeBoxTypeProvider
>;

export type RouteEntry = Pick<RouteOptions, 'method' | 'url' | 'schema'> & {
  access: Access;
};

declare module 'fastify' {
  interface FastifyInstance {
    db: Db;
    now: () => Date;
    samples: SampleAccounts | null;
    authenticator: Authenticator;
    live: Hub;
    /** Await it after changing an account, so that the very next request sees the change. */
    caughtUp: () => Promise<void>;
    routeTable: RouteEntry[];
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    actor: Actor;
  }
  interface FastifyContextConfig {
    access?: Access;
  }
}
