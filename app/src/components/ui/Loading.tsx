import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {palette} from '../../constants/theme';
import {AppText} from './AppText';

export function Loading({label}: {label: string}): ReactElement {
  return (
    <View style={styles.middle}>
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={palette.accent}
      />
      <AppText aria-hidden color={palette.inkMuted}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {alignItems: 'center', gap: 12, paddingVertical: 40},
});
