import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {gutter, palette, touch} from '../../constants/theme';
import {PINNED_TEXT_SCALE, TextScaleLimit} from '../../hooks/useTextScale';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface Props {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Stands at the right of the title. */
  aside?: ReactNode;
  /** Pinned under the title. */
  children?: ReactNode;
}

export function TopBar({
  title,
  subtitle,
  onBack,
  aside,
  children,
}: Props): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <TextScaleLimit value={PINNED_TEXT_SCALE}>
      <View style={[styles.bar, {paddingTop: top + 8}]}>
        <View style={styles.lead}>
          {onBack && (
            <IconButton
              framed
              label="Back"
              icon={ChevronLeft}
              onPress={onBack}
            />
          )}
          <View style={styles.wide}>
            <View style={styles.titleLine}>
              <AppText
                role="heading"
                size={onBack ? 'lead' : 'title'}
                weight="semibold"
                style={styles.wide}>
                {title}
              </AppText>
              {aside}
            </View>
            {subtitle ? (
              <AppText color={palette.inkMuted}>{subtitle}</AppText>
            ) : null}
          </View>
        </View>
        {children}
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 4,
    paddingHorizontal: gutter,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  lead: {
    minHeight: touch.min,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 8},
  wide: {flex: 1},
});
