import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, type Tone} from '../../constants/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconBox} from './IconBox';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** What to do next. */
  hint: string;
  action?: {label: string; onPress(): void};
}

export function EmptyState({
  icon,
  tone,
  title,
  hint,
  action,
}: Props): ReactElement {
  return (
    <View style={styles.middle}>
      <IconBox icon={icon} tone={tone} size={64} />
      <AppText centered size="lead" weight="semibold">
        {title}
      </AppText>
      <AppText centered color={palette.inkMuted}>
        {hint}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 32,
    paddingVertical: 56,
  },
  action: {minWidth: 180, marginTop: 12},
});
