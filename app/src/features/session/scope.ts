import {addListener, type UnknownAction} from '@reduxjs/toolkit';
import type {Services} from '../../types/services';
import type {Session} from '../auth/accountSlice';
import type {AppState, Dispatcher} from '../state';

/** What background work gets. Its listeners and timers end with the session. */
export interface SessionScope {
  session: Session;
  services: Services;
  dispatch: Dispatcher;
  getState(): AppState;
  isActive(): boolean;
  on<Action extends UnknownAction>(
    matches:
      | ((action: UnknownAction) => action is Action)
      | ((action: UnknownAction) => boolean),
    effect: (action: Action) => void,
  ): void;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, effect: () => void): () => void;
  onEnd(cleanUp: () => void): void;
  end(): void;
}

export function createScope(
  base: Pick<SessionScope, 'session' | 'services' | 'dispatch' | 'getState'>,
): SessionScope {
  const cleanUps = new Set<() => void>();
  let ended = false;
  // The state is emptied just before `end` is called, and no listener may act on that.
  const isActive = (): boolean =>
    !ended && base.getState().auth.session?.token === base.session.token;

  return {
    ...base,
    isActive,
    on(matches, effect) {
      const unsubscribe: unknown = base.dispatch(
        addListener({
          predicate: action => isActive() && matches(action),
          effect: action => effect(action as Parameters<typeof effect>[0]),
        }),
      );
      cleanUps.add(unsubscribe as () => void);
    },
    after(delayMs, effect) {
      const cancel = (): void => {
        clearTimeout(timer);
        cleanUps.delete(cancel);
      };
      const timer = setTimeout(() => {
        cancel();
        effect();
      }, delayMs);
      cleanUps.add(cancel);
      if (ended) {
        cancel();
      }
      return cancel;
    },
    onEnd(cleanUp) {
      cleanUps.add(cleanUp);
    },
    end() {
      ended = true;
      cleanUps.forEach(cleanUp => cleanUp());
      cleanUps.clear();
    },
  };
}
