import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette, radii} from '../../constants/theme';
import {AppText} from './AppText';
import {Button} from './Button';

interface Props {
  title: string;
  message?: string;
  closeLabel?: string;
  onClose(): void;
  /** The choices. Closing comes last, where a second tap on a bottom bar would land. */
  children: ReactNode;
}

/** A dialog at the foot of the screen, in reach of a thumb. It shows while it is mounted. */
export function Sheet({
  title,
  message,
  closeLabel = 'Cancel',
  onClose,
  children,
}: Props): ReactElement {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, {minHeight: top + 24}]}
        />
        <View
          style={[styles.sheet, {paddingBottom: bottom}]}
          onAccessibilityEscape={onClose}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.column}>
            <AppText role="heading" size="lead" weight="semibold">
              {title}
            </AppText>
            {message ? (
              <AppText color={palette.inkMuted}>{message}</AppText>
            ) : null}
            {children}
            <Button look="plain" label={closeLabel} onPress={onClose} />
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: palette.scrim},
  outside: {flexGrow: 1},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.field,
    borderTopRightRadius: radii.field,
    backgroundColor: palette.surface,
  },
  column: {gap: 10, padding: 20, paddingBottom: 10},
});
