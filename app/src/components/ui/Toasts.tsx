import type {ReactElement} from 'react';
import {AccessibilityInfo, Pressable, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {palette, radii} from '../../constants/theme';
import type {Notice} from '../../types/services';
import {AppText} from './AppText';

const LEVELS = {
  success: {color: palette.success, shownMs: 2_500},
  info: {color: palette.accent, shownMs: 5_000},
  error: {color: palette.danger, shownMs: 8_000},
};

export function showToast(notice: Notice): void {
  Toast.show({
    type: 'notice',
    props: notice,
    visibilityTime: LEVELS[notice.level].shownMs,
  });
  AccessibilityInfo.announceForAccessibility(
    `${notice.title}. ${notice.detail ?? ''}`,
  );
}

function drawNotice({
  props: {level, title, detail},
  isVisible,
  hide,
}: ToastConfigParams<Notice>): ReactElement | null {
  return isVisible ? (
    <Pressable
      role="alert"
      tabIndex={-1}
      onPress={() => hide()}
      style={[styles.notice, {borderLeftColor: LEVELS[level].color}]}>
      <AppText weight="semibold">{title}</AppText>
      {detail ? <AppText color={palette.inkMuted}>{detail}</AppText> : null}
    </Pressable>
  ) : null;
}

const looks = {notice: drawNotice};

export function Toasts(): ReactElement {
  return (
    <Toast
      type="notice"
      config={looks}
      topOffset={useSafeAreaInsets().top + 8}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'stretch',
    // Leaves the Back button in reach.
    marginLeft: 66,
    marginRight: 8,
    padding: 12,
    borderLeftWidth: 5,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
    boxShadow: `0 2px 12px ${palette.scrim}`,
  },
});
