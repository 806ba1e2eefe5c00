import type {Profile} from '@wfs/domain';
import {callServer} from '../api/callServer';
import {messageReceived, pollDue} from '../connection/connectionSlice';
import type {SessionScope} from '../session/scope';
import {createTask} from '../session/task';
import {profileReceived} from './profile';

export function keepProfileFresh(scope: SessionScope): void {
  const task = createTask(scope, async () => {
    const {data} = await scope.dispatch(
      callServer<Profile>({path: '/me', expects: 'user'}),
    );
    if (data) {
      scope.dispatch(profileReceived(data));
    }
    return data ? 'done' : 'retry';
  });

  scope.on(pollDue.match, task.runNow);
  scope.on(messageReceived.match, ({payload}) => {
    if (payload.type === 'profile') {
      task.runNow();
    }
  });
}
