import type {Parsed} from './parsed';

const MAX_DIGITS = 10;
const MAX_DECIMALS = 4;

/** 1.250 is one and a quarter in London, and a thousand times that in Berlin. */
const AMBIGUOUS = /^([1-9]\d{0,2})([.,])(\d{3})$/;
/** Plain or grouped digits, then decimals behind a mark other than the grouping one. */
const AMOUNT =
  /^(\d*|[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*(?!\2))(?:[.,](\d*))?$/;

/** Reads an amount as typed in any European style, to a decimal such as "12.50". */
export function parseMoney(typed: string, currency: string): Parsed<string> {
  // "12,-" is how a round amount is written in much of Europe.
  const text = withoutCurrency(typed, currency).replace(/[.,][-–]+$/, ending =>
    ending.charAt(0),
  );
  if (text === '') {
    return {error: 'Enter an amount.'};
  }
  if (/^[-−–]\s*[\d.,]/.test(text)) {
    return {error: 'The amount cannot be below 0.'};
  }
  const [, before, mark, after] = AMBIGUOUS.exec(text) ?? [];
  if (mark) {
    return {
      error: `${text} could be ${before}${after} or ${Number(`${before}.${after}`)}. Type ${before}${after} or ${before}${mark}${after?.endsWith('0') ? after.slice(0, 2) : `${after}0`}.`,
    };
  }
  const [, grouped, , decimals = ''] = AMOUNT.exec(text) ?? [];
  if (grouped === undefined || !/\d/.test(text)) {
    return {error: `That is not an amount in ${currency}, such as 12.50.`};
  }
  const whole = grouped.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fraction = decimals.replace(/0+$/, '');
  if (whole.length > MAX_DIGITS) {
    return {
      error: `An amount has at most ${MAX_DIGITS} digits before its decimals.`,
    };
  }
  return fraction.length > MAX_DECIMALS
    ? {error: `An amount has at most ${MAX_DECIMALS} decimals.`}
    : {value: `${whole}.${fraction.padEnd(2, '0')}`};
}

/** A decimal as a form shows it, so that `parseMoney` reads it back: 1.005 gains a 0. */
export function moneyText(amount: string): string {
  return AMBIGUOUS.test(amount) ? `${amount}0` : amount;
}

function withoutCurrency(typed: string, currency: string): string {
  const text = typed.normalize('NFKC').trim().toUpperCase();
  const names = /[\p{L}\p{Sc}]/u.test(text) ? [currency, signOf(currency)] : [];
  for (const name of names) {
    if (text.startsWith(name)) {
      return text.slice(name.length).trim();
    }
    if (text.endsWith(name)) {
      return text.slice(0, -name.length).trim();
    }
  }
  return text;
}

function signOf(currency: string): string {
  const format = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  const sign = format.formatToParts(0).find(part => part.type === 'currency');
  return sign?.value.toUpperCase() ?? currency;
}
