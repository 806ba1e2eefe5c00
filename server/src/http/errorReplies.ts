import type {ErrorObject} from '@fastify/ajv-compiler';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {DatabaseUnavailable} from '../db/failures';
import {ApiError} from '../errors';
import {explainInvalid} from './validation';

/** Gives every failure the form `{code, message}`. */
export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {status, body} = toApiError(error, request);
  if (status >= 500) {
    request.log.error({err: error}, 'request failed');
  }
  if (body.retry_after !== undefined) {
    reply.header('retry-after', body.retry_after);
  }
  reply.code(status).type('application/json').send(body);
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  const {validation, validationContext = 'body', statusCode = 500} = error;
  if (error instanceof ApiError) {
    return error;
  }
  if (validation?.[0]) {
    return explainInvalid(validation[0] as ErrorObject, validationContext);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const megabytes = request.routeOptions.bodyLimit / 2 ** 20;
    return new ApiError(413, {
      code: 'too_large',
      message: `The request is larger than ${megabytes} MB.`,
    });
  }
  if (statusCode < 500) {
    const code = statusCode === 413 ? 'too_large' : 'bad_input';
    return new ApiError(statusCode, {code, message: error.message});
  }
  return error instanceof DatabaseUnavailable
    ? new ApiError(503, {
        code: 'unavailable',
        message: 'The database is not available. Try again shortly.',
        retry_after: 1,
      })
    : new ApiError(500, {
        code: 'server_error',
        message: 'Something went wrong on the server.',
      });
}
