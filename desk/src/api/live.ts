import type {QueryClient} from '@tanstack/react-query';
import type {ClientMessage, ServerMessage} from '@wfs/domain';
import {profileQuery, recordRefresher} from './queries';

const BEAT_MS = 5_000;

/**
 * Keeps the screen current until the returned function is called. A socket that has
 * closed, or let a ping go unanswered, is replaced at the next beat, which also polls.
 */
export function followServer(token: string, queries: QueryClient): () => void {
  const refreshRecords = recordRefresher(queries);
  let socket: WebSocket;
  let heard = false;

  const say = (message: ClientMessage): void =>
    socket.send(JSON.stringify(message));

  function refreshAll(): void {
    queries.invalidateQueries(profileQuery, {cancelRefetch: false});
    refreshRecords();
  }

  function connect(): void {
    socket = new WebSocket(`${location.origin.replace('http', 'ws')}/live`);
    socket.onopen = () => say({token});
    socket.onclose = () => {
      heard = false;
      refreshAll();
    };
    socket.onmessage = ({data}: MessageEvent<string>) => {
      const {type}: ServerMessage = JSON.parse(data);
      heard = true;
      if (type === 'changes') {
        refreshRecords();
      } else if (type === 'hello' || type === 'profile') {
        queries.cancelQueries(profileQuery).then(refreshAll);
      }
    };
  }

  function hangUp(): void {
    socket.onclose = null;
    socket.close();
  }

  connect();
  const beat = setInterval(() => {
    if (heard) {
      heard = false;
      say({type: 'ping'});
    } else {
      hangUp();
      connect();
      refreshAll();
    }
  }, BEAT_MS);

  return () => {
    clearInterval(beat);
    hangUp();
  };
}
