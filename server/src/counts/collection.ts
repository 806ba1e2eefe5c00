import {CountEntry} from '@wfs/domain/schemas';
import {byColumn, readPage} from '../db/lists';
import {related, relatedHoldsWords} from '../db/related';
import type {Collection} from '../office/collection';

export const counts: Collection<CountEntry> = {
  name: 'counts',
  item: CountEntry,

  list: (db, actor, query) =>
    readPage(
      db
        .selectFrom('counts as c')
        .selectAll()
        .select([
          related('c.product_id', 'products', 'name').as('name'),
          related('c.product_id', 'products', 'sku').as('sku'),
          related('c.variant_id', 'variants', 'attributes').as('attributes'),
          related('c.user_id', 'users', 'display_name').as('user_name'),
        ])
        .where('company_id', '=', actor.company_id)
        .where(relatedHoldsWords('c.product_id', 'products', query.q)),
      query,
      byColumn('c', 'created_at', 'desc'),
    ),
};
