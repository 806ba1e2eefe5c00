import {
  ORDER_STATUS_LABELS,
  ORDER_STATUSES,
  type OrderStatus,
} from '@wfs/domain';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {gutter} from '../../constants/theme';
import {Chips} from '../ui/Chips';

const OPTIONS = [
  {value: null, label: 'All'},
  ...ORDER_STATUSES.map(value => ({value, label: ORDER_STATUS_LABELS[value]})),
];

interface Props {
  chosen: OrderStatus | null;
  onChoose(status: OrderStatus | null): void;
}

export function StatusChips(props: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.edgeToEdge}
      contentContainerStyle={styles.inset}>
      <Chips options={OPTIONS} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: {marginHorizontal: -gutter},
  inset: {paddingHorizontal: gutter},
});
