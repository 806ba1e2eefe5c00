/** Counts the last run of digits up, keeping its width: "SO-0099" is followed by "SO-0100". */
export function numberAfter(latest: string): string {
  const [, before, digits, after] = /^(.*?)(\d+)(\D*)$/.exec(latest) ?? [];
  return digits
    ? `${before}${String(BigInt(digits) + 1n).padStart(digits.length, '0')}${after}`
    : '';
}
