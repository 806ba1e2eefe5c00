import {
  ORDER_STATUS_LABELS,
  ORDER_STATUS_TONES,
  type OrderStatus,
} from '@wfs/domain';
import type {ReactElement} from 'react';
import {Pill} from '../ui/Pill';

export function OrderStatusPill({status}: {status: OrderStatus}): ReactElement {
  return (
    <Pill
      label={ORDER_STATUS_LABELS[status]}
      tone={ORDER_STATUS_TONES[status]}
    />
  );
}
