export const ORDER_STATUSES = [
  'preparing',
  'ready',
  'dispatched',
  'delivered',
  'partial',
  'returned',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Names of colours in the app's and the desk's themes. */
export const ORDER_STATUS_TONES = {
  preparing: 'amber',
  ready: 'indigo',
  dispatched: 'blue',
  delivered: 'green',
  partial: 'orange',
  returned: 'red',
  cancelled: 'grey',
} as const satisfies Record<OrderStatus, string>;

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  preparing: 'Preparing',
  ready: 'Ready',
  dispatched: 'Dispatched',
  delivered: 'Delivered',
  partial: 'Partial',
  returned: 'Returned',
  cancelled: 'Cancelled',
};

export const DELIVERY_RESULTS = ['pending', 'delivered', 'not_taken'] as const;
export type DeliveryResult = (typeof DELIVERY_RESULTS)[number];

/** Open orders are the ones that Home counts as pending. */
export const OPEN_STATUSES: readonly OrderStatus[] = [
  'preparing',
  'ready',
  'dispatched',
];

export function isOpen(status: OrderStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

/** Whether the goods are still in the warehouse, so that lines can change. */
export function isInWarehouse(status: OrderStatus): boolean {
  return status === 'preparing' || status === 'ready';
}

export function statusFromReadiness(
  readyCount: number,
  lineCount: number,
): OrderStatus {
  return readyCount === lineCount ? 'ready' : 'preparing';
}

export function statusFromDelivery(
  lines: readonly {delivery_result: DeliveryResult}[],
): OrderStatus {
  const delivered = lines.filter(
    line => line.delivery_result === 'delivered',
  ).length;
  if (delivered === 0) {
    return 'returned';
  }
  return delivered === lines.length ? 'delivered' : 'partial';
}
