import type {Company, User} from '@wfs/domain';
import type {Db} from './db/tables';

/** All that the server's logic needs from outside. The Fastify app is one. */
export interface Context {
  db: Db;
  now: () => Date;
}

/** The signed-in user. Every query is confined to their `company_id`. */
export interface Actor extends User {
  company: Company;
}

/** One user's transaction. Use its `db` alone: the embedded database has one connection. */
export interface Write {
  db: Db;
  actor: Actor;
  at: string;
}

/** Joins the context's transaction, if it is in one. */
export function inTransaction<Result>(
  context: Context,
  actor: Actor,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  const run = (db: Db): Promise<Result> =>
    work({db, actor, at: context.now().toISOString()});
  return context.db.isTransaction
    ? run(context.db)
    : context.db.transaction().execute(run);
}
