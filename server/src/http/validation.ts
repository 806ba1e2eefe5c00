import AjvCompiler, {
  type ErrorObject,
  type Options,
} from '@fastify/ajv-compiler';
import {badInput, type ApiError} from '../errors';
import type {App} from './types';

interface Place {
  parentData: Record<string | number, unknown>;
  parentDataProperty: string | number;
}

/** Puts a string into the form in which PostgreSQL gives it back, so that the two compare equal. */
function tidy(
  kind: string,
  text: string,
  _schema: unknown,
  place?: Place,
): true {
  if (place) {
    place.parentData[place.parentDataProperty] =
      kind === 'uuid'
        ? text.toLowerCase()
        : text.replace(/\p{Surrogate}/gu, '\ufffd');
  }
  return true;
}

/** Has every string tidied, and unknown fields dropped, so that a record read can be sent back. */
function forInput(schema: unknown): object {
  return JSON.parse(JSON.stringify(schema), (key, value: unknown) => {
    const node = (value ?? {}) as Record<string, unknown>;
    // A property's name cannot be rewritten, so it must be tidy already.
    if (key === 'propertyNames') {
      return {
        ...node,
        tidy: undefined,
        allOf: [{pattern: '^\\P{Surrogate}*$'}],
      };
    }
    if ([node.type].flat().includes('string')) {
      return {...node, tidy: node.format ?? 'text'};
    }
    return node.properties ? {additionalProperties: false, ...node} : value;
  });
}

/** A URL holds only text, so its values are converted. JSON must have the right types. */
export function validateInput(app: App): void {
  const options: Options = {
    verbose: true,
    allowUnionTypes: true,
    keywords: [
      {keyword: 'tidy', type: 'string', modifying: true, validate: tidy},
    ],
  };
  const forUrl = AjvCompiler()(
    {},
    {customOptions: {...options, coerceTypes: true}},
  );
  const forBody = AjvCompiler()(
    {},
    {customOptions: {...options, coerceTypes: false}},
  );
  app.setValidatorCompiler(({schema, httpPart}) =>
    (httpPart === 'body' ? forBody : forUrl)({schema: forInput(schema)}),
  );
}

export function explainInvalid(error: ErrorObject, part: string): ApiError {
  const path = error.instancePath.split('/').slice(1);
  if (error.keyword === 'required') {
    path.push(error.params.missingProperty);
  }
  const refusal = badInput(path.join('.') || part, describe(error));
  if (path[0] === 'items' && path[1]) {
    refusal.body.item = Number(path[1]);
  }
  return refusal;
}

function describe({
  keyword,
  params,
  message,
  parentSchema,
}: ErrorObject): string {
  const expected: string | undefined = parentSchema?.description;
  switch (keyword) {
    case 'required':
      return 'is required.';
    case 'type':
      return `must be a JSON ${[params.type].flat().join(' or ')}.`;
    case 'enum':
      return `must be one of: ${params.allowedValues.join(', ')}.`;
    case 'format':
    case 'pattern':
      if (expected) {
        return `must be ${expected.replace(/^./, first => first.toLowerCase())}`;
      }
      return keyword === 'format'
        ? `must be a valid ${params.format}.`
        : 'holds a character that is not allowed.';
    default:
      return `${message?.replace('NOT', 'not')}.`;
  }
}
