import type {PurchaseOrder} from '@wfs/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {gutter} from '../../constants/theme';
import {formatDateTime} from '../../utils/dates';
import {Card} from '../ui/Card';
import {Fact} from '../ui/Fact';
import {Problem} from '../ui/Problem';
import {expectedOn, sizeOf} from './purchaseFacts';

interface Props {
  order: PurchaseOrder;
  warning: string | undefined;
}

export function PurchaseSummary({order, warning}: Props): ReactElement {
  return (
    <View style={styles.summary}>
      <Problem message={warning} />
      <Card title="Purchase order" icon={PackageOpen}>
        <Fact
          icon={CalendarDays}
          label={expectedOn(order)}
          value={sizeOf(order)}
        />
        {order.received_at ? (
          <Fact
            icon={CircleCheck}
            tone="green"
            label={formatDateTime(order.received_at)}
            value={`Booked in by ${order.received_by_name}`}
          />
        ) : null}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 8, paddingHorizontal: gutter, paddingVertical: 12},
});
