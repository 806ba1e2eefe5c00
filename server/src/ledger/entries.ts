import type {Page} from '@wfs/domain';
import type {Expression, SqlBool} from 'kysely';
import type {Actor, Write} from '../context';
import type {LedgerRow} from '../db/fieldTables';
import {byColumn, readPage, type ListQuery} from '../db/lists';
import {related, relatedHoldsWords} from '../db/related';
import {loadRows, type Row} from '../db/rows';
import type {Db} from '../db/tables';
import {referenced, required, tidyPrice} from '../office/input';
import {saveRows} from '../office/saveRows';

const DATE_COLUMNS = {
  receivables: 'due_date',
  cheques: 'due_date',
  payments: 'paid_at',
} as const;

type Ledger = keyof typeof DATE_COLUMNS;

/** The entries that meet the conditions, latest first. `q` searches the customer's name. */
export function listEntries<Name extends Ledger>(
  db: Db,
  actor: Actor,
  ledger: Name,
  query: ListQuery,
  conditions: Expression<SqlBool>[],
): Promise<Page<Row<Name> & {customer_name: string}>> {
  const customer = `${ledger}.customer_id` as const;
  const select = db
    .selectFrom(ledger as Ledger)
    .selectAll()
    .select(related(customer, 'customers', 'name').as('customer_name'))
    .where('company_id', '=', actor.company_id)
    .where(relatedHoldsWords(customer, 'customers', query.q))
    .where(({and}) => and(conditions))
    .$castTo<Row<Name> & {customer_name: string}>();
  return readPage(
    select,
    query,
    byColumn(ledger, DATE_COLUMNS[ledger], 'desc'),
  );
}

/** Saves the customer and amount that every entry has. `complete` adds the ledger's own fields. */
export async function saveEntries<
  Name extends Ledger,
  Input extends Partial<LedgerRow> & {id: string},
>(
  write: Write,
  ledger: Name,
  items: readonly Input[],
  complete: (entry: LedgerRow, input: Input, stored?: Row<Name>) => Row<Name>,
): Promise<void> {
  const customers = await loadRows(
    write,
    'customers',
    items.map(item => item.customer_id),
  );
  await saveRows(write, ledger, items, (input, stored) => {
    const before = stored as LedgerRow | undefined;
    const customerId =
      input.customer_id &&
      referenced('customer_id', customers, input.customer_id).id;
    const entry = {
      company_id: write.actor.company_id,
      id: input.id,
      customer_id: required('customer_id', customerId ?? before?.customer_id),
      amount: tidyPrice(required('amount', input.amount ?? before?.amount)),
    };
    return complete(entry, input, stored);
  });
}
