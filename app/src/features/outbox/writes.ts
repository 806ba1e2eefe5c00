import type {DeliveryLine, LineRev} from '@wfs/domain';

/** What every kind of write has. These shapes are a stored format: see docs/formats.md. */
export interface WriteBase {
  client_id: string;
  /** The place in the queue. */
  seq: number;
  made_at: string;
  /** The id of the record it changes. Writes to one record never overtake each other. */
  record: string;
  /** Names the write to its user. */
  label: string;
  /** The server kept failing on it, so it waits for Retry or Discard. */
  set_aside: boolean;
}

export interface QueuedReady extends WriteBase {
  kind: 'ready';
  order_number: string;
  /** The order's version just before this write, if nobody else changes it. */
  expected_version: number;
  ready: boolean;
  lines: LineRev[];
}

export interface Count {
  product_id: string;
  variant_id: string | null;
  /** The product's, with the combination if it has one. */
  name: string;
  counted: number;
  previous: number;
}

/** Its `record` is the product's id, followed by `:` and the variant's if there is one. */
export interface QueuedCount extends WriteBase, Count {
  kind: 'count';
}

/** Its `made_at` is when the driver tapped Finish. */
export interface QueuedDelivery extends WriteBase {
  kind: 'delivery';
  order_number: string;
  customer_name: string;
  lines: DeliveryLine[];
}

export type Write = QueuedReady | QueuedCount | QueuedDelivery;

export type NewWrite<Kind = Write> = Kind extends Write
  ? Omit<Kind, 'client_id' | 'seq' | 'made_at' | 'set_aside'>
  : never;
