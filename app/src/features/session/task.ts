import type {SessionScope} from './scope';

const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 15_000;

export type Attempt = 'done' | 'retry';

export interface Task {
  /** Starts the work, unless it is waiting out a backoff. */
  run(): void;
  runNow(): void;
}

/** Jittered, so that a whole shift's phones do not come back in the same instant. */
export function backoffMs(failures: number): number {
  return (
    Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures) *
    (0.75 + Math.random() / 4)
  );
}

/** Work that runs one attempt at a time, and again with backoff until it is done. */
export function createTask(
  scope: SessionScope,
  attempt: () => Promise<Attempt>,
): Task {
  let running = false;
  let askedMeanwhile: 'no' | 'yes' | 'urgently' = 'no';
  let failures = 0;
  let cancelBackoff: (() => void) | null = null;

  function finished(result: Attempt): void {
    running = false;
    failures = result === 'done' ? 0 : failures + 1;
    if (
      askedMeanwhile === 'urgently' ||
      (askedMeanwhile === 'yes' && result === 'done')
    ) {
      runNow();
    } else if (result === 'retry') {
      cancelBackoff = scope.after(backoffMs(failures), runNow);
    }
  }

  function runNow(): void {
    if (running) {
      askedMeanwhile = 'urgently';
    } else if (scope.isActive()) {
      cancelBackoff?.();
      cancelBackoff = null;
      askedMeanwhile = 'no';
      running = true;
      attempt().then(finished, (fault: unknown) => {
        console.error(fault);
        finished('retry');
      });
    }
  }

  function run(): void {
    if (running && askedMeanwhile === 'no') {
      askedMeanwhile = 'yes';
    } else if (!running && !cancelBackoff) {
      runNow();
    }
  }

  return {run, runNow};
}
