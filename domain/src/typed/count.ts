import {LIMITS} from '../limits';
import type {Parsed} from './parsed';

export type ParsedCount = Parsed<number>;

/** Reads a number of units as typed, in Count or in Receiving. */
export function parseCount(typed: string): ParsedCount {
  const text = typed.normalize('NFKC').trim();
  if (text === '') {
    return {error: 'Enter a number, or 0 if there are none.'};
  }
  if (/^[-−]\s*\d/.test(text)) {
    return {error: 'The number cannot be below 0.'};
  }
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    const whole = text.replace(/[.,]/, '');
    const fraction = Number(text.replace(',', '.'));
    return {
      error: `${text} could be ${whole} or ${fraction}. Type digits only.`,
    };
  }
  // A space or an apostrophe can only be a thousands separator.
  if (!/^(\d+|\d{1,3}([ '’]\d{3})+)$/.test(text)) {
    return {error: 'That is not a whole number.'};
  }
  const value = Number(text.replace(/\D/g, ''));
  return value > LIMITS.quantity
    ? {
        error: `The number cannot be above ${LIMITS.quantity.toLocaleString('en')}.`,
      }
    : {value};
}
