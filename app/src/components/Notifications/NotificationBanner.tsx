import X from 'lucide-react-native/icons/x';
import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {gutter, palette, radii, touch} from '../../constants/theme';
import {
  bannerDismissed,
  bannerTapped,
  MOST_COUNTED,
  type Banner,
} from '../../features/notifications/bannersSlice';
import {PINNED_TEXT_SCALE, TextScaleLimit} from '../../hooks/useTextScale';
import {useDispatcher} from '../../store/hooks';
import {AppText} from '../ui/AppText';
import {IconButton} from '../ui/IconButton';
import {KIND_FACES} from './kinds';
import {useBannerTurn} from './useBannerTurn';

function wordsOf({kind, count, title, body}: Banner): [string, string] {
  const number = count < MOST_COUNTED ? count : `${MOST_COUNTED}+`;
  return count > 1
    ? [`${number} ${KIND_FACES[kind].several}`, `Latest: ${body}`]
    : [title, body];
}

/** Lies over a screen's title, beside Back. It is never tall enough to reach an order's lines. */
export function NotificationBanner({
  banner,
}: {
  banner: Banner;
}): ReactElement | null {
  const dispatch = useDispatcher();
  const {top, left, right} = useSafeAreaInsets();
  const shown = useBannerTurn(banner);
  const [title, body] = wordsOf(banner);
  const dismiss = (): unknown => dispatch(bannerDismissed(banner.kind));

  function open(): void {
    dismiss();
    dispatch(bannerTapped(banner));
  }

  useEffect(() => {
    if (shown) {
      AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    }
  }, [shown, title, body]);

  return shown ? (
    <View role="alert" style={[styles.banner, {top, left, right}]}>
      <Pressable
        role="button"
        onPress={open}
        style={({pressed}) => [styles.words, pressed && styles.pressed]}>
        <TextScaleLimit value={PINNED_TEXT_SCALE}>
          <AppText weight="semibold" numberOfLines={2}>
            {title}
          </AppText>
          <AppText size="caption" color={palette.inkMuted} numberOfLines={2}>
            {body}
          </AppText>
        </TextScaleLimit>
      </Pressable>
      <IconButton label="Close notification" icon={X} onPress={dismiss} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 4,
    marginLeft: gutter + touch.min + 6,
    marginRight: 8,
    borderLeftWidth: 5,
    borderLeftColor: palette.brand,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
    boxShadow: `0 2px 12px ${palette.scrim}`,
  },
  words: {flex: 1, paddingVertical: 6, paddingLeft: 10},
  pressed: {backgroundColor: palette.pressed},
});
