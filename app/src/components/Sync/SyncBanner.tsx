import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {gutter, tones} from '../../constants/theme';
import {
  PINNED_TEXT_SCALE,
  TextScaleLimit,
  useTextRoom,
  useTextScale,
} from '../../hooks/useTextScale';
import {useSelect} from '../../store/hooks';
import {AppText, lineHeightOf} from '../ui/AppText';
import {syncSummary} from './syncSummary';

const LONGEST_TEXT_WIDTH = 300;

interface Props {
  /** When the screen's data was last known to be current. */
  updatedAt: number | undefined;
}

function Strip({updatedAt}: Props): ReactElement {
  const {tone, text} = useSelect(
    state => syncSummary(state, updatedAt),
    shallowEqual,
  );
  const lines = Math.ceil(LONGEST_TEXT_WIDTH / useTextRoom(3 * gutter));
  const height = lines * lineHeightOf('caption') * useTextScale() + 8;
  const {ink, fill} = tones[tone];
  return (
    <View
      accessible
      role="status"
      aria-live="off"
      style={[styles.strip, {height, backgroundColor: fill}]}>
      <View style={[styles.dot, {backgroundColor: ink}]} />
      <AppText
        size="caption"
        weight="medium"
        color={ink}
        numberOfLines={lines}
        style={styles.words}>
        {text}
      </AppText>
    </View>
  );
}

/** The connection and what is waiting. It is always there, so its news moves nothing. */
export function SyncBanner(props: Props): ReactElement {
  return (
    <TextScaleLimit value={PINNED_TEXT_SCALE}>
      <Strip {...props} />
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: gutter,
  },
  dot: {width: 8, height: 8, borderRadius: 4},
  words: {flex: 1},
});
