/**
 * Installs the service worker that holds the app's own files, so that a reload
 * works offline. A new release replaces a page that nobody has touched yet.
 * Otherwise it waits for the next load, so nothing typed is lost.
 */
export function keepAppOffline(workers: ServiceWorkerContainer): void {
  let replaceable = workers.controller !== null;
  for (const touch of ['pointerdown', 'keydown']) {
    window.addEventListener(touch, () => (replaceable = false), {
      capture: true,
      once: true,
    });
  }
  workers.addEventListener('controllerchange', () => {
    if (replaceable) {
      window.location.reload();
    }
  });

  const checkForRelease = (): void => {
    workers
      .register('/app/sw.js')
      .then(registration => registration.update())
      // Offline. The next check tries again.
      .catch(() => {});
  };
  window.addEventListener('load', checkForRelease);
  document.addEventListener('visibilitychange', checkForRelease);
}
