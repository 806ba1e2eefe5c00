import {EventEmitter} from 'node:events';
import {CLOSE_UNAUTHORIZED} from '@wfs/domain';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {ApiError} from '../../src/errors';
import {Connection, SOCKET_LIMITS} from '../../src/live/connection';
import {Hub} from '../../src/live/hub';

let socket, identify;
beforeEach(() => {
  vi.useFakeTimers();
  socket = Object.assign(new EventEmitter(), {
    OPEN: 1,
    readyState: 1,
    bufferedAmount: 0,
    send: vi.fn(),
    ping: vi.fn(),
    close: vi.fn(),
    terminate: vi.fn(),
  });
  identify = vi.fn(async () => ({id: 'u', company_id: 'c', permissions: []}));
  const hub = new Hub({identify}, console);
  hub.setListening(true);
  hub.accept(new Connection(socket));
});
afterEach(() => vi.useRealTimers());

const wait = vi.advanceTimersByTimeAsync;
function say(message) {
  socket.emit('message', JSON.stringify(message));
  return wait(0);
}

test('a socket lives while it answers heartbeats, and is dropped when it stops', async () => {
  await say({token: 't'});
  await wait(SOCKET_LIMITS.heartbeatMs);
  socket.emit('pong');
  await wait(SOCKET_LIMITS.heartbeatMs);
  expect(socket.terminate).not.toHaveBeenCalled();
  await wait(SOCKET_LIMITS.heartbeatMs);
  expect(socket.terminate).toHaveBeenCalled();
});

test('a socket is closed once its token has expired', async () => {
  await say({token: 't'});
  identify.mockRejectedValue(
    new ApiError(401, {code: 'unauthorized', message: ''}),
  );
  await wait(SOCKET_LIMITS.heartbeatMs);
  expect(socket.close).toHaveBeenCalledWith(CLOSE_UNAUTHORIZED, 'unauthorized');
});
