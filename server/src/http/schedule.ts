import type {App} from './types';

/** Runs a task at start and then at intervals. A failure is logged, and shutdown waits for it. */
export function runRegularly(
  app: App,
  everyMs: number,
  task: () => Promise<void>,
): void {
  let timer: NodeJS.Timeout | undefined;
  let running = Promise.resolve();
  const run = (): Promise<void> =>
    (running = running
      .then(task)
      .catch((err: unknown) => app.log.error({err}, 'regular task failed')));

  app.addHook('onReady', async () => {
    timer = setInterval(run, everyMs).unref();
    await run();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}
