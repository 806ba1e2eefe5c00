import type {ErrorReply} from '@wfs/domain';

const TIMEOUT_MS = 30_000;

/** A refusal in the server's words, or `no_connection` when no answer came. */
export class RequestError extends Error {
  constructor(readonly reply: ErrorReply) {
    super(reply.message);
  }
}

export interface Call {
  method?: 'GET' | 'POST' | 'PUT';
  body?: object;
  read?: 'json' | 'blob';
}

export async function send<Reply>(
  path: string,
  {method, body, read = 'json'}: Call,
  token?: string,
): Promise<Reply> {
  let refusal: ErrorReply;
  try {
    const response = await fetch(path, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(body && {'content-type': 'application/json'}),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.ok) {
      return await response[read]();
    }
    refusal = await response.json();
  } catch {
    // A proxy's error page is not JSON, and so ends here too.
    refusal = {code: 'no_connection', message: 'No connection'};
  }
  throw new RequestError(refusal);
}

export function replyOf(error: unknown): ErrorReply {
  return error instanceof RequestError
    ? error.reply
    : {code: 'page_error', message: String(error)};
}
