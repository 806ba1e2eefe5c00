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

export const Id = Type.String({format: 'uuid', maxLength: 36});
export const Timestamp = Type.String({format: 'date-time'});
export const Day = Type.String({format: 'date'});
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

export const Page = <Item extends TSchema>(item: Item) =>
  Type.Object({items: Type.Array(item), next: Nullable(Type.String())});
export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const ErrorReply = Type.Object({
  code: Type.String(),
  message: Type.String(),
  field: Type.Optional(
    Type.String({description: 'With 400: the field at fault.'}),
  ),
  permission: Type.Optional(OneOf(PERMISSIONS)),
  retry_after: Type.Optional(
    Type.Integer({description: 'With 429: seconds to wait.'}),
  ),
});
export type ErrorReply = Static<typeof ErrorReply>;
