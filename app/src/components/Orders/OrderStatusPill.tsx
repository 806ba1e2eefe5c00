import {ORDER_STATUS_LABELS, type OrderStatus} from '@wfs/domain';
import type {ReactElement} from 'react';
import {statusTones} from '../../constants/theme';
import {Pill} from '../ui/Pill';

export function OrderStatusPill({status}: {status: OrderStatus}): ReactElement {
  return (
    <Pill label={ORDER_STATUS_LABELS[status]} tone={statusTones[status]} />
  );
}
