import {
  LogController,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import {sqlState} from '../db/failures';

export interface LogSettings {
  level: string;
  /** Standard output unless given. */
  stream?: {write: (line: string) => void};
}

const SLOW_MS = 1_000;

/** Logs a route's pattern and never the URL, whose query may hold a customer's name. */
class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    _error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const ms = Math.round(reply.elapsedTime);
    const status = reply.statusCode;
    request.log[status >= 400 || ms >= SLOW_MS ? 'info' : 'debug'](
      {method: request.method, route: request.routeOptions.url, status, ms},
      'request',
    );
  }
}

/** PostgreSQL quotes values in its messages, so only its code is kept. */
function describeError(error: FastifyError): {
  type: string;
  message: string;
  stack: string;
} {
  const state = sqlState(error);
  return {
    type: error.name,
    message: state ? `SQLSTATE ${state}` : error.message,
    stack: error.stack?.match(/^ +at .*$/gm)?.join('\n') ?? '',
  };
}

export function loggingOptions(
  settings: LogSettings,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new RequestLog(),
    logger: {
      ...settings,
      serializers: {err: describeError, req: ({method}) => ({method})},
    },
  };
}
