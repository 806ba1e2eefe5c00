import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {
  bannerDismissed,
  type Banner,
} from '../../features/notifications/bannersSlice';
import {useDispatcher, useSelect} from '../../store/hooks';

/** Lets a burst gather, and keeps a double tap on one banner from reaching the next. */
const PAUSE_MS = 500;
const SHOWN_MS = 12_000;

/** Whether the banner shows yet. Its time starts again with each notification, and on coming back to the app. */
export function useBannerTurn({id, kind, count, target_id}: Banner): boolean {
  const dispatch = useDispatcher();
  const alreadyOpen = useSelect(
    state => count === 1 && state.orders.onScreen.includes(target_id),
  );
  const [shown, setShown] = useState(false);
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => {
    const timer = setTimeout(() => setShown(true), PAUSE_MS);
    const changes = AppState.addEventListener('change', setAppState);
    return () => {
      clearTimeout(timer);
      changes.remove();
    };
  }, []);

  useEffect(() => {
    if (appState !== 'background') {
      const timer = setTimeout(
        () => dispatch(bannerDismissed(kind)),
        alreadyOpen ? 0 : SHOWN_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [alreadyOpen, appState, dispatch, id, kind]);

  return shown;
}
