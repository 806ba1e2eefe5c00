import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {palette, radii, touch} from '../../constants/theme';
import {Icon} from './Icon';

interface Props {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  framed?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  framed,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.target,
        framed && styles.framed,
        pressed && styles.pressed,
      ]}>
      <Icon shape={icon} size={22} color={palette.ink} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: touch.min,
    height: touch.min,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  framed: {
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  pressed: {backgroundColor: palette.pressed},
});
