import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, expect, it, onTestFinished, vi} from 'vitest';
import {startServer} from '../../server/test/support';
import {fakeSide, realSide} from './sides';

/** Each side makes up its own ids, times, tokens and cursors, so only their pattern is compared. */
function pattern(transcript) {
  const ids = new Map();
  return JSON.parse(JSON.stringify(transcript), function (key, value) {
    if (key === 'retry_after') {
      return Math.ceil(value / 60);
    }
    if (typeof value !== 'string') {
      return value;
    }
    if (
      key === 'token' ||
      key === 'next' ||
      (key === 'code' && 'currency' in this)
    ) {
      return `<${key}>`;
    }
    return value
      .replace(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/, '<time>')
      .replace(/^SKU-\d+$/, '<sku>')
      .replace(/cursor=.*/, 'cursor=<next>')
      .replace(
        /[\da-f]{8}-[\da-f-]{27}/g,
        id => `<id ${ids.set(id, ids.get(id) ?? ids.size).get(id)}>`,
      );
  });
}

async function play(story, side) {
  const transcript = [];

  function client(token?) {
    async function send(method, path, body?) {
      const reply = await side.fetch(side.url + path, {
        method,
        headers: {
          ...(token && {Authorization: `Bearer ${token}`}),
          ...(body && {'Content-Type': 'application/json'}),
        },
        body: body && JSON.stringify(body),
      });
      const answer = JSON.parse(await reply.text());
      transcript.push({
        call: `${method} ${path}`,
        status: reply.status,
        answer,
      });
      return answer;
    }

    /** Resolves to a function that waits for the next message of a type. */
    async function listen() {
      const messages = [];
      const socket = side.openSocket(`${side.url.replace('http', 'ws')}/live`, {
        onOpen: () => socket.send(JSON.stringify({token})),
        onMessage: text => messages.push(JSON.parse(text)),
        onClose: () => messages.push({type: 'closed'}),
      });
      onTestFinished(() => socket.close());
      async function hear(type) {
        const message = await vi.waitUntil(
          () => messages.find(each => each.type === type),
          20_000,
        );
        transcript.push(...messages.splice(messages.indexOf(message), 1));
        return message;
      }
      await hear('hello');
      return hear;
    }

    return {
      send,
      listen,
      get: path => send('GET', path),
      write: (path, body = {}) =>
        send('POST', path, {client_id: randomUUID(), ...body}),
    };
  }

  async function signIn(username, permissions) {
    const user = await side.office.saveUser({username, permissions});
    const {token} = await client().send(
      'POST',
      '/auth/login',
      user.credentials,
    );
    return {...user, ...client(token)};
  }

  await story({office: side.office, anonymous: client(), signIn});
  return pattern(transcript);
}

let server;
beforeAll(async () => {
  server = await startServer('embedded');
});
afterAll(() => server.close());

/** Plays a story on the fake and on the real server, and expects the same answers and socket messages. */
export function bothAgreeOn(title, story) {
  it(`the fake and the real server agree on ${title}`, async () => {
    const real = await play(story, await realSide(server));
    expect(real).not.toEqual([]);
    expect(await play(story, fakeSide())).toEqual(real);
  });
}
