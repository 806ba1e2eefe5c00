import {
  dayText,
  moneyText,
  parseCount,
  parseDay,
  parseMoney,
  type Parsed,
} from '@wfs/domain';
import {use} from 'react';
import {useController, type ControllerRenderProps} from 'react-hook-form';
import {useProfile} from '../session/profile';
import type {Check} from './checks';
import {Locked} from './locked';

/** How a field reads its text. */
export interface Reading {
  check?: Check;
  /** Rewrites the text when the field is left, so that the user sees how it was understood. */
  tidy?: (typed: string) => string;
}

function reading<Value>(
  parse: (typed: string) => Parsed<Value>,
  write: (value: Value) => string,
): Required<Reading> {
  return {
    check: typed => parse(typed).error,
    tidy: typed => {
      const parsed = parse(typed);
      return parsed.error === undefined ? write(parsed.value) : typed;
    },
  };
}

export const asCount = reading(parseCount, String);
export const asDay = reading(parseDay, dayText);

export function useAsMoney(): Reading {
  const {currency} = useProfile().company;
  return reading(typed => parseMoney(typed, currency), moneyText);
}

/** Ties a text box to the form's value of that name. */
export function useTypedText(
  name: string,
  {check, tidy}: Reading,
): {input: ControllerRenderProps; error?: string} {
  const disabled = use(Locked);
  const {field, fieldState} = useController({
    name,
    rules: {validate: disabled ? undefined : check},
  });
  const typed: string = field.value ?? '';
  function onBlur(): void {
    if (tidy && tidy(typed) !== typed) {
      field.onChange(tidy(typed));
    }
    field.onBlur();
  }
  return {
    input: {...field, value: typed, onBlur, disabled},
    error: fieldState.error?.message,
  };
}
