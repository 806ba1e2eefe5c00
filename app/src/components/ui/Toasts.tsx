import type {ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {palette, radii} from '../../constants/theme';
import type {Notice} from '../../types/services';
import {AppText} from './AppText';

const LEVELS = {
  success: {color: palette.success, shownMs: 2_500},
  info: {color: palette.accent, shownMs: 4_000},
  error: {color: palette.danger, shownMs: 7_000},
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
}: ToastConfigParams<Notice>): ReactElement | null {
  return isVisible ? (
    <View
      role="alert"
      style={[styles.notice, {borderLeftColor: LEVELS[level].color}]}>
      <AppText weight="semibold">{title}</AppText>
      {detail ? <AppText color={palette.inkMuted}>{detail}</AppText> : null}
    </View>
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
    // A toast takes no tap away from what is under it.
    pointerEvents: 'none',
    marginHorizontal: 8,
    padding: 12,
    borderLeftWidth: 5,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
    boxShadow: `0 2px 12px ${palette.scrim}`,
  },
});
