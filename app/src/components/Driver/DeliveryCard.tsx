import {useNavigation} from '@react-navigation/native';
import {destinationOf, ORDER_STATUS_TONES} from '@wfs/domain';
import {memo, type ReactElement} from 'react';
import {palette, tones} from '../../constants/theme';
import {
  selectUnmarked,
  selectUnsentResult,
} from '../../features/delivery/selectors';
import {selectShownOrder} from '../../features/orders/shownOrder';
import {useSelect} from '../../store/hooks';
import {countOf} from '../../utils/numbers';
import {OrderStatusPill} from '../Orders/OrderStatusPill';
import {AppText} from '../ui/AppText';
import {Spread} from '../ui/Spread';
import {StripedCard} from '../ui/StripedCard';

export const DeliveryCard = memo(({id}: {id: string}): ReactElement | null => {
  const {navigate} = useNavigation();
  const order = useSelect(state => selectShownOrder(state, id));
  const unsent = useSelect(state => selectUnsentResult(state, id));
  const unmarked = useSelect(state => selectUnmarked(state, id).length);
  if (!order) {
    return null;
  }

  const marked = order.line_count - unmarked;
  return (
    <StripedCard
      tone={ORDER_STATUS_TONES[order.status]}
      onPress={() => navigate('Delivery', {id})}>
      <AppText size="body" weight="semibold">
        {order.customer.name}
      </AppText>
      <AppText>{destinationOf(order.customer) ?? 'No address'}</AppText>
      <Spread>
        <AppText size="caption" color={palette.inkMuted}>
          {`${order.number} · ${countOf(order.line_count, 'line')}${marked > 0 && !unsent ? ` · ${marked} marked` : ''}`}
        </AppText>
        <OrderStatusPill status={order.status} />
      </Spread>
      {unsent && (
        <AppText
          size="caption"
          weight="medium"
          color={tones[unsent.set_aside ? 'red' : 'amber'].ink}>
          {unsent.set_aside ? 'Not sent: server fault' : 'Waiting to send'}
        </AppText>
      )}
    </StripedCard>
  );
});
