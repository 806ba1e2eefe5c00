import {createSelector} from '@reduxjs/toolkit';
import type {AppState} from '../state';
import type {Write} from './writes';

const NO_WRITES: Write[] = [];

/** Every unsent write, oldest first. */
export const selectQueue = createSelector(
  (state: AppState) => state.outbox.writes,
  (writes): Write[] => {
    const queue = Object.values(writes).sort((a, b) => a.seq - b.seq);
    return queue.length > 0 ? queue : NO_WRITES;
  },
);

export const selectQueueByRecord = createSelector(
  selectQueue,
  (queue): Map<string, Write[]> => {
    const byRecord = new Map<string, Write[]>();
    for (const write of queue) {
      const writes = byRecord.get(write.record) ?? [];
      writes.push(write);
      byRecord.set(write.record, writes);
    }
    return byRecord;
  },
);

export function selectWritesTo(state: AppState, record: string): Write[] {
  return selectQueueByRecord(state).get(record) ?? NO_WRITES;
}

export const selectSetAside = createSelector(selectQueue, (queue): Write[] =>
  queue.filter(write => write.set_aside),
);

/** The oldest write that is neither set aside nor behind one to the same record. */
export function selectNextToSend(state: AppState): Write | undefined {
  const held = new Set(selectSetAside(state).map(write => write.record));
  return selectQueue(state).find(write => !held.has(write.record));
}

export function selectUnsentCount(state: AppState): number {
  return selectQueue(state).length + Object.keys(state.photos.kept).length;
}
