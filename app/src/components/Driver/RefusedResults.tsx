import type {ReactElement} from 'react';
import {tones} from '../../constants/theme';
import {refusedResultDropped} from '../../features/delivery/deliveriesSlice';
import {useDispatcher, useSelect} from '../../store/hooks';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {StripedCard} from '../ui/StripedCard';

/** A refusal often comes while driving, when nobody reads a toast. */
export function RefusedResults(): ReactElement[] {
  const dispatch = useDispatcher();
  const refused = useSelect(state => state.deliveries.refused);
  return Object.values(refused).map(
    ({order_id, order_number, customer_name, message}) => (
      <StripedCard key={order_id} tone="red">
        <AppText
          size="body"
          weight="semibold">{`${customer_name}, ${order_number}`}</AppText>
        <AppText color={tones.red.ink}>{message}</AppText>
        <Button
          small
          look="danger"
          label="Dismiss"
          onPress={() => dispatch(refusedResultDropped(order_id))}
        />
      </StripedCard>
    ),
  );
}
