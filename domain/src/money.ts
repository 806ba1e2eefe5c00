import Big from 'big.js';

/** A reported figure: rounded once, half up, to 2 places. */
export function roundMoney(amount: Big.BigSource): string {
  return new Big(amount).round(2, Big.roundHalfUp).toFixed(2);
}

export function orderTotal(
  lines: readonly {quantity: number; unit_price: string}[],
): string {
  return roundMoney(
    lines.reduce(
      (sum, line) => sum.plus(new Big(line.unit_price).times(line.quantity)),
      new Big(0),
    ),
  );
}
