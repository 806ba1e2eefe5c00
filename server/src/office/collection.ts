import type {OfficeCollection, Page, Permission} from '@wfs/domain';
import type {TObject, TProperties, TSchema} from 'typebox';
import {inTransaction, type Actor, type Context, type Write} from '../context';
import type {ListQuery} from '../db/lists';
import {holdLock} from '../db/locks';
import {byId} from '../db/rows';
import type {Db} from '../db/tables';
import {eachItem, refuseRepeatedIds} from './input';

export type WithId<Input> = Input & {id: string};

/** One `/office/{name}`. Listed in `COLLECTIONS`, it gets its routes and its OpenAPI entries. */
export interface Collection<Item extends {id: string}, Filters = object> {
  name: OfficeCollection;
  /** Needed, besides `office`, to read or write. */
  permission?: Permission;
  /** Replies are cut to this schema. */
  item: TSchema;
  /** Query parameters besides `q`, `ids`, `cursor` and `limit`. */
  filters?: TProperties;
  list(
    db: Db,
    actor: Actor,
    query: ListQuery & Partial<Filters>,
  ): Promise<Page<Item>>;
}

export interface Writable<Input> {
  /** A record without its id. Every field is optional, since an update may omit it. */
  input: TObject;
  writePermission?: Permission;
  /** Takes input that fits the schema. Build each record inside `eachItem`, so that errors name it. */
  save(write: Write, items: readonly WithId<Input>[]): Promise<unknown>;
}

/**
 * A company's office writes take turns, so each can read, check and write
 * without a race. Writes from the field do not wait for this lock.
 */
function inOfficeTransaction<Result>(
  context: Context,
  actor: Actor,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context, actor, async write => {
    await holdLock(write.db, `office ${actor.company_id}`);
    return work(write);
  });
}

/** Creates or updates the records, all or nothing. */
export async function saveRecords<Input>(
  context: Context,
  actor: Actor,
  collection: Writable<Input>,
  items: readonly WithId<NoInfer<Input>>[],
): Promise<void> {
  eachItem(items, refuseRepeatedIds());
  await inOfficeTransaction(context, actor, write =>
    collection.save(write, items),
  );
}

/** Those of the records that exist, in the order of `ids`. */
export async function readRecords<Item extends {id: string}>(
  db: Db,
  actor: Actor,
  collection: Collection<Item>,
  ids: readonly string[],
): Promise<Item[]> {
  const {items} = await collection.list(db, actor, {ids, limit: ids.length});
  const found = byId(items);
  return ids.flatMap(id => found.get(id) ?? []);
}
