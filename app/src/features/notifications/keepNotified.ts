import {callServer} from '../api/callServer';
import {isPassing} from '../api/http';
import type {SessionScope} from '../session/scope';
import {createTask} from '../session/task';
import {notificationArrived, notificationOpened} from './bannersSlice';

/** Registers this device, and passes on what the push channel reports. */
export function keepNotified(scope: SessionScope): void {
  const {dispatch, services} = scope;
  const channel = services.pushChannel(scope);

  channel.onMessage(event => dispatch(notificationArrived(event)));
  channel.onOpen(event => dispatch(notificationOpened({count: 1, ...event})));

  createTask(scope, async () => {
    const token = await channel.register().catch(() => null);
    if (!token || !scope.isActive()) {
      return 'retry';
    }
    const {error} = await dispatch(
      callServer({
        method: 'POST',
        path: '/devices',
        body: {token, platform: services.devicePlatform()},
        expects: 'token',
      }),
    );
    return error && isPassing(error) ? 'retry' : 'done';
  }).run();
}
