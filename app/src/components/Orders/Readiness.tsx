import type {OrderSummary} from '@wfs/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../ui/AppText';
import {Meter} from '../ui/Meter';

interface Props {
  order: Pick<OrderSummary, 'ready_count' | 'line_count'>;
  size: 'caption' | 'small';
}

export function Readiness({order, size}: Props): ReactElement {
  return (
    <View style={styles.readiness}>
      <AppText
        size={size}
        weight="semibold">{`${order.ready_count} of ${order.line_count} ready`}</AppText>
      <Meter value={order.ready_count} of={order.line_count} />
    </View>
  );
}

const styles = StyleSheet.create({
  readiness: {gap: 3},
});
