import type {LucideIcon} from 'lucide-react-native';
import {useState, type ReactElement} from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {palette, radii, tones, touch} from '../../constants/theme';
import {AppText, lineHeightOf} from './AppText';
import {Icon} from './Icon';

const LOOKS = {
  dark: {ink: palette.onDark, fill: palette.charcoal},
  brand: {ink: palette.ink, fill: palette.brand},
  soft: tones.indigo,
  plain: {ink: palette.ink, fill: palette.surface},
  raised: {ink: palette.accent, fill: palette.surface},
  danger: tones.red,
  link: {ink: palette.accent, fill: 'transparent'},
};

interface Props {
  label: string;
  onPress(): void;
  onLongPress?(): void;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** A second line, such as why the button is disabled. It is spoken as a hint, not as the name. */
  note?: string | null;
  /** Puts the icon above a smaller label. */
  stacked?: boolean;
  small?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  onLongPress,
  look = 'dark',
  icon,
  note,
  stacked,
  small,
  disabled,
  busy,
  style,
}: Props): ReactElement {
  const {ink, fill} = disabled ? tones.grey : LOOKS[look];
  const [noteHeight, setNoteHeight] = useState(lineHeightOf('caption'));
  return (
    <View style={style}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={busy}
        accessibilityHint={note ?? undefined}
        onPress={() => onPress()}
        onLongPress={onLongPress}
        disabled={disabled || busy}
        style={({pressed}) => [
          styles.face,
          small && styles.small,
          stacked && styles.stacked,
          {backgroundColor: fill},
          note ? {paddingBottom: noteHeight + 2} : null,
          pressed && styles.pressed,
        ]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={ink} />
        ) : (
          icon && <Icon shape={icon} size={20} color={ink} />
        )}
        <AppText
          centered
          size={stacked || small ? 'small' : 'body'}
          weight="semibold"
          color={ink}
          style={styles.label}>
          {label}
        </AppText>
      </Pressable>
      {note ? (
        <View
          aria-hidden
          style={styles.note}
          onLayout={({nativeEvent}) =>
            setNoteHeight(nativeEvent.layout.height)
          }>
          <AppText centered size="caption" color={ink}>
            {note}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: touch.main,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 2,
    paddingHorizontal: 8,
    borderRadius: radii.card,
  },
  small: {minHeight: touch.min, paddingHorizontal: 14},
  stacked: {
    flexDirection: 'column',
    gap: 2,
    paddingVertical: 6,
    paddingHorizontal: 2,
  },
  pressed: {opacity: 0.5},
  label: {flexShrink: 1},
  note: {
    position: 'absolute',
    left: 2,
    right: 2,
    bottom: 7,
    pointerEvents: 'none',
  },
});
