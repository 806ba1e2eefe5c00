import type {LucideIcon} from 'lucide-react-native';
import {memo, type ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {AppText} from '../components/ui/AppText';
import {palette, touch} from '../constants/theme';

interface Props {
  label: string;
  icon: LucideIcon;
  active: boolean;
  onPress(label: string): void;
}

export const BarItem = memo(
  ({label, icon: Icon, active, onPress}: Props): ReactElement => {
    const color = active ? palette.brand : palette.onDark;
    return (
      <Pressable
        role="tab"
        aria-label={label}
        aria-selected={active}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={() => onPress(label)}
        style={({pressed}) => [styles.item, pressed && styles.pressed]}>
        <Icon size={24} color={color} />
        <AppText
          size="caption"
          weight={active ? 'semibold' : 'regular'}
          color={color}>
          {label}
        </AppText>
      </Pressable>
    );
  },
);

const styles = StyleSheet.create({
  item: {
    flex: 1,
    minHeight: touch.main + 6,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  pressed: {backgroundColor: palette.charcoal},
});
