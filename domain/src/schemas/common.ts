import {Type, type Static, type TSchema} from 'typebox';
import {LIMITS} from '../limits';
import {PERMISSIONS} from '../permissions';

/** A plain `enum`, which validates and serialises faster than a union of constants. */
export const OneOf = <const Values extends readonly string[]>(values: Values) =>
  Type.Unsafe<Values[number]>({type: 'string', enum: [...values]});

/** A type list, which validates and serialises faster than `anyOf`. */
export const Nullable = <Schema extends TSchema & {type: string}>(
  schema: Schema,
) =>
  Type.Unsafe<Static<Schema> | null>({...schema, type: [schema.type, 'null']});

/** Text that PostgreSQL can store, which rules out the NUL character. */
export const Text = (maxLength: number, minLength = 0) =>
  Type.String({minLength, maxLength, pattern: '^[^\\u0000]*$'});

export const Name = Type.String({
  maxLength: LIMITS.name,
  pattern: '^\\s*[^\\s\\u0000][^\\u0000]*$',
  description: 'Text that is not blank and has no NUL character.',
});

const UUID = '[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}';

export const Id = Type.String({format: 'uuid', maxLength: 36});
export const IdList = Type.String({
  pattern: `^${UUID}(,${UUID}){0,${LIMITS.pageMax - 1}}$`,
  description: `Up to ${LIMITS.pageMax} UUIDs, separated by commas.`,
});

// The patterns rule out what the formats allow but PostgreSQL or Date cannot read.
export const Timestamp = Type.String({
  format: 'date-time',
  pattern:
    '^(19|2\\d)\\d\\d-\\d\\d-\\d\\d[Tt ]\\d\\d:\\d\\d:[0-5]\\d(\\.\\d{1,9})?([Zz]|[+-](0\\d|1[0-4]):?\\d\\d)$',
  description:
    'An ISO 8601 time with its zone, such as "2026-05-31T22:30:00Z".',
});
export const Day = Type.String({
  format: 'date',
  pattern: '^(19|2\\d)\\d\\d-\\d\\d-\\d\\d$',
  description: 'A date, such as "2026-05-31".',
});

export const Counter = Type.Integer({minimum: 0, maximum: 2 ** 31 - 1});

/** Money as it is sent to the server. */
export const Price = Type.String({
  pattern: '^\\d{1,10}(\\.\\d{1,4})?$',
  description: 'A decimal with up to 4 places, such as "12.50".',
});

/** Money as the server reports it. */
export const Money = Type.String({description: 'A decimal, such as "12.50".'});

export const IdParams = Type.Object({id: Id});

export const PageQuery = Type.Object({
  cursor: Type.Optional(Text(LIMITS.text)),
  limit: Type.Optional(
    Type.Integer({
      minimum: 1,
      maximum: LIMITS.pageMax,
      default: LIMITS.pageDefault,
    }),
  ),
});

export const SearchQuery = Type.Object({
  ...PageQuery.properties,
  q: Type.Optional(Text(LIMITS.name)),
});

export const Page = <Item extends TSchema>(item: Item) =>
  Type.Object({items: Type.Array(item), next: Nullable(Type.String())});
export interface Page<Item> {
  items: Item[];
  next: string | null;
}

/** How each page of a change feed ends. */
export const FeedEnd = Type.Object({
  next: Type.String(),
  more: Type.Boolean({description: 'Another page is waiting behind `next`.'}),
});

export const ErrorReply = Type.Object({
  code: Type.String(),
  message: Type.String(),
  field: Type.Optional(
    Type.String({description: 'With 400: the field at fault.'}),
  ),
  item: Type.Optional(
    Type.Integer({description: 'In a batch: the item at fault, from 0.'}),
  ),
  permission: Type.Optional(OneOf(PERMISSIONS)),
  retry_after: Type.Optional(
    Type.Integer({description: 'With 429: seconds to wait.'}),
  ),
});
export type ErrorReply = Static<typeof ErrorReply>;
