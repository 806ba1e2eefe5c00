import {PURCHASE_STATUS_LABELS, type PurchaseStatus} from '@wfs/domain';
import type {ReactElement} from 'react';
import {Pill} from '../ui/Pill';

const TONES = {awaited: 'amber', received: 'green', short: 'orange'} as const;

export function PurchasePill({status}: {status: PurchaseStatus}): ReactElement {
  return <Pill tone={TONES[status]}>{PURCHASE_STATUS_LABELS[status]}</Pill>;
}
