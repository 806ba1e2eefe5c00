import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {gutter, tones} from '../../constants/theme';
import {TextScaleLimit} from '../../hooks/useTextScale';
import {useSelect} from '../../store/hooks';
import {formatRecent} from '../../utils/dates';
import {SyncBanner} from '../Sync/SyncBanner';
import {AppText} from '../ui/AppText';
import type {Answer} from './useAnswer';

/** The connection's banner. A good connection must not pass an old answer off as live. */
export function AnswerBanner({
  answer: {updatedAt, updating, error},
}: {
  answer: Answer<unknown>;
}): ReactElement {
  const reachable = useSelect(state => state.connection.reachable);
  const old = reachable && updatedAt !== undefined && (updating || !!error);
  const {ink, fill} = error ? tones.amber : tones.grey;
  return (
    <View>
      <View aria-hidden={old}>
        <SyncBanner updatedAt={updatedAt} />
      </View>
      {old && (
        <View
          accessible
          role="status"
          style={[styles.cover, {backgroundColor: fill}]}>
          {!error && <ActivityIndicator aria-hidden color={ink} />}
          <TextScaleLimit value={1}>
            <AppText size="caption" weight="medium" color={ink}>
              {`${error ? 'Not current' : 'Updating'} · Last updated ${formatRecent(updatedAt)}`}
            </AppText>
          </TextScaleLimit>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: gutter,
  },
});
