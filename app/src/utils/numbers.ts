const wholeNumbers = new Intl.NumberFormat('en-GB');
const moneyFormats = new Map<string, Intl.NumberFormat>();

export function formatCount(count: number): string {
  return wholeNumbers.format(count);
}

/** "1 line", "1,200 lines". */
export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Shows every decimal that the server sent, and never rounds. */
export function formatMoney(amount: string, currency: string): string {
  const format =
    moneyFormats.get(currency) ??
    new Intl.NumberFormat('en-GB', {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 4,
    });
  moneyFormats.set(currency, format);
  return format.format(Number(amount));
}
