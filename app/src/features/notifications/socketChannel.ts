import type {PushChannel} from '../../types/push';
import {newClientId} from '../../utils/newClientId';
import {messageReceived, messageSent} from '../connection/connectionSlice';
import type {SessionScope} from '../session/scope';
import {bannerTapped} from './bannersSlice';

const TOKEN_KEY = 'push-token';

/** The server drops a socket that floods, so a burst is acknowledged in few messages. */
const ACKNOWLEDGE_AFTER_MS = 100;
const IDS_A_MESSAGE = 500;

const MOST_REMEMBERED = 1_000;

function createAcknowledger(scope: SessionScope): (id: string) => void {
  const had: string[] = [];
  function send(): void {
    while (had.length > 0) {
      const ids = had.splice(0, IDS_A_MESSAGE);
      scope.dispatch(messageSent({type: 'received', ids}));
    }
  }
  return id => {
    if (had.push(id) === 1) {
      scope.after(ACKNOWLEDGE_AFTER_MS, send);
    }
  };
}

/** Notifications from the backend's own socket, which sends each until it is acknowledged. */
export function socketChannel(scope: SessionScope): PushChannel {
  const {queueStorage} = scope.services;
  const acknowledge = createAcknowledger(scope);

  return {
    async register() {
      const token =
        (await queueStorage.getItem(TOKEN_KEY)) ?? `socket:${newClientId()}`;
      await queueStorage.setItem(TOKEN_KEY, token);
      return token;
    },

    onMessage(listener) {
      // When an acknowledgement is lost, the notification comes again.
      let known: string[] = [];
      scope.on(messageReceived.match, ({payload: message}) => {
        if (message.type === 'notification') {
          acknowledge(message.id);
          if (!known.includes(message.id)) {
            known = [...known.slice(-MOST_REMEMBERED), message.id];
            listener(message);
          }
        }
      });
    },

    onOpen: listener =>
      scope.on(bannerTapped.match, ({payload}) => listener(payload)),
  };
}
