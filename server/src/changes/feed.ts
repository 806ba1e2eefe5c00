import {randomBytes} from 'node:crypto';
import {sql} from 'kysely';
import {badCursor} from '../db/lists';
import {holdLock} from '../db/locks';
import {prepared} from '../db/prepared';
import type {Db} from '../db/tables';
import {conflict, type ApiError} from '../errors';

/*
 * A number taken by a writer could commit after a higher one had been read, and
 * be missed. So writers leave `position` empty, and a reader numbers the changes
 * that have committed before it reads. Writers never wait for one another.
 */

/**
 * A place in a company's feed. The random stamp tells it from the same position
 * in a database that was restored from a backup and then went its own way.
 */
export interface Mark {
  position: number;
  stamp: string;
}

export function formatMark({position, stamp}: Mark): string {
  return `${position}-${stamp}`;
}

export function parseMark(text: string): Mark {
  const [, position, stamp] = /^(\d{1,15})-([0-9a-f]+)$/.exec(text) ?? [];
  if (!stamp) {
    throw badCursor();
  }
  return {position: Number(position), stamp};
}

export function cursorExpired(): ApiError {
  return conflict({
    code: 'cursor_expired',
    message: 'This cursor cannot be continued. Start again without one.',
  });
}

// "between" holds the planner to the index of unnumbered changes, also after a
// large import, when its statistics say that most are.
const inspect = prepared<{
  head: Mark | null;
  stamp: string | null;
  waiting: true | null;
}>(`
  select
    (select json_build_object('position', position, 'stamp', stamp) from changes
      where company_id = $1 and position is not null
      order by position desc limit 1) as head,
    (select stamp from changes where company_id = $1 and position = $2) as stamp,
    (select true from changes where company_id between $1 and $1 and position is null
      order by company_id, seq limit 1) as waiting`);

/**
 * Numbers what has committed, and returns the feed's last place. Throws a 409
 * if the reader's place, `from`, is not in this feed.
 */
export async function advanceFeed(
  db: Db,
  companyId: string,
  from?: Mark,
): Promise<Mark> {
  const [state] = await inspect(db, [companyId, from?.position ?? 0]);
  if (from && state?.stamp !== from.stamp) {
    throw cursorExpired();
  }
  if (state?.head && !state.waiting) {
    return state.head;
  }
  const head = await numberChanges(db, companyId);
  await sweepIfDue(db, state?.head?.position ?? 0, head.position);
  return head;
}

const CHANGES_PER_SWEEP = 50_000;

/**
 * Each numbered change leaves a dead index entry that every poll steps over.
 * Autovacuum waits for a share of the table, so ever longer as the feed grows.
 */
async function sweepIfDue(db: Db, from: number, to: number): Promise<void> {
  if (to - (to % CHANGES_PER_SWEEP) > from) {
    await sql`vacuum (skip_locked, index_cleanup on, truncate off) changes`.execute(
      db,
    );
  }
}

function numberChanges(database: Db, companyId: string): Promise<Mark> {
  return database.transaction().execute(async db => {
    await holdLock(db, `feed ${companyId}`);
    const last = db
      .selectFrom('changes')
      .where('company_id', '=', companyId)
      .where('position', 'is not', null)
      .orderBy('position', 'desc')
      .limit(1);
    await sql`
      update changes
      set position = coalesce(${last.select('position')}, 0) + waiting.place,
        stamp = ${randomBytes(6).toString('hex')}
      from (
        select seq, row_number() over (order by seq) as place from changes
        where company_id = ${companyId} and position is null
      ) waiting
      where changes.seq = waiting.seq`.execute(db);
    // A feed is never empty: it starts with the creation of the company's owner.
    return last
      .select(['position', 'stamp'])
      .$castTo<Mark>()
      .executeTakeFirstOrThrow();
  });
}
