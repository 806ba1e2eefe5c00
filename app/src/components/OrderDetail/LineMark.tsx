import X from 'lucide-react-native/icons/x';
import {useContext, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radii, tones} from '../../constants/theme';
import {Ticked} from './LineToggle';

/**
 * An empty box holds the tick too, white on white, so that a tap mounts nothing.
 * The tick is two borders, which cost each row far less than an icon.
 */
export function LineMark({crossed}: {crossed: boolean}): ReactElement {
  const ticked = useContext(Ticked);
  return (
    <View
      style={[styles.box, ticked && styles.ticked, crossed && styles.crossed]}>
      {crossed ? (
        <X size={24} strokeWidth={3} color={palette.surface} />
      ) : (
        <View style={styles.tick} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 36,
    height: 36,
    margin: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  tick: {
    width: 19,
    height: 10,
    marginTop: -4,
    borderLeftWidth: 3,
    borderBottomWidth: 3,
    borderColor: palette.surface,
    transform: [{rotate: '-45deg'}],
  },
  ticked: {borderColor: palette.success, backgroundColor: palette.success},
  crossed: {borderColor: tones.red.ink, backgroundColor: tones.red.ink},
});
