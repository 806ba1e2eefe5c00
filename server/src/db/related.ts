import {sql, type RawBuilder} from 'kysely';
import {holdsWords} from './lists';
import type {KeyedTable, Row} from './rows';

/** A column that holds another record's id, as `table.column`. */
type Reference = `${string}.${string}`;

function pointsAt(reference: Reference): RawBuilder<boolean> {
  const company = sql.ref(reference.replace(/\..*/, '.company_id'));
  return sql`related.company_id = ${company} and related.id = ${sql.ref(reference)}`;
}

/** One column of the record referred to. Unlike a join, it is read only for a page's rows. */
export function related<
  Name extends KeyedTable,
  Column extends keyof Row<Name> & string,
>(
  reference: Reference,
  table: Name,
  column: Column,
): RawBuilder<Row<Name>[Column]> {
  return sql`(select ${sql.id('related', column)} from ${sql.table(table)} related
    where ${pointsAt(reference)})`;
}

/** The name of the customer whose order is referred to. */
export function orderCustomerName(reference: Reference): RawBuilder<string> {
  return sql`(select c.name from orders related
    join customers c on c.company_id = related.company_id and c.id = related.customer_id
    where ${pointsAt(reference)})`;
}

/** Whether a search finds the record referred to. True when nothing is typed. */
export function relatedHoldsWords(
  reference: Reference,
  table: 'customers' | 'orders' | 'products',
  typed?: string,
): RawBuilder<boolean> {
  return typed
    ? sql`exists (select from ${sql.table(table)} related
        where ${pointsAt(reference)} and ${holdsWords('related.search_text', typed)})`
    : sql`true`;
}
