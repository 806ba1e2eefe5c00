import {Input} from '@rneui/base/dist/Input';
import type {FormikProps} from 'formik';
import type {LucideIcon} from 'lucide-react-native';
import {
  useState,
  type ComponentProps,
  type ReactElement,
  type Ref,
} from 'react';
import {StyleSheet, View, type TextInputProps} from 'react-native';
import {palette, radii, touch} from '../../constants/theme';
import {AppText, inputType} from './AppText';
import {Problem} from './Problem';

export interface TextFieldHandle {
  focus(): void;
}

interface Props extends TextInputProps {
  label: string;
  icon?: LucideIcon;
  error?: string;
  trailing?: ReactElement<object>;
  ref?: Ref<TextFieldHandle>;
}

/** Ties a `TextField` to one field of a Formik form. */
export function bindField<Values>(
  form: Pick<
    FormikProps<Values>,
    'getFieldMeta' | 'setFieldValue' | 'submitCount'
  >,
  name: string,
): Pick<Props, 'value' | 'error' | 'onChangeText'> {
  const {value, error} = form.getFieldMeta<string>(name);
  return {
    value,
    error: form.submitCount > 0 ? error : undefined,
    onChangeText: text => form.setFieldValue(name, text),
  };
}

export function TextField({
  label,
  icon: Icon,
  error,
  trailing,
  ref,
  ...input
}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText aria-hidden weight="medium">
        {label}
      </AppText>
      <Input
        ref={ref as ComponentProps<typeof Input>['ref'] & Ref<Input>}
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={palette.outline}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        leftIcon={Icon && <Icon size={20} color={palette.inkMuted} />}
        rightIcon={trailing}
        renderErrorMessage={false}
        containerStyle={styles.flush}
        inputContainerStyle={[styles.frame, focused && styles.focused]}
        leftIconContainerStyle={styles.leading}
        inputStyle={styles.entry}
        {...input}
      />
      <Problem message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 4},
  flush: {paddingHorizontal: 0},
  frame: {
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radii.field,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  focused: {borderColor: palette.ink},
  leading: {marginLeft: 14, paddingRight: 0},
  entry: {
    ...inputType(),
    minWidth: 0,
    minHeight: touch.min + 4,
    paddingVertical: 0,
    paddingHorizontal: 12,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
