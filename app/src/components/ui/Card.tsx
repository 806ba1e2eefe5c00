import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {palette, radii, touch} from '../../constants/theme';
import {PINNED_TEXT_SCALE, TextScaleLimit} from '../../hooks/useTextScale';
import {AppText} from './AppText';
import {Icon} from './Icon';

export interface CardProps {
  title: string;
  icon: LucideIcon;
  /** Stands at the right of the header. */
  aside?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  icon,
  aside,
  style,
  children,
}: CardProps): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <View style={styles.band}>
        <TextScaleLimit value={PINNED_TEXT_SCALE}>
          <Icon shape={icon} size={16} color={palette.accent} />
          <AppText
            role="heading"
            aria-level={2}
            size="caption"
            weight="semibold"
            color={palette.inkMuted}
            style={styles.heading}>
            {title}
          </AppText>
          {aside}
        </TextScaleLimit>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  band: {
    minHeight: touch.min,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    backgroundColor: palette.surfaceTint,
  },
  heading: {flex: 1, letterSpacing: 0.6, textTransform: 'uppercase'},
});
