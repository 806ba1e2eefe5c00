import {
  ORDER_STATUS_LABELS,
  ORDER_STATUS_TONES,
  type OrderLine,
  type OrderStatus,
} from '@wfs/domain';
import type {ReactElement, ReactNode} from 'react';
import {Pill} from '../ui/Pill';
import {Remark} from '../ui/values';

export function StatusPill({status}: {status: OrderStatus}): ReactElement {
  return (
    <Pill tone={ORDER_STATUS_TONES[status]}>{ORDER_STATUS_LABELS[status]}</Pill>
  );
}

export function ReadyPill({ready}: {ready: boolean}): ReactElement {
  return (
    <Pill tone={ready ? 'green' : 'grey'}>{ready ? 'Ready' : 'Not ready'}</Pill>
  );
}

export function ResultPill({
  line,
}: {
  line: Pick<OrderLine, 'delivery_result' | 'not_taken_reason'>;
}): ReactNode {
  return line.delivery_result === 'delivered' ? (
    <Pill tone="green">Delivered</Pill>
  ) : (
    <>
      <Pill tone="red">Not taken</Pill>
      <Remark>{line.not_taken_reason}</Remark>
    </>
  );
}
