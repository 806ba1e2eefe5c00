import type {Parsed} from '@wfs/domain';

/** Says what is wrong with typed text, if anything. */
export type Check = (typed: string) => string | undefined;

export function filledIn(message: string): Check {
  return typed => (typed.trim() ? undefined : message);
}

/** The meaning of text that its field has already accepted. */
export function accepted<Value>(parsed: Parsed<Value>): Value {
  if (parsed.error !== undefined) {
    throw new Error(parsed.error);
  }
  return parsed.value;
}
