import {sessionReady} from '../auth/accountSlice';
import {woke} from '../connection/connectionSlice';
import {keepSending} from '../outbox/keepSending';
import {mirrorCache} from '../storage/cache';
import {mirrorQueue} from '../storage/queue';
import {CACHE_SHELVES, QUEUE_SHELVES, WORKERS} from './parts';
import type {SessionScope} from './scope';

/** Reads what the phone has stored for this user, then starts the background work. */
export async function runSession(scope: SessionScope): Promise<void> {
  const [saveQueue, saveCache] = await Promise.all([
    mirrorQueue(scope, QUEUE_SHELVES),
    mirrorCache(scope, CACHE_SHELVES),
  ]);
  if (!scope.isActive()) {
    return;
  }
  keepSending(scope, {saveQueue, saveCache});
  WORKERS.forEach(start => start(scope));
  scope.dispatch(sessionReady());
  scope.dispatch(woke());
}
