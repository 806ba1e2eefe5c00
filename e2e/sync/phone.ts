import {setImmediate as settle} from 'node:timers/promises';
import {vi} from 'vitest';
import {wrap} from '../../app/src/features/storage/envelope';
import {startApp} from '../../app/src/store/startApp';

// The server shares this process and needs real timers, so only the phones' are taken over.
vi.mock('../../app/src/features/session/scope', async original => {
  const {createScope} = await original();
  return {
    createScope: base => ({...createScope(base), after: base.services.after}),
  };
});

function storageOn(entries, mayWrite) {
  const writing = change =>
    mayWrite() ? Promise.resolve(change()) : new Promise(() => {});
  return {
    getItem: async key => entries.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    getAllKeys: async () => [...entries.keys()],
    setItem: (key, value) => writing(() => entries.set(key, value)),
    setMany: values =>
      writing(() =>
        Object.entries(values).forEach(entry => entries.set(...entry)),
      ),
    removeMany: keys => writing(() => keys.forEach(key => entries.delete(key))),
  };
}

/** The real store and outbox, on a phone whose network, socket, timers and crashes the test decides. */
export function createPhone(session, onChange) {
  const disk = {queue: new Map(), cache: new Map()};
  let writesLeft;
  let timers;
  let socket;
  let app;
  let reported;

  const report = () => onChange(reported, (reported = phone.state()));

  function openSocket(_url, listener) {
    const opened = {listener, inbox: [], live: false};
    socket = opened;
    queueMicrotask(listener.onOpen);
    return {
      send(text) {
        opened.live = true;
        opened.inbox.push({type: JSON.parse(text).token ? 'hello' : 'pong'});
      },
      close: () => (opened.live = false),
    };
  }

  const phone = {
    /** Requests that the app is waiting on, each `{url, init, resolve, reject}`. */
    calls: [],
    toasts: [],
    state: () => app.store.getState(),
    dispatch(action) {
      const result = app.store.dispatch(action);
      report();
      phone.fireTimers(0);
      return result;
    },

    async start() {
      app?.stop();
      const calls = (phone.calls = []);
      const due = (timers = new Set());
      const mayWrite = () => calls === phone.calls && writesLeft-- > 0;
      writesLeft = Infinity;
      app = startApp({
        queueStorage: storageOn(disk.queue, mayWrite),
        cacheStorage: storageOn(disk.cache, mayWrite),
        keystore: {read: async () => wrap(session, 1), write: async () => {}},
        fetch: (url, init) =>
          new Promise((resolve, reject) =>
            calls.push({url, init, resolve, reject}),
          ),
        openSocket,
        onWake: () => () => {},
        toast: notice => phone.toasts.push(notice),
        pushChannel: () => ({
          register: () => new Promise(() => {}),
          onMessage() {},
          onOpen() {},
        }),
        after(delayMs, effect) {
          const timer = {delayMs, effect};
          due.add(timer);
          return () => due.delete(timer);
        },
      });
      while (phone.state().auth.phase !== 'signed_in') {
        await settle();
      }
      reported = phone.state();
      app.store.subscribe(report);
    },
    stop: () => app.stop(),

    /** The phone's storage takes this many more writes, and no more until a restart. */
    dieAfterWrites: count => (writesLeft = count),

    fireTimers(upToMs) {
      for (const timer of [...timers].filter(
        ({delayMs}) => delayMs <= upToMs,
      )) {
        if (timers.delete(timer)) {
          timer.effect();
        }
      }
    },

    post: message => socket.live && socket.inbox.push(message),
    hear: count =>
      socket.inbox
        .splice(0, count)
        .forEach(message => socket.listener.onMessage(JSON.stringify(message))),
    loseSocket: () => socket.listener.onClose(),
  };
  return phone;
}
