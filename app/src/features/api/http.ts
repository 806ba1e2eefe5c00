import type {ErrorReply} from '@wfs/domain';
import type {Services} from '../../types/services';
import {parseObject} from '../../utils/parseObject';

const TIMEOUT_MS = 10_000;

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PATCH';
  path: string;
  query?: Record<string, string | number | null | undefined>;
  body?: object;
  /** A field of the true reply. A captive portal's 200 lacks it, and so is no success. */
  expects: string | null;
}

/** The server's error, or status 0 when the server did not answer. */
export type ApiError = ErrorReply & {status: number};

export type ApiResult<Reply> =
  {data: Reply; error?: undefined} | {data?: undefined; error: ApiError};

export const NO_CONNECTION: ApiError = {
  status: 0,
  code: 'no_connection',
  message: 'No connection',
};

/** Whether the same call may succeed later. */
export function isPassing({status}: ApiError): boolean {
  return status === 0 || status === 408 || status === 429 || status >= 500;
}

/** Tells the server's own answers from those of a portal or proxy in between. */
export function readReply<Reply>(
  status: number,
  text: string,
  expects: string | null,
): ApiResult<Reply> {
  const body = parseObject(text);
  if (status === 200) {
    return body && (expects === null || expects in body)
      ? {data: body as Reply}
      : {error: NO_CONNECTION};
  }
  return typeof body?.code === 'string' && typeof body.message === 'string'
    ? {error: {...(body as ErrorReply), status}}
    : {error: NO_CONNECTION};
}

function urlOf(server: string, {path, query = {}}: ApiRequest): string {
  const given = Object.entries(query).flatMap(([name, value]) =>
    value ? [[name, String(value)]] : [],
  );
  return given.length > 0
    ? `${server}${path}?${new URLSearchParams(given)}`
    : server + path;
}

export async function send<Reply>(
  services: Services,
  {server, token}: {server: string; token?: string},
  request: ApiRequest,
): Promise<ApiResult<Reply>> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await services.fetch(urlOf(server, request), {
      method: request.method ?? 'GET',
      headers: {
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(request.body && {'Content-Type': 'application/json'}),
      },
      body: request.body && JSON.stringify(request.body),
      signal: timeout.signal,
    });
    return readReply(response.status, await response.text(), request.expects);
  } catch {
    return {error: NO_CONNECTION};
  } finally {
    clearTimeout(timer);
  }
}
