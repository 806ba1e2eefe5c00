import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, tones, type Tone} from '../../constants/theme';
import {AppText} from '../ui/AppText';

interface Props {
  label: string;
  value: string;
  tone: Tone;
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
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    padding: 10,
    borderRadius: radii.control,
  },
});
