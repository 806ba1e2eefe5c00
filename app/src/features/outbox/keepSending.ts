import {callServer} from '../api/callServer';
import {isPassing} from '../api/http';
import {mayBeBackOnline} from '../connection/connectionSlice';
import type {SessionScope} from '../session/scope';
import {createTask, type Attempt} from '../session/task';
import {kindOf} from './kinds';
import {writePut, writeRemoved} from './outboxSlice';
import {selectNextToSend} from './selectors';
import type {Write} from './writes';

const SERVER_FAULTS_BEFORE_SET_ASIDE = 5;

interface Saving {
  saveQueue(): Promise<void>;
  saveCache(): Promise<void>;
}

/** Sends the queue in order, one write at a time, until each has a final answer. */
export function keepSending(
  scope: SessionScope,
  {saveQueue, saveCache}: Saving,
): void {
  const {dispatch, getState, services} = scope;
  const serverFaults = new WeakMap<Write, number>();

  function countServerFault(write: Write): Attempt {
    const faults = (serverFaults.get(write) ?? 0) + 1;
    serverFaults.set(write, faults);
    if (faults < SERVER_FAULTS_BEFORE_SET_ASIDE) {
      return 'retry';
    }
    dispatch(writePut({...write, set_aside: true}));
    services.toast({
      level: 'error',
      title: `Not sent: ${write.label}`,
      detail:
        'The server keeps failing on it. Retry or discard it in Settings.',
    });
    return 'done';
  }

  async function sendOne(write: Write): Promise<Attempt> {
    await saveQueue();
    if (!scope.isActive()) {
      return 'retry';
    }
    const kind = kindOf(write);
    const answer = await dispatch(callServer(kind.request(write)));
    if (answer.error && isPassing(answer.error)) {
      return answer.error.status === 500 ? countServerFault(write) : 'retry';
    }
    dispatch(kind.settle(write, answer));
    // The answer is stored before the write goes, so a restart shows one or the other.
    await Promise.all([saveQueue(), saveCache()]);
    dispatch(writeRemoved(write));
    return 'done';
  }

  const task = createTask(scope, async () => {
    const write = selectNextToSend(getState());
    if (!write) {
      return 'done';
    }
    // The next one follows without a timer, which Android stops for a pocketed phone.
    task.run();
    return sendOne(write);
  });

  let {writes} = getState().outbox;
  scope.on(
    () => getState().outbox.writes !== writes,
    () => {
      writes = getState().outbox.writes;
      // Starting a request takes long enough to delay the tap's paint.
      scope.after(0, task.run);
    },
  );
  scope.on(mayBeBackOnline, task.runNow);
}
