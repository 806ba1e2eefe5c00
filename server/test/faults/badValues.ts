import {randomUUID} from 'node:crypto';

const NUL = 'a\u0000b';

const OF_TYPE = {
  string: 'text',
  number: 1.5,
  boolean: true,
  null: null,
  array: [[]],
  object: {},
};

const IMPOSSIBLE = {
  uuid: ['1', `urn:uuid:${randomUUID()}`],
  date: ['2026-02-30', '0000-01-01', '2026-13-01'],
  'date-time': [
    '2026-02-30T10:00:00Z',
    '2026-12-31T23:59:60Z',
    '2026-01-01T10:00:00+23:59',
    '0000-01-01T00:00:00Z',
  ],
};

const typesOf = schema => [schema.type].flat();

/** Values that the schema rules out. */
export function forbidden(schema) {
  const types = typesOf(schema);
  const {maxLength, minimum, maximum, maxItems, minItems} = schema;
  return [
    ...Object.entries(OF_TYPE).flatMap(([type, value]) =>
      types.includes(type) ? [] : [value],
    ),
    ...(types.includes('string') ? [NUL] : []),
    ...(IMPOSSIBLE[schema.format] ?? []),
    ...(maxLength ? ['x'.repeat(maxLength + 1)] : []),
    ...(minimum === undefined ? [] : [minimum - 1]),
    ...(maximum === undefined ? [] : [maximum + 1]),
    ...(types.includes('integer') || types.includes('number')
      ? [1e308, -1e308]
      : []),
    ...(maxItems ? [Array(maxItems + 1).fill({})] : []),
    ...(minItems ? [[]] : []),
  ];
}

/** Values at the edge of what a schema allows, which the server may take or refuse. */
export function awkward(schema, ids) {
  const types = typesOf(schema);
  const strings = {
    uuid: ids,
    date: ['1900-01-01', '2999-12-31'],
    'date-time': [
      '1900-01-01T00:00:00+14:00',
      '2999-12-31 23:59:59.999999999-1459',
    ],
  }[schema.format] ?? [
    '',
    ' ',
    '\ud800',
    '%_\\\'"$1',
    '__proto__',
    '9999999999.9999',
    '0',
    'ﷺ'.repeat(schema.maxLength ?? 1),
  ];
  return [
    undefined,
    ...(types.includes('null') ? [null] : []),
    ...(types.includes('boolean') ? [true, false] : []),
    ...(types.includes('string') ? (schema.enum ?? strings) : []),
    ...[schema.minimum, schema.maximum].filter(limit => limit !== undefined),
  ];
}

/** Every field of a schema, however deep, as `{path, schema}`. A list stands for its first item. */
export function fieldsOf(schema, path = []) {
  const children = schema?.items
    ? {0: schema.items}
    : (schema?.properties ?? {});
  return Object.entries(children).flatMap(([name, child]) => [
    {path: [...path, name], schema: child},
    ...fieldsOf(child, [...path, name]),
  ]);
}

export function withValue(input, [name, ...rest], value) {
  if (name === undefined) {
    return value;
  }
  const copy = name === '0' ? [...(input ?? [])] : {...input};
  return Object.assign(copy, {[name]: withValue(input?.[name], rest, value)});
}
