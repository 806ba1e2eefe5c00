import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radii, tones} from '../../constants/theme';

// An empty box holds the tick too, white on white, so that a tap mounts nothing.
const TICK = <Check size={24} strokeWidth={3} color={palette.surface} />;
const CROSS = <X size={24} strokeWidth={3} color={palette.surface} />;

export function LineMark({
  mark,
}: {
  mark: 'empty' | 'ticked' | 'crossed';
}): ReactElement {
  return (
    <View style={[styles.box, styles[mark]]}>
      {mark === 'crossed' ? CROSS : TICK}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
  },
  empty: {borderColor: palette.outline, backgroundColor: palette.surface},
  ticked: {borderColor: palette.success, backgroundColor: palette.success},
  crossed: {borderColor: tones.red.ink, backgroundColor: tones.red.ink},
});
