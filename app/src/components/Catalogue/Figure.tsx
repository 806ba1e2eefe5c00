import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, tones, type Tone} from '../../constants/theme';
import {AppText} from '../ui/AppText';

interface Props {
  label: string;
  value: string;
  tone: Tone;
}

export function Figures({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

/** A number to read at arm's length. */
export function Figure({label, value, tone}: Props): ReactElement {
  const {ink, fill} = tones[tone];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, {backgroundColor: fill}]}>
      <AppText weight="medium" color={ink}>
        {label}
      </AppText>
      <AppText size="headline" weight="bold" color={ink}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8},
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: 10,
    borderRadius: radii.control,
  },
});
