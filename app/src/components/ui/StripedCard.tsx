import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {gutter, palette, radii, tones, type Tone} from '../../constants/theme';
import {Icon} from './Icon';

interface Props {
  tone: Tone;
  onPress?(): void;
  children: ReactNode;
}

/** One item of a list. */
export function StripedCard({tone, onPress, children}: Props): ReactElement {
  const content = (
    <>
      <View style={[styles.stripe, {backgroundColor: tones[tone].ink}]} />
      <View style={styles.content}>{children}</View>
    </>
  );
  if (!onPress) {
    return <View style={styles.frame}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({pressed}) => [styles.frame, pressed && styles.pressed]}>
      {content}
      <Icon shape={ChevronRight} size={18} color={palette.inkMuted} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    marginHorizontal: gutter,
    marginBottom: 8,
    paddingRight: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  pressed: {backgroundColor: palette.pressed},
  stripe: {width: 4, alignSelf: 'stretch'},
  content: {flex: 1, gap: 4, padding: 12, paddingRight: 6},
});
