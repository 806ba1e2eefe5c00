import type {Db} from '../db/tables';
import {
  advanceFeed,
  cursorExpired,
  formatMark,
  parseMark,
  type Mark,
} from './feed';

/** One page of the records that a phone must fetch or drop. */
export interface Step {
  ids: string[];
  removed: string[];
  mark: Mark;
  more: boolean;
}

/** What a phone caches: first all of it, page by page, and then what changes. */
export interface CacheFeed {
  /** What the user may see of it. When that changes, the phone starts again. */
  scope: string;
  fill: (
    cursor?: string,
  ) => Promise<{items: {id: string}[]; next: string | null}>;
  changedSince: (from: Mark, head: Mark) => Promise<Step>;
}

/** A cursor reads `mark.scope`, or `mark.scope.page` between the pages of the first fill. */
export async function followFeed(
  db: Db,
  companyId: string,
  cursor: string | undefined,
  {scope, fill, changedSince}: CacheFeed,
): Promise<Omit<Step, 'mark'> & {next: string}> {
  const [place = '', cursorScope, page] = cursor?.split('.') ?? [];
  const from = cursor ? parseMark(place) : undefined;
  if (from && cursorScope !== scope) {
    throw cursorExpired();
  }
  const head = await advanceFeed(db, companyId, from);
  if (from && !page) {
    const {mark, ...step} = await changedSince(from, head);
    return {...step, next: `${formatMark(mark)}.${scope}`};
  }

  // The mark stays where the fill began, so what changes between its pages follows it.
  const {items, next} = await fill(page);
  return {
    ids: items.map(item => item.id),
    removed: [],
    next: [formatMark(from ?? head), scope, next].filter(Boolean).join('.'),
    more: Boolean(next ?? page),
  };
}
