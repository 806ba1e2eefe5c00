import {useNavigation} from '@react-navigation/native';
import {
  formatMoney,
  isInWarehouse,
  ORDER_STATUS_TONES,
  type OrderSummary,
} from '@wfs/domain';
import {memo, type ReactElement} from 'react';
import {palette} from '../../constants/theme';
import {useSession} from '../../hooks/useSession';
import {formatRecent} from '../../utils/dates';
import {countOf} from '../../utils/numbers';
import {AppText} from '../ui/AppText';
import {Spread} from '../ui/Spread';
import {StripedCard} from '../ui/StripedCard';
import {OrderStatusPill} from './OrderStatusPill';
import {Readiness} from './Readiness';

export const OrderCard = memo(
  ({order}: {order: OrderSummary}): ReactElement => {
    const navigation = useNavigation();
    const {currency} = useSession().company;
    return (
      <StripedCard
        tone={ORDER_STATUS_TONES[order.status]}
        onPress={() => navigation.navigate('OrderDetail', {id: order.id})}>
        <Spread>
          <AppText size="body" weight="semibold">
            {order.number}
          </AppText>
          <OrderStatusPill status={order.status} />
        </Spread>
        <AppText weight="medium">{order.customer.name}</AppText>
        <Spread>
          <AppText
            size="caption"
            color={
              palette.inkMuted
            }>{`${formatRecent(order.created_at)} · ${countOf(order.line_count, 'line')}`}</AppText>
          <AppText weight="semibold" color={palette.accent}>
            {formatMoney(order.total, currency)}
          </AppText>
        </Spread>
        {isInWarehouse(order.status) && (
          <Readiness order={order} size="caption" />
        )}
      </StripedCard>
    );
  },
);
