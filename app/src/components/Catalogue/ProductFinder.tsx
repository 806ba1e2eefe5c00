import type {Product} from '@wfs/domain';
import {useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {gutter, palette} from '../../constants/theme';
import {PINNED_TEXT_SCALE, TextScaleLimit} from '../../hooks/useTextScale';
import {useThrottled} from '../../hooks/useThrottled';
import {Screen} from '../ui/Screen';
import {TopBar} from '../ui/TopBar';
import {CatalogueBanner} from './CatalogueBanner';
import {ProductList} from './ProductList';
import {ProductSearchBox} from './ProductSearchBox';
import {ScanButton} from './ScanButton';
import {useFreshStock} from './useFreshStock';

interface Props {
  title: string;
  /** Should keep its identity, or every keystroke redraws the list. */
  onFind(product: Product): void;
  /** Takes the list's place, until the user goes back, types or scans. */
  cover?: {content: ReactNode; onClose(): void};
  /** Pinned above Scan. */
  children?: ReactNode;
}

/** The page that Count and Lookup share: search or scan for a product. */
export function ProductFinder({
  title,
  onFind,
  cover,
  children,
}: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [barcode, setBarcode] = useState<string>();
  const q = useThrottled(typed.trim());
  useFreshStock();

  function search(text: string, code?: string): void {
    cover?.onClose();
    setTyped(text);
    setBarcode(code);
  }
  const scan = (code: string): void => search('', code);
  const open = useCallback(
    (product: Product) => {
      setBarcode(undefined);
      onFind(product);
    },
    [onFind],
  );

  return (
    <Screen>
      <TopBar title={title} onBack={cover?.onClose}>
        <ProductSearchBox typed={typed} onType={search} onScan={scan} />
      </TopBar>
      <CatalogueBanner />
      <View style={styles.list}>
        {/* Covered and not hidden, because a list with no size draws every row. */}
        <View
          collapsable={false}
          id={cover && 'covered'}
          aria-hidden={!!cover}
          style={styles.list}>
          <ProductList
            {...(barcode === undefined ? {q} : {barcode})}
            onOpen={open}
          />
        </View>
        {cover && <View style={styles.cover}>{cover.content}</View>}
      </View>
      <TextScaleLimit value={PINNED_TEXT_SCALE}>
        <View style={styles.actions}>
          {children}
          <ScanButton onCode={scan} />
        </View>
      </TextScaleLimit>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  cover: {...StyleSheet.absoluteFill, backgroundColor: palette.page},
  actions: {gap: 8, paddingHorizontal: gutter, paddingVertical: 8},
});
