import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LineFilter} from '../../features/orders/rowOrder';
import {useTextRoom} from '../../hooks/useTextScale';
import {OrderStatusPill} from '../Orders/OrderStatusPill';
import {Readiness} from '../Orders/Readiness';
import {Chips} from '../ui/Chips';
import {TopBar} from '../ui/TopBar';
import {useOrderFields} from './useOrderFields';

const FILTERS = [
  {value: 'all', label: 'All'},
  {value: 'remaining', label: 'Remaining'},
] as const;

interface Props {
  orderId: string;
  filter: LineFilter;
  onFilter(filter: LineFilter): void;
}

function Progress({orderId}: {orderId: string}): ReactElement {
  const counts = useOrderFields(orderId, 'ready_count', 'line_count');
  return (
    <Readiness
      order={counts}
      size={useTextRoom() < 340 ? 'caption' : 'small'}
    />
  );
}

export function OrderHeader({orderId, filter, onFilter}: Props): ReactElement {
  const {goBack} = useNavigation();
  const {number, customer, status} = useOrderFields(
    orderId,
    'number',
    'customer',
    'status',
  );
  return (
    <TopBar
      title={number}
      subtitle={customer.name}
      onBack={goBack}
      aside={<OrderStatusPill status={status} />}>
      <View style={styles.strip}>
        <View style={styles.progress}>
          <Progress orderId={orderId} />
        </View>
        <Chips options={FILTERS} chosen={filter} onChoose={onFilter} />
      </View>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', alignItems: 'center', gap: 14},
  progress: {flex: 1},
});
