import type {UnknownAction} from '@reduxjs/toolkit';
import type {KeyValueStorage} from '../../types/services';
import type {Session} from '../auth/accountSlice';
import type {SessionScope} from '../session/scope';
import type {AppState} from '../state';
import {unwrap, wrap} from './envelope';

/** A collection in the store that is kept on the phone, one key a record. */
export interface Shelf<Value = unknown> {
  name: string;
  /** Must return the same object until a record changes. */
  select(state: AppState): Record<string, Value>;
  restored(records: Record<string, Value>): UnknownAction;
  accepts?(stored: Value): boolean;
}

interface MirrorOptions {
  storage: KeyValueStorage;
  format: number;
  shelves: Shelf[];
  /** Whether a save that is still in line when the session ends goes ahead. */
  outlivesSession: boolean;
  onChange(): void;
}

export interface Mirror {
  /** Resolves to the number of records that could not be read. Those are left as they are. */
  restore(): Promise<number>;
  /** Stores every change so far. What fails is tried again by the next call. */
  save(): Promise<void>;
}

type Records = Record<string, unknown>;

export function keyPrefix({server, company, user}: Session): string {
  return `${encodeURIComponent(server)}/${company.id}/${user.id}/`;
}

/** Writes only records that changed, and removes only keys that it has read or written. */
export function createMirror(
  scope: SessionScope,
  {storage, format, shelves, outlivesSession, onChange}: MirrorOptions,
): Mirror {
  const tracks = shelves.map(shelf => ({
    shelf,
    prefix: `${keyPrefix(scope.session)}${shelf.name}/`,
    latest: shelf.select(scope.getState()),
    stored: {} as Records,
  }));

  scope.on(
    () =>
      tracks.some(
        track => track.shelf.select(scope.getState()) !== track.latest,
      ),
    () => {
      tracks.forEach(
        track => (track.latest = track.shelf.select(scope.getState())),
      );
      onChange();
    },
  );

  async function restore(): Promise<number> {
    const keys = (await storage.getAllKeys()).filter(key =>
      key.startsWith(keyPrefix(scope.session)),
    );
    const texts = await storage.getMany(keys);
    let unreadable = 0;
    for (const track of scope.isActive() ? tracks : []) {
      const records: Records = {};
      for (const key of keys.filter(each => each.startsWith(track.prefix))) {
        const value = unwrap(texts[key] ?? null, format);
        if (value === undefined || track.shelf.accepts?.(value) === false) {
          unreadable += 1;
        } else {
          records[key.slice(track.prefix.length)] = value;
        }
      }
      track.stored = records;
      scope.dispatch(track.shelf.restored(records));
    }
    return unreadable;
  }

  async function save(): Promise<void> {
    if (!outlivesSession && !scope.isActive()) {
      return;
    }
    const dirty = tracks
      .filter(track => track.latest !== track.stored)
      .map(track => ({track, records: track.latest}));
    const changed: Record<string, string> = {};
    const gone: string[] = [];
    for (const {track, records} of dirty) {
      for (const id of Object.keys({...track.stored, ...records})) {
        if (records[id] === undefined) {
          gone.push(track.prefix + id);
        } else if (records[id] !== track.stored[id]) {
          changed[track.prefix + id] = wrap(records[id], format);
        }
      }
    }
    // Writes go first: a crash in between repeats work, but loses none.
    if (Object.keys(changed).length > 0) {
      await storage.setMany(changed);
    }
    if (gone.length > 0) {
      await storage.removeMany(gone);
    }
    dirty.forEach(({track, records}) => (track.stored = records));
  }

  let last: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = last.then(step, step);
    last = result;
    return result;
  }

  return {restore: () => inTurn(restore), save: () => inTurn(save)};
}
