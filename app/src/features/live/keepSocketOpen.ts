import type {ClientMessage, ServerMessage} from '@wfs/domain';
import type {Socket} from '../../types/services';
import {parseObject} from '../../utils/parseObject';
import {
  messageReceived,
  messageSent,
  reachabilityChanged,
  socketClosed,
  socketOpened,
  woke,
} from '../connection/connectionSlice';
import type {SessionScope} from '../session/scope';
import {backoffMs} from '../session/task';

const HELLO_WITHIN_MS = 10_000;
const PING_AFTER_QUIET_MS = 8_000;
const PONG_WITHIN_MS = 4_000;

/**
 * Holds the live socket. Walking out of Wi-Fi range closes nothing, so silence
 * after a ping counts as a close. A revoked token shows in the poll that follows.
 */
export function keepSocketOpen(scope: SessionScope): void {
  const {dispatch, session} = scope;
  let socket: Socket | null = null;
  let failures = 0;
  let cancelNextStep = (): void => {};

  const isLive = (): boolean => scope.getState().connection.live;
  const say = (message: ClientMessage): void =>
    socket?.send(JSON.stringify(message));

  function nextStep(delayMs: number, step: () => void): void {
    cancelNextStep();
    cancelNextStep = scope.after(delayMs, step);
  }

  function hangUp(): void {
    const closing = socket;
    socket = null;
    closing?.close();
  }

  function drop(): void {
    hangUp();
    nextStep(backoffMs(failures++), connect);
    if (isLive()) {
      dispatch(socketClosed());
    }
  }

  function ping(): void {
    nextStep(PONG_WITHIN_MS, drop);
    say({type: 'ping'});
  }

  function hear(data: string): void {
    const message = parseObject(data) as ServerMessage | null;
    nextStep(PING_AFTER_QUIET_MS, ping);
    if (message?.type === 'hello') {
      failures = 0;
      dispatch(socketOpened());
    } else if (message) {
      dispatch(messageReceived(message));
    }
  }

  function connect(): void {
    nextStep(HELLO_WITHIN_MS, drop);
    const opened: Socket = scope.services.openSocket(
      `${session.server.replace(/^http/, 'ws')}/live`,
      {
        onOpen: () => socket === opened && say({token: session.token}),
        onMessage: data => socket === opened && hear(data),
        onClose: () => socket === opened && drop(),
      },
    );
    socket = opened;
  }

  function check(): void {
    if (isLive()) {
      ping();
    } else if (!socket) {
      connect();
    }
  }

  scope.on(woke.match, check);
  scope.on(reachabilityChanged.match, check);
  scope.on(messageSent.match, ({payload}) => isLive() && say(payload));
  scope.onEnd(hangUp);
}
