import {parseObject} from '../../utils/parseObject';

/** Every stored value names its format, so that a later release can tell what it holds. */
export function wrap(value: unknown, format: number): string {
  return JSON.stringify({format, value});
}

/** Undefined when the text is damaged or in another format. */
export function unwrap(text: string | null, format: number): unknown {
  const stored = parseObject(text);
  return stored?.format === format ? (stored.value ?? undefined) : undefined;
}
