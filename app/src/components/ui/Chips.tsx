import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {palette, radii, touch} from '../../constants/theme';
import {AppText} from './AppText';

interface Props<Value> {
  options: readonly {value: Value; label: string}[];
  chosen: Value;
  onChoose(value: Value): void;
}

/** A row of pills, of which one is chosen. */
export function Chips<Value>({
  options,
  chosen,
  onChoose,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map(({value, label}) => (
        <Pressable
          key={label}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={({pressed}) => [styles.target, pressed && styles.pressed]}>
          <View style={[styles.pill, value === chosen && styles.chosen]}>
            <AppText
              centered
              weight="medium"
              color={value === chosen ? palette.onDark : palette.inkMuted}>
              {label}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', gap: 6},
  target: {minHeight: touch.min, minWidth: touch.min, justifyContent: 'center'},
  pressed: {opacity: 0.7},
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surfaceTint,
  },
  chosen: {borderColor: palette.accent, backgroundColor: palette.accent},
});
