import {useNavigation} from '@react-navigation/native';
import {
  formatMoney,
  isInWarehouse,
  ORDER_STATUS_LABELS,
  ORDER_STATUS_TONES,
  type PendingOrderRow,
  type SaleRow,
} from '@wfs/domain';
import type {ReactElement} from 'react';
import {selectCan} from '../../features/auth/profile';
import {useSession} from '../../hooks/useSession';
import {useSelect} from '../../store/hooks';
import {formatRecent} from '../../utils/dates';
import {countOf} from '../../utils/numbers';
import {RecordCard} from '../Answers/RecordCard';
import {AppText} from '../ui/AppText';

interface Props {
  row: SaleRow | PendingOrderRow;
  note: string;
  amount: string | undefined;
}

function OrderRecord({row, ...facts}: Props): ReactElement {
  const {navigate} = useNavigation();
  // Of a driver's orders, only their own are on the phone.
  const mayOpen = useSelect(
    state => selectCan(state, 'orders') || row.id in state.orders.byId,
  );
  return (
    <RecordCard
      {...facts}
      tone={ORDER_STATUS_TONES[row.status]}
      title={row.number}
      pill={ORDER_STATUS_LABELS[row.status]}
      onPress={
        mayOpen ? () => navigate('OrderDetail', {id: row.id}) : undefined
      }>
      <AppText weight="medium">{row.customer_name}</AppText>
    </RecordCard>
  );
}

export function SaleCard({row}: {row: SaleRow}): ReactElement {
  const note = formatRecent(row.delivered_at);
  return <OrderRecord row={row} note={note} amount={row.sales} />;
}

export function ProfitCard({row}: {row: SaleRow}): ReactElement {
  const sales = formatMoney(row.sales, useSession().company.currency);
  const note = `${formatRecent(row.delivered_at)} · Sold for ${sales}`;
  return <OrderRecord row={row} note={note} amount={row.profit} />;
}

export function PendingOrderCard({row}: {row: PendingOrderRow}): ReactElement {
  const lines = isInWarehouse(row.status)
    ? `${row.ready_count} of ${row.line_count} ready`
    : countOf(row.line_count, 'line');
  const note = `${formatRecent(row.created_at)} · ${lines}`;
  return <OrderRecord row={row} note={note} amount={row.total} />;
}
