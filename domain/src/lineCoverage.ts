/** What is wrong with input that fits its schema: the `field` and `message` of its 400. */
export interface FieldProblem {
  field: string;
  message: string;
}

/** Null when `sent` names each of the record's lines exactly once. */
export function coverageProblem(
  lines: readonly {id: string}[],
  sent: readonly {id: string}[],
): FieldProblem | null {
  const missing = new Set(lines.map(line => line.id));
  const stray = sent.findIndex(line => !missing.delete(line.id));
  if (stray >= 0) {
    return {
      field: `lines.${stray}.id`,
      message: 'is repeated, or is not a line of this order',
    };
  }
  return missing.size === 0
    ? null
    : {field: 'lines', message: `must hold all ${lines.length} lines`};
}
