import type {ReactElement} from 'react';
import {selectCanFinish} from '../../features/delivery/selectors';
import {useSelect} from '../../store/hooks';
import {useOrderFields} from '../OrderDetail/useOrderFields';
import {List} from '../ui/List';
import {DeliveryLineCard} from './DeliveryLineCard';
import {StopSummary} from './StopSummary';

export function DeliveryLines({orderId}: {orderId: string}): ReactElement {
  const {lines} = useOrderFields(orderId, 'lines');
  const open = useSelect(state => selectCanFinish(state, orderId));
  return (
    <List
      data={lines}
      keyExtractor={line => line.id}
      renderItem={({item}) => (
        <DeliveryLineCard orderId={orderId} line={item} open={open} />
      )}
      ListHeaderComponent={<StopSummary orderId={orderId} />}
      keyboardShouldPersistTaps="handled"
    />
  );
}
