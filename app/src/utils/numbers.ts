const wholeNumbers = new Intl.NumberFormat('en-GB');

export function formatCount(count: number): string {
  return wholeNumbers.format(count);
}

/** "1 line", "1,200 lines". */
export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}
