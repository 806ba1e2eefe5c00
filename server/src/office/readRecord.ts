import type {Actor} from '../context';
import type {Db} from '../db/tables';
import {notFound} from '../errors';
import {readRecords, type Collection} from './collection';

/** One record of the user's company, or a 404. */
export async function readRecord<Item extends {id: string}>(
  db: Db,
  actor: Actor,
  collection: Collection<Item>,
  id: string,
): Promise<Item> {
  const [record] = await readRecords(db, actor, collection, [id]);
  if (!record) {
    throw notFound('Record');
  }
  return record;
}
