import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** Pushes its children apart on one line, and wraps them when they do not fit. */
export function Spread({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.spread}>{children}</View>;
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
