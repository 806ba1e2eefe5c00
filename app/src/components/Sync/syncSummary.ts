import type {Tone} from '../../constants/theme';
import {
  selectSetAside,
  selectUnsentCount,
} from '../../features/outbox/selectors';
import type {AppState} from '../../features/state';
import {formatRecent} from '../../utils/dates';

const sentence = (...parts: (string | false)[]): string =>
  parts.filter(Boolean).join(' · ');

/** The most pressing thing to say about the connection and the queue. */
export function syncSummary(
  state: AppState,
  updatedAt: number | undefined,
): {tone: Tone; text: string} {
  const {reachable, live} = state.connection;
  const queued = selectUnsentCount(state);
  const setAside = selectSetAside(state).length;
  const waiting = queued > 0 && `${queued} waiting`;
  const updated = (): string | false =>
    updatedAt !== undefined && `Last updated ${formatRecent(updatedAt)}`;

  if (waiting && !state.outbox.saved) {
    return {
      tone: 'red',
      text: sentence(waiting, 'Not saved: keep the app open'),
    };
  }
  if (!reachable) {
    return {tone: 'amber', text: sentence('Offline', waiting, updated())};
  }
  if (setAside > 0 || !state.outbox.readWhole) {
    return {tone: 'red', text: 'Some work was not sent: see Settings'};
  }
  return live
    ? {tone: 'green', text: sentence('Live', waiting)}
    : {tone: 'grey', text: sentence('Online', waiting, updated())};
}
