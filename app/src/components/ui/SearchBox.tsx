import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {LIMITS} from '@wfs/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {palette, radii, touch} from '../../constants/theme';
import {inputType} from './AppText';
import {IconButton} from './IconButton';

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox({label, ...input}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.frame, focused && styles.focused]}>
      <Search size={18} color={palette.inkMuted} />
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.name}
        placeholderTextColor={palette.inkMuted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.entry}
        {...input}
      />
      {input.value ? (
        <IconButton
          label="Clear"
          icon={X}
          onPress={() => input.onChangeText('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surfaceTint,
  },
  focused: {borderColor: palette.accent},
  entry: {
    ...inputType(),
    flex: 1,
    minWidth: 0,
    minHeight: touch.min,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
