import {coverageProblem, type FieldProblem} from '../lineCoverage';
import type {Refusal} from '../orders/refusals';
import type {ReceiveBody} from '../schemas';

export const PURCHASE_STATUSES = ['awaited', 'received', 'short'] as const;
export type PurchaseStatus = (typeof PURCHASE_STATUSES)[number];

export const PURCHASE_STATUS_LABELS: Record<PurchaseStatus, string> = {
  awaited: 'Awaited',
  received: 'Received',
  short: 'Arrived Short',
};

type Receipt = Pick<ReceiveBody, 'status' | 'lines'>;

interface OrderedLine {
  id: string;
  ordered: number;
}

/** Null when the goods may be booked in. `seenVersion` is the version the user looked at. */
export function receiptRefusal(
  order: {status: PurchaseStatus; version: number},
  seenVersion?: number,
): Refusal | null {
  if (order.status !== 'awaited') {
    return {
      code: 'already_received',
      message: 'This purchase order has already been received.',
    };
  }
  return seenVersion === undefined || seenVersion === order.version
    ? null
    : {
        code: 'stale_purchase_order',
        message:
          'The office has just changed this purchase order. Check it again.',
      };
}

/** Null when the quantities fit what was ordered. */
export function receiptProblem(
  lines: readonly OrderedLine[],
  receipt: Receipt,
): FieldProblem | null {
  const sent = receipt.lines ?? [];
  if (receipt.status === 'received' && sent.length === 0) {
    return null;
  }
  const uncovered = coverageProblem(lines, sent);
  if (uncovered) {
    return uncovered;
  }
  const ordered = new Map(lines.map(line => [line.id, line.ordered]));
  const shortfalls = sent.map(
    line => (ordered.get(line.id) ?? 0) - line.received,
  );
  const over = shortfalls.findIndex(shortfall => shortfall < 0);
  if (over >= 0) {
    return {
      field: `lines.${over}.received`,
      message: 'is above the ordered quantity',
    };
  }
  const short = shortfalls.some(shortfall => shortfall > 0);
  if (short === (receipt.status === 'short')) {
    return null;
  }
  return short
    ? {field: 'status', message: 'must be "short" when a line is short'}
    : {field: 'lines', message: 'must have at least one line that is short'};
}

/** Each line with the quantity that goes into stock. */
export function receivedLines<Line extends OrderedLine>(
  lines: readonly Line[],
  receipt: Receipt,
): (Line & {received: number})[] {
  const sent = new Map(receipt.lines?.map(line => [line.id, line.received]));
  return lines.map(line => ({
    ...line,
    received: sent.get(line.id) ?? line.ordered,
  }));
}
