import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {gutter, palette} from '../../constants/theme';

/** The page under a screen's parts. It gives way to the keyboard and to side cut-outs. */
export function Screen({children}: {children: ReactNode}): ReactElement {
  const {left, right} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, {paddingLeft: left, paddingRight: right}]}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A scrolling column of cards. */
export function ScreenBody(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.column}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: palette.page},
  column: {gap: 12, padding: gutter},
});
