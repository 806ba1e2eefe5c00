import PackageSearch from 'lucide-react-native/icons/package-search';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ProductFilter} from '../../features/catalogue/search';
import {EmptyState} from '../ui/EmptyState';

export function NoProducts({q, barcode}: ProductFilter): ReactElement {
  if (barcode !== undefined) {
    return (
      <View accessible role="alert" aria-live="polite">
        <EmptyState
          icon={ScanBarcode}
          tone="red"
          title="No product with this barcode"
          hint={`The code read was ${barcode}. Scan again, or search by name.`}
        />
      </View>
    );
  }
  return (
    <EmptyState
      icon={PackageSearch}
      title="No products"
      hint={
        q
          ? 'Try fewer words, or scan the barcode.'
          : 'Products appear here once the office enters them.'
      }
    />
  );
}
