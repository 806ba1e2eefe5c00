import Big from 'big.js';
import {ApiError, badInput} from '../errors';

function mapExplaining<Item, Result>(
  items: readonly Item[],
  build: (item: Item, index: number) => Result,
  explain: (error: ApiError, index: number) => ApiError,
): Result[] {
  return items.map((item, index) => {
    try {
      return build(item, index);
    } catch (error) {
      throw error instanceof ApiError ? explain(error, index) : error;
    }
  });
}

/** Maps a batch's records. An error is marked with the record that caused it. */
export function eachItem<Item, Result>(
  items: readonly Item[],
  build: (item: Item, index: number) => Result,
): Result[] {
  return mapExplaining(
    items,
    build,
    ({status, body}, item) => new ApiError(status, {...body, item}),
  );
}

/** Maps a record's lines or variants. An error in `quantity` becomes one in `lines.2.quantity`. */
export function eachChild<Child, Result>(
  field: string,
  children: readonly Child[],
  build: (child: Child, position: number) => Result,
): Result[] {
  return mapExplaining(children, build, (error, index) =>
    within(`${field}.${index}`, error),
  );
}

/** The same error, with its field and message moved under `path`. */
export function within(path: string, {status, body}: ApiError): ApiError {
  const {field, message} = body;
  return new ApiError(status, {
    ...body,
    field: field ? `${path}.${field}` : path,
    message:
      field && message.startsWith(field)
        ? `${path}.${message}`
        : `${path}: ${message}`,
  });
}

/** For a field that a new record must have: `required('name', input.name ?? stored?.name)`. */
export function required<Value>(
  field: string,
  value: Value | null | undefined,
): Value {
  if (value === undefined || value === null) {
    throw badInput(field, 'is required.');
  }
  return value;
}

/** The record that a field points to, among those of the company that were loaded. */
export function referenced<Target>(
  field: string,
  records: ReadonlyMap<string, Target>,
  id: string | undefined,
): Target {
  const record = records.get(required(field, id));
  if (!record) {
    throw badInput(field, 'names no record of this company.');
  }
  return record;
}

/** Returns a check that throws when it meets an id for the second time. */
export function refuseRepeatedIds(): (record: {id: string}) => void {
  const seen = new Set<string>();
  return ({id}) => {
    if (seen.has(id)) {
      throw badInput('id', 'appears twice in this request.');
    }
    seen.add(id);
  };
}

/** A line or variant stays with the record that it was created in. */
export function idTaken(parent: string): ApiError {
  return new ApiError(409, {
    code: 'id_taken',
    message: `id belongs to another ${parent}.`,
    field: 'id',
  });
}

/** For a field that may be empty: omitted keeps the stored value, and null clears it. */
export function nullable<Value>(
  sent: Value | null | undefined,
  stored: Value | null | undefined,
): Value | null {
  return sent === undefined ? (stored ?? null) : sent;
}

/** As `nullable`, without outer spaces, and with blank text counting as null. */
export function nullableText(
  sent: string | null | undefined,
  stored: string | null | undefined,
): string | null {
  return nullable(sent, stored)?.trim() || null;
}

/** One spelling per amount, with 2 to 4 places, so that "12.5" sent for "12.50" is no change. */
export function tidyPrice(price: string): string {
  return new Big(price).toFixed(4).replace(/0{1,2}$/, '');
}
