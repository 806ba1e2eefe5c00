import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import WebSocket from 'ws';

/** Talks to a server over real HTTP. Each call gives `{status, body, headers}`. */
export function apiClient(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(url + path, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const {status, headers} = reply;
    return {
      status,
      headers,
      body: headers.get('content-type')?.includes('json')
        ? await reply.json()
        : Buffer.from(await reply.arrayBuffer()),
    };
  }

  const write = (path: string, body = {}) =>
    send('POST', path, {client_id: randomUUID(), ...body});

  return {
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    /** The body of a GET that must succeed. */
    read: (path: string) => ok(send('GET', path)),
    /** A POST with a fresh `client_id`, unless the body has one. */
    write,
    tap: (order, line, body = {}) =>
      write(`/orders/${order.id}/lines/${line.id}/ready`, {
        ready: true,
        rev: line.rev,
        ...body,
      }),
    prepareAll: (order, body = {}) =>
      write(`/orders/${order.id}/ready`, {
        ready: true,
        lines: order.lines.map(({id, rev}) => ({id, rev})),
        ...body,
      }),
    dispatch: (order, body = {}) => write(`/orders/${order.id}/dispatch`, body),
    /** A socket that the server has greeted. */
    async live() {
      const socket = await openSocket(url);
      socket.send({token});
      await socket.next('hello');
      return socket;
    },
  };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const {status, body} = await call;
  if (status !== 200) {
    throw new Error(`Expected 200, got ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

export async function signIn(url: string, credentials: object) {
  const session = await ok(apiClient(url).post('/auth/login', credentials));
  return {
    ...apiClient(url, session.token),
    ...session,
    id: session.user.id,
    credentials,
  };
}

export async function openSocket(url: string) {
  const raw = new WebSocket(`${url.replace('http', 'ws')}/live`);
  /** Those that `next` has not taken. */
  const messages = [];
  raw.on('message', data => messages.push(JSON.parse(String(data))));
  raw.on('error', () => {});
  const closed = new Promise<number>(resolve => raw.on('close', resolve));
  await once(raw, 'open');

  return {
    raw,
    messages,
    /** Resolves to the close code. */
    closed,
    send: (message: unknown) => raw.send(JSON.stringify(message)),
    close: () => raw.close(),
    /** Takes the oldest message of this type, waiting for one if need be. */
    async next(type: string) {
      for (;;) {
        const index = messages.findIndex(message => message.type === type);
        if (index >= 0) {
          return messages.splice(index, 1)[0];
        }
        if (raw.readyState === raw.CLOSED) {
          throw new Error(`Closed with ${await closed} before "${type}" came.`);
        }
        await Promise.race([once(raw, 'message'), closed]);
      }
    },
  };
}
