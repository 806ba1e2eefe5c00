import {LIMITS, type OfficeChanges} from '@wfs/domain';
import {advanceFeed, formatMark, parseMark, type Mark} from '../changes/feed';
import type {Actor} from '../context';
import type {ListQuery} from '../db/lists';
import type {Db} from '../db/tables';

export async function readOfficeChanges(
  db: Db,
  {company_id}: Actor,
  {cursor, limit = LIMITS.pageDefault}: ListQuery,
): Promise<OfficeChanges> {
  if (cursor === 'latest') {
    return {
      items: [],
      next: formatMark(await advanceFeed(db, company_id)),
      more: false,
    };
  }
  const from = cursor ? parseMark(cursor) : undefined;
  const head = await advanceFeed(db, company_id, from);
  const items = await db
    .selectFrom('changes')
    .selectAll()
    .where('company_id', '=', company_id)
    .where('position', '>', from?.position ?? 0)
    .orderBy('position')
    .limit(limit)
    .$narrowType<Mark>()
    .execute();
  const reached = items.at(-1) ?? head;
  return {
    items,
    next: formatMark(reached),
    more: reached.position < head.position,
  };
}
