import type {LucideIcon} from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {LIMITS} from '@wfs/domain';
import type {ReactElement} from 'react';
import {Pressable, StyleSheet, TextInput, View} from 'react-native';
import {palette, radii, tones, touch} from '../../constants/theme';
import {useCramped} from '../../hooks/useTextScale';
import {inputType} from '../ui/AppText';

interface Props {
  /** What is counted, for a screen reader. */
  name: string;
  typed: string;
  invalid: boolean;
  onType(text: string): void;
  onStep(by: number): void;
}

function Step({
  label,
  icon: Icon,
  onPress,
}: {
  label: string;
  icon: LucideIcon;
  onPress(): void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({pressed}) => [styles.step, pressed && styles.pressed]}>
      <Icon size={28} color={tones.indigo.ink} />
    </Pressable>
  );
}

/** No `selectTextOnFocus`: Android can apply it after the first digit, which the second then replaces. */
export function Stepper({
  name,
  typed,
  invalid,
  onType,
  onStep,
}: Props): ReactElement {
  const cramped = useCramped();
  return (
    <View style={styles.stepper}>
      <Step label={`Minus: ${name}`} icon={Minus} onPress={() => onStep(-1)} />
      <TextInput
        aria-label={`Counted: ${name}`}
        aria-invalid={invalid}
        inputMode="numeric"
        enterKeyHint="done"
        // Cutting at six digits would turn a barcode scanned into this field into a count.
        maxLength={LIMITS.name}
        placeholder="?"
        placeholderTextColor={palette.outline}
        value={typed}
        onChangeText={onType}
        style={[
          styles.entry,
          cramped && styles.crampedEntry,
          invalid && styles.invalid,
        ]}
      />
      <Step label={`Plus: ${name}`} icon={Plus} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', gap: 6},
  step: {
    flex: 1,
    minWidth: touch.min,
    minHeight: touch.main,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: tones.indigo.fill,
  },
  pressed: {backgroundColor: palette.pressed},
  entry: {
    ...inputType('headline', 'bold'),
    flex: 2,
    minWidth: 0,
    padding: 0,
    textAlign: 'center',
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: palette.outline,
  },
  crampedEntry: {...inputType('body', 'bold'), flex: 3},
  invalid: {borderColor: palette.danger},
});
