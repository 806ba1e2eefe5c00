import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette} from '../../constants/theme';
import {PINNED_TEXT_SCALE, TextScaleLimit} from '../../hooks/useTextScale';

/** A row of a screen's main actions, pinned under the thumb. */
export function BottomBar({children}: {children: ReactNode}): ReactElement {
  const {bottom} = useSafeAreaInsets();
  return (
    <TextScaleLimit value={PINNED_TEXT_SCALE}>
      <View style={[styles.bar, {paddingBottom: bottom + 10}]}>{children}</View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 10,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
});
