import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatMoney, orderTotal} from '../src';

test.each([
  {lines: [[1, '1.005']], total: '1.01'},
  {lines: [[3, '23.375']], total: '70.13'},
  {
    lines: [
      [1, '0.10'],
      [1, '0.20'],
    ],
    total: '0.30',
  },
  {
    lines: [
      [1, '0.004'],
      [1, '0.004'],
    ],
    total: '0.01',
  },
  {lines: [[999_999, '9999999999.9999']], total: '9999989999999900.00'},
])('a total is exact, and rounded once, half up: $total', ({lines, total}) => {
  expect(
    orderTotal(lines.map(([quantity, unit_price]) => ({quantity, unit_price}))),
  ).toBe(total);
});

test.each([
  ['0', 'EUR', '€0.00'],
  ['-0.00', 'EUR', '€0.00'],
  ['12.5000', 'EUR', '€12.50'],
  ['23.375', 'GBP', '£23.375'],
  ['0.0001', 'USD', 'US$0.0001'],
  ['-1250.5', 'CHF', '-CHF\u00a01,250.50'],
  ['100000', 'JPY', 'JP¥100,000.00'],
  ['9999989999999900.01', 'EUR', '€9,999,989,999,999,900.01'],
])('%s %s is shown as %s', (amount, currency, shown) => {
  expect(formatMoney(amount, currency)).toBe(shown);
});

test("an amount in any currency is shown as Node's own exact Intl shows it", () => {
  const amounts = fc.stringMatching(/^-?[1-9]\d{0,19}(\.\d{1,4})?$/);
  for (const currency of Intl.supportedValuesOf('currency')) {
    const {format} = new Intl.NumberFormat('en-GB', {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 4,
    });
    fc.assert(
      fc.property(amounts, amount => {
        expect(formatMoney(amount, currency)).toBe(format(amount));
      }),
      {numRuns: 10},
    );
  }
});
