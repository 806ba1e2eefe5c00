import {runRegularly} from '../http/schedule';
import type {App} from '../http/types';
import {notifyDues} from './dues';
import {dropExpired, dropReceived, sendWaiting} from './inbox';

const HOUR_MS = 3_600_000;

export function setUpNotifications(app: App): void {
  app.live.onSignIn(client => sendWaiting(app, client));
  app.live.onMessage(async ({actor}, {type, ids}) => {
    if (type === 'received' && Array.isArray(ids)) {
      await dropReceived(app, actor, ids);
    }
  });
  runRegularly(app, HOUR_MS, async () => {
    await dropExpired(app);
    await notifyDues(app);
  });
}
