import type {DeliveryLine} from '@wfs/domain';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {palette, radii, tones, touch} from '../../constants/theme';
import {useCramped} from '../../hooks/useTextScale';
import {AppText} from '../ui/AppText';

type Result = DeliveryLine['delivery_result'];

export const RESULT_LOOKS = [
  {result: 'delivered', label: 'Delivered', icon: Check, tone: 'green'},
  {result: 'not_taken', label: 'Not taken', icon: X, tone: 'red'},
] as const;

interface Props {
  /** The line, for a screen reader. */
  name: string;
  chosen: string | undefined;
  onChoose(result: Result): void;
}

export function ResultChoice({name, chosen, onChoose}: Props): ReactElement {
  const cramped = useCramped();
  return (
    <View
      role="radiogroup"
      aria-label={name}
      style={[styles.pair, !cramped && styles.sideBySide]}>
      {RESULT_LOOKS.map(({result, label, icon: Icon, tone}) => {
        const checked = result === chosen;
        const ink = checked ? palette.onDark : palette.ink;
        return (
          <Pressable
            key={result}
            role="radio"
            aria-label={`${label}: ${name}`}
            aria-checked={checked}
            onPress={() => onChoose(result)}
            style={({pressed}) => [
              styles.option,
              !cramped && styles.half,
              checked && {backgroundColor: tones[tone].ink},
              pressed && styles.pressed,
            ]}>
            {checked && <Icon size={20} color={ink} />}
            <AppText weight="semibold" color={ink}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {gap: 8, marginTop: 4},
  sideBySide: {flexDirection: 'row'},
  half: {flex: 1},
  option: {
    minHeight: touch.main,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.control,
    backgroundColor: palette.page,
  },
  pressed: {opacity: 0.7},
});
