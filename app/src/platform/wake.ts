import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

// Left alone, NetInfo tests the connection against a Google address.
NetInfo.configure({reachabilityShouldRun: () => false});

/**
 * Calls back whenever it is worth trying the server again: the app is back in
 * the foreground, or the network has changed.
 */
export function onWake(listener: () => void): () => void {
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });

  // NetInfo also reports on subscription, and each change of signal strength.
  let known: string | undefined;
  const leaveNetwork = NetInfo.addEventListener(state => {
    const network = `${state.type} ${state.isConnected} ${state.isInternetReachable}`;
    const changed = known !== undefined && network !== known;
    known = network;
    if (changed) {
      listener();
    }
  });

  return () => {
    foreground.remove();
    leaveNetwork();
  };
}
