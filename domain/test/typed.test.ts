import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {addDays, dayText, moneyText, parseDay, parseMoney} from '../src';
import {Price} from '../src/schemas';

const SEEDED = {seed: 5, numRuns: 500};

describe('typed money', () => {
  test.each([
    ['12,50', '12.50'],
    ['12.5', '12.50'],
    [' 012 ', '12.00'],
    ['0', '0.00'],
    [',5', '0.50'],
    ['12,-', '12.00'],
    ['1.250,-', '1250.00'],
    ['12,50 €', '12.50'],
    ['€12.50', '12.50'],
    ['eur 12,50', '12.50'],
    ['1.234,56', '1234.56'],
    ['1,234.56', '1234.56'],
    ['1\u202f234,56', '1234.56'],
    ["1'234.50", '1234.50'],
    ['1 250', '1250.00'],
    ['1.234.567', '1234567.00'],
    ['1.234,567', '1234.567'],
    ['0.004', '0.004'],
    ['1234,567', '1234.567'],
    ['23,3750', '23.375'],
    ['１２．５', '12.50'],
    ['9999999999.9999', '9999999999.9999'],
  ])('%j is %s', (typed, value) => {
    expect(parseMoney(typed, 'EUR')).toEqual({value});
  });

  test.each([
    ['1,250', '1,250 could be 1250 or 1.25. Type 1250 or 1,25.'],
    ['1.005', '1.005 could be 1005 or 1.005. Type 1005 or 1.0050.'],
    ['23.375 €', 'could be 23375 or 23.375'],
    [' ', 'Enter an amount'],
    ['-1', 'below 0'],
    ['0,12345', 'at most 4 decimals'],
    ['12345678901', 'at most 10 digits'],
    ['$12', 'not an amount in EUR'],
    ['12,50,00', 'not an amount'],
    ['1.234.56', 'not an amount'],
    ['12 50', 'not an amount'],
    ['12€50', 'not an amount'],
    ['1e3', 'not an amount'],
    [',', 'not an amount'],
  ])('%j is refused: %s', (typed, cause) => {
    expect(parseMoney(typed, 'EUR')).toEqual({
      error: expect.stringContaining(cause),
    });
  });

  test("the sign is that of the company's currency", () => {
    expect(parseMoney('12,50 zł', 'PLN')).toEqual({value: '12.50'});
    expect(parseMoney('12,50 €', 'PLN').error).toContain('in PLN');
  });

  test('any stored price reads back from its form', () => {
    fc.assert(
      fc.property(fc.nat(9_999_999), units => {
        const value = (units / 10_000).toFixed(4).replace(/0{1,2}$/, '');
        expect(parseMoney(moneyText(value), 'EUR')).toEqual({value});
      }),
      SEEDED,
    );
  });

  test('whatever is accepted is a price that the server takes', () => {
    const keys = fc.constantFrom(..."00123459., '-€");
    fc.assert(
      fc.property(fc.string({unit: keys}), typed => {
        const {value} = parseMoney(typed, 'EUR');
        fc.pre(value !== undefined);
        expect(value).toMatch(new RegExp(Price.pattern));
      }),
      SEEDED,
    );
  });
});

describe('a typed date', () => {
  test.each([
    '2026-05-31',
    '2026/5/31',
    '2026. 05. 31.',
    '31.05.2026',
    ' 31. 5. 26 ',
    '31/5/2026',
    '5/31/2026',
    '31-05-2026',
    '31 May 2026',
    '31-MAY-26',
    'May 31st, 2026',
  ])('%j is 31 May 2026', typed => {
    expect(parseDay(typed)).toEqual({value: '2026-05-31'});
  });

  test('needs no question when dots or equal numbers settle it', () => {
    expect(parseDay('3.4.2026')).toEqual({value: '2026-04-03'});
    expect(parseDay('4/4/2026')).toEqual({value: '2026-04-04'});
  });

  test.each([
    ['03/04/2026', 'could be 3 Apr 2026 or 4 Mar 2026'],
    ['29.2.2026', 'The calendar has no 29.2.2026'],
    ['5.31.2026', 'The calendar has no'],
    ['0.5.2026', 'The calendar has no'],
    ['31.5.1026', 'The calendar has no'],
    ['31.5.', 'day, month and year'],
    ['31 Mai 2026', 'such as'],
    ['', 'Enter a day'],
  ])('%j is refused: %s', (typed, cause) => {
    expect(parseDay(typed)).toEqual({error: expect.stringContaining(cause)});
  });

  test('any stored day reads back from its form', () => {
    fc.assert(
      fc.property(fc.nat(80_000), days => {
        const value = addDays('1900-01-01', days);
        expect(parseDay(dayText(value))).toEqual({value});
      }),
      SEEDED,
    );
  });
});
