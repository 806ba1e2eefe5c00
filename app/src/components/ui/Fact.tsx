import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, touch, type Tone} from '../../constants/theme';
import {AppText} from './AppText';
import {IconBox} from './IconBox';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  label?: string;
  value: string;
  /** Stands at the right. */
  children?: ReactNode;
}

/** One icon row of a `Card`. */
export function Fact({
  icon,
  tone,
  label,
  value,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.fact}>
      <IconBox icon={icon} tone={tone} />
      <View style={styles.words}>
        {label ? (
          <AppText size="caption" color={palette.inkMuted}>
            {label}
          </AppText>
        ) : null}
        <AppText weight="medium">{value}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    minHeight: touch.min,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  words: {flex: 1},
});
