import {CompiledQuery, type Compilable} from 'kysely';
import type {Db} from './tables';

export type Statement<Row> = (db: Db, parameters: unknown[]) => Promise<Row[]>;

const names = new Map<string, string>();

/** SQL for a hot path, which each connection parses and plans once. Define it at module level. */
export function prepared<Row>(text: string): Statement<Row> {
  names.set(text, names.get(text) ?? `statement_${names.size}`);
  const query = CompiledQuery.raw(text);
  return async (db, parameters) =>
    (await db.executeQuery<Row>({...query, parameters})).rows;
}

/** For a built query that takes few forms, and whose best plan does not depend on its parameters. */
export function runPrepared<Row>(
  db: Db,
  query: Compilable<Row>,
): Promise<Row[]> {
  const {sql, parameters} = query.compile();
  return prepared<Row>(sql)(db, [...parameters]);
}

export function statementName(text: string): string | undefined {
  return names.get(text);
}
