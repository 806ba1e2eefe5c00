import type {AppStore} from './startApp';

export type PausableStore = AppStore & {setPaused(paused: boolean): void};

/**
 * The same store, whose subscribers hear nothing while it is paused. A change of
 * account still gets through, so that they let go of what the user may no longer see.
 */
export function pausable(store: AppStore): PausableStore {
  const relays = new Set<() => void>();
  let paused = false;

  return {
    ...store,
    subscribe(listener) {
      let heard = store.getState();
      function relay(): void {
        const state = store.getState();
        if (paused ? state.auth !== heard.auth : state !== heard) {
          heard = state;
          listener();
        }
      }
      relays.add(relay);
      const unsubscribe = store.subscribe(relay);
      return () => {
        relays.delete(relay);
        unsubscribe();
      };
    },
    setPaused(value) {
      paused = value;
      relays.forEach(relay => relay());
    },
  };
}
