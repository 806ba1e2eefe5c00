/** The database cannot answer now, and the same request may succeed later. */
export class DatabaseUnavailable extends Error {
  constructor(cause: Error & {code?: string}) {
    super(cause.message || cause.code, {cause});
  }
}

const DATA_EXCEPTION = '22';
export const UNIQUE_VIOLATION = '23505';
export const FOREIGN_KEY_VIOLATION = '23503';

/** PostgreSQL's five-character error code, if the error is PostgreSQL's own. */
export function sqlState(error: unknown): string | undefined {
  return error instanceof Error && 'severity' in error && 'code' in error
    ? String(error.code)
    : undefined;
}

/** Whether PostgreSQL could not read a value that it was given. */
export function isUnreadableValue(error: unknown): boolean {
  return sqlState(error)?.startsWith(DATA_EXCEPTION) ?? false;
}

/** A lost connection, a deadlock, exhausted resources or a shutdown. */
export function isPassing(error: unknown): boolean {
  const state = sqlState(error);
  return state === undefined || /^(08|40|53|57)/.test(state);
}
