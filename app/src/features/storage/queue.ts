import {queueRead, queueSaved} from '../outbox/outboxSlice';
import type {SessionScope} from '../session/scope';
import {createTask, type Attempt} from '../session/task';
import {createMirror, type Shelf} from './mirror';

/** Users' unsent work is stored in this format: a new one needs a migration from it. */
const QUEUE_FORMAT = 1;

/** Restores unsent work and stores each change at once. Resolves to a function that waits for that. */
export async function mirrorQueue(
  scope: SessionScope,
  shelves: Shelf[],
): Promise<() => Promise<void>> {
  const mirror = createMirror(scope, {
    storage: scope.services.queueStorage,
    format: QUEUE_FORMAT,
    shelves,
    outlivesSession: true,
    onChange: save,
  });

  async function trySave(): Promise<Attempt> {
    const saved = await mirror.save().then(
      () => true,
      () => false,
    );
    if (scope.isActive() && saved !== scope.getState().outbox.saved) {
      scope.dispatch(queueSaved(saved));
      if (!saved) {
        scope.services.toast({
          level: 'error',
          title: 'Could not save on this phone',
          detail:
            'Keep the app open until your work is sent, and free some space.',
        });
      }
    }
    return saved ? 'done' : 'retry';
  }

  const keepTryingToSave = createTask(scope, trySave);
  async function save(): Promise<void> {
    if ((await trySave()) === 'retry') {
      keepTryingToSave.run();
    }
  }

  async function tryRestore(): Promise<Attempt> {
    const unreadable = await mirror.restore().catch(() => null);
    if (scope.isActive()) {
      scope.dispatch(queueRead({whole: unreadable === 0}));
    }
    return unreadable === null ? 'retry' : 'done';
  }

  if ((await tryRestore()) === 'retry') {
    createTask(scope, tryRestore).run();
  }
  return save;
}
