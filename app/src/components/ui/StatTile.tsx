import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {gutter, palette, radii, tones, type Tone} from '../../constants/theme';
import {AppText} from './AppText';
import {IconBox} from './IconBox';

const HALF_GAP = 4;

interface Props {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  value: string;
  /** What the value covers, such as "This month". */
  note: string;
  onPress?(): void;
}

/** Two tiles a row. One whose value needs more room takes the whole row. */
export function StatGrid({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

export function StatTile({
  icon,
  tone,
  label,
  value,
  note,
  onPress,
}: Props): ReactElement {
  const {ink} = tones[tone];
  const name = `${value} ${label}. ${note}`;
  const content = (
    <>
      <IconBox icon={icon} tone={tone} size={36} />
      <AppText
        centered
        size="lead"
        weight="bold"
        color={ink}
        style={styles.value}>
        {value}
      </AppText>
      <AppText centered weight="medium">
        {label}
      </AppText>
      <AppText centered size="caption" color={palette.inkMuted}>
        {note}
      </AppText>
    </>
  );
  const face = ({pressed}: {pressed: boolean}): ReactElement => (
    <View
      style={[styles.tile, {borderTopColor: ink}, pressed && styles.pressed]}>
      {content}
    </View>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={name}
      onPress={() => onPress()}
      style={styles.cell}>
      {face}
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={name} style={styles.cell}>
      {face({pressed: false})}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', padding: gutter - HALF_GAP},
  // Just under half, so that rounding to pixels cannot wrap a pair.
  cell: {flexGrow: 1, minWidth: '49.8%', maxWidth: '100%', padding: HALF_GAP},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 12,
    paddingHorizontal: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderTopWidth: 3,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  pressed: {backgroundColor: palette.pressed},
  value: {maxWidth: '100%', marginTop: 6},
});
