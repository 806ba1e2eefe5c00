/** Null unless the text is a JSON object. */
export function parseObject(
  text: string | null,
): Record<string, unknown> | null {
  try {
    const value: unknown = JSON.parse(text ?? '');
    return typeof value === 'object'
      ? (value as Record<string, unknown> | null)
      : null;
  } catch {
    return null;
  }
}
