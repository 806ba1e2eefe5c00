import {isDeepStrictEqual} from 'node:util';
import type {OfficeCollection} from '@wfs/domain';
import {recordChanges} from '../changes/record';
import type {Write} from '../context';
import {loadRows, upsertRows, type KeyedTable, type Row} from '../db/rows';
import {eachItem} from './input';

export interface Edit<Stored> {
  before: Stored | undefined;
  after: Stored;
}

/**
 * Saves a collection whose records are one row each, in the table of its name.
 * `build` returns the whole row. Rows that would not change are left alone, and
 * the others go into the change feed and are returned.
 */
export async function saveRows<
  Name extends KeyedTable & OfficeCollection,
  Input extends {id: string},
>(
  write: Write,
  collection: Name,
  items: readonly Input[],
  build: (input: Input, stored: Row<Name> | undefined) => Row<Name>,
): Promise<Edit<Row<Name>>[]> {
  const stored = await loadRows(
    write,
    collection,
    items.map(item => item.id),
  );
  const edits = eachItem(items, item => {
    const before = stored.get(item.id);
    return {before, after: build(item, before)};
  }).filter(({before, after}) => !isDeepStrictEqual(before, after));

  await upsertRows(
    write.db,
    collection,
    edits.map(edit => edit.after),
  );
  await recordEdits(write, collection, edits);
  return edits;
}

export function recordEdits(
  write: Write,
  collection: OfficeCollection,
  edits: readonly Edit<{id: string}>[],
): Promise<void> {
  return recordChanges(
    write,
    edits.map(({before, after}) => ({
      collection,
      id: after.id,
      action: before ? 'updated' : 'created',
    })),
  );
}
