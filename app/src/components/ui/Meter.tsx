import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radii} from '../../constants/theme';

/** Draws a share that the text beside it states. */
export function Meter({value, of}: {value: number; of: number}): ReactElement {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, {transform: [{scaleX: value / of}]}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: palette.hairline,
  },
  fill: {flex: 1, transformOrigin: 'left', backgroundColor: palette.success},
});
