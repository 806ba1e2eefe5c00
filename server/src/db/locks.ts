import {prepared} from './prepared';
import type {Db} from './tables';

const lock = prepared('select pg_advisory_xact_lock(hashtextextended($1, 0))');

/** Waits for the named lock, which every process shares, and holds it until the transaction ends. */
export async function holdLock(db: Db, name: string): Promise<void> {
  await lock(db, [name]);
}
