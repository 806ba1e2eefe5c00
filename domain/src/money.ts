import Big from 'big.js';
import {oncePer} from './oncePer';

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

/** Such as "€0.00" or "CHF 0.00". */
const zeroIn = oncePer(currency =>
  new Intl.NumberFormat('en-GB', {style: 'currency', currency}).format(0),
);

/**
 * "€1,250.50". Shows every decimal of the amount, at least two, and never
 * rounds. Intl supplies only the currency's sign: Hermes would turn the amount
 * into a float, and has no `formatToParts` on iOS.
 */
export function formatMoney(amount: string, currency: string): string {
  const value = new Big(amount);
  const [whole = '', decimals = ''] = value.abs().toFixed().split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  const unsigned = zeroIn(currency).replace(
    /0[.0]*/,
    `${grouped}.${decimals.padEnd(2, '0')}`,
  );
  return value.lt(0) ? `-${unsigned}` : unsigned;
}
