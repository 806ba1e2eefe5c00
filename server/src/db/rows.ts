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

/** Inserts any number of rows, all with the same columns, in one statement. */
export async function insertRows<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: readonly Insertable<Tables[Name]>[],
): Promise<void> {
  if (rows[0]) {
    await insertion(table, Object.keys(rows[0]), rows).execute(db);
  }
}

/** As `insertRows`, but a row whose key exists is updated. */
export async function upsertRows<Name extends KeyedTable>(
  db: Db,
  table: Name,
  rows: readonly Row<Name>[],
): Promise<void> {
  if (rows[0]) {
    const columns = Object.keys(rows[0]);
    const updates = columns
      .filter(column => column !== 'company_id' && column !== 'id')
      .map(column => sql`${sql.id(column)} = excluded.${sql.id(column)}`);
    await sql`${insertion(table, columns, rows)}
      on conflict (company_id, id) do update set ${sql.join(updates)}`.execute(
      db,
    );
  }
}

function insertion(
  table: string,
  columns: string[],
  rows: readonly object[],
): RawBuilder<unknown> {
  const list = sql.join(columns.map(column => sql.id(column)));
  return sql`insert into ${sql.table(table)} (${list}) select ${list}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;
}
