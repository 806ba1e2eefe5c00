import type {PurchaseOrder, PurchaseStatus} from '@wfs/domain';
import type {Tone} from '../../constants/theme';
import {totalOrdered} from '../../features/receiving/receiptForm';
import {formatDay} from '../../utils/dates';
import {countOf} from '../../utils/numbers';

export const PURCHASE_TONES: Record<PurchaseStatus, Tone> = {
  awaited: 'amber',
  received: 'green',
  short: 'orange',
};

export const expectedOn = (order: PurchaseOrder): string =>
  `Expected ${formatDay(order.expected_date)}`;

export const sizeOf = (order: PurchaseOrder): string =>
  `${countOf(order.lines.length, 'line')} · ${countOf(totalOrdered(order), 'unit')}`;
