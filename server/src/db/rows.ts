import {LIMITS} from '@wfs/domain';
import {sql, type Insertable, type RawBuilder, type Selectable} from 'kysely';
import type {Write} from '../context';
import type {CompanyRow, Db, Tables} from './tables';

/** The tables whose key is `(company_id, id)`. */
export type KeyedTable = Exclude<
  {
    [Name in keyof Tables]: Tables[Name] extends CompanyRow ? Name : never;
  }[keyof Tables],
  'changes'
>;
export type Row<Name extends KeyedTable> = Selectable<Tables[Name]> &
  CompanyRow;

/** Unlike `in`, this takes any number of ids, or none, as one parameter. */
export function isAnyOf(
  column: string,
  ids: readonly string[],
): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}

export function byId<Item extends {id: string}>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

export function groupBy<Item>(
  items: Iterable<Item>,
  keyOf: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item)) ?? [];
    group.push(item);
    groups.set(keyOf(item), group);
  }
  return groups;
}

/** The company's rows whose `column` is one of the ids, keyed by their own id. */
export async function loadRows<Name extends KeyedTable>(
  {db, actor}: Pick<Write, 'db' | 'actor'>,
  table: Name,
  ids: readonly (string | null | undefined)[],
  column: keyof Row<Name> & string = 'id',
): Promise<Map<string, Row<Name>>> {
  const wanted = [...new Set(ids)].filter(id => typeof id === 'string');
  if (wanted.length === 0) {
    return new Map();
  }
  const {rows} = await sql<Row<Name>>`
    select * from ${sql.table(table)}
    where company_id = ${actor.company_id} and ${isAnyOf(column, wanted)}`.execute(
    db,
  );
  return byId(rows);
}

/**
 * The lines of a large batch go in parts, to keep the buffers small. Its records go
 * together, so that two users can swap their names.
 */
const STATEMENT_ROWS = LIMITS.batchRecords;

/** Inserts any number of rows, all with the same columns. */
export async function insertRows<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: readonly Insertable<Tables[Name]>[],
): Promise<void> {
  await insert(db, table, rows, sql``);
}

/** As `insertRows`, but a row whose key exists is updated. */
export async function upsertRows<Name extends KeyedTable>(
  db: Db,
  table: Name,
  rows: readonly Row<Name>[],
): Promise<void> {
  const updates = Object.keys(rows[0] ?? {})
    .filter(column => column !== 'company_id' && column !== 'id')
    .map(column => sql`${sql.id(column)} = excluded.${sql.id(column)}`);
  await insert(
    db,
    table,
    rows,
    sql`on conflict (company_id, id) do update set ${sql.join(updates)}`,
  );
}

async function insert(
  db: Db,
  table: string,
  rows: readonly object[],
  onConflict: RawBuilder<unknown>,
): Promise<void> {
  const list = sql.join(
    Object.keys(rows[0] ?? {}).map(column => sql.id(column)),
  );
  for (let start = 0; start < rows.length; start += STATEMENT_ROWS) {
    const part = JSON.stringify(rows.slice(start, start + STATEMENT_ROWS));
    await sql`insert into ${sql.table(table)} (${list}) select ${list}
      from json_populate_recordset(null::${sql.table(table)}, ${part}) ${onConflict}`.execute(
      db,
    );
  }
}
