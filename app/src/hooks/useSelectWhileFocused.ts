import {useIsFocused} from '@react-navigation/native';
import type {AppState} from '../features/state';
import {useSelect} from '../store/hooks';

const holdStill = (): boolean => true;

/** Keeps its last value while the screen is covered, so taps elsewhere do not redraw it. */
export function useSelectWhileFocused<Value>(
  selector: (state: AppState) => Value,
  isSame: (a: Value, b: Value) => boolean = Object.is,
): Value {
  return useSelect(selector, useIsFocused() ? isSame : holdStill);
}
