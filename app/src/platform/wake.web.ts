export function onWake(listener: () => void): () => void {
  const wake = (): void => listener();
  const wakeIfVisible = (): void => {
    if (!document.hidden) {
      listener();
    }
  };

  window.addEventListener('online', wake);
  window.addEventListener('offline', wake);
  document.addEventListener('visibilitychange', wakeIfVisible);

  return () => {
    window.removeEventListener('online', wake);
    window.removeEventListener('offline', wake);
    document.removeEventListener('visibilitychange', wakeIfVisible);
  };
}
