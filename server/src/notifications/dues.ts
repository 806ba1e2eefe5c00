import {formatMoney, roundMoney} from '@wfs/domain';
import {sql} from 'kysely';
import type {Context} from '../context';
import {holdLock} from '../db/locks';
import {related} from '../db/related';
import {insertRows} from '../db/rows';
import {today, upcomingDues, type Books} from '../finance/sources';
import {raise} from './raise';

const LABELS = {receivable: 'Payment', cheque: 'Cheque'};

const dayAndMonth = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

/** Announces each upcoming due once, whichever process finds it. A new due date counts as new. */
export async function notifyDues(context: Context): Promise<void> {
  const companies = await context.db
    .selectFrom('companies')
    .selectAll()
    .execute();
  for (const company of companies) {
    await context.db.transaction().execute(async db => {
      await holdLock(db, `dues ${company.id}`);
      await announceDues({db, company, now: context.now()});
    });
  }
}

export async function announceDues(books: Books): Promise<void> {
  const {db, company, now} = books;
  const dues = await upcomingDues(books)
    .selectAll()
    .select(related('dues.customer_id', 'customers', 'name').as('customer'))
    .where(
      sql<boolean>`not exists (select from announced_dues
      where company_id = dues.company_id and id = dues.id
        and kind = dues.kind and due_date = dues.due_date)`,
    )
    .orderBy('due_date')
    .execute();

  await db
    .deleteFrom('announced_dues')
    .where('company_id', '=', company.id)
    .where('due_date', '<', today(books))
    .execute();
  await insertRows(
    db,
    'announced_dues',
    dues.map(({company_id, id, kind, due_date}) => ({
      company_id,
      id,
      kind,
      due_date,
    })),
  );

  const notices = dues.map(due => ({
    target_id: due.id,
    title: `${LABELS[due.kind]} due ${dayAndMonth.format(new Date(due.due_date))}`,
    body: due.customer,
    amount: formatMoney(roundMoney(due.amount), company.currency),
  }));
  await raise({db, at: now.toISOString()}, company.id, 'due', notices);
}
