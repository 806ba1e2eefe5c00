import type {
  Cheque,
  CountEntry,
  DeliveryPhoto,
  DeviceToken,
  DueRow,
  PurchaseOrder,
  RefusedDelivery,
} from '@wfs/domain';
import type {Generated} from 'kysely';
import type {Notification} from '../notifications/audience';
import type {CompanyRow, StockItem} from './tables';

export interface PurchaseOrderRow
  extends CompanyRow, Omit<PurchaseOrder, 'lines' | 'received_by_name'> {
  search_text: string;
}

export interface PurchaseLineRow extends CompanyRow, StockItem {
  purchase_order_id: string;
  position: number;
  ordered: number;
  received: number;
}

export interface LedgerRow extends CompanyRow {
  customer_id: string;
  amount: string;
}

type Due = Pick<DueRow, 'kind' | 'due_date'>;

declare module './tables' {
  interface Tables {
    refused_deliveries: CompanyRow &
      Omit<RefusedDelivery, 'order_number' | 'customer_name' | 'user_name'>;
    photos: CompanyRow &
      Pick<DeliveryPhoto, 'order_id' | 'taken_by' | 'taken_at'> & {
        jpeg: Buffer;
      };
    purchase_orders: PurchaseOrderRow;
    purchase_lines: PurchaseLineRow;
    counts: CompanyRow &
      Omit<CountEntry, 'name' | 'sku' | 'attributes' | 'user_name'>;
    receivables: LedgerRow & {due_date: string; paid: boolean};
    cheques: LedgerRow & Pick<Cheque, 'due_date' | 'status'>;
    payments: LedgerRow & {paid_at: string};
    /** A view of the unpaid receivables and the pending cheques. */
    dues: LedgerRow & Due;
    announced_dues: CompanyRow & Due;
    notifications: Notification & {
      seq: Generated<number>;
      company_id: string;
      user_id: string;
      created_at: string;
    };
    device_tokens: DeviceToken & {company_id: string};
  }
}
