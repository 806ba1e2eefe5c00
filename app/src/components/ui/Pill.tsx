import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, tones, type Tone} from '../../constants/theme';
import {AppText} from './AppText';

export function Pill({label, tone}: {label: string; tone: Tone}): ReactElement {
  return (
    <View style={[styles.pill, {backgroundColor: tones[tone].fill}]}>
      <AppText size="caption" weight="semibold" color={tones[tone].ink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.pill},
});
