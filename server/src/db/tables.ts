import type {
  Company,
  Customer,
  DeliveryResult,
  LineReadiness,
  OfficeCollection,
  OrderStatus,
  User,
} from '@wfs/domain';
import type {Generated, Kysely} from 'kysely';

// Times are read as ISO strings in UTC, dates as YYYY-MM-DD and money as decimal strings.

export interface CompanyRow {
  company_id: string;
  id: string;
}

export interface UserRow extends User {
  /** The username after `normalizeUsername`. */
  login: string;
  password_hash: string;
  search_text: string;
}

export interface CustomerRow extends CompanyRow, Customer {
  search_text: string;
}

interface Barcoded {
  barcode: string | null;
  /** The barcode after `normalizeBarcode`. */
  barcode_key: string | null;
}

export interface ProductRow extends CompanyRow, Barcoded {
  name: string;
  sku: string;
  sale_price: string;
  purchase_price: string;
  min_stock: number;
  has_variants: boolean;
  search_text: string;
}

export interface VariantRow extends CompanyRow, Barcoded {
  product_id: string;
  position: number;
  attributes: Record<string, string>;
}

export interface OrderRow extends CompanyRow {
  number: string;
  customer_id: string;
  status: OrderStatus;
  version: number;
  notes: string;
  driver_id: string | null;
  created_at: string;
  dispatched_at: string | null;
  delivered_at: string | null;
  total: string;
  line_count: number;
  ready_count: number;
  /** The folded number, a line break, and the customer's `search_text`. */
  search_text: string;
}

/** What has a stock level: a variant, or a product without variants. */
export interface StockItem {
  product_id: string;
  variant_id: string | null;
}

export interface OrderLineRow extends CompanyRow, StockItem, LineReadiness {
  order_id: string;
  position: number;
  quantity: number;
  unit_price: string;
  unit_cost: string;
  delivery_result: DeliveryResult;
  not_taken_reason: string | null;
}

export type MovementReason =
  'opening' | 'dispatch' | 'cancel' | 'not_taken' | 'receipt' | 'count';

/** A module adds its own tables by augmenting this interface. */
export interface Tables {
  companies: Company;
  users: UserRow;
  sessions: {
    token_hash: string;
    company_id: string;
    user_id: string;
    expires_at: string;
  };
  sign_in_failures: {
    company_id: string;
    login: string;
    failures: number;
    expires_at: string;
  };
  customers: CustomerRow;
  products: ProductRow;
  variants: VariantRow;
  stock_levels: StockItem & {
    company_id: string;
    quantity: number;
    updated_at: string;
  };
  stock_movements: StockItem & {
    seq: Generated<number>;
    company_id: string;
    change: number;
    reason: MovementReason;
    /** The order, purchase order or count behind it. */
    source_id: string | null;
    user_id: string;
    at: string;
  };
  orders: OrderRow;
  order_lines: OrderLineRow;
  applied_writes: {
    company_id: string;
    user_id: string;
    client_id: string;
    fingerprint: string;
    outcome: unknown;
    at: string;
  };
  changes: {
    seq: Generated<number>;
    company_id: string;
    position: number | null;
    stamp: string | null;
    collection: OfficeCollection;
    id: string;
    action: string;
    former_driver_id: string | null;
    user_id: string;
    at: string;
  };
}

export type Db = Kysely<Tables>;
