import {LIMITS, searchWords, type Page} from '@wfs/domain';
import {sql, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import {badInput, type ApiError} from '../errors';
import {isUnreadableValue} from './failures';
import {runPrepared} from './prepared';
import {isAnyOf} from './rows';
import type {Db} from './tables';

export interface ListQuery {
  cursor?: string;
  limit?: number;
  q?: string;
  ids?: readonly string[];
}

/** Rows go by `key`, then by the table's id. */
export interface Ordering {
  table: string;
  key: RawBuilder<unknown>;
  direction: 'asc' | 'desc';
}

/** By the start of `search_text`, which is the name without case or accents. */
export function alphabetically(table: string): Ordering {
  const key = sql`left(${sql.id(table, 'search_text')}, 100)`;
  return {table, key, direction: 'asc'};
}

export function byColumn(
  table: string,
  column: string,
  direction: Ordering['direction'],
): Ordering {
  return {table, key: sql.id(table, column), direction};
}

export function holdsWord(column: string, word: string): RawBuilder<boolean> {
  const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
  return sql`${sql.ref(column)} like ${pattern}`;
}

/** Whether a column of folded text holds every typed word. True when nothing is typed. */
export function holdsWords(
  column: string,
  typed = '',
  holds = holdsWord,
): RawBuilder<boolean> {
  const tests = searchWords(typed).map(word => holds(column, word));
  return tests.length > 0 ? sql`(${sql.join(tests, sql` and `)})` : sql`true`;
}

export function badCursor(): ApiError {
  return badInput('cursor', 'is not a value that this list gave as `next`.');
}

const ID_LENGTH = 36;

/**
 * Applies a list's `ids`, `cursor` and `limit`. A late page costs no more than the first.
 * With `prepareOn`, a query without `q` or `ids` goes through `runPrepared`.
 */
export async function readPage<
  Schema,
  From extends keyof Schema,
  Item extends {id: string},
>(
  select: SelectQueryBuilder<Schema, From, Item>,
  {cursor, q, ids, limit = LIMITS.pageDefault}: ListQuery,
  {table, key, direction}: Ordering,
  prepareOn?: Db,
): Promise<Page<Item>> {
  const id = sql.id(table, 'id');
  let query = ids ? select.where(isAnyOf(`${table}.id`, ids)) : select;
  if (cursor) {
    const last = Buffer.from(cursor, 'base64url').toString();
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    query = query.where(
      sql<boolean>`(${key}, ${id}) ${beyond} (${last.slice(ID_LENGTH)}, ${last.slice(0, ID_LENGTH)})`,
    );
  }
  const ordered = query
    .select(sql`${key}::text`.as('page_key'))
    .orderBy(key, direction)
    .orderBy(id, direction)
    .$castTo<Item & {page_key: string}>();
  // PostgreSQL would plan afresh for a limit that it can see.
  const reading =
    prepareOn && !q && !ids
      ? runPrepared(
          prepareOn,
          ordered.limit(sql<number>`(select ${limit + 1}::integer)`),
        )
      : ordered.limit(limit + 1).execute();
  const rows = await reading.catch((error: unknown) => {
    throw cursor && isUnreadableValue(error) ? badCursor() : error;
  });

  const end = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    next: end ? Buffer.from(end.id + end.page_key).toString('base64url') : null,
  };
}
