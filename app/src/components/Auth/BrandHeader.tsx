import PackageCheck from 'lucide-react-native/icons/package-check';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {gutter, palette, radii} from '../../constants/theme';
import {AppText} from '../ui/AppText';

/** How far the card below reaches into the header. */
const OVERLAP = 64;

export function BrandHeader(): ReactElement {
  return (
    <View style={[styles.top, {paddingTop: useSafeAreaInsets().top + 28}]}>
      <View style={styles.mark}>
        <PackageCheck size={34} color={palette.ink} />
      </View>
      <AppText centered role="heading" size="title" weight="bold">
        Warehouse Field Sales
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    alignItems: 'center',
    gap: 8,
    marginBottom: -OVERLAP,
    paddingBottom: OVERLAP + 16,
    paddingHorizontal: gutter,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: palette.surface,
  },
  mark: {
    padding: 12,
    borderRadius: radii.field,
    backgroundColor: palette.brand,
  },
});
