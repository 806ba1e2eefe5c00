import {forbidden} from './refuse';
import {readRequest, respond} from './respond';
import {identify} from './routes/auth';

const PORTAL = {
  status: 200,
  text: '<html><body>Accept the terms to use this Wi-Fi.</body></html>',
};

const CANNED = {
  401: () => ({code: 'unauthorized', message: 'Please sign in.'}),
  403: ({permission}) => forbidden(permission),
  409: () => ({
    code: 'stale_line',
    message: 'Someone else changed this line first.',
  }),
};

function cannedReply(trouble) {
  const fault = {
    code: 'internal',
    message: 'Something went wrong on the server.',
  };
  return {
    status: trouble.status,
    body: CANNED[trouble.status]?.(trouble) ?? fault,
  };
}

const pause = (delayMs, signal) =>
  new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => reject(new Error('Aborted')));
  });

/** The way to the fake: `fetch` and `openSocket` as the app takes them, and what can go wrong. */
export function createNetwork(world) {
  const troubles = new Set();
  const requests = [];
  const faults = [];
  let online = true;
  let socketsWork = true;

  function troubleFor({route}) {
    const found = [...troubles].find(
      each => each.times > 0 && route.match(each.route),
    );
    if (found) {
      found.times -= 1;
    }
    return found ?? {};
  }

  /** The app takes whatever `fetch` throws for a lost connection, so a fault of the fake is kept. */
  function noting(work) {
    try {
      return work();
    } catch (fault) {
      faults.push(fault);
      throw fault;
    }
  }

  async function fetch(url, init = {}) {
    const request = noting(() => readRequest(url, init));
    requests.push(request);
    const trouble = online ? troubleFor(request) : {lose: 'request'};
    if (trouble.delayMs) {
      await pause(trouble.delayMs, init.signal);
    }
    if (trouble.lose === 'request') {
      throw new TypeError('Network request failed');
    }
    const canned = trouble.portal
      ? PORTAL
      : trouble.status && cannedReply(trouble);
    const {
      status,
      body,
      text = JSON.stringify(body),
    } = canned || noting(() => respond(world, request));
    if (trouble.lose === 'reply') {
      throw new TypeError('Network request failed');
    }
    return {status, text: async () => text};
  }

  function openSocket(_url, listener) {
    let open = true;
    const soon = step => Promise.resolve().then(step);
    const socket = {
      userId: null,
      /** What the app has said, oldest first. */
      heard: [],
      send: message =>
        online &&
        soon(() => open && listener.onMessage(JSON.stringify(message))),
      close() {
        world.sockets.delete(socket);
        if (open) {
          open = false;
          soon(listener.onClose);
        }
      },
    };

    function greet(token) {
      try {
        socket.userId = identify(world, token).id;
        world.sockets.add(socket);
        socket.send({type: 'hello'});
      } catch {
        socket.close();
      }
    }

    function hear(message) {
      socket.heard.push(message);
      if (message.token) {
        greet(message.token);
      } else if (message.type === 'ping') {
        socket.send({type: 'pong'});
      }
    }

    soon(online && socketsWork ? listener.onOpen : socket.close);
    return {
      send: text => online && open && hear(JSON.parse(text)),
      close: socket.close,
    };
  }

  return {
    fetch,
    openSocket,
    /** Every request that the app has tried, as `{route, params, query, body}`. */
    requests,
    faults,

    /**
     * Troubles the next `times` requests whose route matches, with any of `delayMs`,
     * `status` (and `permission` for 403), `portal`, and `lose: 'request' | 'reply'`.
     * Returns a function that ends it.
     */
    trouble({route = '', times = Infinity, ...what}) {
      const trouble = {route, times, ...what};
      troubles.add(trouble);
      return () => troubles.delete(trouble);
    },

    /** As on walking out of range, an open socket falls silent. It has closed by the time the network is back. */
    setOnline(value) {
      online = value;
      if (value) {
        world.sockets.forEach(socket => socket.close());
      }
    },

    setSocketsWork(value) {
      socketsWork = value;
      world.sockets.forEach(socket => socket.close());
    },
  };
}
