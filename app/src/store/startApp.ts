import {
  configureStore,
  createListenerMiddleware,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {serverApi} from '../features/api/serverApi';
import {sessionClosed, sessionOpened} from '../features/auth/accountSlice';
import {readStoredSession} from '../features/auth/storedSession';
import {runSession} from '../features/session/runSession';
import {createScope, type SessionScope} from '../features/session/scope';
import {appReducer, type AppState, type Dispatcher} from '../features/state';
import {clearCache} from '../features/storage/cache';
import type {Services} from '../types/services';

export type AppStore = Store<AppState> & {dispatch: Dispatcher};

export interface RunningApp {
  store: AppStore;
  /** Ends the background work, as closing the app does. */
  stop(): void;
}

/** Builds the store, and runs a session's background work from sign-in to sign-out. */
export function startApp(services: Services): RunningApp {
  const listeners = createListenerMiddleware();
  const reducer = persistReducer(
    // With a timeout, a slow first read would be overwritten by the defaults.
    {
      key: 'preferences',
      storage: services.queueStorage,
      whitelist: ['preferences'],
      timeout: 0,
    },
    appReducer,
  ) as unknown as Reducer<AppState>;
  const store = configureStore({
    reducer,
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(serverApi.middleware),
    enhancers: defaults => defaults({autoBatch: {type: 'timer', timeout: 0}}),
  });
  const {dispatch, getState} = store;
  let scope: SessionScope | undefined;

  function stop(): void {
    scope?.end();
    dispatch(serverApi.util.resetApiState());
  }

  listeners.startListening({
    actionCreator: sessionOpened,
    effect: ({payload: session}) => {
      scope?.end();
      scope = createScope({session, services, dispatch, getState});
      return runSession(scope);
    },
  });

  listeners.startListening({
    actionCreator: sessionClosed,
    effect: async () => {
      stop();
      if (scope) {
        await Promise.all([
          services.keystore.clear(),
          clearCache(services, scope.session),
        ]);
      }
    },
  });

  persistStore(store, null, async () => {
    const session = await readStoredSession(services.keystore);
    dispatch(session ? sessionOpened(session) : sessionClosed(null));
  });

  return {store, stop};
}
