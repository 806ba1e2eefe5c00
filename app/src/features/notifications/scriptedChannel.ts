import type {PushChannel, PushEvent} from '../../types/push';
import type {SessionScope} from '../session/scope';
import {bannerTapped} from './bannersSlice';

export interface ScriptedEvent extends PushEvent {
  /** From the start of the session. */
  afterMs: number;
  /** Plays a tap in the system's tray, where no banner shows. */
  opened?: boolean;
}

/** Plays these notifications, with no server. It takes the place of `socketChannel` in the services. */
export const scriptedChannel =
  (script: readonly ScriptedEvent[]) =>
  (scope: SessionScope): PushChannel => {
    function play(opened: boolean, listener: (event: PushEvent) => void): void {
      script
        .filter(event => Boolean(event.opened) === opened)
        .forEach(event => scope.after(event.afterMs, () => listener(event)));
    }

    return {
      register: async () => 'scripted',
      onMessage: listener => play(false, listener),
      onOpen(listener) {
        play(true, listener);
        scope.on(bannerTapped.match, ({payload}) => listener(payload));
      },
    };
  };
