import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, tones} from '../../constants/theme';
import {AppText} from './AppText';

/** An error beside the thing that it is about. Draws nothing without a message. */
export function Problem({
  message,
}: {
  message?: string | null;
}): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" style={styles.problem}>
      <CircleAlert size={16} color={tones.red.ink} />
      <AppText weight="medium" color={tones.red.ink} style={styles.words}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: tones.red.fill,
  },
  words: {flex: 1},
});
